import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme';

import { TapGuard } from '../TapGuard';

/** A sheet's buttons, where they appear under the thumb that opened them. */
export function GuardedButtons({ children }: { children: ReactNode }) {
  return <TapGuard style={styles.buttons}>{children}</TapGuard>;
}

const styles = StyleSheet.create({
  buttons: { gap: space.sm },
});
