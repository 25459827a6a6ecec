import { AlphaType, Skia } from '@shopify/react-native-skia';
import type { ImageResult, SaveOptions } from 'expo-image-manipulator';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { needRoomFor, readUri, removeTemp } from '@/device/files';
import type { Grabbed } from '@/device/frames/grabFrame';
import { PICTURE_QUALITY, pictureSize } from '@/device/frames/pictureSize';
import { readRgba } from '@/device/readRgba';
import type { Size } from '@/helpers/geometry';
import { boundsOf } from '@/helpers/geometry';
import { NotEnoughSpace, rethrowWriteError } from '@/helpers/NotEnoughSpace';
import type { Pixels } from '@/stitch/types';

/** The largest doubling of `to` that is less than `from`. */
const halfway = (from: number, to: number): number =>
  to * 2 ** Math.max(0, Math.ceil(Math.log2(from / to)) - 1);

/** Android blends only neighbouring pixels, so one big step would skip most of them. */
const stepsDown = (from: Size, to: Size): Size[] => {
  if (from.width === to.width && from.height === to.height) return [];
  const next = {
    width: halfway(from.width, to.width),
    height: halfway(from.height, to.height),
  };
  return [next, ...stepsDown(next, to)];
};

/** Has native code resize and save a frame, and deletes the file once `take` has read it. */
const resized = async <Result>(
  frame: Grabbed,
  size: Size,
  options: SaveOptions,
  take: (saved: ImageResult) => Result | Promise<Result>,
): Promise<Result> => {
  const context = ImageManipulator.manipulate(frame.source);
  stepsDown(frame, size).forEach((step) => context.resize(step));
  const image = await context.renderAsync().finally(() => context.release());
  const saved = await image
    .saveAsync(options)
    .catch(rethrowWriteError)
    .finally(() => image.release());
  try {
    // On a full disk Android leaves half a file and reports nothing.
    needRoomFor(0);
    return await take(saved);
  } finally {
    await removeTemp(saved.uri);
  }
};

const decode = (png: Uint8Array, size: Size): Pixels => {
  const data = Skia.Data.fromBytes(png);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  // Android reports no failure when it cannot finish writing a file.
  if (!image) throw new NotEnoughSpace();
  try {
    return {
      ...size,
      rgba: readRgba(image, boundsOf(size), AlphaType.Unpremul),
    };
  } finally {
    image.dispose();
  }
};

export const framePixels = (frame: Grabbed, size: Size): Promise<Pixels> =>
  resized(frame, size, { format: SaveFormat.PNG }, async ({ uri }) =>
    decode(await readUri(uri), size),
  );

export const framePicture = (frame: Grabbed, side: number): Promise<string> =>
  resized(
    frame,
    pictureSize(frame, side),
    { format: SaveFormat.JPEG, compress: PICTURE_QUALITY, base64: true },
    ({ base64 }) => `data:image/jpeg;base64,${base64 ?? ''}`,
  );

export const frameBytes = (frame: Grabbed): Promise<Uint8Array> =>
  frame.file
    ? readUri(frame.file)
    : resized(frame, frame, { format: SaveFormat.PNG }, ({ uri }) =>
        readUri(uri),
      );
