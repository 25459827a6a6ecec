import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { selectionAtom } from '@/atoms/editor';
import { MarkHandles } from '@/components/Editor/marks/MarkHandles';
import { NewText } from '@/components/Editor/marks/NewText';
import { SeamHandles } from '@/components/Editor/SeamHandles';
import { Stage } from '@/components/Stage';
import { toPicture } from '@/helpers/camera';
import type { Size } from '@/helpers/geometry';
import { intersect } from '@/helpers/geometry';
import { useMarking } from '@/hooks/useMarking';
import type { PreviewTiles } from '@/hooks/usePreviewTiles';
import { useProjectViewport } from '@/hooks/useProjectViewport';
import type { SeamControl } from '@/hooks/useSeamControl';
import { useSeamDrag } from '@/hooks/useSeamDrag';
import type { Layout } from '@/project/layoutProject';
import type { Pen } from '@/project/marks/sketch';
import type { Annotation, Project } from '@/project/schema';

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

  const onSeam = seam !== null && movable;
  return (
    <Stage
      project={project}
      viewport={viewport}
      tiles={tiles}
      gestures={[seamDrag.enabled(onSeam), tap, ...pen.gestures]}
      fingersToScroll={onSeam || marking ? 2 : 1}
      stroke={pen.stroke}
      seam={seam}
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
      {!marking && (
        <SeamHandles
          layout={layout}
          seam={seam}
          movable={movable}
          viewport={viewport}
          control={control}
        />
      )}
    </Stage>
  );
};
