import { COLUMNS, RIM } from './grid';

/** The weakest edge worth following: just above compression noise, so that soft photos have some. */
const FAINTEST = 10;

/** Greys that differ only in their last two bits make no edge. */
const COARSE = 0xfcfcfcfc | 0;

/** For four columns at once, where stretches that may hold an edge begin and end. Most of a page is flat. */
const busyRows = (words: Int32Array, first: number): number[] => {
  const [row, coarse] = [COLUMNS >> 2, COARSE];
  const bounds: number[] = [];
  const end = words.length - RIM * row;
  let busy = false;
  let word = RIM * row + first;
  for (const far = 3 * row; word < end; word += row) {
    const differs =
      (((words[word - row] ^ words[word + row]) |
        (words[word - far] ^ words[word + far])) &
        coarse) !==
      0;
    if (differs === busy) continue;
    bounds.push((word - first) << 2);
    busy = differs;
  }
  if (busy) bounds.push((word - first) << 2);
  return bounds;
};

/**
 * The steepest point of every rise and fall down each column. A landmark depends only on the rows
 * around it, so the same content has the same landmarks wherever it is on screen.
 */
export const findLandmarks = (grey: Uint8Array): Int32Array => {
  const found: number[] = [];
  const words = new Int32Array(grey.buffer, grey.byteOffset, grey.length >> 2);
  // Hermes reads a local faster than a module's constant.
  const [row, far, faintest] = [COLUMNS, 3 * COLUMNS, FAINTEST];
  let bounds: number[] = [];
  for (let column = 0; column < row; column++) {
    if (column % 4 === 0) bounds = busyRows(words, column >> 2);
    for (let i = 0; i < bounds.length; i += 2) {
      let steepest = 0;
      let at = 0;
      const end = bounds[i + 1];
      for (let cell = bounds[i] + column; cell < end; cell += row) {
        // The near pair places a sharp edge; the far pair notices a soft one.
        const slope =
          grey[cell + row] -
          grey[cell - row] +
          grey[cell + far] -
          grey[cell - far];
        if (steepest === 0) {
          if (slope < faintest && slope > -faintest) continue;
        } else if (slope / steepest <= 1) {
          if (slope / steepest >= 0.4) continue;
          found.push(at);
          steepest = 0;
          continue;
        }
        steepest = slope;
        at = cell;
      }
      if (steepest !== 0) found.push(at);
    }
  }
  return new Int32Array(found);
};
