import type { SkImage } from '@shopify/react-native-skia';
import { AlphaType } from '@shopify/react-native-skia';
import { resample } from '@/device/offThread';
import { readRgba } from '@/device/readRgba';
import type { Size } from '@/helpers/geometry';
import { imageBounds } from '@/imaging/tiles';
import type { Pixels } from '@/stitch/types';

/** Reads an image, premultiplied, and disposes it. */
export const takePixels = (image: SkImage): Pixels => {
  try {
    const bounds = imageBounds(image);
    const rgba = readRgba(image, bounds, AlphaType.Premul);
    return { width: bounds.width, height: bounds.height, rgba };
  } finally {
    image.dispose();
  }
};

/** The whole image at each size. Pixels average what they cover; a side that keeps its size stays exact. */
export const squeeze = async (
  image: SkImage,
  sizes: Size[],
): Promise<Pixels[]> => {
  const results: Pixels[] = [];
  for (const size of sizes) {
    results.push(takePixels(await resample(image, imageBounds(image), size)));
  }
  return results;
};
