import { makeSurface } from '@/device/offThread';
import type { Size } from '@/helpers/geometry';
import { boundsOf } from '@/helpers/geometry';
import { drawTiles } from '@/imaging/drawItem';
import { takePixels } from '@/imaging/squeeze';
import type { Tile } from '@/imaging/tiles';
import { cutTile, withSource } from '@/imaging/tiles';
import { keptRect, rotateSize, unrotateRect } from '@/project/itemGeometry';
import type { Item } from '@/project/schema';
import type { Pixels, StillSource } from '@/stitch/types';

/** No screen's short side is longer. Past it a source is a photo, whose single rows do not matter. */
const BROADEST_SCREEN = 3400;
const PHOTO_BREADTH = 1500;

const toPixels = (tile: Tile, item: Item, size: Size): Pixels => {
  const surface = makeSurface(size, true);
  const placed = { item, source: tile.area, rect: boundsOf(size) };
  drawTiles(surface.getCanvas(), placed, [tile], '#ffffff');
  const image = surface.makeImageSnapshot();
  surface.dispose();
  tile.image.dispose();
  return takePixels(image);
};

/** An item as the matcher reads it: rotated, cropped and trimmed, on white. */
export const stillSource = (item: Item): StillSource => {
  const kept = keptRect(item);
  const area = unrotateRect(kept, item);
  const breadth = Math.min(item.width, item.height);
  const scale = breadth > BROADEST_SCREEN ? PHOTO_BREADTH / breadth : 1;
  return {
    width: kept.width,
    height: kept.height,
    read: (sizes) =>
      withSource(item, scale, async (source) => {
        const results: Pixels[] = [];
        for (const size of sizes) {
          const unrotated = rotateSize(size, item.rotation);
          const tile = await cutTile(source, area, unrotated);
          results.push(toPixels(tile, item, size));
        }
        return results;
      }),
  };
};
