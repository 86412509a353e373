import { useDeferredValue, type ReactNode } from 'react';

/** Content that a screen's first frame does not wait for. It follows straight after. */
export function NextFrame({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
