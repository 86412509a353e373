import type { Equipment } from '@/domain/catalogue/equipment';
import { AREA_LABELS, MUSCLE_LABELS } from '@/domain/catalogue/labels';
import type { Exercise } from '@/domain/catalogue/types';
import type { Muscle } from '@/domain/catalogue/vocabulary';
import { sumOf, unique } from '@/domain/common/lists';
import { listOf } from '@/domain/common/words';
import { isAllowed, obstacleTo } from '@/domain/safety/filter';

import { FAMILY_OF_PATTERN, worksDirectly, type Region } from './body-map';
import type { Brief } from './brief';
import { placementsOf, type Draft } from './draft';

// What the goal wanted and the week lacks, with the cause of each.

/** A muscle with this share is one that the user expects to see worked. */
const EXPECTED_SHARE = 0.08;
/** It falls short under this much of its share. */
const SHORT = 0.5;

const FAMILY_WORDS: Record<Region, string[]> = {
  knee: ['squats', 'lunges'],
  hip: ['hinges', 'bridges'],
  push: ['presses'],
  pull: ['rows', 'pull-ups'],
};
const PULLING_KIT: Equipment[] = ['pullUpBar', 'barbell', 'band', 'dumbbells', 'kettlebell'];
const BY_EQUIPMENT = 'With this equipment';

interface Gap {
  /** Opens a sentence. */
  cause: string;
  movements?: string[];
  muscle?: Muscle;
}

export const musclesText = (muscles: readonly Muscle[]): string =>
  listOf(muscles.map((muscle) => MUSCLE_LABELS[muscle]));

/** The injuries that keep out exercises which the person could otherwise do, or null if none does. */
export function injuryCause(
  exercises: readonly Exercise[],
  { request: { limits } }: Brief,
): string | null {
  const unhurt = { ...limits, injuries: [] };
  const possible =
    limits.injuries.length > 0 ? exercises.filter((exercise) => isAllowed(exercise, unhurt)) : [];
  const areas = unique(
    possible.flatMap((exercise) => {
      const obstacle = obstacleTo(exercise, limits);
      return obstacle?.kind === 'injury' ? obstacle.rule.area : [];
    }),
  );
  if (areas.length === 0) return null;
  const parts = areas.flatMap((area) => (area === 'other' ? [] : AREA_LABELS[area]));
  return parts.length > 0 ? `To protect your ${listOf(parts)}` : 'With the movements you avoid';
}

function gapsOf(draft: Draft): Gap[] {
  const { brief, tallies } = draft;
  const planned = placementsOf(draft).map(({ option }) => option.exercise);
  const byTime = `With ${brief.weekdays.length} sessions of ${brief.sessionMinutes} minutes`;

  const families = brief.wantedFamilies.flatMap((region): Gap[] => {
    const belongs = (exercise: Exercise) => FAMILY_OF_PATTERN[exercise.pattern] === region;
    if (planned.some(belongs)) return [];
    const cause = brief.allowed.some(belongs)
      ? byTime
      : (injuryCause(brief.catalogue.exercises.filter(belongs), brief) ?? BY_EQUIPMENT);
    return [{ cause, movements: FAMILY_WORDS[region] }];
  });

  const total = sumOf(tallies, ({ build }) => build);
  const muscles = tallies.flatMap(({ muscle, share, build }): Gap[] => {
    if (share < EXPECTED_SHARE) return [];
    const works = (exercise: Exercise) => worksDirectly(exercise, muscle);
    const isServed = planned.some(works) || (build > 0 && muscle !== brief.topMuscle);
    if (isServed && build >= Math.min(SHORT * share * total, SHORT * brief.ceiling)) return [];
    const good = brief.allowed.filter((exercise) => exercise.tier < 3 && works(exercise));
    const staples = brief.catalogue.exercises.filter(
      (exercise) => exercise.tier < 3 && works(exercise),
    );
    return [
      { cause: injuryCause(staples, brief) ?? (good.length < 2 ? BY_EQUIPMENT : byTime), muscle },
    ];
  });
  return [...families, ...muscles];
}

function sentence(cause: string, gaps: readonly Gap[], { request }: Brief): string {
  const movements = gaps.flatMap((gap) => gap.movements ?? []);
  const muscles = gaps.flatMap((gap) => gap.muscle ?? []);
  const shortfall = `less work for your ${musclesText(muscles)} than this goal asks for`;
  if (movements.length === 0) return `${cause}, there is ${shortfall}.`;
  const lacksPullingKit =
    cause === BY_EQUIPMENT &&
    movements.join() === FAMILY_WORDS.pull.join() &&
    !PULLING_KIT.some((item) => request.limits.equipment.includes(item));
  const lack = lacksPullingKit
    ? 'Without a bar, band or weights there is little pulling'
    : `${cause}, there are no ${listOf(movements, 'or')}`;
  return muscles.length > 0 ? `${lack}, and ${shortfall}.` : `${lack}.`;
}

/** One sentence for each cause, and where the time of ruled-out work went. */
export function gapNotes(draft: Draft): string[] {
  const gaps = gapsOf(draft);
  const notes = unique(gaps.map(({ cause }) => cause)).map((cause) =>
    sentence(
      cause,
      gaps.filter((gap) => gap.cause === cause),
      draft.brief,
    ),
  );
  if (!gaps.some(({ muscle }) => muscle && draft.brief.shareOf(muscle) * 1.5 > draft.top.share))
    return notes;

  const total = sumOf(draft.tallies, ({ build }) => build);
  const gainers = draft.tallies
    .map(({ muscle, build, share }) => ({ muscle, surplus: build / total - share }))
    .filter(({ surplus }) => surplus > 0.05)
    .sort((a, b) => b.surplus - a.surplus)
    .slice(0, 3)
    .map(({ muscle }) => muscle);
  return gainers.length > 0 ? [...notes, `That time goes to your ${musclesText(gainers)}.`] : notes;
}
