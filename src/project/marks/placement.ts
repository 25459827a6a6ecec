import type { Rect } from '@/helpers/geometry';
import { mapRect } from '@/helpers/geometry';
import { rotateRect, unrotateRect } from '@/project/itemGeometry';
import type { Placed } from '@/project/layoutProject';

// Both carry on past the item's edges, into what is cropped, trimmed or covered.

export const toSource = (rect: Rect, placed: Placed): Rect =>
  unrotateRect(mapRect(rect, placed.rect, placed.kept), placed.item);

export const toCanvas = (
  rect: Rect,
  { item, kept, rect: onCanvas }: Placed,
): Rect => mapRect(rotateRect(rect, item, item.rotation), kept, onCanvas);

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
