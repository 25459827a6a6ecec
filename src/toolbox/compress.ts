import { shrinkVideo } from '@/device/shrinkVideo';
import { clamp } from '@/helpers/clamp';
import { scaleSize } from '@/imaging/scaleScene';
import { squeeze } from '@/imaging/squeeze';
import type { Tile } from '@/imaging/tiles';
import { copyPhoto } from '@/toolbox/copyPhoto';
import type { Copier } from '@/toolbox/makeCopies';

/**
 * How hard to compress. Photos are limited by their short side, so that a long screenshot stays
 * readable. Videos get `share` of their own bits a second, up to `bitrate`.
 */
const LEVELS = {
  low: {
    quality: 80,
    shortSide: Infinity,
    longSide: 1920,
    bitrate: 6e6,
    share: 0.7,
  },
  medium: {
    quality: 70,
    shortSide: 2160,
    longSide: 1280,
    bitrate: 2.5e6,
    share: 0.45,
  },
  high: {
    quality: 55,
    shortSide: 1440,
    longSide: 960,
    bitrate: 1e6,
    share: 0.25,
  },
};

export type Level = keyof typeof LEVELS;

/** Encoders refuse much less. */
const LEAST_BITRATE = 100_000;
/** Fine enough to see rounded corners on a long image. */
const ALPHA_GRID = 256;

const hasClearPixels = async ({ image, area }: Tile): Promise<boolean> => {
  const [{ rgba }] = await squeeze(image, [
    {
      width: Math.min(area.width, ALPHA_GRID),
      height: Math.min(area.height, ALPHA_GRID),
    },
  ]);
  return rgba.some((value, at) => at % 4 === 3 && value < 255);
};

/** As JPEG, or as WebP where there is transparency to keep. */
export const compressPhotos = (level: Level): Copier =>
  copyPhoto(async (source, { format }) => {
    const { quality, shortSide } = LEVELS[level];
    const { area } = source;
    const clear = format !== 'jpeg' && (await hasClearPixels(source));
    return {
      format: clear ? 'webp' : 'jpeg',
      quality,
      size: scaleSize(
        area,
        Math.min(1, shortSide / Math.min(area.width, area.height)),
      ),
    };
  });

export const compressVideos =
  (level: Level): Copier =>
  async (uri, job) => {
    const { longSide, share, bitrate: most } = LEVELS[level];
    const bitrate = (original: number): number =>
      Math.round(clamp(original * share, LEAST_BITRATE, most));
    return {
      uri: await shrinkVideo(uri, { longSide, bitrate }, job),
      extension: 'mp4',
    };
  };
