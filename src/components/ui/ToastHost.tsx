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
  const { top } = useSafeAreaInsets();
  return (
    <Ground value="navy">
      <Toast type="note" config={config} topOffset={top + space.sm} visibilityTime={3000} />
    </Ground>
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: COLUMN_WIDTH,
    marginHorizontal: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.navyBorder,
    backgroundColor: colors.navyRaised,
  },
});
