import { useState } from 'react';

const afterPaint = () =>
  new Promise<void>((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/** Runs long work once its spinner is on screen, and remembers whether it failed. */
export function useTask() {
  const [state, setState] = useState<'idle' | 'busy' | 'failed'>('idle');
  return {
    busy: state === 'busy',
    failed: state === 'failed',
    reset: () => setState('idle'),
    run(work: () => Promise<unknown>) {
      setState('busy');
      afterPaint()
        .then(work)
        .then(
          () => setState('idle'),
          () => setState('failed'),
        );
    },
  };
}
