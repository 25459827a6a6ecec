import type { ImageInfo, SkImage } from '@shopify/react-native-skia';
import { AlphaType, ColorType } from '@shopify/react-native-skia';
import { contextOf } from '@/device/workers/canvases.web';
import type { Rect } from '@/helpers/geometry';

/** As much of an image as `resample` and `readRgba` use. */
export type Readable = Pick<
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

type Read = (part: Rect) => Uint8ClampedArray;

/** An image may be longer than any browser lets a canvas be. */
const CANVAS_SIDE = 16_384;

const inBlocks = (read: Read, area: Rect): Uint8ClampedArray => {
  if (Math.max(area.width, area.height) <= CANVAS_SIDE) return read(area);
  const rgba = new Uint8ClampedArray(4 * area.width * area.height);
  for (let top = 0; top < area.height; top += CANVAS_SIDE) {
    for (let left = 0; left < area.width; left += CANVAS_SIDE) {
      const width = Math.min(CANVAS_SIDE, area.width - left);
      const height = Math.min(CANVAS_SIDE, area.height - top);
      const block = read({ x: area.x + left, y: area.y + top, width, height });
      for (let y = 0; y < height; y++)
        rgba.set(
          block.subarray(4 * y * width, 4 * (y + 1) * width),
          4 * ((top + y) * area.width + left),
        );
    }
  }
  return rgba;
};

/** The pixels stay in the browser's memory, since WebAssembly's never shrinks. */
export const readableBitmap = (bitmap: ImageBitmap): Readable => {
  const { width, height } = bitmap;
  const colorType = ColorType.RGBA_8888;
  const alphaType = AlphaType.Unpremul;
  const context = contextOf({ width: 1, height: 1 }, { alpha: true });
  const { canvas } = context;
  const read: Read = (part) => {
    if (canvas.width < part.width || canvas.height < part.height)
      Object.assign(canvas, { width: part.width, height: part.height });
    context.globalCompositeOperation = 'copy';
    context.drawImage(bitmap, -part.x, -part.y);
    return context.getImageData(0, 0, part.width, part.height).data;
  };
  return {
    width: () => width,
    height: () => height,
    getImageInfo: () => ({ width, height, colorType, alphaType }),
    readPixels: (x, y, part) => {
      const data = inBlocks(read, { ...part, x, y });
      if (part.alphaType === AlphaType.Premul) premultiply(data);
      return data;
    },
    dispose: () => {
      bitmap.close();
      canvas.width = 0;
    },
  };
};
