import type { Muscle, Pattern } from '@/domain/catalogue/vocabulary';
import { sumOf, unique } from '@/domain/common/lists';
import { capitalise, listOf } from '@/domain/common/words';

import { mainMuscle, type Region } from './body-map';
import type { Placement } from './draft';

/** A part of the body is named from this much of a day's sets. */
const NOTABLE = 0.22;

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
  hipThrust: 'bridge',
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
  const shareOf = (counts: (placement: Placement) => boolean) =>
    sumOf(session.filter(counts), ({ sets }) => sets) / total;
  const works = (...regions: Region[]) =>
    shareOf(
      ({ option }) => option.kind !== 'trunk' && regions.some((region) => region === option.region),
    ) >= NOTABLE;
  const partShare = (part: string) => shareOf((placement) => partOf(placement) === part);
  const parts = unique(session.map(partOf)).sort((a, b) => partShare(b) - partShare(a));
  const two = parts.slice(0, 2);

  if (works('knee', 'hip') && works('push', 'pull') && parts.length > 2) return 'full body';
  if (sumOf(two, partShare) >= 1 - NOTABLE) return listOf(two);
  if (works('knee', 'hip')) return partShare('core') > 0.3 ? 'legs and core' : 'lower body';
  if (works('push', 'pull')) return partShare('core') > 0.3 ? 'upper body and core' : 'upper body';
  return listOf(two);
}

const leadsOf = (session: readonly Placement[], count: number) =>
  listOf(
    unique(
      session.map(
        (placement) => MOVEMENT_WORDS[placement.option.exercise.pattern] ?? partOf(placement),
      ),
    ).slice(0, count),
  );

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
    const tellsApart = (count: number) =>
      alike.every((other) => leadsOf(other.session, count) !== leadsOf(session, count));
    const candidates = [
      ...(alike.length === 0 ? [scope] : []),
      ...(scope.includes(' and ')
        ? []
        : [1, 2].filter(tellsApart).map((count) => `${scope}: ${leadsOf(session, count)}`)),
      ...[...'ABCDEFG'].map((letter) => `${scope} ${letter}`),
    ];
    const chosen = candidates.find((candidate) => !taken.includes(candidate)) ?? scope;
    taken.push(chosen);
    return chosen;
  });
}
