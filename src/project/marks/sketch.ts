import simplify from 'simplify-js';
import type { Point, Rect } from '@/helpers/geometry';
import { boxAround } from '@/helpers/geometry';
import type { Annotation } from '@/project/schema';

/** An annotation before it has a place in a project. */
export type Sketch = Pick<
  Annotation,
  'type' | 'geometry' | 'color' | 'strokeWidth' | 'text' | 'redactMode'
>;

export type Pen = Pick<Sketch, 'type' | 'color' | 'strokeWidth' | 'redactMode'>;

/** How far a stored doodle may stray from the finger's path, as a share of its width. */
const STRAY = 0.12;

const share = (offset: number, length: number): number =>
  Number((offset / length).toFixed(4));

/** What a finger's path over the canvas makes with a pen. */
export const sketchFrom = (pen: Pen, path: Point[]): Sketch => {
  const points =
    pen.type === 'doodle'
      ? simplify(path, STRAY * pen.strokeWidth)
      : [path[0], path[path.length - 1]];
  const box = boxAround(points);
  const rect: Rect = {
    ...box,
    width: Math.max(box.width, 1),
    height: Math.max(box.height, 1),
  };
  const hasPoints = pen.type === 'doodle' || pen.type === 'arrow';
  return {
    ...pen,
    text: null,
    geometry: {
      rect,
      points: hasPoints
        ? points.map(({ x, y }) => ({
            x: share(x - rect.x, rect.width),
            y: share(y - rect.y, rect.height),
          }))
        : [],
      lines: [],
    },
  };
};

export const pointsOnCanvas = ({ rect, points }: Sketch['geometry']): Point[] =>
  points.map(({ x, y }) => ({
    x: rect.x + x * rect.width,
    y: rect.y + y * rect.height,
  }));
