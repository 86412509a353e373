import type { RestSurface } from './types';

/** Loaded on demand, since importing expo-widgets throws in Expo Go. */
export function loadCountdown(): RestSurface {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return (require('./live-activity') as typeof import('./live-activity')).liveActivity;
}
