export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point, Size {}

/** The direction in which images follow one another. */
export type Axis = 'vertical' | 'horizontal';

export const lengthOf = (size: Size, axis: Axis): number =>
  axis === 'vertical' ? size.height : size.width;

export const breadthOf = (size: Size, axis: Axis): number =>
  axis === 'vertical' ? size.width : size.height;

/** Turns a rectangle worked out for a vertical layout into one for `axis`, and back. */
export const onAxis = (rect: Rect, axis: Axis): Rect =>
  axis === 'vertical'
    ? rect
    : { x: rect.y, y: rect.x, width: rect.height, height: rect.width };

/** The area that two rectangles share, or null if there is none. */
export const intersect = (a: Rect, b: Rect): Rect | null => {
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  const width = Math.min(a.x + a.width, b.x + b.width) - x;
  const height = Math.min(a.y + a.height, b.y + b.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
};

/** Grows a rectangle on every side; a negative `by` shrinks it. */
export const grow = (rect: Rect, by: number): Rect => ({
  x: rect.x - by,
  y: rect.y - by,
  width: rect.width + 2 * by,
  height: rect.height + 2 * by,
});

/** Where `rect` lands when `from` is stretched onto `to`. */
export const mapRect = (rect: Rect, from: Rect, to: Rect): Rect => {
  const scaleX = to.width / from.width;
  const scaleY = to.height / from.height;
  return {
    x: to.x + (rect.x - from.x) * scaleX,
    y: to.y + (rect.y - from.y) * scaleY,
    width: rect.width * scaleX,
    height: rect.height * scaleY,
  };
};

export const boundsOf = ({ width, height }: Size): Rect => ({
  x: 0,
  y: 0,
  width,
  height,
});

export const centreOf = ({ x, y, width, height }: Rect): Point => ({
  x: x + width / 2,
  y: y + height / 2,
});

/** Edges count as inside. */
export const contains = (rect: Rect, { x, y }: Point): boolean =>
  x >= rect.x &&
  x <= rect.x + rect.width &&
  y >= rect.y &&
  y <= rect.y + rect.height;

/** The smallest rectangle around some points. */
export const boxAround = (points: Point[]): Rect => {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
};

export const cornersOf = ({ x, y, width, height }: Rect): Point[] => [
  { x, y },
  { x: x + width, y: y + height },
];
