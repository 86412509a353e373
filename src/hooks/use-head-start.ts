import { useEffect } from 'react';

const PAUSE_MS = 150;

/**
 * Modules and indexes are built on first use. This uses them while the user reads the screen, one
 * step at a time, so that the next tap need not wait. No step may change what the user sees.
 */
export function useHeadStart(steps: readonly (() => unknown)[]) {
  useEffect(() => {
    const timers = steps.map((step, place) => setTimeout(step, (place + 2) * PAUSE_MS));
    return () => timers.forEach(clearTimeout);
  }, [steps]);
}
