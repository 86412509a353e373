import { withReasons } from '@/domain/training/reasons';
import { byExercise, isLogged } from '@/domain/training/sessions';
import type { Context, PlannedSet, Session, Training, Week } from '@/domain/training/types';
import { prescribedLoad } from '@/domain/weight/loadable';
import { formatLoad } from '@/domain/weight/units';

import { newLift, withLift } from './lifts';
import { isLight, sameRange } from './targets';
import { backOff } from './way-down';
import { about, loadMove } from './wording';

/** The load that a session settled on: that of its last set within the range, or else its lightest. */
function settledLoad(sets: readonly PlannedSet[]): number | null {
  const loads = (list: readonly PlannedSet[]) => list.flatMap((set) => set.actualLoad ?? []);
  const inRange = loads(sets.filter((set) => (set.actualReps ?? 0) >= set.repRange[0]));
  return inRange.at(-1) ?? (loads(sets).length > 0 ? Math.min(...loads(sets)) : null);
}

function carryExercise(
  training: Training,
  sets: PlannedSet[],
  session: Session,
  week: Week,
  context: Context,
): Training {
  const [first] = sets;
  if (!first) return training;
  const { exerciseId, repRange, targetLoad, targetReps } = first;
  const exercise = context.catalogue.exercise(exerciseId);
  const before = training.lifts[exerciseId] ?? newLift(repRange, week.index);
  const known = before.working.load;
  const shown = targetLoad === null ? null : prescribedLoad(targetLoad, exercise, training.profile);
  const hurt = training.painReports.some(
    (report) => report.sessionId === session.id && report.exerciseId === exerciseId,
  );
  const light = isLight(session, week);
  const lifted = settledLoad(sets);
  // A load that hurt is never one to move up to.
  const load = hurt && lifted !== null ? Math.min(lifted, known ?? lifted) : lifted;

  const fewest = Math.min(
    ...sets.filter((set) => set.actualLoad === lifted).map((set) => set.actualReps ?? 0),
  );
  const fellShort = !light && !hurt && fewest < Math.min(repRange[0], targetReps);
  const previous = before.recent.find((performance) => performance.sessionId !== session.id);
  const latest = {
    sessionId: session.id,
    loggedOn: session.loggedOn ?? context.today,
    sets: sets.map((set) => ({ reps: set.actualReps ?? 0, load: set.actualLoad })),
    fellShort,
  };
  const recent = previous ? [latest, previous] : [latest];

  // A light session changes the working load only if there is none, or if even a comeback was too heavy.
  const tooHeavy =
    session.comeback && week.type !== 'deload' && load !== null && load < (shown ?? 0);
  if (light && !tooHeavy && (known !== null || load === null)) {
    return withLift(training, exerciseId, { ...before, recent });
  }

  // A rise that is still ahead was worked out from the old load, and stands only if that does.
  const unchanged = load === known && sameRange(before.repRange, repRange);
  const lift = {
    ...before,
    repRange,
    recent,
    working: {
      load,
      reps: targetReps,
      fromWeek: Math.max(week.index + (hurt ? 1 : 0), before.working.fromWeek),
    },
    earned:
      unchanged && before.earned && before.earned.fromWeek > week.index ? before.earned : null,
    offer: unchanged ? before.offer : null,
  };
  const carried = withLift(training, exerciseId, lift);
  if (fellShort && previous?.fellShort) return backOff(carried, exercise, lift, fewest, context);

  const corrected = before.recent[0]?.sessionId === session.id;
  const expected = corrected || hurt ? known : shown;
  if (load === null || load === expected) return carried;
  const { units } = training.profile;
  const move =
    expected === null
      ? `starts at ${formatLoad(load, units, exercise)}`
      : `goes ${loadMove(expected, load, exercise, units)}`;
  return withReasons(carried, [about(exercise, `${move}: that is what you lifted.`)], context);
}

/**
 * Takes a finished session's logged sets as what is known of each lift. This is free, and never
 * goes above what was lifted.
 */
export const carrySession = (
  training: Training,
  sets: readonly PlannedSet[],
  session: Session,
  week: Week,
  context: Context,
): Training =>
  byExercise(sets.filter(isLogged)).reduce(
    (state, group) => carryExercise(state, group.sets, session, week, context),
    training,
  );
