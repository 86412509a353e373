import type { RestSurface } from './types';

/** The platform's ticking countdown, from `countdown.ios.ts` or `countdown.android.ts`. */
export function loadCountdown(): RestSurface;
