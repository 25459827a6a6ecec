import { makeSurface, resample } from '@/device/offThread';
import type { Rect, Size } from '@/helpers/geometry';
import { boundsOf, grow, intersect, mapRect } from '@/helpers/geometry';
import { roundOut } from '@/helpers/roundRect';
import { blankOut } from '@/imaging/marks/drawPatch';
import type { Tints } from '@/imaging/marks/patchTint';
import { GREY } from '@/imaging/marks/patchTint';
import { withPaint } from '@/imaging/paints';
import type { Tile } from '@/imaging/tiles';
import { cutTile } from '@/imaging/tiles';
import type { Patch } from '@/project/marks/patchesOf';

/** In output pixels: further than any resizing filter here carries a source pixel. */
const BLEED = 3;

/**
 * Tiles to lay over `area` of a full-size source, once that is resized to `size`. They redo every
 * output pixel that a hidden one could have reached, with the patches' places blanked before resizing.
 */
export const redactedTiles = async (
  source: Tile,
  patches: Patch[],
  { area, size, tints }: { area: Rect; size: Size; tints: Tints },
): Promise<Tile[]> => {
  const output = boundsOf(size);
  const tiles: Tile[] = [];
  for (const { rect } of patches) {
    const reached = intersect(
      roundOut(grow(mapRect(roundOut(rect), area, output), BLEED)),
      output,
    );
    if (!reached) continue;
    const part = mapRect(reached, output, area);
    const whole = roundOut(part);
    const inside = intersect(whole, source.area);
    if (!inside) continue;
    // A cut knows whether it is opaque, and an opaque image is copied many times faster.
    const cut = await cutTile(source, inside, inside);
    const surface = makeSurface(whole, false);
    const canvas = surface.getCanvas();
    canvas.translate(-whole.x, -whole.y);
    withPaint((paint) => {
      if (cut.colorFilter) paint.setColorFilter(cut.colorFilter);
      canvas.drawImage(cut.image, inside.x, inside.y, paint);
    });
    cut.image.dispose();
    for (const patch of patches)
      blankOut(canvas, patch, tints[patch.id] ?? GREY);
    const patched = surface.makeImageSnapshot();
    surface.dispose();
    const image = await resample(
      patched,
      { ...part, x: part.x - whole.x, y: part.y - whole.y },
      reached,
    ).finally(() => patched.dispose());
    tiles.push({ image, area: part, colorFilter: null });
  }
  return tiles;
};
