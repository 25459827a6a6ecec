import type { PanGesture } from 'react-native-gesture-handler';
import type { Axis } from '@/helpers/geometry';
import { useDrag } from '@/hooks/useDrag';
import type { SeamControl } from '@/hooks/useSeamControl';
import type { Viewport } from '@/hooks/useViewport';
import type { Placed } from '@/project/layoutProject';

/** How near the match, in points, a dragged seam snaps to it. */
const SNAP_POINTS = 10;

/** Dragging moves `later`, the item after a seam, over the one before. */
export const useSeamDrag = (
  viewport: Viewport,
  axis: Axis,
  later: Placed | null,
  control: SeamControl,
): PanGesture =>
  useDrag(
    viewport,
    () => later,
    (start, moved, released) => {
      if (!start) return;
      const by = axis === 'vertical' ? moved.y : moved.x;
      const reach = by === 0 ? 0 : SNAP_POINTS / viewport.camera.get().zoom;
      const overlap = control.snap(start.item.order, start.overlap - by, reach);
      (released ? control.set : control.slide)(start.item.order, overlap);
    },
  );
