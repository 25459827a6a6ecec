import { useSetAtom } from 'jotai';
import { useRef } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';
import { Gesture } from 'react-native-gesture-handler';
import { noteMoveAtom } from '@/atoms/live';
import { toPicture } from '@/helpers/camera';
import type { Point } from '@/helpers/geometry';
import type { Viewport } from '@/hooks/useViewport';

/**
 * A one-finger drag on the stage, measured in pixels of the picture. `onMove` gets what `onStart`
 * returned (its `at` holds for a gesture on the stage itself), so that it can work from where things stood and not from its own last result.
 */
export const useDrag = <Start>(
  { camera }: Viewport,
  onStart: (at: Point) => Start,
  onMove: (start: Start, moved: Point, released: boolean) => void,
): PanGesture => {
  const noteMove = useSetAtom(noteMoveAtom);
  // Screen positions, because a handle moves under the finger that drags it.
  const origin = useRef({ x: 0, y: 0, inView: { x: 0, y: 0 } });
  const drag = useRef<{ start: Start; moved: Point } | null>(null);
  /* eslint-disable react-hooks/refs -- a gesture's callbacks run on touch, never while rendering */
  return Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(2)
    .onBegin(({ absoluteX, absoluteY, x, y }) => {
      origin.current = { x: absoluteX, y: absoluteY, inView: { x, y } };
    })
    .onStart(() => {
      noteMove();
      drag.current = {
        start: onStart(toPicture(origin.current.inView, camera.get())),
        moved: { x: 0, y: 0 },
      };
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      if (!drag.current) return;
      const { zoom } = camera.get();
      const moved = {
        x: (absoluteX - origin.current.x) / zoom,
        y: (absoluteY - origin.current.y) / zoom,
      };
      drag.current.moved = moved;
      onMove(drag.current.start, moved, false);
    })
    .onEnd((_event, completed) => {
      // A second finger takes over to scroll, and what the first did is put back.
      if (drag.current)
        onMove(
          drag.current.start,
          completed ? drag.current.moved : { x: 0, y: 0 },
          true,
        );
      drag.current = null;
    });
};
