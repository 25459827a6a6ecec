import type { SkColorFilter, SkImage } from '@shopify/react-native-skia';
import { decodeImage, DECODES_TO_SRGB } from '@/device/decodeImage';
import { srgbFilter } from '@/imaging/colour/srgbFilter';
import { DAMAGED } from '@/imaging/headers/readHeader';

export interface Source {
  image: SkImage;
  /** Brings the image to sRGB on a CPU surface. Don't apply it again to what was drawn there. */
  colorFilter: SkColorFilter | null;
}

/** The upright pixels of a file that Skia can draw. The caller disposes. */
export const decodeSource = async (bytes: Uint8Array): Promise<Source> => {
  const image = await decodeImage(bytes);
  if (!image) throw new Error(DAMAGED);
  // CanvasKit's surfaces are sRGB; native Skia's have no colour space.
  const managed = 'CanvasKit' in globalThis;
  const colorFilter = DECODES_TO_SRGB ? null : srgbFilter(bytes, managed);
  return { image, colorFilter };
};
