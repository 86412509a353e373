import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { colors, COLUMN_WIDTH, radius, space } from '@/theme';

import { Ground } from './ground';
import { Txt } from './Txt';

/** A short confirmation. It shows under an open sheet, so close that first. */
export function toast(message: string) {
  Toast.show({ text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Clear of the tab bar, a page's footer and the player's two rows of buttons. */
const ABOVE_BUTTONS = 144;

const config: ToastConfig = {
  note: ({ text1, isVisible }) =>
    isVisible && (
      <View role="status" style={styles.toast}>
        <Txt variant="strong" centred>
          {text1}
        </Txt>
      </View>
    ),
};

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Ground value="navy">
      <Toast
        type="note"
        config={config}
        position="bottom"
        bottomOffset={bottom + ABOVE_BUTTONS}
        visibilityTime={3000}
      />
    </Ground>
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: COLUMN_WIDTH,
    pointerEvents: 'none',
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.navyBorder,
    backgroundColor: colors.navyRaised,
  },
});
