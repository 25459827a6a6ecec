import { OVERRUN, weighingWith } from '@/device/canvasKit/weighing';
import type { Rect, Size } from '@/helpers/geometry';

/** Premultiplied RGBA, a pixel to a word. */
export interface Words extends Size {
  words: Int32Array;
}

/** What the weights of each output pixel add up to. */
const WHOLE = 256;

/**
 * How `count` pixels average a stretch of the source, to be copied to the word `base` of memory.
 * Each has two words: 4 times its first source pixel, and the address of its weights. Those end
 * where the next pixel's start, and all follow the last record.
 */
const tapsFor = (
  offset: number,
  length: number,
  count: number,
  base: number,
): Int32Array => {
  const ratio = length / count;
  let next = 2 * (count + 1);
  const taps = new Int32Array(next + count * (Math.ceil(ratio) + 1));
  for (let index = 0; index < count; index++) {
    const start = offset + index * ratio;
    const first = Math.floor(start + 1e-6);
    taps[2 * index] = 4 * first;
    taps[2 * index + 1] = 4 * (base + next);
    for (let given = 0, edge = first + 1; given < WHOLE; edge++) {
      const due = Math.min(WHOLE, Math.round(((edge - start) / ratio) * WHOLE));
      taps[next++] = due - given;
      given = due;
    }
  }
  taps[2 * count + 1] = 4 * (base + next);
  return taps.subarray(0, next);
};

/** Whether each pixel has one weight, for the source pixel in its own place. */
const isCopy = (taps: Int32Array, count: number): boolean =>
  taps.length === 3 * count + 2 && taps[2 * (count - 1)] === 4 * (count - 1);

/** Fills `output` so that each of its pixels is the mean of the part of `area` that it covers. */
export const averageAreas = (
  source: Words,
  area: Rect,
  output: Words,
): void => {
  const { width, height } = output;
  const across = tapsFor(area.x, area.width, width, 0);
  const down = tapsFor(area.y, area.height, height, across.length);
  const keepsColumns = source.width === width && isCopy(across, width);
  const keepsRows = source.height === height && isCopy(down, height);
  if (keepsColumns && keepsRows) return output.words.set(source.words);

  // Memory holds the taps, the source, one blended row and the output.
  const from = 4 * (across.length + down.length);
  const stride = 4 * source.width;
  const blended = from + source.words.byteLength;
  const to = blended + stride + OVERRUN;
  const { memory, blendRows, narrowRow } = weighingWith(
    to + output.words.byteLength + OVERRUN,
  );
  const words = new Int32Array(memory.buffer);
  words.set(across);
  words.set(down, across.length);
  words.set(source.words, from / 4);
  for (let y = 0; y < height; y++) {
    const top = from + down[2 * y] * source.width;
    const [tap, end] = [down[2 * y + 1], down[2 * y + 3]];
    const row = to + 4 * y * width;
    if (!keepsRows)
      blendRows(top, stride, tap, end, keepsColumns ? row : blended);
    if (!keepsColumns) narrowRow(keepsRows ? top : blended, 0, row, width);
  }
  output.words.set(words.subarray(to / 4, to / 4 + width * height));
};
