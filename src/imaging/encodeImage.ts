import type { SkImage } from '@shopify/react-native-skia';
import { ImageFormat as SkiaFormat } from '@shopify/react-native-skia';
import { encodeHeic } from '@/device/imageExtras';
import { encode } from '@/device/offThread';
import { formatSize } from '@/helpers/formatSize';
import { FORMATS } from '@/imaging/formats';
import type { ImageFormat } from '@/project/schema';

export interface Encoding {
  format: ImageFormat;
  /** From 0 to 100. PNG ignores it, and WebP is lossless at 100. */
  quality: number;
}

export const keepsAlpha = (format: ImageFormat): boolean =>
  FORMATS[format].alpha;

/** Encodes away from the screen's thread, and disposes `image`. */
export const encodeImage = async (
  image: SkImage,
  { format, quality }: Encoding,
): Promise<Uint8Array> => {
  const { skia, label } = FORMATS[format];
  const size = { width: image.width(), height: image.height() };
  // The system's encoder takes a file. A full-quality JPEG holds more than HEIC will keep, and
  // is much quicker to write than a PNG.
  const bytes = await encode(
    image,
    skia ?? SkiaFormat.JPEG,
    skia === null ? 100 : quality,
  ).finally(() => image.dispose());
  const result = skia === null ? await encodeHeic(bytes, quality) : bytes;
  if (result) return result;
  throw new Error(
    `This device can't write ${label} at ${formatSize(size)}. Choose another format.`,
  );
};
