import { clamp } from '@/helpers/clamp';
import type { Axis, Point, Rect, Size } from '@/helpers/geometry';

/** A point of the picture shows at `point * zoom + (x, y)` in the window. */
export interface Camera extends Point {
  zoom: number;
}

export interface Scene {
  picture: Size;
  window: Size;
  /** Kept free around the picture, for the handles on its edges. */
  margin: number;
}

/** Points for each pixel: close enough to see a seam that is one pixel out. */
const MAX_ZOOM = 4;

/** The zoom at which the picture's breadth fits the window or, without an axis, all of it. */
export const fitZoom = (
  { picture, window, margin }: Scene,
  axis?: Axis,
): number => {
  'worklet';
  const across = Math.max(window.width - 2 * margin, 1) / picture.width;
  const down = Math.max(window.height - 2 * margin, 1) / picture.height;
  if (!axis) return Math.min(across, down, MAX_ZOOM);
  return Math.min(axis === 'vertical' ? across : down, MAX_ZOOM);
};

/** The least and greatest offset along one side. A picture shorter than the window is centred. */
export const travelOf = (
  length: number,
  window: number,
  margin: number,
): [number, number] => {
  'worklet';
  const slack = window - length;
  return slack >= 2 * margin
    ? [slack / 2, slack / 2]
    : [slack - margin, margin];
};

export const holdZoom = (zoom: number, scene: Scene): number => {
  'worklet';
  return clamp(zoom, fitZoom(scene), MAX_ZOOM);
};

export const holdCamera = (camera: Camera, scene: Scene): Camera => {
  'worklet';
  const { picture, window, margin } = scene;
  const zoom = holdZoom(camera.zoom, scene);
  const [left, right] = travelOf(picture.width * zoom, window.width, margin);
  const [top, bottom] = travelOf(picture.height * zoom, window.height, margin);
  return {
    x: clamp(camera.x, left, right),
    y: clamp(camera.y, top, bottom),
    zoom,
  };
};

/** Zooms while the picture stays put under `focus`, a point of the window. */
export const zoomAround = (
  camera: Camera,
  focus: Point,
  zoom: number,
): Camera => {
  'worklet';
  const ratio = zoom / camera.zoom;
  return {
    x: focus.x - (focus.x - camera.x) * ratio,
    y: focus.y - (focus.y - camera.y) * ratio,
    zoom,
  };
};

export const centredOn = (
  point: Point,
  zoom: number,
  window: Size,
): Camera => ({
  x: window.width / 2 - point.x * zoom,
  y: window.height / 2 - point.y * zoom,
  zoom,
});

export const toPicture = (point: Point, camera: Camera): Point => {
  'worklet';
  return {
    x: (point.x - camera.x) / camera.zoom,
    y: (point.y - camera.y) / camera.zoom,
  };
};

/** The part of the picture in the window, and `spare` of a window more on every side. */
export const visibleRect = (
  camera: Camera,
  window: Size,
  spare: number,
): Rect => ({
  ...toPicture({ x: -spare * window.width, y: -spare * window.height }, camera),
  width: (window.width * (1 + 2 * spare)) / camera.zoom,
  height: (window.height * (1 + 2 * spare)) / camera.zoom,
});
