import type { Rect, Size } from '@/helpers/geometry';

/** Premultiplied RGBA, a pixel to a word. */
export interface Words extends Size {
  words: Int32Array;
}

/** Output pixel `i` weighs the source from `first[i]` on by `weights[starts[i]]` to before `starts[i + 1]`. */
interface Taps {
  first: Int32Array;
  starts: Int32Array;
  weights: Int32Array;
}

// Weights add up to 256, so two channels can be summed at once in the halves of a word.
const WHOLE = 256;
const LANES = 0x00ff00ff;
const HALF = 0x00800080;

const tapsFor = (offset: number, length: number, count: number): Taps => {
  const ratio = length / count;
  const first = new Int32Array(count);
  const starts = new Int32Array(count + 1);
  const weights = new Int32Array(count * (Math.ceil(ratio) + 1));
  let next = 0;
  for (let index = 0; index < count; index++) {
    const start = offset + index * ratio;
    first[index] = Math.floor(start + 1e-6);
    for (let given = 0, edge = first[index] + 1; given < WHOLE; edge++) {
      const due = Math.min(WHOLE, Math.round(((edge - start) / ratio) * WHOLE));
      weights[next++] = due - given;
      given = due;
    }
    starts[index + 1] = next;
  }
  return { first, starts, weights };
};

const pack = (even: number, odd: number): number =>
  ((even >>> 8) & LANES) | (odd & ~LANES);

/** Fills `output` with the weighed mean of the rows of `words` from the word `start` on. */
const blendRows = (
  words: Int32Array,
  start: number,
  weights: Int32Array,
  output: Int32Array,
): void => {
  const width = output.length;
  const count = weights.length;
  for (let x = 0; x < width; x++) {
    const top = words[start + x];
    let at = start + x + width;
    let tap = 1;
    // Most of a screenshot is flat, and the mean of equal pixels needs no arithmetic.
    for (; tap < count && words[at] === top; tap++) at += width;
    if (tap === count) {
      output[x] = top;
      continue;
    }
    let even = HALF;
    let odd = HALF;
    for (tap = 0, at = start + x; tap < count; tap++, at += width) {
      const word = words[at];
      even = (even + Math.imul(word & LANES, weights[tap])) | 0;
      odd = (odd + Math.imul((word >>> 8) & LANES, weights[tap])) | 0;
    }
    output[x] = pack(even, odd);
  }
};

const narrowRow = (row: Int32Array, taps: Taps, output: Int32Array): void => {
  const { first, starts, weights } = taps;
  for (let x = 0, tap = 0; x < output.length; x++) {
    let even = HALF;
    let odd = HALF;
    for (let from = first[x], end = starts[x + 1]; tap < end; tap++) {
      const word = row[from++];
      even = (even + Math.imul(word & LANES, weights[tap])) | 0;
      odd = (odd + Math.imul((word >>> 8) & LANES, weights[tap])) | 0;
    }
    output[x] = pack(even, odd);
  }
};

/** Whether each pixel has one weight, for the source pixel in its own place. */
const isCopy = ({ first, starts }: Taps): boolean =>
  starts.at(-1) === first.length && first.at(-1) === first.length - 1;

const rowOf = ({ words, width }: Words, y: number): Int32Array =>
  words.subarray(y * width, (y + 1) * width);

/** Fills `output` so that each of its pixels is the mean of the part of `area` that it covers. */
export const averageAreas = (
  source: Words,
  area: Rect,
  output: Words,
): void => {
  const across = tapsFor(area.x, area.width, output.width);
  const { first, starts, weights } = tapsFor(
    area.y,
    area.height,
    output.height,
  );
  const keepsColumns = source.width === output.width && isCopy(across);
  const blended = new Int32Array(source.width);

  for (let y = 0; y < output.height; y++) {
    let row = rowOf(source, first[y]);
    const count = starts[y + 1] - starts[y];
    if (count > 1) {
      blendRows(
        source.words,
        first[y] * source.width,
        weights.subarray(starts[y], starts[y + 1]),
        blended,
      );
      row = blended;
    }
    if (keepsColumns) rowOf(output, y).set(row);
    else narrowRow(row, across, rowOf(output, y));
  }
};
