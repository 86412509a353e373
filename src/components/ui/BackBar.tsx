import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { IconButton } from './Button';

/** Goes back, or to Home from a page that was opened directly. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackBar({ onBack, children }: { onBack: () => void; children?: ReactNode }) {
  return (
    <View style={styles.bar}>
      <IconButton icon="arrow-back" label="Back" onPress={onBack} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: 6,
    paddingRight: space.lg,
    paddingVertical: space.xs,
  },
});
