import type { ReactElement } from 'react';
import { draftAtom } from '@/atoms/editor';
import { mapLive } from '@/atoms/live';
import { FrameHandles } from '@/components/FrameHandles';
import { boundsOf, boxAround, cornersOf } from '@/helpers/geometry';
import { useEdits } from '@/hooks/useEdits';
import type { Viewport } from '@/hooks/useViewport';
import { placeMark } from '@/project/edits/annotate';
import type { Layout } from '@/project/layoutProject';
import type { Annotation } from '@/project/schema';

export const MarkHandles = ({
  mark: { id, geometry },
  layout,
  viewport,
}: {
  mark: Annotation;
  layout: Layout;
  viewport: Viewport;
}): ReactElement => {
  const { apply, preview } = useEdits();
  return (
    <FrameHandles
      grips="corners"
      outset={10}
      rect={geometry.rect}
      live={mapLive(
        draftAtom,
        ({ annotations }) =>
          annotations.find((mark) => mark.id === id)?.geometry.rect,
      )}
      bounds={boxAround([
        ...cornersOf(boundsOf(layout)),
        ...cornersOf(geometry.rect),
      ])}
      viewport={viewport}
      onChange={(rect, released) =>
        (released ? apply : preview)(placeMark(id, rect))
      }
    />
  );
};
