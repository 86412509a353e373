import type { Catalogue, Exercise } from '@/domain/catalogue/types';
import { sumOf } from '@/domain/common/lists';
import { introduce } from '@/domain/progression/lifts';
import { isAllowed } from '@/domain/safety/filter';
import { slotsOf, withBlock } from '@/domain/training/sessions';
import type { Context, PlanDay, Slot, Training } from '@/domain/training/types';

import { CEILING, setSeconds, volumeOf, warmUpSeconds } from './budget';
import { prescriptionFor, rampedReps } from './design/prescription';

const pushSets = (slot: Slot) => slot.sets[2];

function pushSeconds(slot: Slot, catalogue: Catalogue): number {
  const exercise = catalogue.exercise(slot.exerciseId);
  const targetReps = rampedReps(exercise, slot.repRange[0], 2, slot.repRange[1]);
  return pushSets(slot) * setSeconds(exercise, { targetReps, restSec: slot.restSec });
}

/** The design with one exercise in another's place, or null if its push week would then not fit. */
function replaceInDays(
  days: PlanDay[],
  minutes: number,
  from: Exercise,
  to: Exercise,
  training: Training,
  catalogue: Catalogue,
): PlanDay[] | null {
  const { experience } = training.profile;
  const prescription = prescriptionFor(
    to,
    catalogue.archetype(training.block.archetypeId),
    experience,
    minutes,
  );
  const has = (day: PlanDay, exercise: Exercise) =>
    day.slots.some((slot) => slot.exerciseId === exercise.id);
  if (days.some((day) => has(day, from) && has(day, to))) return null;

  const replaced = days.map((day) => ({
    ...day,
    slots: day.slots.map((slot) =>
      slot.exerciseId === from.id ? { ...slot, ...prescription, exerciseId: to.id } : slot,
    ),
  }));
  const inTime = replaced.every(
    (day) =>
      warmUpSeconds(minutes) + sumOf(day.slots, (slot) => pushSeconds(slot, catalogue)) <=
      minutes * 60,
  );
  const volume = volumeOf(
    slotsOf(replaced).flatMap((slot) => Array<Slot>(pushSets(slot)).fill(slot)),
    catalogue,
  );
  return inTime && to.muscles.every(({ muscle }) => volume[muscle] <= CEILING[experience])
    ? replaced
    : null;
}

/** Puts one exercise in another's place for the rest of the block, or gives null if it cannot go there. */
export function replaceInPlan(
  training: Training,
  from: Exercise,
  to: Exercise,
  { catalogue }: Context,
): Training | null {
  const { block, profile } = training;
  const inPlan = (exercise: Exercise, days: PlanDay[]) =>
    slotsOf(days).find((slot) => slot.exerciseId === exercise.id);
  if (!inPlan(from, block.days) || !isAllowed(to, profile)) return null;

  const days = replaceInDays(block.days, profile.sessionMinutes, from, to, training, catalogue);
  const slot = days && inPlan(to, days);
  if (!days || !slot) return null;

  const weeks = [];
  for (const week of block.weeks) {
    const { exception } = week;
    const own =
      exception &&
      replaceInDays(exception.days, exception.sessionMinutes, from, to, training, catalogue);
    if (exception && !own) return null;
    weeks.push(exception && own ? { ...week, exception: { ...exception, days: own } } : week);
  }
  const replaced = withBlock(training, { days, weeks });
  return inPlan(to, block.days) ? replaced : introduce(replaced, slot, 'normal', catalogue);
}
