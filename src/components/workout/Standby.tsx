import { Activity, useDeferredValue, type ReactNode } from 'react';

interface Props {
  shown: boolean;
  /** The tap's first frame does not wait for it. It follows straight after. */
  nextFrame?: boolean;
  children: ReactNode;
}

/**
 * A view that is one tap away. While hidden it runs no effects and is kept up to date in idle time,
 * so that the tap only has to show it.
 */
export function Standby({ shown, nextFrame = false, children }: Props) {
  const due = useDeferredValue(shown || !nextFrame);
  return <Activity mode={shown && due ? 'visible' : 'hidden'}>{children}</Activity>;
}
