import type { Exercise } from '@/domain/catalogue/types';

import { mainMuscle } from './body-map';
import { SET_LIMITS, tally, type Draft, type DraftDay, type Option, type Placement } from './draft';
import { DAY, WEEK } from './weights';

// What a placement adds to the week's score. The score does not depend on the order of placing,
// so taking a placement out loses exactly what putting it back would gain.

const ROOMY_DAY = 6;

/** Two variants of one movement that differ too little to share a day. */
const areNearDuplicates = (a: Exercise, b: Exercise) =>
  mainMuscle(a) === mainMuscle(b) &&
  (a.implement === b.implement ||
    a.loadStep === 0 ||
    b.loadStep === 0 ||
    a.harderId === b.id ||
    b.harderId === a.id);

/** The part that depends on neither the day nor the sets. */
export function weekGain({ merit, uses, pattern, family }: Option): number {
  return (
    WEEK.exercise +
    merit +
    (uses.worth[uses.count] ?? 0) +
    (pattern.worth[pattern.count] ?? 0) +
    (family?.worth[family.count] ?? 0)
  );
}

/** The part that depends on the day's other exercises. */
export function dayGain(draft: Draft, day: DraftDay, option: Option): number {
  const count = day.placements.length;
  let gain = 0;
  if (count < draft.brief.fewestExercises)
    gain = count === 0 ? DAY.firstExercise : DAY.neededExercise;
  else if (count >= ROOMY_DAY) gain = DAY.crowded;
  if (option.region && !day.theme.includes(option.region)) gain += DAY.offTheme;
  if (day.compounds === 0 && option.kind === 'compound') gain += DAY.firstCompound;
  if (option.isPractised && day.practised === 0) gain += DAY.opensWithPractice;
  if (option.worksTopMuscle && day.topMuscleWork === 0 && draft.topMuscleDays === 1)
    gain += WEEK.frequency;
  if (option.loadsSpine)
    for (const neighbour of day.neighbours) gain += DAY.spineTwice * neighbour.spineLoads;
  if ((option.family ?? option.pattern).count === 0) return gain;
  for (const { option: other } of day.placements) {
    if (other.pattern === option.pattern)
      gain += areNearDuplicates(other.exercise, option.exercise)
        ? DAY.nearDuplicate
        : DAY.samePattern;
    else if (other.family && other.family === option.family) gain += DAY.sameFamily;
  }
  return gain;
}

/** The part that depends on the sets: muscles nearer their targets, and time put to use. */
export function setsGain(
  draft: Draft,
  day: DraftDay,
  option: Option,
  sets: number,
  extra: 0 | 1,
): number {
  let gain = (option.setWorth[sets] ?? 0) + (extra === 0 ? WEEK.noPushSet : 0);
  for (const hit of option.hits) {
    const added = sets * hit.weight;
    const { stiffness, target, build } = hit.tally;
    gain += stiffness * added * (2 * (target - build) - added);
  }
  const unused = draft.daySeconds - day.seconds;
  if (unused > 0) gain += (DAY.minute / 60) * Math.min(unused, (sets + extra) * option.seconds);
  if (option.isLoadedCompound && day.mainLifts === 0 && draft.brief.wantsMainLift) {
    if (sets >= SET_LIMITS.mainLift) gain -= day.loadedCompounds > 0 ? DAY.noMainLift : 0;
    else if (day.loadedCompounds === 0) gain += DAY.noMainLift;
  }
  return gain;
}

export const gainOf = (draft: Draft, { option, day, sets, extra }: Placement): number =>
  weekGain(option) + dayGain(draft, day, option) + setsGain(draft, day, option, sets, extra);

export function place(draft: Draft, placement: Placement): void {
  draft.score += gainOf(draft, placement);
  tally(draft, placement, 1);
  placement.day.placements.push(placement);
}

export function remove(draft: Draft, placement: Placement): void {
  const { placements } = placement.day;
  placements.splice(placements.indexOf(placement), 1);
  tally(draft, placement, -1);
  draft.score -= gainOf(draft, placement);
}
