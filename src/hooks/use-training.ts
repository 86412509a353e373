import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { Training } from '@/domain/training/types';
import { useTrainingStore } from '@/store/training';

/**
 * For screens behind the route guard. The screen in view always has the latest training. A hidden
 * one holds still during a workout, so that no tap waits for it.
 * One that is closing after a wipe keeps what it last showed.
 */
export function useTraining(): Training {
  const focused = useIsFocused();
  const followed = useTrainingStore(({ training }) =>
    focused || !training?.workout ? training : null,
  );
  const [held, setHeld] = useState(() => useTrainingStore.getState().training);
  if (followed && followed !== held) setHeld(followed);
  // Never deferred: FlashList changes its own state while rendering, and crashes if a render that
  // gave it new data is interrupted.
  const shown = followed ?? held;
  if (!shown) throw new Error('This screen needs a plan; put it behind the route guard.');
  return shown;
}
