import type { Exercise } from '@/domain/catalogue/types';
import {
  KIND_OF_PATTERN,
  MUSCLES,
  PATTERNS,
  type Muscle,
  type Pattern,
} from '@/domain/catalogue/vocabulary';
import { sumOf } from '@/domain/common/lists';
import { setSeconds } from '@/domain/plan/budget';

import {
  bitsOf,
  FAMILIES,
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
  type Hit,
  type MuscleTally,
  type Option,
  type Uses,
} from './draft';
import { isLoadedCompound, prescriptionFor } from './prescription';
import type { Rated } from './shortlist';
import { DAY, SETS, WEEK } from './weights';

/** A family whose muscles have this share is wanted on more than one day. */
const MAJOR_FAMILY_SHARE = 0.12;

const DEFINING_PATTERNS = 4;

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
      need: 0,
      needsSpacing: !QUICK_TO_RECOVER.includes(muscle),
      direct: [0, 0, 0, 0, 0, 0, 0],
    })),
    patterns: recordOf(PATTERNS, (pattern) => ({
      count: 0,
      worth: [
        WEEK.preferredPattern * standing(archetype.preferredPatterns, pattern) +
          (archetype.preferredPatterns.slice(0, DEFINING_PATTERNS).includes(pattern)
            ? WEEK.definingPattern
            : 0),
      ],
    })),
    families: recordOf(REGIONS, (region) => ({
      count: 0,
      worth: wantedFamilies.includes(region)
        ? WEEK.family.slice(
            0,
            sumOf(FAMILIES[region].muscles, shareOf) >= MAJOR_FAMILY_SHARE ? undefined : 1,
          )
        : [],
    })),
  };
}

/** What each number of week-2 sets loses, indexed by sets and ending at the most allowed. */
function setWorthOf(exercise: Exercise, signature: number, brief: Brief): number[] {
  if (brief.prefersTwoSets) return [0, 0, 0, SETS.crowdingOut];
  const kind = KIND_OF_PATTERN[exercise.pattern];
  const isNew = brief.experience === 'new';
  const thin =
    (kind === 'compound' && brief.sessionMinutes >= 45 ? SETS.thinCompound : 0) +
    (kind !== 'trunk' && signature > 0 && brief.sessionMinutes >= 30 ? SETS.thinSignature : 0) +
    (practisedIds(brief.archetype).includes(exercise.id) && brief.sessionMinutes >= 30
      ? SETS.thinPractice
      : 0);
  const two = isNew ? thin / 3 : thin;
  if (isNew || kind === 'trunk' || exercise.pattern === 'jump' || exercise.tier === 3)
    return brief.fillsTime ? [0, 0, two, 0, SETS.overlong] : [0, 0, two, 0];
  const isMainLift = signature > 0 && isLoadedCompound(exercise) && brief.sessionMinutes >= 60;
  return isMainLift
    ? [0, 0, two, SETS.shortOfFour * signature, 0]
    : [0, 0, two, 0, exercise.loadStep > 0 ? SETS.longAccessory : SETS.longUnloaded];
}

function newOption({ exercise, merit }: Rated, brief: Brief, counters: Counters): Option {
  const { archetype, experience, sessionMinutes } = brief;
  const { repRange, restSec } = prescriptionFor(exercise, archetype, experience, sessionMinutes);
  const hits = exercise.muscles.reduceRight<Hit[]>(
    (later, { muscle, weight }) => [
      { tally: counters.muscles[muscle], weight, next: later[0] },
      ...later,
    ],
    [],
  );
  const direct = hits.filter((hit) => hit.weight === 1).map((hit) => hit.tally);
  // With nothing to row or hang from, rear shoulder work is the nearest thing to pulling.
  const standsInForPull = exercise.pattern === 'rearDelt' && !brief.canPull;
  const family = standsInForPull ? 'pull' : FAMILY_OF_PATTERN[exercise.pattern];
  const region = regionOf(exercise);
  const signature = standing(archetype.signatureExerciseIds, exercise.id);
  const isPractised = practisedIds(archetype).includes(exercise.id);
  // A heavy pull from the floor is too tiring to be worth seeking twice.
  const keen = isPractised ? WEEK.practice : signature ** 4 * WEEK.signatureAgain;
  const again = signature > 0 && exercise.pattern !== 'hinge' ? keen : WEEK.again;
  const loaded = isLoadedCompound(exercise);
  const setWorth = setWorthOf(exercise, signature, brief);
  const service = (direct[0]?.share ?? 0) / brief.shareOf(brief.topMuscle);
  return {
    exercise,
    repRange,
    restSec,
    kind: KIND_OF_PATTERN[exercise.pattern],
    region,
    regionBit: region ? bitsOf([region]) : 0,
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
    firstHit: hits[0],
    direct,
    uses: {
      count: 0,
      worth: [WEEK.signature * signature * (isPractised ? 2 : 1), again, ...WEEK.overuse],
    },
    pattern: counters.patterns[exercise.pattern],
    family: family ? counters.families[family] : null,
    mostSets: setWorth.length - 1,
    setWorth,
    stiffness: 0,
    balance:
      family === 'push'
        ? 'press'
        : family === 'pull' || exercise.pattern === 'rearDelt'
          ? 'pull'
          : null,
    isLoadedCompound: loaded,
    isLower: family === 'knee' || family === 'hip',
    isPractised,
    isBarbellHinge: isBarbellHinge(exercise),
    loadsSpine: loadsSpine(exercise),
    worksTopMuscle: direct.includes(counters.muscles[brief.topMuscle]),
  };
}

const newDay = (weekday: number): DraftDay => ({
  weekday,
  neighbours: [],
  offTheme: 0,
  isLight: false,
  wantedSeconds: 0,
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
    shortestSlot: SET_LIMITS.fewest * Math.min(...options.map((option) => option.seconds)),
    secondWorth: (brief.fillsTime ? DAY.minute : DAY.spareMinute) / 60,
    topMuscleDays: 0,
    press: 0,
    pull: 0,
    score: 0,
    effort: 0,
  };
}
