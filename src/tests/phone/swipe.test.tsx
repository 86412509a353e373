import { act, render } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Stage } from '@/components/workout/Stage';

test.each([
  ['a long drag to the left is a left swipe', -140, State.END, ['left']],
  ['a long drag to the right is a right swipe', 140, State.END, ['right']],
  ['a short drag does nothing', -60, State.END, []],
  ['a drag that the system takes over does nothing', -140, State.CANCELLED, []],
])('%s', async (_, translationX, state, expected) => {
  const swipes = [];
  render(
    <Stage
      view="set"
      onSwipeLeft={() => swipes.push('left')}
      onSwipeRight={() => swipes.push('right')}
    >
      {null}
    </Stage>,
  );

  await act(async () =>
    fireGestureHandler(getByGestureTestId('swipe'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: translationX / 2 },
      { state: State.ACTIVE, translationX },
      { state, translationX },
    ]),
  );
  expect(swipes).toEqual(expected);
});
