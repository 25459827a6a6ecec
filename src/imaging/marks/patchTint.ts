import { AlphaType } from '@shopify/react-native-skia';
import { readRgba } from '@/device/readRgba';
import type { Rect } from '@/helpers/geometry';
import { contains, grow, intersect } from '@/helpers/geometry';
import { roundOut } from '@/helpers/roundRect';
import type { Tile } from '@/imaging/tiles';
import type { Patch } from '@/project/marks/patchesOf';

export type Tint = [red: number, green: number, blue: number];

/** By redaction. */
export type Tints = Partial<Record<string, Tint>>;

export const GREY: Tint = [150, 150, 150];

const SAMPLES_A_SIDE = 32;

/** The four one-pixel lines just outside a rectangle. */
const ringOf = (rect: Rect): Rect[] => {
  const { x, y, width, height } = grow(roundOut(rect), 1);
  return [
    { x, y, width, height: 1 },
    { x, y: y + height - 1, width, height: 1 },
    { x, y, width: 1, height },
    { x: x + width - 1, y, width: 1, height },
  ];
};

/** The mean colour around a redaction in a full-size source. It reads no pixel that any patch hides. */
const patchTint = (source: Tile, id: string, patches: Patch[]): Tint => {
  const hidden = patches.map(({ rect }) => roundOut(rect));
  const sum: Tint = [0, 0, 0];
  let count = 0;
  for (const line of patches
    .filter((patch) => patch.id === id)
    .flatMap(({ rect }) => ringOf(rect))) {
    const area = intersect(line, source.area);
    if (!area) continue;
    const rgba = readRgba(source.image, area, AlphaType.Unpremul);
    const length = area.width * area.height;
    for (let at = 0; at < length; at += Math.ceil(length / SAMPLES_A_SIDE)) {
      const pixel = {
        x: area.x + (at % area.width) + 0.5,
        y: area.y + Math.floor(at / area.width) + 0.5,
      };
      if (
        rgba[4 * at + 3] < 255 ||
        hidden.some((rect) => contains(rect, pixel))
      )
        continue;
      for (let channel = 0; channel < 3; channel++)
        sum[channel] += rgba[4 * at + channel];
      count++;
    }
  }
  return count > 0 ? [sum[0] / count, sum[1] / count, sum[2] / count] : GREY;
};

export const tintsOf = (source: Tile, patches: Patch[]): Tints =>
  Object.fromEntries(
    [...new Set(patches.map(({ id }) => id))].map((id) => [
      id,
      patchTint(source, id, patches),
    ]),
  );
