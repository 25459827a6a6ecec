import { useRef } from 'react';
import { PixelRatio } from 'react-native';
import { draftLayoutAtom } from '@/atoms/editor';
import { mapLive } from '@/atoms/live';
import { SPACE } from '@/constants';
import type { Camera, Scene } from '@/helpers/camera';
import { centredOn, fitZoom } from '@/helpers/camera';
import type { Size } from '@/helpers/geometry';
import { breadthOf, lengthOf, onAxis } from '@/helpers/geometry';
import { useFollow } from '@/hooks/useFollow';
import type { Viewport } from '@/hooks/useViewport';
import { useViewport } from '@/hooks/useViewport';
import type { Layout } from '@/project/layoutProject';

/** On a tablet, or sideways, a screenshot as broad as the window would be far too large. */
const WIDEST_START = 520;
/** A selected seam is brought back to the middle once it is this near an edge, in points. */
const EDGE = 24;

/** What the camera answers to. */
interface Framing {
  layout: Layout;
  window: Size;
  seam: number | null;
}

const sceneOf = ({ width, height }: Layout, window: Size): Scene => ({
  picture: { width, height },
  window,
  margin: SPACE.lg,
});

const fittedZoom = ({ layout, window }: Framing): number =>
  Math.min(
    fitZoom(sceneOf(layout, window), layout.axis),
    WIDEST_START / breadthOf(layout, layout.axis),
  );

const seamAt = ({ layout: { placed, axis }, seam }: Framing): number | null =>
  seam === null ? null : onAxis(placed[seam].rect, axis).y;

/** Where a change sends the camera, if anywhere. */
const reframe = (
  was: Framing | null,
  now: Framing,
  cameraNow: () => Camera,
): Camera | null => {
  const { layout, window } = now;
  const { axis } = layout;
  const fitted = fittedZoom(now);
  const at = seamAt(now);
  const sameSeam = was?.seam === now.seam;
  if (at === null) {
    if (sameSeam && fittedZoom(was) === fitted) return null;
    // A border or another image changes the breadth; what was in the middle stays there.
    const { x, y, zoom } = cameraNow();
    const keep = (offset: number): number =>
      offset >= 0 ? offset : (offset * fitted) / zoom;
    return { x: keep(x), y: keep(y), zoom: fitted };
  }

  const middle = onAxis(
    { x: breadthOf(layout, axis) / 2, y: at, width: 0, height: 0 },
    axis,
  );
  if (!sameSeam || was.window !== window) {
    const fullResolution = Math.max(fitted, 1 / PixelRatio.get());
    return centredOn(middle, Math.min(fullResolution, 2 * fitted), window);
  }
  if (seamAt(was) === at) return null;
  const { x, y, zoom } = cameraNow();
  const onScreen = at * zoom + (axis === 'vertical' ? y : x);
  return onScreen > EDGE && onScreen < lengthOf(window, axis) - EDGE
    ? null
    : centredOn(middle, zoom, window);
};

/** The camera over a long image: fitted across, and kept on the selected seam. */
export const useProjectViewport = (
  layout: Layout,
  window: Size,
  seam: number | null,
  startAt: string | null,
): Viewport => {
  const zoom = fittedZoom({ layout, window, seam });
  const first = layout.placed.find(({ item }) => item.id === startAt)?.rect ?? {
    x: 0,
    y: 0,
  };
  const viewport = useViewport(
    sceneOf(layout, window),
    { x: SPACE.lg - first.x * zoom, y: SPACE.lg - first.y * zoom, zoom },
    mapLive(draftLayoutAtom, (draft) => sceneOf(draft, window)),
  );

  const framed = useRef<Framing | null>(null);
  useFollow(draftLayoutAtom, (draft) => {
    const now = { layout: draft ?? layout, window, seam };
    const to = reframe(framed.current, now, () => viewport.camera.get());
    framed.current = now;
    if (to) viewport.moveTo(to);
  });
  return viewport;
};
