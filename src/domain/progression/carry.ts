import type { Exercise } from '@/domain/catalogue/types';
import { withReasons } from '@/domain/training/reasons';
import { byExercise, isLogged } from '@/domain/training/sessions';
import type {
  Context,
  Lift,
  PlannedSet,
  Profile,
  Session,
  Training,
  Week,
} from '@/domain/training/types';
import { prescribedLoad } from '@/domain/weight/loadable';
import { formatLoad } from '@/domain/weight/units';

import { newLift, withLift } from './lifts';
import { isLight, isSafeRise, normalAim, sameRange, targetIn } from './targets';
import { backOff } from './way-down';
import { about, loadMove } from './wording';

/** One exercise of a finished session. */
interface Work {
  exercise: Exercise;
  session: Session;
  week: Week;
  /** What was asked. */
  plan: PlannedSet;
  /** The load that the session settled on. */
  load: number | null;
  /** The fewest reps at that load. */
  fewest: number;
  hurt: boolean;
}

/** That of the last set within the range, or else the lightest. */
function settledLoad(sets: readonly PlannedSet[]): number | null {
  const loads = (list: readonly PlannedSet[]) => list.flatMap((set) => set.actualLoad ?? []);
  const inRange = loads(sets.filter((set) => (set.actualReps ?? 0) >= set.repRange[0]));
  return inRange.at(-1) ?? (loads(sets).length > 0 ? Math.min(...loads(sets)) : null);
}

/**
 * A known load is shown rounded to the user's units and weights. Lifting just that is no change of
 * plan, so the lift takes the rounded number and keeps its targets.
 */
function asShown(lift: Lift, { exercise, load }: Work, profile: Profile): Lift {
  const { working, earned } = lift;
  if (load === null || working.load === null) return lift;
  if (load === working.load || load !== prescribedLoad(working.load, exercise, profile))
    return lift;
  const shown = { ...lift, working: { ...working, load } };
  if (earned?.load === working.load) return { ...shown, earned: { ...earned, load } };
  // A rise that would be too large from the rounded load makes this a change after all.
  return !earned || isSafeRise(earned.load, load) ? shown : lift;
}

/** The lift's targets after the work, or the same ones where it says nothing new. */
function retarget(lift: Lift, work: Work, training: Training): Lift {
  const { exercise, session, week, plan, hurt } = work;
  const known = lift.working.load;
  // A load that hurt is never one to move up to.
  const load = hurt && work.load !== null ? Math.min(work.load, known ?? work.load) : work.load;
  const unchanged = load === known && sameRange(lift.repRange, plan.repRange);

  if (isLight(session, week)) {
    const asked = prescribedLoad(plan.targetLoad ?? 0, exercise, training.profile);
    const tooHeavy = week.type !== 'deload' && load !== null && load < asked;
    const counts = load !== null && (known === null || tooHeavy);
    return counts
      ? { ...lift, working: { ...lift.working, load }, earned: null, offer: null }
      : lift;
  }

  // The targets moved on while this session was running, or after it and before a correction.
  const aim = normalAim(lift, plan.repRange, week.index, exercise, training.profile);
  const rose = (plan.targetLoad ?? 0) > (known ?? 0) && plan.targetLoad === aim.load;
  if (unchanged && !rose && (aim.load !== known || aim.reps !== plan.targetReps)) return lift;

  // A rise that is still ahead was worked out from the old load, and stands only if that does.
  const { earned, offer } = lift;
  return {
    ...lift,
    repRange: plan.repRange,
    working: {
      load,
      reps: plan.targetReps,
      fromWeek: Math.max(week.index + (hurt ? 1 : 0), targetIn(lift, week.index).fromWeek),
    },
    earned: unchanged && earned && earned.fromWeek > week.index ? earned : null,
    offer: unchanged ? offer : null,
  };
}

/** How the planned load changes with the work, or null if it does not. */
function loadChange(
  before: Lift,
  after: Lift,
  { exercise, plan, week }: Work,
  profile: Profile,
): string | null {
  const { load } = after.working;
  if (load === null || after.working === before.working) return null;
  const weight = formatLoad(load, profile.units, exercise);
  const { load: planned } = normalAim(before, plan.repRange, week.index, exercise, profile);
  if (planned === null) return `starts at ${weight}`;
  const shown = prescribedLoad(planned, exercise, profile);
  if (load !== planned && load !== shown)
    return `goes ${loadMove(shown, load, exercise, profile.units)}`;
  const riseDropped = before.earned && before.earned.fromWeek > week.index && !after.earned;
  return riseDropped ? `stays at ${weight}` : null;
}

function carryExercise(
  training: Training,
  work: Work,
  sets: readonly PlannedSet[],
  context: Context,
): Training {
  const { exercise, session, week, plan, fewest, hurt } = work;
  const { profile } = training;
  const before = asShown(training.lifts[exercise.id] ?? newLift(plan.repRange, 1), work, profile);
  const previous = before.recent.find(({ sessionId }) => sessionId !== session.id);
  const latest = {
    sessionId: session.id,
    loggedOn: session.loggedOn ?? context.today,
    sets: sets.map((set) => ({ reps: set.actualReps ?? 0, load: set.actualLoad })),
    fellShort:
      !isLight(session, week) && !hurt && fewest < Math.min(plan.repRange[0], plan.targetReps),
  };
  const lift = {
    ...retarget(before, work, training),
    recent: previous ? [latest, previous] : [latest],
  };
  const carried = withLift(training, exercise.id, lift);
  if (latest.fellShort && previous?.fellShort)
    return backOff(carried, exercise, lift, fewest, context);

  const change = loadChange(before, lift, work, profile);
  return change
    ? withReasons(carried, [about(exercise, `${change}: that is what you lifted.`)], context)
    : carried;
}

/**
 * Takes a finished session's logged sets as what is known of each lift. This is free, and never
 * goes above what was lifted.
 */
export const carrySession = (
  training: Training,
  items: readonly PlannedSet[],
  session: Session,
  week: Week,
  context: Context,
): Training =>
  byExercise(items.filter(isLogged)).reduce((state, { exerciseId, sets }) => {
    const [plan] = sets;
    if (!plan) return state;
    const load = settledLoad(sets);
    const work = {
      exercise: context.catalogue.exercise(exerciseId),
      session,
      week,
      plan,
      load,
      fewest: Math.min(
        ...sets.filter((set) => set.actualLoad === load).map((set) => set.actualReps ?? 0),
      ),
      hurt: state.painReports.some(
        (report) => report.sessionId === session.id && report.exerciseId === exerciseId,
      ),
    };
    return carryExercise(state, work, sets, context);
  }, training);
