// CanvasKit's software drawing takes about 100 ns a pixel for anything but a straight copy of an
// opaque image. A loop made for the job takes 2 to 10, so resizing is done here.
import type { SkImage } from '@shopify/react-native-skia';
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { averageAreas } from '@/device/canvasKit/averageAreas';
import { pace } from '@/device/canvasKit/pace';
import { isOpaque, withWords, wordsOf } from '@/device/canvasKit/withWords';
import { OUT_OF_MEMORY } from '@/device/outOfMemory';
import { bandsOf } from '@/helpers/bandsOf';
import type { Rect, Size } from '@/helpers/geometry';
import { roundOut } from '@/helpers/roundRect';

/** Small enough to stay in the processor's cache. */
const BAND_PIXELS = 250_000;

export const resample = async (
  image: SkImage,
  area: Rect,
  { width, height }: Size,
): Promise<SkImage> => {
  const bytes = new Uint8Array(4 * width * height);
  const { alphaType: stored } = image.getImageInfo();
  let alphaType = AlphaType.Opaque;

  for (const { from, to } of bandsOf(area, { width, height }, BAND_PIXELS)) {
    await pace();
    const read = roundOut(from);
    const words = wordsOf(bytes).subarray(
      to.y * width,
      (to.y + to.height) * width,
    );
    const fill = (readAs: AlphaType): void =>
      withWords(image, read, readAs, (source) =>
        averageAreas(
          { ...read, words: source },
          { ...from, x: from.x - read.x, y: from.y - read.y },
          { ...to, words },
        ),
      );
    // Screenshots often have an alpha channel and no use for it, and premultiplying is slow.
    fill(alphaType === AlphaType.Opaque ? stored : alphaType);
    if (
      alphaType === AlphaType.Opaque &&
      stored !== AlphaType.Opaque &&
      !isOpaque(words)
    ) {
      alphaType = AlphaType.Premul;
      fill(alphaType);
    }
  }

  const result = Skia.Image.MakeImage(
    { width, height, alphaType, colorType: ColorType.RGBA_8888 },
    Skia.Data.fromBytes(bytes),
    4 * width,
  );
  if (!result) throw new Error(OUT_OF_MEMORY);
  return result;
};
