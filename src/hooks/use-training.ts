import { useIsFocused } from 'expo-router';
import { useDeferredValue, useState } from 'react';

import type { Training } from '@/domain/training/types';
import { useTrainingStore } from '@/store/training';

/**
 * For screens behind the route guard. The screen in view always has the latest training. A hidden
 * one follows in the background, and holds still during a workout, so that no tap waits for it.
 * One that is closing after a wipe keeps what it last showed.
 */
export function useTraining(): Training {
  const focused = useIsFocused();
  const followed = useTrainingStore(({ training }) =>
    focused || !training?.workout ? training : null,
  );
  const [held, setHeld] = useState(() => useTrainingStore.getState().training);
  if (followed && followed !== held) setHeld(followed);
  const unhurried = useDeferredValue(held);
  const shown = focused ? (followed ?? held) : unhurried;
  if (!shown) throw new Error('This screen needs a plan; put it behind the route guard.');
  return shown;
}
