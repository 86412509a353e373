import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import type { SwipeProps } from './swipe';
import { SwipeArea } from './SwipeArea';

/** The middle of the player. Sets and rests fit it; it scrolls only where large text needs it to. */
export function Stage({ children, ...swipe }: SwipeProps) {
  return (
    <ScrollView
      testID="stage"
      tabIndex={0}
      alwaysBounceVertical={false}
      contentContainerStyle={styles.grow}
    >
      <SwipeArea {...swipe}>
        <View style={styles.content}>{children}</View>
      </SwipeArea>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: space.lg },
});
