import type { Size } from '@/helpers/geometry';

export interface Grey extends Size {
  values: Uint8Array;
}

/** Neighbours that differ by no more than this are one surface. */
const SMOOTH = 4;
/** No bubble or button is lower. */
const LEAST_HEIGHT = 16;
/** A bubble fills at least this much of its bounds, and a letter hardly ever does. */
const SOLID = 0.6;

/** 1 where a pixel is like all four of its neighbours. */
const smoothPixels = ({ width, values }: Grey): Uint8Array =>
  values.map((value, at) => {
    const x = at % width;
    const step = Math.max(
      x > 0 ? Math.abs(value - values[at - 1]) : 0,
      x < width - 1 ? Math.abs(value - values[at + 1]) : 0,
      at >= width ? Math.abs(value - values[at - width]) : 0,
      at + width < values.length ? Math.abs(value - values[at + width]) : 0,
    );
    return step <= SMOOTH ? 1 : 0;
  });

/** Whether a smooth area is something to write on, and not the inside of a large letter. */
const isGround = (area: Int32Array, image: Size): boolean => {
  let [left, right, first, last] = [Infinity, 0, Infinity, 0];
  for (const at of area) {
    left = Math.min(left, at % image.width);
    right = Math.max(right, at % image.width);
    first = Math.min(first, at);
    last = Math.max(last, at);
  }
  const width = right - left + 1;
  const height = Math.floor((last - first) / image.width) + 1;
  if (height < LEAST_HEIGHT) return false;
  const solid = area.length >= SOLID * width * height;
  const atEdge = left === 0 || right === image.width - 1;
  return atEdge || width > image.width / 3 || (solid && width >= 0.9 * height);
};

/** 1 for each pixel of a page, bar, bubble or button; 0 for writing and edges. */
export const findGrounds = (image: Grey): Uint8Array => {
  const { width } = image;
  const unseen = smoothPixels(image);
  const grounds = new Uint8Array(unseen.length);
  const queue = new Int32Array(unseen.length);
  let count = 0;
  const visit = (at: number): void => {
    if (at < 0 || at >= unseen.length || !unseen[at]) return;
    unseen[at] = 0;
    queue[count++] = at;
  };
  for (let seed = 0; seed < unseen.length; seed++) {
    if (!unseen[seed]) continue;
    count = 0;
    visit(seed);
    for (let next = 0; next < count; next++) {
      const at = queue[next];
      if (at % width > 0) visit(at - 1);
      if (at % width < width - 1) visit(at + 1);
      visit(at - width);
      visit(at + width);
    }
    const area = queue.subarray(0, count);
    if (isGround(area, image)) for (const at of area) grounds[at] = 1;
  }
  return grounds;
};
