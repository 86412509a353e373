import { useIsFocused, usePathname } from 'expo-router';
import { useEffect } from 'react';

/**
 * Cancels the browser's back and calls `onBack` in its place. Left alone, the router would answer by
 * replacing its whole state, which no screen can hold back. Older browsers have no `navigation`.
 */
export function useBrowserBack(onBack: (() => void) | null) {
  const focused = useIsFocused();
  const here = usePathname();
  useEffect(() => {
    if (!onBack || !focused) return;
    const hold = (event: NavigateEvent) => {
      const leaving = new URL(event.destination.url).pathname !== here;
      if (event.navigationType !== 'traverse' || !event.cancelable || !leaving) return;
      event.preventDefault();
      onBack();
    };
    window.navigation?.addEventListener('navigate', hold);
    return () => window.navigation?.removeEventListener('navigate', hold);
  }, [onBack, focused, here]);
}
