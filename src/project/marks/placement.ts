import type { Rect } from '@/helpers/geometry';
import { boundsOf, grow, mapRect } from '@/helpers/geometry';
import { oncePer } from '@/helpers/oncePer';
import { rotateRect, unrotateRect } from '@/project/itemGeometry';
import type { Placed } from '@/project/layoutProject';

// Both carry on past the item's edges, into what is cropped, trimmed or covered.

export const toSource = (rect: Rect, placed: Placed): Rect =>
  unrotateRect(mapRect(rect, placed.rect, placed.kept), placed.item);

export const toCanvas = (
  rect: Rect,
  { item, kept, rect: onCanvas }: Placed,
): Rect => mapRect(rotateRect(rect, item, item.rotation), kept, onCanvas);

/** Where each item's whole source would lie on the canvas, with a pixel to spare. */
const reachesOf = oncePer((placed: Placed[]): Rect[] =>
  placed.map((one) => grow(toCanvas(boundsOf(one.item), one), 1)),
);

/** The first and last index, `around` included, of the items whose sources may reach into a rectangle of the canvas. */
export const spanReaching = (
  { x, y, width, height }: Rect,
  placed: Placed[],
  around: number,
): [number, number] => {
  const reaches = reachesOf(placed);
  const misses = (reach: Rect): boolean =>
    reach.y > y + height ||
    reach.y + reach.height < y ||
    reach.x > x + width ||
    reach.x + reach.width < x;
  let first = 0;
  let last = placed.length - 1;
  while (first < around && misses(reaches[first])) first++;
  while (last > around && misses(reaches[last])) last--;
  return [first, last];
};

/** The items joined to the one at `index` by an unbroken chain of seams that pass `linked`, itself included. */
export const runAround = (
  placed: Placed[],
  index: number,
  linked: (later: Placed) => boolean,
): Placed[] => {
  let first = index;
  let last = index;
  while (first > 0 && linked(placed[first])) first--;
  while (last + 1 < placed.length && linked(placed[last + 1])) last++;
  return placed.slice(first, last + 1);
};
