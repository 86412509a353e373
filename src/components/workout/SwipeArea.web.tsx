import { useEffect, useRef, type CSSProperties, type PointerEvent } from 'react';

import { endDrag, SWIPE, type SwipeProps } from './swipe';

const isStill = () => matchMedia('(prefers-reduced-motion: reduce)').matches;

function settleFrom(element: HTMLElement | null, offset: string) {
  if (!isStill()) element?.animate({ translate: [offset, '0px'] }, SWIPE.settleMs);
}

/** The browser's own pointer events and animations, which spare the web build 200 KB. */
export function SwipeArea(props: SwipeProps) {
  const area = useRef<HTMLDivElement>(null);
  const startX = useRef<number | null>(null);
  useEffect(() => settleFrom(area.current, `${SWIPE.slideIn}px`), [props.view]);

  const distanceOf = ({ clientX }: PointerEvent) => clientX - (startX.current ?? clientX);
  const drag = (event: PointerEvent<HTMLElement>) => {
    const distance = distanceOf(event);
    if (event.buttons === 0 || Math.abs(distance) < SWIPE.start) return;
    // Capturing also keeps the release from clicking the button under it.
    event.currentTarget.setPointerCapture(event.pointerId);
    if (!isStill()) event.currentTarget.style.translate = `${distance * SWIPE.follow}px`;
  };
  const release = (event: PointerEvent<HTMLElement>) => {
    const { style } = event.currentTarget;
    if (style.translate) settleFrom(event.currentTarget, style.translate);
    style.translate = '';
    if (event.type === 'pointerup') endDrag(distanceOf(event), props);
    startX.current = null;
  };

  return (
    <div
      ref={area}
      style={STYLE}
      onPointerDown={({ clientX }) => (startX.current = clientX)}
      onPointerMove={drag}
      onPointerUp={release}
      onPointerCancel={release}
    >
      {props.children}
    </div>
  );
}

const STYLE: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flexGrow: 1,
  touchAction: 'pan-y',
  userSelect: 'none',
};
