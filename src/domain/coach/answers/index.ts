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
    'You can start a block with a new goal from Plan, and Home offers the next one when this one ends. Either builds on the weights that you have reached.',
  swap: exercises.swap,
  deload: plan.deload,
  pushWeek: plan.pushWeek,
  ceiling: plan.ceiling,
  firstLoad: loads.firstLoad,
  load: loads.load,
  spacing: plan.spacing,
  shortOfTime: () =>
    'Start at the top and finish early when you need to: the main lifts come first, and every set that you log is kept. For shorter sessions from now on, change your minutes in Settings.',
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
