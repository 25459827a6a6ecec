import { LIMITS } from '@/constants';
import { formatSize } from '@/helpers/formatSize';
import type { Rect } from '@/helpers/geometry';
import { FORMATS } from '@/imaging/formats';
import { largestScale } from '@/imaging/planExport';
import type { ImageFormat } from '@/project/schema';

export const describePieces = (pieces: Rect[], format: ImageFormat): string => {
  const heights = pieces.map(({ height }) => height);
  const [least, most] = [Math.min(...heights), Math.max(...heights)];
  const height = least === most ? least : `${least} to ${most}`;
  return `${pieces.length} pieces, ${height} px tall, as ${FORMATS[format].label}`;
};

/** Why these pieces can't be saved, or null. They are never scaled: joined again, they are the image. */
export const splitProblem = (
  pieces: Rect[],
  format: ImageFormat,
): string | null => {
  if (pieces.length < LIMITS.minPieces)
    return `This image is too short to split. It must be at least ${LIMITS.minPieces * LIMITS.guideGap} px tall.`;
  const big = pieces.find((piece) => largestScale(piece, format) < 1);
  if (!big) return null;
  const tooWide = largestScale({ width: big.width, height: 1 }, format) < 1;
  const advice = tooWide
    ? 'This image is too wide to split.'
    : 'Make the pieces shorter.';
  return `A piece of ${formatSize(big)} is over the size limit for ${FORMATS[format].label}. ${advice}`;
};
