import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

import type { LocalDate } from '@/domain/calendar/dates';
import { contextNow } from '@/services/context';

const MINUTE = 60_000;

/** Today's date. It changes at midnight and on return to the foreground. */
export const useToday = create<LocalDate>(() => contextNow().today);

/** Keeps `useToday` true, and calls `onWake` now, on each return to the foreground and each new day. */
export function useDayWatch(onWake: () => void) {
  useEffect(() => {
    const wake = () => {
      useToday.setState(contextNow().today, true);
      onWake();
    };
    // Looking on every minute also catches a change of clock or time zone, which one timer
    // set for midnight would sleep through.
    const look = () => {
      if (contextNow().today !== useToday.getState()) wake();
      timer = setTimeout(look, MINUTE - (Date.now() % MINUTE));
    };
    let timer = setTimeout(look, MINUTE - (Date.now() % MINUTE));
    const appState = AppState.addEventListener('change', (state) => state === 'active' && wake());
    wake();
    return () => {
      clearTimeout(timer);
      appState.remove();
    };
  }, [onWake]);
}
