import type { Exercise } from '@/domain/catalogue/types';
import {
  KIND_OF_PATTERN,
  MUSCLES,
  PATTERNS,
  type Muscle,
  type Pattern,
} from '@/domain/catalogue/vocabulary';
import { setSeconds } from '@/domain/plan/budget';

import {
  FAMILY_OF_PATTERN,
  isBarbellHinge,
  loadsSpine,
  QUICK_TO_RECOVER,
  regionOf,
  REGIONS,
  type Region,
} from './body-map';
import { areAdjacent, practisedIds, type Brief } from './brief';
import {
  SET_LIMITS,
  type Draft,
  type DraftDay,
  type MuscleTally,
  type Option,
  type Uses,
} from './draft';
import { isLoadedCompound, prescriptionFor } from './prescription';
import type { Rated } from './shortlist';
import { SETS, WEEK } from './weights';

interface Counters {
  muscles: Record<Muscle, MuscleTally>;
  patterns: Record<Pattern, Uses>;
  families: Record<Region, Uses>;
}

const recordOf = <Key extends string, Value>(keys: readonly Key[], value: (key: Key) => Value) =>
  Object.fromEntries(keys.map((key) => [key, value(key)])) as Record<Key, Value>;

/** 1 for the first of a list, falling towards a half for the last; 0 for what is not in it. */
function standing<Item>(list: readonly Item[], item: Item): number {
  const index = list.indexOf(item);
  return index < 0 ? 0 : 1 - index / list.length / 2;
}

function newCounters({ archetype, shareOf, wantedFamilies }: Brief): Counters {
  return {
    muscles: recordOf(MUSCLES, (muscle) => ({
      muscle,
      share: shareOf(muscle),
      target: 0,
      build: 0,
      push: 0,
      stiffness: 0,
      needsSpacing: !QUICK_TO_RECOVER.includes(muscle),
      direct: [0, 0, 0, 0, 0, 0, 0],
    })),
    patterns: recordOf(PATTERNS, (pattern) => ({
      count: 0,
      worth: [WEEK.preferredPattern * standing(archetype.preferredPatterns, pattern)],
    })),
    families: recordOf(REGIONS, (region) => ({
      count: 0,
      worth: wantedFamilies.includes(region) ? WEEK.family : [],
    })),
  };
}

/** Indexed by sets. Beginners and trunk work stop at three. */
function setWorthOf(exercise: Exercise, signature: number, brief: Brief): number[] {
  const kind = KIND_OF_PATTERN[exercise.pattern];
  const hasTime = brief.sessionMinutes >= (signature > 0 ? 30 : 45);
  const thin = SETS.thinCompound + (signature > 0 ? SETS.thinSignature : 0);
  const two = kind === 'compound' && hasTime ? thin / (brief.experience === 'new' ? 3 : 1) : 0;
  if (brief.experience === 'new' || kind === 'trunk' || exercise.pattern === 'jump')
    return [two, two, two, 0];
  return [two, two, two, 0, signature > 0 && kind === 'compound' ? 0 : SETS.longAccessory];
}

function newOption({ exercise, merit }: Rated, brief: Brief, counters: Counters): Option {
  const { archetype, experience, sessionMinutes } = brief;
  const { repRange, restSec } = prescriptionFor(exercise, archetype, experience, sessionMinutes);
  const hits = exercise.muscles.map(({ muscle, weight }) => ({
    tally: counters.muscles[muscle],
    weight,
  }));
  const direct = hits.filter((hit) => hit.weight === 1).map((hit) => hit.tally);
  const family = FAMILY_OF_PATTERN[exercise.pattern];
  const signature = standing(archetype.signatureExerciseIds, exercise.id);
  const isPractised = practisedIds(archetype).includes(exercise.id);
  const [, second = 0, ...later] = WEEK.repeat;
  // A heavy pull from the floor is too tiring to be worth seeking twice.
  const again = isPractised && exercise.pattern !== 'hinge' ? WEEK.practice : second;
  const loaded = isLoadedCompound(exercise);
  const service = (direct[0]?.share ?? 0) / brief.shareOf(brief.topMuscle);
  return {
    exercise,
    repRange,
    restSec,
    kind: KIND_OF_PATTERN[exercise.pattern],
    region: regionOf(exercise),
    merit,
    priority:
      2 * service +
      2 * signature +
      standing(archetype.preferredPatterns, exercise.pattern) +
      (exercise.isBarbell ? 1 : 0) +
      (loaded || exercise.stress.includes('hanging') ? 1 : 0) +
      (exercise.perSide ? -0.5 : 0) +
      (isPractised ? 3 : 0),
    seconds: setSeconds(exercise, { targetReps: repRange[1], restSec }),
    hits,
    direct,
    uses: {
      count: 0,
      worth: [WEEK.signature * signature * (isPractised ? 2 : 1), again, ...later, -8, -8],
    },
    pattern: counters.patterns[exercise.pattern],
    family: family ? counters.families[family] : null,
    setWorth: setWorthOf(exercise, signature, brief),
    balance:
      family === 'push'
        ? 'press'
        : family === 'pull' || exercise.pattern === 'rearDelt'
          ? 'pull'
          : null,
    isLoadedCompound: loaded,
    isPractised,
    isBarbellHinge: isBarbellHinge(exercise),
    loadsSpine: loadsSpine(exercise),
    worksTopMuscle: direct.includes(counters.muscles[brief.topMuscle]),
  };
}

const newDay = (weekday: number): DraftDay => ({
  weekday,
  neighbours: [],
  theme: REGIONS,
  isOpen: true,
  placements: [],
  seconds: 0,
  compounds: 0,
  loadedCompounds: 0,
  mainLifts: 0,
  practised: 0,
  barbellHinges: 0,
  spineLoads: 0,
  topMuscleWork: 0,
});

/** An empty week that can draw on these exercises. */
export function newDraft(brief: Brief, candidates: readonly Rated[]): Draft {
  const counters = newCounters(brief);
  const days = brief.weekdays.map(newDay);
  for (const day of days)
    day.neighbours = days.filter((other) => areAdjacent(day.weekday, other.weekday));
  const options = candidates.map((rated) => newOption(rated, brief, counters));
  return {
    brief,
    options,
    days,
    tallies: Object.values(counters.muscles),
    top: counters.muscles[brief.topMuscle],
    daySeconds: 0,
    shortestSlot: SET_LIMITS.fewest * Math.min(...options.map((option) => option.seconds)),
    topMuscleDays: 0,
    press: 0,
    pull: 0,
    score: 0,
    effort: 0,
  };
}
