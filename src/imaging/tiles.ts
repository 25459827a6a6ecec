import type { SkColorFilter, SkImage } from '@shopify/react-native-skia';
import { readStored } from '@/device/files';
import { resample } from '@/device/offThread';
import type { Rect, Size } from '@/helpers/geometry';
import { boundsOf, mapRect } from '@/helpers/geometry';
import { decodeSource } from '@/imaging/decodeSource';
import { sufficientCopy } from '@/imaging/workingCopies';
import type { Asset } from '@/project/schema';

/** Decoded pixels, at any resolution, of a part of a source. Whoever asked for it disposes `image`. */
export interface Tile {
  image: SkImage;
  colorFilter: SkColorFilter | null;
  /** What `image` shows, in pixels of the source before rotation. */
  area: Rect;
}

export const imageBounds = (image: SkImage): Rect =>
  boundsOf({ width: image.width(), height: image.height() });

/** Lends a whole source, with at least `scale` of its pixels a side, until `work` ends. */
export const withSource = async <Result>(
  asset: Asset,
  scale: number,
  work: (source: Tile) => Promise<Result>,
): Promise<Result> => {
  const bytes = await readStored(sufficientCopy(asset, scale).assetPath);
  const { image, colorFilter } = await decodeSource(bytes);
  try {
    return await work({ image, colorFilter, area: boundsOf(asset) });
  } finally {
    image.dispose();
  }
};

/** A part of `source`, averaged down to `size`. */
export const cutTile = async (
  source: Tile,
  area: Rect,
  size: Size,
): Promise<Tile> => {
  const part = mapRect(area, source.area, imageBounds(source.image));
  return { ...source, area, image: await resample(source.image, part, size) };
};
