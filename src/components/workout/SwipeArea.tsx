import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { endDrag, SWIPE, type SwipeProps } from './swipe';

const SETTLE = { duration: SWIPE.settleMs };

/** Follows the finger on the UI thread. */
export function SwipeArea(props: SwipeProps) {
  const still = useReducedMotion();
  const offset = useSharedValue(0);
  useEffect(() => {
    if (still) return;
    offset.set(SWIPE.slideIn);
    offset.set(withTiming(0, SETTLE));
  }, [props.view, still, offset]);

  const dragged = (distance: number) => endDrag(distance, props);
  const swipe = Gesture.Pan()
    .withTestId('swipe')
    .activeOffsetX([-SWIPE.start, SWIPE.start])
    .failOffsetY([-20, 20])
    .onUpdate(({ translationX }) => {
      if (!still) offset.set(translationX * SWIPE.follow);
    })
    .onEnd(({ translationX }, completed) => {
      offset.set(withTiming(0, SETTLE));
      if (completed) scheduleOnRN(dragged, translationX);
    });
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureHandlerRootView style={styles.grow}>
      <GestureDetector gesture={swipe}>
        <Animated.View style={[styles.grow, slide]}>{props.children}</Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
