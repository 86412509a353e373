import { act, renderHook } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';

import { CATCH_UP_MS, useTraining } from '@/hooks/use-training';
import { useTrainingStore } from '@/store/training';
import { workoutOf } from '@/tests/support/workout';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

jest.useFakeTimers();

const pause = () => act(() => jest.advanceTimersByTime(CATCH_UP_MS));
const publish = (training) => act(() => useTrainingStore.setState({ training }));

function screenWith(training, focused) {
  publish(training);
  useIsFocused.mockReturnValue(focused);
  const drawn = [];
  const { rerender } = renderHook(() => drawn.push(useTraining()));
  drawn.length = 0;
  return { drawn, rerender };
}

test('a hidden screen sits out a workout, and is never drawn stale once in view', () => {
  const { drawn, rerender } = screenWith(workoutOf(), false);
  const later = workoutOf();
  publish(later);
  pause();
  expect(drawn).toHaveLength(0);

  useIsFocused.mockReturnValue(true);
  rerender();
  expect(new Set(drawn).size).toBe(1);
  expect(drawn[0]).toBe(later);
});

test('a hidden screen catches up a moment after the workout ends, not in the same tap', () => {
  const { drawn } = screenWith(workoutOf(), false);
  const finished = { ...workoutOf(), workout: null };
  publish(finished);
  expect(drawn).toHaveLength(0);
  pause();
  expect(drawn.at(-1)).toBe(finished);
});

test('a screen hidden by the tap that made a change catches up too', () => {
  const { drawn, rerender } = screenWith(workoutOf(), true);
  const finished = { ...workoutOf(), workout: null };
  act(() => {
    useIsFocused.mockReturnValue(false);
    useTrainingStore.setState({ training: finished });
    rerender();
  });
  pause();
  expect(drawn.at(-1)).toBe(finished);
});

test('a screen that is closing after a wipe keeps what it last showed', () => {
  const { drawn } = screenWith(workoutOf(), true);
  const last = workoutOf();
  publish(last);
  publish(null);
  expect(drawn.at(-1)).toBe(last);
});
