import type { SkCanvas } from '@shopify/react-native-skia';
import { FilterMode, MipmapMode } from '@shopify/react-native-skia';
import type { Rect } from '@/helpers/geometry';
import { boundsOf, intersect, mapRect } from '@/helpers/geometry';
import { roundIn } from '@/helpers/roundRect';
import { fillRect, withPaint } from '@/imaging/paints';
import type { Tile } from '@/imaging/tiles';
import { imageBounds } from '@/imaging/tiles';
import { rotateSize } from '@/project/itemGeometry';
import type { Placed } from '@/project/layoutProject';

/** Leaves out pixels that straddle a trim: they hold some of what was cut off, and would show as a line. */
const pixelsFor = (tile: Tile, area: Rect): Rect => {
  const exact = mapRect(area, tile.area, imageBounds(tile.image));
  const whole = roundIn(exact);
  return whole.width > 0 && whole.height > 0 ? whole : exact;
};

/** Moves the canvas so that the item lies unrotated in the rectangle that is returned. */
export const turnUpright = (
  canvas: SkCanvas,
  { rect, item }: Pick<Placed, 'rect' | 'item'>,
): Rect => {
  const upright = boundsOf(rotateSize(rect, item.rotation));
  canvas.translate(rect.x + rect.width / 2, rect.y + rect.height / 2);
  canvas.rotate(item.rotation, 0, 0);
  canvas.translate(-upright.width / 2, -upright.height / 2);
  return upright;
};

/** Later tiles go over earlier ones. `ground` goes under each, so that clear pixels hide coarser tiles too. */
export const drawTiles = (
  canvas: SkCanvas,
  { rect, source, item }: Pick<Placed, 'rect' | 'source' | 'item'>,
  tiles: Tile[],
  ground?: string,
  opacity = 1,
): void => {
  canvas.save();
  const upright = turnUpright(canvas, { rect, item });
  for (const tile of tiles) {
    const area = intersect(tile.area, source);
    if (!area) continue;
    const target = mapRect(area, source, upright);
    if (ground) fillRect(canvas, target, ground);
    withPaint((paint) => {
      if (opacity < 1) paint.setAlphaf(opacity);
      if (tile.colorFilter) paint.setColorFilter(tile.colorFilter);
      canvas.drawImageRectOptions(
        tile.image,
        pixelsFor(tile, area),
        target,
        FilterMode.Linear,
        MipmapMode.None,
        paint,
      );
    });
  }
  canvas.restore();
};
