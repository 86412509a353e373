export const GOAL_LENGTH = { min: 10, max: 300 } as const;

/** Why this goal cannot be interpreted, or null. Spaces around it do not count; an emoji is one. */
export function goalTextProblem(text: string): string | null {
  const length = [...text.trim().slice(0, 2 * GOAL_LENGTH.max + 1)].length;
  if (length < GOAL_LENGTH.min)
    return `Tell us a little more: at least ${GOAL_LENGTH.min} characters.`;
  if (length > GOAL_LENGTH.max) return `Keep it to ${GOAL_LENGTH.max} characters or fewer.`;
  return null;
}
