import { launchApp } from '@/tests/support/phone/launch';
import { seedPhone } from '@/tests/support/phone/seed';
import { setsOf, WORKOUT_START, workoutOf } from '@/tests/support/workout';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

/** The player on a seeded workout, with the phone's modules as that launch loaded them. */
async function openPlayer(training = workoutOf()) {
  await seedPhone({ training });
  jest.useFakeTimers({ now: WORKOUT_START });
  const app = await launchApp();
  const native = jest.requireActual('react-native');
  const onBack = jest.spyOn(native.BackHandler, 'addEventListener');
  await app.tap('Resume workout');
  const { act } = jest.requireActual('expo-router/testing-library');
  return {
    ...app,
    act,
    native,
    onBack,
    vibrate: jest.spyOn(native.Vibration, 'vibrate').mockImplementation(() => {}),
    async wait(seconds) {
      for (let second = 0; second < seconds; second++)
        await act(() => jest.advanceTimersByTimeAsync(1000));
    },
  };
}

test('the ticking clock renders only itself', async () => {
  const player = await openPlayer();
  await player.tap('Set done');
  // The player's root calls the first on every render, and each sized part of it the second.
  const { useKeepAwake } = jest.requireMock('expo-keep-awake');
  const { useSafeAreaFrame } = jest.requireMock('react-native-safe-area-context');
  expect(useKeepAwake).toHaveBeenCalled();
  useKeepAwake.mockClear();
  useSafeAreaFrame.mockClear();

  await player.wait(10);
  expect(player.has('Rest, 1 minute 20 seconds left')).toBe(true);
  expect(useKeepAwake).toHaveBeenCalledTimes(0);
  expect(useSafeAreaFrame).toHaveBeenCalledTimes(10);
});

test('a rest that runs out buzzes once and is announced; a skipped one does not buzz', async () => {
  const player = await openPlayer(workoutOf(setsOf('back-squat', 100, { restSec: 5 })));
  const announce = player.native.AccessibilityInfo.announceForAccessibility;
  await player.tap('Set done');
  expect(jest.requireMock('expo-haptics').notificationAsync).toHaveBeenCalledTimes(1);
  expect(announce).toHaveBeenLastCalledWith(
    'Rest for 5 seconds. Next: Back squat, set 2 of 3, 100 kg × 6',
  );
  await player.wait(8);
  expect(player.vibrate).toHaveBeenCalledTimes(1);
  expect(announce).toHaveBeenLastCalledWith('Rest is over. Back squat, set 2 of 3, 100 kg × 6');

  await player.tap('Set done');
  await player.tap('Skip rest');
  await player.wait(8);
  expect(player.vibrate).toHaveBeenCalledTimes(1);
});

test('a hold on both sides buzzes at each start and end', async () => {
  const player = await openPlayer(workoutOf(setsOf('side-plank', null, { targetReps: 10 })));
  await player.tap('Start timer');
  await player.wait(16);
  expect(player.has(/^Switch sides/)).toBe(true);
  await player.wait(16);
  expect(player.has('Time it again')).toBe(true);
  expect(player.vibrate).toHaveBeenCalledTimes(4);
});

test('Android’s back button asks before leaving', async () => {
  const player = await openPlayer();
  // The latest listener is asked first.
  const handled = [];
  await player.act(() => handled.push(player.onBack.mock.calls.at(-1)?.[1]()));
  const onAndroid = player.native.Platform.OS === 'android';
  expect(handled[0] === true).toBe(onAndroid);
  expect(player.has('Leave for now')).toBe(onAndroid);
});
