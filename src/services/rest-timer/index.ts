import { isRunningInExpoGo } from 'expo';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';

import { loadCountdown } from './countdown';
import { exactAlarms } from './exact-alarms';
import { endAlert, plainNotice } from './notifications';
import { LINGER_MS, type Rest, type RestSurface, type RestTimer } from './types';

/** Expo Go has neither countdown module, so there a plain notification names the end time. */
const surfaces: (() => RestSurface)[] = [
  () => (isRunningInExpoGo() ? plainNotice : loadCountdown()),
  () => endAlert,
];

let wanted: Rest | null = null;
let queue = Promise.resolve();

const report = (error: unknown) => console.warn('The lock-screen rest timer failed.', error);

// Android 13 sets `granted` even with notifications switched off; `status` tells the truth.
const isAllowed = ({ status }: { status: string }) => status === 'granted';

async function mirror(rest: Rest | null): Promise<void> {
  const isCurrent = rest !== null && Date.now() < rest.endsAt + LINGER_MS;
  const visible = isCurrent && (await getPermissionsAsync().then(isAllowed, report));
  // One surface failing, as when Live Activities are off, must not stop the other.
  await Promise.all(
    surfaces.map(async (load) => {
      try {
        await (visible ? load().show(rest) : load().clear());
      } catch (error) {
        report(error);
      }
    }),
  );
}

/** Calls run in turn, so a slow "show" cannot land after the "clear" that followed it. */
function want(rest: Rest | null): Promise<void> {
  wanted = rest;
  queue = queue.then(() => (rest === wanted ? mirror(rest) : undefined));
  return queue;
}

export const restTimer: RestTimer = {
  show: want,
  clear: () => want(null),

  async requestPermission() {
    try {
      const current = await getPermissionsAsync();
      if (isAllowed(current)) return 'granted';
      // Android says "denied" before it has ever asked, so go by `canAskAgain`.
      if (!current.canAskAgain) return 'denied';
      const answer = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      if (!isAllowed(answer)) return 'denied';
      // A rest may have begun while the system was asking.
      await want(wanted);
      return 'granted';
    } catch (error) {
      report(error);
      return 'unsupported';
    }
  },

  async findObstacle() {
    try {
      const permission = await getPermissionsAsync();
      if (!isAllowed(permission)) return permission.canAskAgain ? null : 'notificationsOff';
      return (await exactAlarms?.areOff()) ? 'alertMayBeLate' : null;
    } catch (error) {
      report(error);
      return null;
    }
  },

  async openSettingsFor(obstacle) {
    try {
      await (obstacle === 'alertMayBeLate' ? exactAlarms?.openSettings() : Linking.openSettings());
    } catch (error) {
      report(error);
    }
  },
};
