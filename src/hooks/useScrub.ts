import { useRef } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';
import { Gesture } from 'react-native-gesture-handler';
import { TOUCH_SIZE } from '@/constants';
import type { Marker, Timeline } from '@/hooks/useTimeline';

/** How far a handle's target reaches into the strip. The rest of it lies outside. */
const INSIDE = 12;

/** A touch near a handle drags it; any other takes the playhead. The strip starts at `inset`. */
export const useScrub = (
  timeline: Timeline,
  { inset, length }: { inset: number; length: number },
  trimming: boolean,
): PanGesture => {
  const held = useRef<{
    marker: Marker;
    offset: number;
    seconds?: number;
  } | null>(null);
  const perSecond = length / timeline.duration;

  const grab = (x: number): { marker: Marker; offset: number } => {
    const before = x - inset - timeline.from * perSecond;
    const after = x - inset - timeline.to * perSecond;
    const near = (outward: number): boolean =>
      trimming && outward > -INSIDE && outward < TOUCH_SIZE - INSIDE;
    if (near(-before) && before < -after)
      return { marker: 'from', offset: before };
    if (near(after)) return { marker: 'to', offset: after };
    return { marker: 'playhead', offset: 0 };
  };
  const dragTo = (x: number): void => {
    if (!held.current) return;
    const { marker, offset } = held.current;
    held.current.seconds = (x - inset - offset) / perSecond;
    timeline.slide(marker, held.current.seconds);
  };

  /* eslint-disable react-hooks/refs -- a gesture's callbacks run on touch, never while rendering */
  return (
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin(({ x }) => {
        held.current = grab(x);
        dragTo(x);
      })
      .onUpdate(({ x }) => dragTo(x))
      .onEnd(({ x }) => dragTo(x))
      // Also after a tap, or when the panel takes the touch to scroll.
      .onFinalize(() => {
        if (held.current?.seconds !== undefined)
          timeline.move(held.current.marker, held.current.seconds);
        held.current = null;
      })
  );
};
