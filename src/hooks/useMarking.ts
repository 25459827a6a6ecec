import type { SkPicture } from '@shopify/react-native-skia';
import { useSetAtom } from 'jotai';
import { useState } from 'react';
import type { GestureType } from 'react-native-gesture-handler';
import { Gesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { useSharedValue } from 'react-native-reanimated';
import { selectionAtom } from '@/atoms/editor';
import { toPicture } from '@/helpers/camera';
import type { Point } from '@/helpers/geometry';
import { boxAround, contains, grow } from '@/helpers/geometry';
import { newId } from '@/helpers/newId';
import { useDrag } from '@/hooks/useDrag';
import { useEdits } from '@/hooks/useEdits';
import type { Viewport } from '@/hooks/useViewport';
import { drawMark } from '@/imaging/marks/drawMarks';
import { blankPicture, recordPicture } from '@/imaging/recordPicture';
import { addMark, moveMark } from '@/project/edits/annotate';
import type { Layout } from '@/project/layoutProject';
import { markAt } from '@/project/marks/markAt';
import type { Pen } from '@/project/marks/sketch';
import { sketchFrom } from '@/project/marks/sketch';
import type { Annotation, Project } from '@/project/schema';

/** In points: how near a finger must come to an annotation, and the least that counts as drawing. */
const REACH = 12;
const SLIP = 6;

export interface Marking {
  gestures: GestureType[];
  /** The stroke under the finger. It touches neither the project nor React until it is finished. */
  stroke: SharedValue<SkPicture>;
  typingAt: Point | null;
  stopTyping: () => void;
}

/** One finger draws, or moves the selected annotation; a tap selects, or places text. */
export const useMarking = (
  viewport: Viewport,
  project: Project,
  layout: Layout,
  marking: { pen: Pen; mark: Annotation | null } | null,
): Marking => {
  const select = useSetAtom(selectionAtom);
  const { apply, preview } = useEdits();
  const stroke = useSharedValue(blankPicture());
  const [typingAt, setTypingAt] = useState<Point | null>(null);
  const inPixels = (points: number): number =>
    points / viewport.camera.get().zoom;

  const draw = (pen: Pen, path: Point[], released: boolean): void => {
    const sketch = sketchFrom(pen, path);
    stroke.set(
      released
        ? blankPicture()
        : recordPicture((canvas) => drawMark(canvas, sketch, 1)),
    );
    const { width, height } = boxAround(path);
    if (!released || Math.max(width, height) < inPixels(SLIP)) return;
    const id = newId();
    apply(addMark(id, sketch));
    select(pen.type === 'doodle' ? null : { kind: 'mark', id });
  };

  const drag = useDrag(
    viewport,
    (at) => {
      const mark = marking?.mark;
      const held =
        mark && contains(grow(mark.geometry.rect, inPixels(REACH)), at);
      return { path: [at], heldId: held ? mark.id : null };
    },
    ({ path, heldId }, moved, released) => {
      if (heldId) return (released ? apply : preview)(moveMark(heldId, moved));
      if (!marking || marking.pen.type === 'text') return;
      // A drag that was taken over comes back unmoved, and leaves nothing.
      const abandoned = released && moved.x === 0 && moved.y === 0;
      path.push({ x: path[0].x + moved.x, y: path[0].y + moved.y });
      draw(marking.pen, abandoned ? [path[0]] : path, released);
    },
  );

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SLIP)
    .onEnd((event) => {
      const at = toPicture(event, viewport.camera.get());
      const redacting = marking?.pen.type === 'redact';
      const marks = project.annotations.filter(
        ({ type }) => (type === 'redact') === redacting,
      );
      const hit = markAt(marks, layout, at, inPixels(REACH));
      select(hit ? { kind: 'mark', id: hit.id } : null);
      if (!hit && !marking?.mark && marking?.pen.type === 'text')
        setTypingAt(at);
    });

  const on = marking !== null;
  return {
    gestures: [
      drag.withTestId('draw').minDistance(SLIP).enabled(on),
      tap.enabled(on),
    ],
    stroke,
    typingAt,
    stopTyping: () => setTypingAt(null),
  };
};
