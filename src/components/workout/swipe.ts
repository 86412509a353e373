import type { ReactNode } from 'react';

export interface SwipeProps {
  /** The content slides in whenever this changes. */
  view: string;
  onSwipeLeft?: () => void;
  onSwipeRight?: () => void;
  children: ReactNode;
}

export const SWIPE = {
  /** Pixels sideways before a touch counts as a drag, and before a drag counts as a swipe. */
  start: 24,
  distance: 96,
  /** The share of the drag that the content follows. */
  follow: 1 / 3,
  slideIn: 32,
  settleMs: 180,
};

/** Acts on a finished drag, if it went far enough. */
export function endDrag(distance: number, { onSwipeLeft, onSwipeRight }: SwipeProps) {
  if (Math.abs(distance) > SWIPE.distance) (distance < 0 ? onSwipeLeft : onSwipeRight)?.();
}
