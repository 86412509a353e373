import { Activity, type ReactNode } from 'react';

/**
 * A view that is one tap away. While hidden it runs no effects and is kept up to date in idle time,
 * so that the tap only has to show it.
 */
export function Standby({ shown, children }: { shown: boolean; children: ReactNode }) {
  return <Activity mode={shown ? 'visible' : 'hidden'}>{children}</Activity>;
}
