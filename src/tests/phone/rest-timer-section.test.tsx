import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import { RestTimerSection } from '@/components/rest-timer/RestTimerSection';
import { bringToForeground } from '@/tests/support/phone/app-state';
import { lockScreen, notifyKitModule } from '@/tests/support/phone/lock-screen';

async function showSection() {
  renderRouter({ index: RestTimerSection });
  await act(async () => {});
}

test("with notifications refused it opens the phone's settings, and goes once they are allowed", async () => {
  lockScreen.permission = { status: 'denied', canAskAgain: false };
  await showSection();

  fireEvent.press(screen.getByText('Show rest on the lock screen'));
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  lockScreen.permission = { status: 'granted' };
  await bringToForeground();
  expect(screen.queryByText('Rest timer')).toBeNull();
});

test('it says nothing before the first workout has asked for permission', async () => {
  lockScreen.permission = { status: 'denied', canAskAgain: true };
  await showSection();

  expect(screen.queryByText('Rest timer')).toBeNull();
});

if (Platform.OS === 'android') {
  test('with exact alarms off it opens that setting', async () => {
    lockScreen.exactAlarms = false;
    await showSection();

    fireEvent.press(screen.getByText('Get the rest alert on time'));
    expect(notifyKitModule.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
  });
}
