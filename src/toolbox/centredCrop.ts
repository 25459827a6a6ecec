import type { Rect, Size } from '@/helpers/geometry';

/** Width over height. */
export const RATIOS = { '1:1': 1, '3:4': 3 / 4, '9:16': 9 / 16 };

export type Ratio = keyof typeof RATIOS;

/** The largest rectangle of that shape, to the nearest pixel, in the middle of `size`. */
export const centredCrop = (size: Size, ratio: Ratio): Rect => {
  const width = Math.min(size.width, Math.round(size.height * RATIOS[ratio]));
  const height = Math.min(size.height, Math.round(size.width / RATIOS[ratio]));
  return {
    x: Math.floor((size.width - width) / 2),
    y: Math.floor((size.height - height) / 2),
    width,
    height,
  };
};
