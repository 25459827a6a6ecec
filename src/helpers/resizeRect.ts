import { clamp } from '@/helpers/clamp';
import type { Point, Rect } from '@/helpers/geometry';

/** Any smaller and the handles could not be told apart. */
const SMALLEST = 16;

/** Moves the edges at `grip` (0 or 1 for an edge, 0.5 for neither) by whole pixels, within `bounds`. */
export const resizeRect = (
  rect: Rect,
  grip: Point,
  moved: Point,
  bounds: Rect,
): Rect => {
  const resize = (
    at: 'x' | 'y',
    length: 'width' | 'height',
  ): [number, number] => {
    const by = Math.round(moved[at]);
    const least = Math.min(SMALLEST, rect[length]);
    let start = rect[at];
    let end = start + rect[length];
    if (grip[at] === 0) start = clamp(start + by, bounds[at], end - least);
    if (grip[at] === 1)
      end = clamp(end + by, start + least, bounds[at] + bounds[length]);
    return [start, end - start];
  };
  const [x, width] = resize('x', 'width');
  const [y, height] = resize('y', 'height');
  return { x, y, width, height };
};
