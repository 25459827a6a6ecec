import type { SkImage } from '@shopify/react-native-skia';
import { AlphaType, ImageFormat } from '@shopify/react-native-skia';
import { proxy, transfer } from 'comlink';
import { isOpaque, withWords } from '@/device/canvasKit/withWords';
import { bytesOf } from '@/device/workers/canvases.web';
import { imageCodecs } from '@/device/workers/imageCodecs.web';
import type { Rect } from '@/helpers/geometry';

export { resample } from '@/device/canvasKit/resample';
export { makeBigSurface, makeSurface } from '@/device/canvasKit/surfaces';

const MIME_TYPES: Record<ImageFormat, string> = {
  [ImageFormat.JPEG]: 'image/jpeg',
  [ImageFormat.PNG]: 'image/png',
  [ImageFormat.WEBP]: 'image/webp',
};

/** Undoing premultiplication is slow, and leaves opaque pixels as they are. */
const readBand = (
  image: SkImage,
  band: Rect,
): Uint8ClampedArray<ArrayBuffer> => {
  const copy = new Int32Array(band.width * band.height);
  const read = (alphaType: AlphaType): void =>
    withWords(image, band, alphaType, (words) => copy.set(words));
  read(AlphaType.Premul);
  if (!isOpaque(copy)) read(AlphaType.Unpremul);
  return transfer(new Uint8ClampedArray(copy.buffer), [copy.buffer]);
};

/** Uses the browser's encoder, since CanvasKit's would hold the page still for seconds. */
export const encode = async (
  image: SkImage,
  format: ImageFormat,
  quality: number,
): Promise<Uint8Array> => {
  const remote = await imageCodecs;
  const type = MIME_TYPES[format];
  const blob = await remote.encode(
    { width: image.width(), height: image.height() },
    { type, quality: quality / 100 },
    proxy(async (band: Rect) => readBand(image, band)),
  );
  // Safari has no WebP encoder, and answers with a PNG.
  if (blob.type !== type) return image.encodeToBytes(format, quality);
  return bytesOf(blob);
};
