import { ASK_FIRST } from '@/domain/safety/advice';

import type { Intent } from '../intents';
import type { Answer } from '../question';
import { WHAT_I_KNOW } from '../starters';
import * as exercises from './exercises';
import * as loads from './loads';
import * as plan from './plan';
import { recovery, recoveryOf, warmUp } from './recovery';

export const ANSWERS: Record<Intent, Answer> = {
  condition: () =>
    `${ASK_FIRST} The same goes for any condition or medicine: I cannot tell what is safe for you.`,
  subscription: () =>
    'Your subscription is under Settings. The app store handles payments, cancelling and refunds.',
  settings: () =>
    'Your equipment, schedule, injuries, units and data are under Settings. A change applies at once to every set that you have not done yet.',
  newGoal: () =>
    'When this block ends, Home offers the next one, for the same goal or a new one. It builds on the weights that you have reached.',
  swap: exercises.swap,
  deload: plan.deload,
  pushWeek: plan.pushWeek,
  ceiling: plan.ceiling,
  firstLoad: loads.firstLoad,
  load: loads.load,
  missed: plan.missed,
  rest: plan.rest,
  warmUp,
  sleep: recoveryOf('sleep'),
  foamRolling: recoveryOf('foamRolling'),
  mobility: recoveryOf('mobility'),
  breathing: recoveryOf('breathing'),
  walk: recoveryOf('walk'),
  recovery,
  // Understood, and not the coach's to answer.
  food: () => null,
  review: plan.review,
  changes: loads.changes,
  muscles: exercises.muscles,
  sets: plan.sets,
  length: plan.next,
  next: plan.next,
  cues: exercises.cues,
  why: exercises.why,
  exercisesFor: exercises.exercisesFor,
  plan: plan.plan,
  thanks: () => 'Any time.',
  hello: () => `Hello. ${WHAT_I_KNOW}`,
};
