import type { AlphaType, SkImage } from '@shopify/react-native-skia';
import { ColorType } from '@shopify/react-native-skia';
import { OUT_OF_MEMORY } from '@/device/outOfMemory';
import type { Rect } from '@/helpers/geometry';

/** Skia's own channel order differs between platforms, so it is always asked for by name. */
export const readRgba = (
  image: SkImage,
  { x, y, width, height }: Rect,
  alphaType: AlphaType,
): Uint8Array => {
  const colorType = ColorType.RGBA_8888;
  const read = image.readPixels(x, y, { width, height, colorType, alphaType });
  if (!read) throw new Error(OUT_OF_MEMORY);
  return new Uint8Array(read.buffer, read.byteOffset, read.byteLength);
};
