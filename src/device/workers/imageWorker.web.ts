// Runs in a worker. On a page's own thread, Chromium encodes JPEG and PNG between the page's tasks.
import type { Remote } from 'comlink';
import { expose, releaseProxy } from 'comlink';
import type { Album } from '@/device/album/Album';
import type { Recoding } from '@/device/Recoding';
import { withCanvas } from '@/device/workers/canvases.web';
import { bandsOf } from '@/helpers/bandsOf';
import type { Rect, Size } from '@/helpers/geometry';
import { boundsOf } from '@/helpers/geometry';

const BAND_PIXELS = 1_000_000;
const CLEAR = { alpha: true };

/** Asks for the pixels a band at a time, so that the page never holds a second copy of them. */
const encode = (
  size: Size,
  options: ImageEncodeOptions,
  read: (band: Rect) => Promise<Uint8ClampedArray<ArrayBuffer>>,
): Promise<Blob> =>
  withCanvas(size, CLEAR, async (context) => {
    for (const { to } of bandsOf(boundsOf(size), size, BAND_PIXELS))
      context.putImageData(new ImageData(await read(to), to.width), 0, to.y);
    return context.canvas.convertToBlob(options);
  }).finally(() => (read as Remote<typeof read>)[releaseProxy]());

/** Each size is made from the one before. */
const recode = async (
  file: Blob,
  { format, quality, sizes }: Recoding,
): Promise<Blob[]> => {
  const results: Blob[] = [];
  let image = await createImageBitmap(file);
  try {
    for (const size of sizes) {
      await withCanvas(size ?? image, CLEAR, async (context) => {
        const { canvas } = context;
        context.drawImage(image, 0, 0, canvas.width, canvas.height);
        const type = `image/${format}`;
        results.push(await canvas.convertToBlob({ type, quality }));
        image.close();
        image = canvas.transferToImageBitmap();
      });
    }
    return results;
  } finally {
    image.close();
  }
};

const shrink = async (
  file: Blob,
  side: number,
): ReturnType<Album['shrink']> => {
  const image = await createImageBitmap(file);
  const size = { width: image.width, height: image.height };
  const small = await createImageBitmap(image, {
    resizeWidth: 4 * side,
    resizeHeight: 4 * side,
    resizeQuality: 'high',
  }).finally(() => image.close());
  const square = { width: side, height: side };
  return withCanvas(square, CLEAR, async (context) => {
    context.imageSmoothingQuality = 'medium';
    context.drawImage(small, 0, 0, side, side);
    small.close();
    const { data } = context.getImageData(0, 0, side, side);
    return { pixels: { ...square, rgba: new Uint8Array(data.buffer) }, size };
  });
};

/** The middle of a picture, as a PNG. */
const square = async (file: Blob, side: number): Promise<Blob> => {
  const image = await createImageBitmap(file);
  const { width, height } = image;
  const kept = Math.min(width, height);
  const [x, y] = [(width - kept) / 2, (height - kept) / 2];
  return withCanvas({ width: side, height: side }, CLEAR, (context) => {
    context.imageSmoothingQuality = 'medium';
    context.drawImage(image, x, y, kept, kept, 0, 0, side, side);
    return context.canvas.convertToBlob();
  }).finally(() => image.close());
};

const exposed = { encode, recode, shrink, square };
export type ImageWorker = typeof exposed;
expose(exposed);
postMessage('loaded');
