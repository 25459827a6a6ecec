// The browser decodes on a thread of its own. CanvasKit would hold the page still for each file.
import { BIG_PIXELS } from '@/constants';
import type { Readable } from '@/device/canvasKit/readableBitmap';
import { readableBitmap } from '@/device/canvasKit/readableBitmap';
import { blobOf } from '@/device/workers/canvases.web';
import type { Size } from '@/helpers/geometry';

export const DECODES_TO_SRGB: boolean = true;

export const uprightSize = async (bytes: Uint8Array): Promise<Size | null> => {
  const blob = blobOf(bytes);
  const image = new Image();
  try {
    await new Promise((onload, onerror) =>
      Object.assign(image, { onload, onerror, src: URL.createObjectURL(blob) }),
    );
    const { naturalWidth: width, naturalHeight: height } = image;
    // Only decoding shows damage. A big image is about to be decoded for its copies.
    if (width * height <= BIG_PIXELS) (await createImageBitmap(blob)).close();
    return { width, height };
  } catch {
    return null;
  } finally {
    URL.revokeObjectURL(image.src);
  }
};

export const decodeImage = (bytes: Uint8Array): Promise<Readable | null> =>
  createImageBitmap(blobOf(bytes)).then(readableBitmap, () => null);
