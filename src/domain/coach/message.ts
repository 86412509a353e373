export const MESSAGE_LENGTH = 500;

/** Why this message cannot be answered, or null. */
export function messageProblem(text: string): string | null {
  const { length } = text.trim();
  if (length === 0) return 'Type a question first.';
  return length > MESSAGE_LENGTH ? `Keep it to ${MESSAGE_LENGTH} characters or fewer.` : null;
}
