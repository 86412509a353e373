import type { ExactAlarms } from './types';

/** iOS delivers a scheduled notification on time, with no setting of its own for it. */
export const exactAlarms: ExactAlarms | null = null;
