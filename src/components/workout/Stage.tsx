import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { space } from '@/theme';

const SWIPE_DISTANCE = 96;
const SLIDE_IN = 32;
const SETTLE = { duration: 180 };

interface Props {
  /** The content slides in whenever this changes. */
  view: string;
  onSwipeLeft?: () => void;
  onSwipeRight?: () => void;
  children: ReactNode;
}

/** The middle of the player. Sets and rests fit it; it scrolls only where large text needs it to. */
export function Stage({ view, onSwipeLeft, onSwipeRight, children }: Props) {
  const still = useReducedMotion();
  const offset = useSharedValue(0);
  useEffect(() => {
    if (still) return;
    offset.set(SLIDE_IN);
    offset.set(withTiming(0, SETTLE));
  }, [view, still, offset]);

  const swiped = (distance: number) => (distance < 0 ? onSwipeLeft : onSwipeRight)?.();
  const swipe = Gesture.Pan()
    .activeOffsetX([-24, 24])
    .failOffsetY([-20, 20])
    .onUpdate(({ translationX }) => {
      if (!still) offset.set(translationX / 3);
    })
    .onEnd(({ translationX }, completed) => {
      offset.set(withTiming(0, SETTLE));
      if (completed && Math.abs(translationX) > SWIPE_DISTANCE) scheduleOnRN(swiped, translationX);
    });
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <ScrollView
      testID="stage"
      tabIndex={0}
      alwaysBounceVertical={false}
      contentContainerStyle={styles.grow}
    >
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.content, slide]}>{children}</Animated.View>
      </GestureDetector>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: space.lg },
});
