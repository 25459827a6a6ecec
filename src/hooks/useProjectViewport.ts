import { useEffect, useEffectEvent } from 'react';
import { PixelRatio } from 'react-native';
import { SPACE } from '@/constants';
import { centredOn, fitZoom } from '@/helpers/camera';
import type { Size } from '@/helpers/geometry';
import { lengthOf, onAxis } from '@/helpers/geometry';
import type { Viewport } from '@/hooks/useViewport';
import { useViewport } from '@/hooks/useViewport';
import type { Layout } from '@/project/layoutProject';

/** On a tablet, or sideways, a screenshot as broad as the window would be far too large. */
const WIDEST_START = 520;
/** A selected seam is brought back to the middle once it is this near an edge, in points. */
const EDGE = 24;

/** The camera over a long image: fitted across, and kept on the selected seam. */
export const useProjectViewport = (
  layout: Layout,
  window: Size,
  seam: number | null,
  startAt: string | null,
): Viewport => {
  const { axis, width, height } = layout;
  const scene = { picture: { width, height }, window, margin: SPACE.lg };
  const breadth = axis === 'vertical' ? width : height;
  const across = fitZoom(scene, axis);
  const fitted = Math.min(across, WIDEST_START / breadth);
  const first = layout.placed.find(({ item }) => item.id === startAt)?.rect ?? {
    x: 0,
    y: 0,
  };
  const viewport = useViewport(scene, {
    x: scene.margin - first.x * fitted,
    y: scene.margin - first.y * fitted,
    zoom: fitted,
  });

  // A border or another image changes the breadth; what was in the middle stays there.
  const refit = useEffectEvent(() => {
    if (seam !== null) return;
    const { x, y, zoom } = viewport.camera.get();
    const keep = (offset: number): number =>
      offset >= 0 ? offset : (offset * fitted) / zoom;
    viewport.moveTo({ x: keep(x), y: keep(y), zoom: fitted });
  });
  useEffect(() => refit(), [fitted, seam]);

  const seamAt =
    seam === null ? null : onAxis(layout.placed[seam].rect, axis).y;
  const showSeam = useEffectEvent((always: boolean) => {
    if (seamAt === null) return;
    const camera = viewport.camera.get();
    const onScreen =
      seamAt * camera.zoom + (axis === 'vertical' ? camera.y : camera.x);
    if (!always && onScreen > EDGE && onScreen < lengthOf(window, axis) - EDGE)
      return;
    const middle = onAxis(
      { x: breadth / 2, y: seamAt, width: 0, height: 0 },
      axis,
    );
    const fullResolution = Math.max(fitted, 1 / PixelRatio.get());
    viewport.moveTo(
      centredOn(
        middle,
        always ? Math.min(fullResolution, 2 * fitted) : camera.zoom,
        window,
      ),
    );
  });
  useEffect(() => showSeam(true), [seam, window]);
  useEffect(() => showSeam(false), [seamAt]);

  return viewport;
};
