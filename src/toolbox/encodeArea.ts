import type { SkImage } from '@shopify/react-native-skia';
import { Skia } from '@shopify/react-native-skia';
import { makeBigSurface } from '@/device/offThread';
import { bandsOf } from '@/helpers/bandsOf';
import type { Rect, Size } from '@/helpers/geometry';
import type { Job } from '@/helpers/job';
import { breathe } from '@/helpers/job';
import { decodeSource } from '@/imaging/decodeSource';
import type { Encoding } from '@/imaging/encodeImage';
import { encodeImage, keepsAlpha } from '@/imaging/encodeImage';
import { withPaint } from '@/imaging/paints';
import type { Tile } from '@/imaging/tiles';
import { cutTile, imageBounds } from '@/imaging/tiles';

/** The most that is drawn between two chances for the screen. */
const STEP_PIXELS = 3_000_000;
/** Drawing's rough share of the time. The rest is encoding. */
const DRAWING = 0.5;

/** Lends the upright pixels of an image that is in no project, until `work` ends. */
export const withPixels = async <Result>(
  drawable: Uint8Array,
  work: (source: Tile) => Promise<Result>,
): Promise<Result> => {
  const { image, colorFilter } = await decodeSource(drawable);
  return work({ image, colorFilter, area: imageBounds(image) }).finally(() =>
    image.dispose(),
  );
};

/** A part of `source` at `size`, in sRGB and with no metadata. Clear pixels turn white if the format has none. */
export const encodeArea = async (
  source: Tile,
  { area, size, ...encoding }: Encoding & { area: Rect; size: Size },
  job: Job,
): Promise<Uint8Array> => {
  const flatten = !keepsAlpha(encoding.format);
  const surface = await makeBigSurface(size, flatten);
  let image: SkImage;
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(flatten ? 'white' : 'transparent'));
    for (const { from, to } of bandsOf(area, size, STEP_PIXELS)) {
      const tile = await cutTile(source, from, to);
      withPaint((paint) => {
        paint.setColorFilter(tile.colorFilter);
        canvas.drawImage(tile.image, 0, to.y, paint);
      });
      tile.image.dispose();
      job.onProgress((DRAWING * (to.y + to.height)) / size.height);
      await breathe(job);
    }
    image = surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
  return encodeImage(image, encoding);
};
