import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, Text, Vibration } from 'react-native';

export const haptics = {
  step: () => void selectionAsync(),
  logged: () => void notificationAsync(NotificationFeedbackType.Success),
  /** The full motor, since the phone is often on the floor or in a pocket by then. */
  timeUp: () => Vibration.vibrate(400),
};

/** Tells a screen reader `text`, and again whenever it changes. */
export function Announce({ text }: { text: string }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  // Browsers have no such call, and read a live region instead.
  return Platform.OS === 'web' ? (
    <Text aria-live="polite" testID="announcement" style={styles.unseen}>
      {text}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
