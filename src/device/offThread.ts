// Skia's heavy steps, run on a thread of their own. Images and surfaces are host objects, which
// cross between runtimes without their pixels being copied.
import type {
  ImageFormat,
  SkImage,
  SkSurface,
} from '@shopify/react-native-skia';
import {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
} from '@shopify/react-native-skia';
import type { WorkletRuntime } from 'react-native-worklets';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';
import { OUT_OF_MEMORY } from '@/device/outOfMemory';
import { bandsOf } from '@/helpers/bandsOf';
import type { Rect, Size } from '@/helpers/geometry';
import { boundsOf } from '@/helpers/geometry';

/** Keeps the surfaces between a source and its result to a few tens of megabytes. */
const BAND_PIXELS = 2_000_000;

/** One bilinear step can shrink by this much before it starts to skip pixels. */
const SAFE_RATIO = 1.25;

let runtime: WorkletRuntime | undefined;

const run = async <Result>(
  work: () => Result | null,
  failure = OUT_OF_MEMORY,
): Promise<Result> => {
  runtime ??= createWorkletRuntime({ name: 'imaging' });
  const result = await runOnRuntimeAsync(runtime, work);
  if (!result) throw new Error(failure);
  return result;
};

/** Pixels in main memory, where no texture limit applies. `opaque` promises that all get painted. */
export const makeSurface = (size: Size, _opaque: boolean): SkSurface => {
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error(OUT_OF_MEMORY);
  return surface;
};

/** For a whole output. Only the web needs time to make one. */
export const makeBigSurface = async (
  size: Size,
  opaque: boolean,
): Promise<SkSurface> => makeSurface(size, opaque);

/** Trades an encoded image for its pixels. Left lazy, a big one is decoded again for every draw. */
export const decodeNow = async (image: SkImage): Promise<SkImage> => {
  try {
    return await run(() => {
      'worklet';
      return image.makeNonTextureImage();
    }, 'An image is damaged, or too big for this device.');
  } finally {
    image.dispose();
  }
};

/** The sizes on the way to `size`. After the first, each halves a side exactly, which averages. */
const stepsBetween = (area: Size, size: Size): Rect[] => {
  const halvings = (side: keyof Size): number =>
    Math.max(0, Math.ceil(Math.log2(area[side] / size[side] / SAFE_RATIO)));
  const across = halvings('width');
  const down = halvings('height');
  return Array.from({ length: Math.max(across, down) }, (_, step) =>
    boundsOf({
      width: size.width * 2 ** Math.max(0, across - step),
      height: size.height * 2 ** Math.max(0, down - step),
    }),
  );
};

/** A new image of `size` whose pixels average `area`. Pixels outside `area` play no part. */
export const resample = (
  image: SkImage,
  area: Rect,
  size: Size,
): Promise<SkImage> => {
  const { width, height } = size;
  const bands = bandsOf(area, size, BAND_PIXELS).map(({ from, to }) => ({
    from,
    rects: [...stepsBetween(from, to), to],
  }));
  const { Linear } = FilterMode;
  const { None } = MipmapMode;
  const paint = Skia.Paint();
  paint.setBlendMode(BlendMode.Src);
  paint.setAntiAlias(false);

  return run(() => {
    'worklet';
    const output = Skia.Surface.Make(width, height);
    if (!output) return null;
    try {
      for (const { from, rects } of bands) {
        let last = image;
        for (let step = 0; step < rects.length; step++) {
          const rect = rects[step];
          const isLast = step === rects.length - 1;
          const surface: SkSurface | null = isLast
            ? output
            : Skia.Surface.Make(rect.width, rect.height);
          if (!surface) return null;
          const part = step === 0 ? from : rects[step - 1];
          surface
            .getCanvas()
            .drawImageRectOptions(last, part, rect, Linear, None, paint);
          if (step > 0) last.dispose();
          if (isLast) break;
          last = surface.makeImageSnapshot();
          surface.dispose();
        }
      }
      return output.makeImageSnapshot();
    } finally {
      output.dispose();
    }
  }).finally(() => paint.dispose());
};

export const encode = (
  image: SkImage,
  format: ImageFormat,
  quality: number,
): Promise<Uint8Array> =>
  run(() => {
    'worklet';
    return image.encodeToBytes(format, quality);
  });
