import type { SkImage } from '@shopify/react-native-skia';
import { AlphaType } from '@shopify/react-native-skia';
import type { CanvasKit, Image } from 'canvaskit-wasm';
import { OUT_OF_MEMORY } from '@/device/outOfMemory';
import { readRgba } from '@/device/readRgba';
import type { Rect } from '@/helpers/geometry';

/** How Skia's web build wraps an image. */
interface WrappedImage extends SkImage {
  CanvasKit: CanvasKit;
  ref: Image;
}

export const wordsOf = ({
  buffer,
  byteOffset,
  byteLength,
}: ArrayBufferView): Int32Array =>
  new Int32Array(buffer, byteOffset, byteLength / 4);

export const isOpaque = (words: Int32Array): boolean => {
  let all = -1;
  for (let at = 0; at < words.length; at++) all &= words[at];
  return all >>> 24 === 255;
};

/** A file that the browser decoded is not. */
const isWrapped = (image: SkImage): image is WrappedImage => 'ref' in image;

/** Lends RGBA pixels where they lie in WebAssembly's memory, which saves copying them out. `work` must not call Skia. */
export const withWords = (
  image: SkImage,
  { x, y, width, height }: Rect,
  alphaType: AlphaType,
  work: (words: Int32Array) => void,
): void => {
  if (!isWrapped(image))
    return work(wordsOf(readRgba(image, { x, y, width, height }, alphaType)));
  const { CanvasKit: kit, ref } = image;
  const room = kit.Malloc(Uint8Array, 4 * width * height);
  try {
    const info = {
      width,
      height,
      colorType: kit.ColorType.RGBA_8888,
      colorSpace: kit.ColorSpace.SRGB,
      alphaType:
        alphaType === AlphaType.Premul
          ? kit.AlphaType.Premul
          : kit.AlphaType.Unpremul,
    };
    const read =
      room.byteOffset !== 0 && ref.readPixels(x, y, info, room, 4 * width);
    if (!read) throw new Error(OUT_OF_MEMORY);
    work(new Int32Array(read.buffer, read.byteOffset, width * height));
  } finally {
    kit.Free(room);
  }
};
