/** The stored rest, in epoch milliseconds, with a line about the set that follows it. */
export interface Rest {
  startedAt: number;
  endsAt: number;
  next: string;
}

export type RestPermission = 'granted' | 'denied' | 'unsupported';
export type RestObstacle = 'notificationsOff' | 'alertMayBeLate';

/** One place outside the app that shows the rest. Showing again replaces what was there. */
export interface RestSurface {
  show(rest: Rest): Promise<void>;
  /** Also removes what an earlier run of the app left behind. */
  clear(): Promise<void>;
}

/** Mirrors the stored rest on the lock screen. It keeps no time of its own and never rejects. */
export interface RestTimer extends RestSurface {
  requestPermission(): Promise<RestPermission>;
  /** What in the phone's settings holds the timer back, if anything. */
  findObstacle(): Promise<RestObstacle | null>;
  openSettingsFor(obstacle: RestObstacle): Promise<void>;
}

/** Android's "Alarms and reminders" setting, off by default from Android 14. */
export interface ExactAlarms {
  areOff(): Promise<boolean>;
  openSettings(): Promise<void>;
}

/** This long past its end, a rest is taken for a workout left unfinished and is not shown. */
export const LINGER_MS = 15 * 60_000;
