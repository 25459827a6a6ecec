// The browser decodes on a thread of its own. CanvasKit would hold the page still for each file.
import type { ImageInfo, SkImage } from '@shopify/react-native-skia';
import { AlphaType, ColorType } from '@shopify/react-native-skia';
import { BIG_PIXELS } from '@/constants';
import { blobOf, contextOf } from '@/device/workers/canvases.web';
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

/** As much of an image as `resample` and `readRgba` use. */
type Readable = Pick<
  SkImage,
  'width' | 'height' | 'getImageInfo' | 'dispose'
> & {
  readPixels: (x: number, y: number, info: ImageInfo) => Uint8ClampedArray;
};

const premultiply = (rgba: Uint8ClampedArray): void => {
  for (let at = 0; at < rgba.length; at += 4) {
    const share = rgba[at + 3] / 255;
    if (share === 1) continue;
    for (let channel = at; channel < at + 3; channel++) rgba[channel] *= share;
  }
};

/** The pixels stay in the browser's memory, since WebAssembly's never shrinks. */
const readable = (bitmap: ImageBitmap): Readable => {
  const { width, height } = bitmap;
  const colorType = ColorType.RGBA_8888;
  const alphaType = AlphaType.Unpremul;
  const context = contextOf({ width: 1, height: 1 }, { alpha: true });
  const { canvas } = context;
  return {
    width: () => width,
    height: () => height,
    getImageInfo: () => ({ width, height, colorType, alphaType }),
    readPixels: (x, y, part) => {
      if (canvas.width < part.width || canvas.height < part.height)
        Object.assign(canvas, { width: part.width, height: part.height });
      context.globalCompositeOperation = 'copy';
      context.drawImage(bitmap, -x, -y);
      const { data } = context.getImageData(0, 0, part.width, part.height);
      if (part.alphaType === AlphaType.Premul) premultiply(data);
      return data;
    },
    dispose: () => {
      bitmap.close();
      canvas.width = 0;
    },
  };
};

export const decodeImage = (bytes: Uint8Array): Promise<Readable | null> =>
  createImageBitmap(blobOf(bytes)).then(readable, () => null);
