import { useSyncExternalStore } from 'react';

function onTick(tick: () => void) {
  const interval = setInterval(tick, 100);
  return () => clearInterval(interval);
}

/**
 * Reads a value off the wall clock, and renders again only when that value changes. Nothing counts
 * ticks, so time spent locked or in the background is never lost.
 */
export const useClock = <Value extends number | boolean>(read: (nowMs: number) => Value): Value =>
  useSyncExternalStore(onTick, () => read(Date.now()));
