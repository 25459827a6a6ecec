import type { SkImage } from '@shopify/react-native-skia';
import { AlphaType, ImageFormat } from '@shopify/react-native-skia';
import { OUT_OF_MEMORY } from '@/device/outOfMemory';
import { readRgba } from '@/device/readRgba';
import { bandsOf } from '@/helpers/bandsOf';
import { boundsOf } from '@/helpers/geometry';
import { breathe, unattended } from '@/helpers/job';

export { resample } from '@/device/canvasKit/resample';
export { decodeNow, makeSurface } from '@/device/canvasKit/surfaces';

const BAND_PIXELS = 2_000_000;

const MIME_TYPES: Record<ImageFormat, string> = {
  [ImageFormat.JPEG]: 'image/jpeg',
  [ImageFormat.PNG]: 'image/png',
  [ImageFormat.WEBP]: 'image/webp',
};

/** Uses the browser's encoder, since CanvasKit's would hold the page still for seconds. */
export const encode = async (
  image: SkImage,
  format: ImageFormat,
  quality: number,
): Promise<Uint8Array> => {
  const bounds = boundsOf({ width: image.width(), height: image.height() });
  const canvas = new OffscreenCanvas(bounds.width, bounds.height);
  // This setting keeps the canvas off the GPU, whose size limit is lower.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(OUT_OF_MEMORY);
  try {
    for (const { to } of bandsOf(bounds, bounds, BAND_PIXELS)) {
      const band = context.createImageData(to.width, to.height);
      band.data.set(readRgba(image, to, AlphaType.Unpremul));
      context.putImageData(band, 0, to.y);
      await breathe(unattended);
    }
    const type = MIME_TYPES[format];
    const blob = await canvas.convertToBlob({ type, quality: quality / 100 });
    // Safari has no WebP encoder, and answers with a PNG.
    if (blob.type !== type) return image.encodeToBytes(format, quality);
    return new Uint8Array(await blob.arrayBuffer());
  } finally {
    canvas.width = 0;
  }
};
