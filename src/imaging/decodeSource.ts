import type { SkColorFilter, SkImage } from '@shopify/react-native-skia';
import { readStored } from '@/device/files';
import { srgbFilter } from '@/imaging/colour/srgbFilter';
import { openImage } from '@/imaging/openImage';
import { sufficientCopy } from '@/imaging/workingCopies';
import type { Asset } from '@/project/schema';

export interface Source {
  image: SkImage;
  /** Brings the image to sRGB on a CPU surface. Don't apply it again to what was drawn there. */
  colorFilter: SkColorFilter | null;
}

/** Opens bytes that Skia can draw. The caller disposes. */
export const openSource = (bytes: Uint8Array): Source => {
  // CanvasKit's surfaces are sRGB; native Skia's have no colour space.
  const managed = 'CanvasKit' in globalThis;
  return { image: openImage(bytes), colorFilter: srgbFilter(bytes, managed) };
};

/** The smallest stored copy with at least `scale` of the source's pixels a side. The caller disposes. */
export const decodeSource = async (
  asset: Asset,
  scale: number,
): Promise<Source> =>
  openSource(await readStored(sufficientCopy(asset, scale).assetPath));
