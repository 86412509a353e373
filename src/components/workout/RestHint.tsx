import { Linking, StyleSheet, View } from 'react-native';

import { Button, Notice } from '@/components/ui';
import { dismissRestHint, useRestHint } from '@/store/rest-mirror';
import { space } from '@/theme';

/** Shown once, over the foot of the rest view, after notifications were refused. */
export function RestHint() {
  if (!useRestHint((state) => state.visible)) return null;
  const openSettings = () => {
    dismissRestHint();
    void Linking.openSettings();
  };
  return (
    <View style={styles.hint}>
      <Notice
        role="alert"
        icon="notifications-off"
        text="Notifications are off, so the rest timer stays in the app. Allow them to see it on the lock screen."
      >
        <View style={styles.buttons}>
          <Button title="Open settings" kind="quiet" onPress={openSettings} />
          <Button title="Got it" kind="quiet" onPress={dismissRestHint} />
        </View>
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginLeft: -space.md,
    marginBottom: -space.sm,
  },
});
