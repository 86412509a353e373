import type { Exercise } from '@/domain/catalogue/types';
import { KIND_OF_PATTERN, LEVELS, type Pattern } from '@/domain/catalogue/vocabulary';
import type { PlanDay } from '@/domain/training/types';

import { mainMuscle } from './body-map';
import type { Brief } from './brief';
import { isLoadedCompound } from './prescription';
import { MERIT } from './weights';

export interface Rated {
  exercise: Exercise;
  /** How gladly a coach would give it to this person, whatever else is in the week. */
  merit: number;
}

/** Variants kept for each pattern and main muscle. */
const VARIANTS = { compound: 4, isolation: 2, trunk: 3 };
/** A variant this far behind the best of its kind is never needed. */
const MERIT_SPREAD = 3;
/** Below this share a muscle does not earn an exercise of its own. */
const MINOR_SHARE = 0.035;

const idsIn = (days: readonly PlanDay[], count: number) =>
  new Set(days.flatMap((day) => day.slots.slice(0, count).map((slot) => slot.exerciseId)));

/** Pull-ups, dips, jumps and trunk work are meant to be done with the body alone. */
const standsInForWeights = (exercise: Exercise) =>
  exercise.loadStep === 0 &&
  exercise.pattern !== 'jump' &&
  exercise.pattern !== 'dip' &&
  KIND_OF_PATTERN[exercise.pattern] !== 'trunk' &&
  !exercise.stress.includes('hanging');

function goalFit(exercise: Exercise, { archetype, shareOf }: Brief): number {
  if (archetype.preferredPatterns.includes(exercise.pattern)) return 0;
  if (exercise.pattern === 'shrug' || exercise.pattern === 'jump') return MERIT.filler;
  if (KIND_OF_PATTERN[exercise.pattern] === 'compound') return MERIT.otherPattern;
  const share = shareOf(mainMuscle(exercise));
  if (share === 0) return MERIT.filler;
  return share < MINOR_SHARE ? MERIT.minorIsolation : MERIT.otherPattern;
}

/** Rates exercises for one brief. */
export function meritRater(brief: Brief): (exercise: Exercise) => number {
  const { allowed, archetype, experience, request } = brief;
  const allowedIds = new Set(allowed.map((exercise) => exercise.id));
  const loadedPatterns = new Set<Pattern>();
  for (const exercise of allowed) if (exercise.loadStep > 0) loadedPatterns.add(exercise.pattern);
  const isOpen = (id: string | null) => id !== null && allowedIds.has(id);

  const outgrown = allowed.filter(
    (exercise) => request.outgrown?.includes(exercise.id) && isOpen(exercise.harderId),
  );
  const outgrownIds = new Set(outgrown.map((exercise) => exercise.id));
  const nextStepIds = new Set(outgrown.map((exercise) => exercise.harderId));
  const earlierIds = idsIn(request.previous ?? [], Infinity);
  const earlierLeadIds = idsIn(request.previous ?? [], 2);
  const level = LEVELS.indexOf(experience);

  function levelFit(exercise: Exercise): number {
    if (outgrownIds.has(exercise.id)) return MERIT.outgrown;
    if (nextStepIds.has(exercise.id)) return MERIT.nextStep;
    if (exercise.loadStep > 0) return exercise.isBarbell && level > 0 ? MERIT.barbell : 0;
    const levelsAhead = Math.max(0, level - LEVELS.indexOf(exercise.level));
    return levelsAhead * (isOpen(exercise.harderId) ? MERIT.tooEasy : MERIT.easy);
  }

  function continuity(exercise: Exercise): number {
    if (!earlierIds.has(exercise.id)) return 0;
    const isMainLift =
      KIND_OF_PATTERN[exercise.pattern] === 'compound' &&
      (earlierLeadIds.has(exercise.id) || archetype.signatureExerciseIds.includes(exercise.id));
    return isMainLift ? MERIT.earlierMainLift : MERIT.earlierAccessory;
  }

  return (exercise) =>
    MERIT.tier[exercise.tier] +
    goalFit(exercise, brief) +
    levelFit(exercise) +
    continuity(exercise) +
    (isLoadedCompound(exercise) ? MERIT.loadedCompound : 0) +
    (exercise.alsoPatterns.length > 0 ? MERIT.combination : 0) +
    (standsInForWeights(exercise) && loadedPatterns.has(exercise.pattern) ? MERIT.standIn : 0);
}

/** The few best variants of each movement, so that the search is short and meets nothing poor. */
export function shortlist(brief: Brief, keptIds: readonly string[] = []): Rated[] {
  const meritOf = meritRater(brief);
  const rated = brief.allowed
    .map((exercise) => ({ exercise, merit: meritOf(exercise) }))
    .sort((a, b) => b.merit - a.merit);
  const groups = new Map<string, { best: number; count: number }>();
  return rated.filter(({ exercise, merit }) => {
    const key = exercise.pattern + mainMuscle(exercise);
    const group = groups.get(key) ?? { best: merit, count: 0 };
    groups.set(key, group);
    if (keptIds.includes(exercise.id)) return true;
    if (merit < group.best - MERIT_SPREAD) return false;
    const isSignature = brief.archetype.signatureExerciseIds.includes(exercise.id);
    return ++group.count <= VARIANTS[KIND_OF_PATTERN[exercise.pattern]] || isSignature;
  });
}
