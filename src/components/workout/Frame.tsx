import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TapGuard } from '@/components/ui';

import { Controls, type Action, type MainAction } from './Controls';
import { Announce } from './feedback';
import { Stage } from './Stage';

export interface FrameView {
  /** Names what is on screen. A change slides the content in and holds off a double tap. */
  view: string;
  announcement: string;
  main: MainAction;
  onSwipeLeft?: () => void;
}

interface Props extends FrameView {
  others: Action[];
  onSwipeRight?: () => void;
  /** A sheet is over it, whose closing tap must not fall through to the buttons. */
  covered: boolean;
  children: ReactNode;
}

/** The player under its top bar: the content, and the buttons at the thumb. */
export function Frame({ announcement, main, others, covered, ...stage }: Props) {
  // A tap's first frame does not wait for these.
  const said = useDeferredValue(announcement);
  const small = useDeferredValue(others);
  return (
    <TapGuard view={`${stage.view} ${covered}`} style={styles.fill}>
      <Announce text={said} />
      <Stage {...stage} />
      <Controls view={stage.view} main={main} others={small} />
    </TapGuard>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
