import type { SkImage } from '@shopify/react-native-skia';
import { ImageFormat as SkiaFormat } from '@shopify/react-native-skia';
import { encode } from '@/device/offThread';
import { FORMATS } from '@/imaging/formats';
import type { ImageFormat } from '@/project/schema';

export interface Encoding {
  format: ImageFormat;
  /** From 0 to 100. PNG ignores it, and WebP is lossless at 100. */
  quality: number;
}

const SKIA_FORMATS: Partial<Record<ImageFormat, SkiaFormat>> = {
  jpeg: SkiaFormat.JPEG,
  png: SkiaFormat.PNG,
  webp: SkiaFormat.WEBP,
};

export const keepsAlpha = (format: ImageFormat): boolean =>
  format === 'png' || format === 'webp';

/** Encodes away from the screen's thread, and disposes `image`. */
export const encodeImage = async (
  image: SkImage,
  { format, quality }: Encoding,
): Promise<Uint8Array> => {
  try {
    const skia = SKIA_FORMATS[format];
    if (skia === undefined) {
      throw new Error(`This device can't write ${FORMATS[format].label}`);
    }
    return await encode(image, skia, quality);
  } finally {
    image.dispose();
  }
};
