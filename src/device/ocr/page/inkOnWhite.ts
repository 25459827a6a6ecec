import type { Grey } from '@/device/ocr/page/grey';

/** Brings grey captions and white on green over Tesseract's threshold. */
const GAIN = 1.5;

/**
 * Redraws a screenshot as dark writing on white, whatever each part was written on. Tesseract takes
 * one polarity for a page, and would drop a dark bubble on a light chat as a picture.
 *
 * A pixel is ink as far as it lies outside the values of the nearest grounds, both in its row and in
 * its column. A bubble's edge lies between two grounds, so it vanishes.
 */
export const inkOnWhite = (image: Grey, grounds: Uint8Array): Grey => {
  const { width, height, values } = image;
  const ink = grounds.map((ground) => (ground ? 0 : 255));

  const sweep = (first: number, step: number, count: number): void => {
    const end = first + step * count;
    for (let start = first; start < end; start += step) {
      if (grounds[start]) continue;
      let stop = start;
      while (stop < end && !grounds[stop]) stop += step;
      const sides = [start - step, stop]
        .filter((at) => at >= first && at < end)
        .map((at) => values[at]);
      const [low, high] = [Math.min(...sides), Math.max(...sides)];
      for (let at = start; at < stop; at += step) {
        const beyond = Math.max(0, low - values[at], values[at] - high);
        ink[at] = Math.min(ink[at], beyond * GAIN);
      }
      start = stop;
    }
  };
  for (let y = 0; y < height; y++) sweep(y * width, 1, width);
  for (let x = 0; x < width; x++) sweep(x, width, height);
  return { width, height, values: ink.map((amount) => 255 - amount) };
};
