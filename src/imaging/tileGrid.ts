import type { Rect, Size } from '@/helpers/geometry';
import { boundsOf, intersect, mapRect } from '@/helpers/geometry';
import { roundOut } from '@/helpers/roundRect';
import { scaleSize } from '@/imaging/scaleScene';
import { unrotateRect } from '@/project/itemGeometry';
import type { Placed } from '@/project/layoutProject';
import type { Asset } from '@/project/schema';

/** Far under any GPU's texture limit, and quick to upload. */
const SIDE = 768;
/** The most in a source's coarse picture: about 40 MB for 200 sources. */
const COARSE_PIXELS = 50_000;

/** A tile that may be made. It depends on the file alone, so no edit makes it stale. */
export interface Cell {
  key: string;
  asset: Asset;
  /** How many times the source is halved. */
  level: number;
  area: Rect;
  size: Size;
}

export const bytesOf = ({ size }: Cell): number => 4 * size.width * size.height;

export const coarseLevel = ({ width, height }: Size): number =>
  Math.max(0, Math.ceil(Math.log2((width * height) / COARSE_PIXELS) / 2));

/** The coarsest level that has a pixel for each of the screen's. */
export const levelFor = (placed: Placed, scale: number): number =>
  Math.max(0, Math.floor(-Math.log2(placed.scale * scale) + 1e-6));

/** The cells of a level that show the part of an item within `view`, a rectangle of the canvas. */
export const cellsIn = (placed: Placed, view: Rect, level: number): Cell[] => {
  const { item: asset, rect, kept } = placed;
  const seen = intersect(rect, view);
  if (!seen) return [];
  const whole = boundsOf(scaleSize(asset, 2 ** -level));
  // Equal cells, since a sliver at the edge would cost a draw for nothing.
  const evenly = (length: number): number =>
    Math.ceil(length / Math.ceil(length / SIDE));
  const step = { width: evenly(whole.width), height: evenly(whole.height) };
  const span = roundOut(
    mapRect(
      unrotateRect(mapRect(seen, rect, kept), asset),
      boundsOf(asset),
      boundsOf({
        width: whole.width / step.width,
        height: whole.height / step.height,
      }),
    ),
  );

  const cells: Cell[] = [];
  for (let row = span.y; row < span.y + span.height; row++) {
    for (let column = span.x; column < span.x + span.width; column++) {
      const corner = { x: column * step.width, y: row * step.height };
      const size = intersect({ ...corner, ...step }, whole);
      if (!size) continue;
      const key = `${level}/${column}/${row}/${asset.assetPath}`;
      const area = mapRect(size, whole, boundsOf(asset));
      cells.push({ key, asset, level, area, size });
    }
  }
  return cells;
};
