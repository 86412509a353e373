import { EQUIPMENT } from '@/domain/catalogue/equipment';

import type { Profile } from './types';

export const SESSION_MINUTES = [20, 30, 45, 60, 75] as const;
export const TRAINING_DAYS = { min: 2, max: 6 } as const;

/** The part of the profile that the user chooses in Setup and Settings. */
export type Setup = Omit<Profile, 'id' | 'createdAt' | 'earnedExerciseIds'>;

export const DEFAULT_SETUP: Setup = {
  units: 'kg',
  experience: 'some',
  equipment: EQUIPMENT,
  trainingDays: [1, 3, 5],
  sessionMinutes: 45,
  injuries: [],
  heaviestDumbbell: null,
  // Many gyms and home sets have no 15 kg plates.
  plates: { kg: { 15: 0 }, lb: {} },
};

/** Why these training days cannot be used, or null. */
export function trainingDaysProblem(days: readonly number[]): string | null {
  if (days.length < TRAINING_DAYS.min) return `Pick at least ${TRAINING_DAYS.min} training days.`;
  if (days.length > TRAINING_DAYS.max)
    return `Pick at most ${TRAINING_DAYS.max} days, so that one is for rest.`;
  return null;
}
