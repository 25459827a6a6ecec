// Blurred or pixelated text can be recovered, so a patch is made of noise and never of what it hides.
import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import {
  AlphaType,
  ClipOp,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
} from '@shopify/react-native-skia';
import { OUT_OF_MEMORY } from '@/device/outOfMemory';
import { boundsOf, intersect } from '@/helpers/geometry';
import { lastPer } from '@/helpers/oncePer';
import { roundOut } from '@/helpers/roundRect';
import { turnUpright } from '@/imaging/drawItem';
import type { Tint, Tints } from '@/imaging/marks/patchTint';
import { GREY } from '@/imaging/marks/patchTint';
import { fillRect, withPaint } from '@/imaging/paints';
import type { Placed } from '@/project/layoutProject';
import type { Patch } from '@/project/marks/patchesOf';

/** In canvas pixels. The blur reaches two cells, so its radius is 40 px, and 20 px at half scale. */
const CELL = 20;
/** Past this many a side, the cells grow. */
const MOST_CELLS = 96;
/** How far cells go from the tint towards ink. Never nothing, so that a patch is plain to see. */
const INK = { least: 0.13, most: 0.4 };

/** From 0 to 1, and the same every time, so that equal projects export equal files. */
const noise = (column: number, row: number): number => {
  const mixed = Math.imul(
    Math.imul(column + 1, 0x27d4eb2d) ^ Math.imul(row + 1, 0x165667b1),
    0x2c1b3c6d,
  );
  return (Math.imul(mixed ^ (mixed >>> 15), 0x297a2d39) >>> 24) / 255;
};

const inked = (tint: Tint, share: number): number[] => {
  const ink = tint[1] > 110 ? 0 : 255;
  return tint.map((channel) => channel + (ink - channel) * share);
};

/** Paints a patch's place in its mean colour, in the source's coordinates. */
export const blankOut = (
  canvas: SkCanvas,
  { rect }: Patch,
  tint: Tint,
): void => {
  const mean = inked(tint, (INK.least + INK.most) / 2).map(Math.round);
  fillRect(canvas, roundOut(rect), `rgb(${mean.join()})`);
};

/** A pixel for each cell. It is kept with its tint, since a drag draws it at every step. */
const cellsOf = lastPer(
  (tint: Tint, width: number, height: number): SkImage => {
    const bytes = new Uint8Array(4 * width * height).fill(255);
    for (let at = 0; at < width * height; at++) {
      const share =
        INK.least +
        (INK.most - INK.least) * noise(at % width, Math.floor(at / width));
      bytes.set(inked(tint, share), 4 * at);
    }
    const cells = Skia.Image.MakeImage(
      {
        width,
        height,
        alphaType: AlphaType.Opaque,
        colorType: ColorType.RGBA_8888,
      },
      Skia.Data.fromBytes(bytes),
      4 * width,
    );
    if (!cells) throw new Error(OUT_OF_MEMORY);
    return cells;
  },
);

/** Draws in the source's coordinates; `itemScale` is the canvas pixels for each of those. */
const drawPatch = (
  canvas: SkCanvas,
  patch: Patch,
  tint: Tint,
  itemScale: number,
): void => {
  const rect = roundOut(patch.rect);
  const cell = Math.max(
    CELL / itemScale,
    rect.width / MOST_CELLS,
    rect.height / MOST_CELLS,
  );
  const width = Math.max(1, Math.ceil(rect.width / cell));
  const height = Math.max(1, Math.ceil(rect.height / cell));
  const cells = cellsOf(tint, width, height);

  const from = boundsOf({ width, height });
  const to = { ...rect, width: width * cell, height: height * cell };
  canvas.save();
  canvas.clipRect(rect, ClipOp.Intersect, false);
  withPaint((paint) => {
    // A cubic B-spline is a close match for a Gaussian blur, at a fraction of the cost.
    if (patch.mode === 'blur')
      canvas.drawImageRectCubic(cells, from, to, 1, 0, paint);
    else
      canvas.drawImageRectOptions(
        cells,
        from,
        to,
        FilterMode.Nearest,
        MipmapMode.None,
        paint,
      );
  });
  canvas.restore();
};

/** Draws over `area` of an item's source, in canvas coordinates. A patch is grey until its tint is known. */
export const drawPatches = (
  canvas: SkCanvas,
  placed: Placed,
  patches: Patch[],
  tints: Tints,
  area = placed.source,
): void => {
  const { source, scale } = placed;
  const shown = patches.filter(({ rect }) => intersect(roundOut(rect), area));
  if (shown.length === 0) return;
  canvas.save();
  const upright = turnUpright(canvas, placed);
  canvas.scale(upright.width / source.width, upright.height / source.height);
  canvas.translate(-source.x, -source.y);
  canvas.clipRect(area, ClipOp.Intersect, false);
  for (const patch of shown)
    drawPatch(canvas, patch, tints[patch.id] ?? GREY, scale);
  canvas.restore();
};
