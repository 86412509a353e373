import { isRunningInExpoGo } from 'expo';
import notifee, { AndroidNotificationSetting } from 'react-native-notify-kit';

import type { ExactAlarms } from './types';

export const exactAlarms: ExactAlarms | null = isRunningInExpoGo()
  ? null
  : {
      async areOff() {
        const { android } = await notifee.getNotificationSettings();
        return android.alarm === AndroidNotificationSetting.DISABLED;
      },
      openSettings: () => notifee.openAlarmPermissionSettings(),
    };
