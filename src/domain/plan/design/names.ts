import type { Muscle, Pattern } from '@/domain/catalogue/vocabulary';
import { sumOf, unique } from '@/domain/common/lists';
import { capitalise, listOf } from '@/domain/common/words';

import { mainMuscle, type Region } from './body-map';
import type { Placement } from './draft';

/** A part of the body is named from this much of a day's sets. */
const NOTABLE = 0.22;
const MUCH = 0.36;

const PART_OF_MUSCLE: Record<Muscle, string> = {
  chest: 'chest',
  lats: 'back',
  upperBack: 'back',
  shoulders: 'shoulders',
  biceps: 'arms',
  triceps: 'arms',
  forearms: 'grip',
  abs: 'core',
  lowerBack: 'core',
  glutes: 'glutes',
  quads: 'quads',
  hamstrings: 'hamstrings',
  calves: 'calves',
  adductors: 'thighs',
};

// Names speak of movements, not exercises, so that they stay true after a swap.
const MOVEMENT_WORDS: Partial<Record<Pattern, string>> = {
  squat: 'squat',
  lunge: 'lunge',
  hinge: 'hinge',
  hipThrust: 'glutes',
  jump: 'jump',
  horizontalPress: 'press',
  overheadPress: 'overhead',
  dip: 'dip',
  row: 'row',
  verticalPull: 'pull',
};

const partOf = ({ option }: Placement) => PART_OF_MUSCLE[mainMuscle(option.exercise)];

function scopeOf(session: readonly Placement[]): string {
  const total = sumOf(session, ({ sets }) => sets);
  const shareOf = (placements: readonly Placement[]) =>
    sumOf(placements, ({ sets }) => sets) / total;
  const half = (...regions: Region[]) => {
    const work = session.filter(
      ({ option }) => option.kind !== 'trunk' && regions.some((region) => region === option.region),
    );
    const counts =
      shareOf(work) >= NOTABLE || work.some(({ option }) => option.kind === 'compound');
    return counts ? work : [];
  };
  const lower = half('knee', 'hip');
  const upper = half('push', 'pull');
  const partShare = (part: string) =>
    shareOf(session.filter((placement) => partOf(placement) === part));
  const parts = unique(session.map(partOf)).sort((a, b) => partShare(b) - partShare(a));
  const two = parts.slice(0, 2);

  if (parts.length <= 2) return listOf(two);
  if (lower.length > 0 && upper.length > 0) {
    const [onlyUpper] = upper.length === 1 && lower.length > 2 ? upper : [];
    return onlyUpper ? `legs and ${partOf(onlyUpper)}` : 'full body';
  }
  if (sumOf(two, partShare) >= 1 - NOTABLE) return listOf(two);
  const hasMuchCore = partShare('core') > MUCH;
  if (lower.length > 0) return hasMuchCore ? 'legs and core' : 'lower body';
  if (upper.length > 0) return hasMuchCore ? 'upper body and core' : 'upper body';
  return listOf(two);
}

function movementsOf(session: readonly Placement[]): string[] {
  const lifts = session.flatMap(({ option }) => MOVEMENT_WORDS[option.exercise.pattern] ?? []);
  return unique(lifts.length > 1 ? lifts : [...lifts, ...session.slice(lifts.length).map(partOf)]);
}

/** The first movement, with another if that is what tells the day from those alike. */
function distinction(session: readonly Placement[], alike: readonly DayToName[]): string | null {
  const [lead, ...later] = movementsOf(session);
  const sameLead = alike
    .map((other) => movementsOf(other.session))
    .filter(([first]) => first === lead);
  if (sameLead.length === 0) return lead ?? null;
  const own = later.find((word) => sameLead.every((words) => !words.includes(word)));
  const hasTwin = sameLead.some((words) => words.slice(1).join() === later.join());
  const second = own ?? (hasTwin ? undefined : later[0]);
  return second ? `${lead} and ${second}` : null;
}

export interface DayToName {
  /** In session order. */
  session: readonly Placement[];
  isLight: boolean;
  /** The name it already has. */
  name?: string;
}

/** Names each day for what it works. Days alike are told apart by their first lifts, or a letter. */
export function nameDays(days: readonly DayToName[]): string[] {
  const scopes = days.map(({ session, isLight }) =>
    capitalise(`${isLight ? 'light ' : ''}${scopeOf(session)}`),
  );
  const taken = days.map(({ name }) => name);
  return days.map(({ session, name }, index) => {
    if (name !== undefined) return name;
    const scope = scopes[index] ?? '';
    const alike = days.filter((other, at) => at !== index && scopes[at] === scope);
    const detail = scope.includes(' and ') ? null : distinction(session, alike);
    const candidates = [
      ...(alike.length === 0 ? [scope] : []),
      ...(detail ? [`${scope}: ${detail}`] : []),
      ...[...'ABCDEFG'].map((letter) => `${scope} ${letter}`),
    ];
    const chosen = candidates.find((candidate) => !taken.includes(candidate)) ?? scope;
    taken.push(chosen);
    return chosen;
  });
}
