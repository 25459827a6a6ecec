import type { SkCanvas } from '@shopify/react-native-skia';
import { ClipOp } from '@shopify/react-native-skia';
import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { draggingAtom, selectionAtom } from '@/atoms/editor';
import { MarkHandles } from '@/components/Editor/marks/MarkHandles';
import { NewText } from '@/components/Editor/marks/NewText';
import { SeamHandle } from '@/components/Editor/SeamHandle';
import { Stage } from '@/components/Stage';
import { TOUCH_SIZE } from '@/constants';
import { toPicture } from '@/helpers/camera';
import type { Size } from '@/helpers/geometry';
import { intersect, onAxis } from '@/helpers/geometry';
import { useMarking } from '@/hooks/useMarking';
import type { PreviewTiles } from '@/hooks/usePreviewTiles';
import { useProjectViewport } from '@/hooks/useProjectViewport';
import type { SeamControl } from '@/hooks/useSeamControl';
import { useSeamDrag } from '@/hooks/useSeamDrag';
import type { Viewport } from '@/hooks/useViewport';
import { drawItem } from '@/imaging/drawItem';
import type { Layout, Placed } from '@/project/layoutProject';
import type { Pen } from '@/project/marks/sketch';
import type { Annotation, Project } from '@/project/schema';

/** The seams in sight, thinned out when zoomed so far out that their handles would pile up. */
const withHandles = (
  layout: Layout,
  sight: Viewport['sight'],
  seam: number | null,
): Placed[] => {
  const { y: from, height } = onAxis(sight.rect, layout.axis);
  let last = -Infinity;
  return layout.placed.filter(({ item, rect }, index) => {
    const at = onAxis(rect, layout.axis).y;
    if (index === seam) return true;
    if (index === 0 || at < from || at > from + height) return false;
    if (item.seam !== 'doubtful' && (at - last) * sight.zoom < TOUCH_SIZE / 2)
      return false;
    last = at;
    return true;
  });
};

/** The whole long image, with a handle on each seam. */
export const ProjectStage = ({
  project,
  layout,
  seam,
  marking,
  startAt,
  control,
  window,
  tiles,
}: {
  project: Project;
  layout: Layout;
  seam: number | null;
  /** Set while one finger draws: the pen, and the selected annotation. */
  marking: { pen: Pen; mark: Annotation | null } | null;
  /** The item to open on; otherwise the start. */
  startAt: string | null;
  control: SeamControl;
  window: Size;
  tiles: PreviewTiles;
}): ReactElement => {
  const select = useSetAtom(selectionAtom);
  const dragging = useAtomValue(draggingAtom);
  const viewport = useProjectViewport(layout, window, seam, startAt);
  const movable = project.spacing === 0;
  const seamDrag = useSeamDrag(
    viewport,
    layout.axis,
    seam === null ? null : layout.placed[seam],
    control,
  );

  const pen = useMarking(viewport, project, layout, marking);

  const tap = Gesture.Tap()
    .enabled(!marking)
    .runOnJS(true)
    .maxDistance(8)
    .onEnd((event) => {
      const spot = {
        ...toPicture(event, viewport.camera.get()),
        width: 1,
        height: 1,
      };
      const hit = layout.placed
        .filter(({ rect }) => intersect(rect, spot))
        .at(-1);
      select(hit && seam === null ? { kind: 'item', id: hit.item.id } : null);
    });

  // While a seam moves, the earlier image shows through: doubled text means it isn't there yet.
  const showThrough = (canvas: SkCanvas): void => {
    if (seam === null || !dragging) return;
    const [earlier, later] = layout.placed.slice(seam - 1);
    canvas.clipRect(later.rect, ClipOp.Intersect, false);
    drawItem(canvas, earlier, tiles.tilesOf(earlier), 0.5);
  };

  const onSeam = seam !== null && movable;
  return (
    <Stage
      project={project}
      layout={layout}
      viewport={viewport}
      tiles={tiles}
      gestures={[seamDrag.enabled(onSeam), tap, ...pen.gestures]}
      fingersToScroll={onSeam || marking ? 2 : 1}
      live={pen.live}
      drawOver={showThrough}
    >
      {marking?.mark && (
        <MarkHandles mark={marking.mark} layout={layout} viewport={viewport} />
      )}
      {pen.typingAt && marking && (
        <NewText
          at={pen.typingAt}
          pen={marking.pen}
          room={layout.content}
          onClose={pen.stopTyping}
        />
      )}
      {!marking &&
        withHandles(layout, viewport.sight, seam).map((placed) => (
          <SeamHandle
            key={placed.item.id}
            placed={placed}
            axis={layout.axis}
            selected={placed.item.order === seam}
            movable={movable}
            viewport={viewport}
            control={control}
          />
        ))}
    </Stage>
  );
};
