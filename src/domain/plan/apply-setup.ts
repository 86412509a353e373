import { AREA_LABELS, LEVEL_LABELS } from '@/domain/catalogue/labels';
import type { Catalogue } from '@/domain/catalogue/types';
import { sameMembers } from '@/domain/common/lists';
import { capitalise, listOf } from '@/domain/common/words';
import { introduce } from '@/domain/progression/lifts';
import { about, repsText } from '@/domain/progression/wording';
import { obstacleTo } from '@/domain/safety/filter';
import type { Setup } from '@/domain/training/profile';
import { withReasons } from '@/domain/training/reasons';
import { exerciseIdsOf, slotsOf } from '@/domain/training/sessions';
import type { Context, Profile, Reason, Rule, Training } from '@/domain/training/types';
import { formatLoad } from '@/domain/weight/units';

import { weekdaysText } from './next-week';
import { refit } from './refit';
import { settle } from './settle';

const areasOf = ({ injuries }: Profile) =>
  injuries.flatMap(({ area }) => (area === 'other' ? [] : AREA_LABELS[area]));
const avoidedBy = ({ injuries }: Profile) =>
  injuries
    .filter(({ area }) => area === 'other')
    .flatMap((rule) => [...rule.blockedPatterns, ...rule.blockedExerciseIds]);

/** What changed that bears on the design, each as a clause. */
function causesOf(before: Profile, after: Profile): string[] {
  const added = areasOf(after).filter((area) => !areasOf(before).includes(area));
  const removed = areasOf(before).filter((area) => !areasOf(after).includes(area));
  return [
    added.length > 0 && `the plan now works around your ${listOf(added)}`,
    removed.length > 0 && `the plan no longer works around your ${listOf(removed)}`,
    !sameMembers(avoidedBy(before), avoidedBy(after)) && 'the movements you avoid changed',
    !sameMembers(before.equipment, after.equipment) && 'your equipment changed',
    !sameMembers(before.trainingDays, after.trainingDays) &&
      `you now train on ${weekdaysText(after.trainingDays)}`,
    before.sessionMinutes !== after.sessionMinutes &&
      `your sessions are now ${after.sessionMinutes} minutes`,
    before.experience !== after.experience &&
      `your level is now "${LEVEL_LABELS[after.experience]}"`,
  ].filter((cause) => cause !== false);
}

function reopenedBy(before: Profile, after: Profile, catalogue: Catalogue) {
  return catalogue.exercises.flatMap((exercise) => {
    const was = obstacleTo(exercise, before);
    return was && !obstacleTo(exercise, after)
      ? { exercise, afterInjury: was.kind === 'injury' }
      : [];
  });
}

/** Movements that an injury kept out come back lighter, at the bottom of their range. */
function easeBackIn(
  training: Training,
  exerciseIds: readonly string[],
  context: Context,
): Training {
  const slots = slotsOf(training.block.days);
  return exerciseIds.reduce((state, id) => {
    const repRange = state.lifts[id]?.repRange;
    const slot = slots.find(({ exerciseId }) => exerciseId === id);
    if (!repRange) return state;
    const eased = introduce(
      state,
      slot ?? { exerciseId: id, repRange },
      'gentle',
      context.catalogue,
    );
    const working = eased.lifts[id]?.working;
    if (!slot || !working) return eased;
    const exercise = context.catalogue.exercise(id);
    const level =
      working.load === null
        ? repsText(working.reps, exercise)
        : formatLoad(working.load, state.profile.units, exercise);
    return withReasons(
      eased,
      [about(exercise, `starts gently, at ${level}: it is just back after an injury.`, 'injury')],
      context,
    );
  }, training);
}

/** Saves a change to the set-up and applies it at once to everything not yet done. */
export const applySetup =
  (fields: Partial<Setup>): Rule =>
  (training, context) => {
    const before = training.profile;
    const profile = { ...before, ...fields };
    const saved = { ...training, profile };
    const causes = causesOf(before, profile);
    const reopened = reopenedBy(before, profile, context.catalogue);
    const blocked = exerciseIdsOf(training.block.days).some((id) =>
      obstacleTo(context.catalogue.exercise(id), profile),
    );
    if (causes.length === 0 && reopened.length === 0 && !blocked) return settle(saved, context);

    const kind: Reason['kind'] =
      sameMembers(areasOf(before), areasOf(profile)) && causes.length > 0 ? 'settings' : 'injury';
    const text = listOf(causes) || 'the plan works around what is ruled out';
    const headline =
      causes.length > 0 && training.block.status === 'active'
        ? [{ kind, message: `${capitalise(text)}.`, exerciseIds: [] }]
        : [];
    const refitted = refit(
      withReasons(saved, headline, context),
      { kind, text },
      context,
      reopened.map(({ exercise }) => exercise.id),
    );
    const returning = reopened
      .filter(({ afterInjury }) => afterInjury)
      .map(({ exercise }) => exercise.id);
    return settle(easeBackIn(refitted, returning, context), context);
  };
