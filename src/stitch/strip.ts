import { lengthOf, type Axis, type Size } from '@/helpers/geometry';
import { findLandmarks } from './findLandmarks';
import { COLUMNS } from './grid';
import type { Pace } from './pacer';
import type { Pixels } from './types';

/** An image as the matcher sees it: grey, a few columns wide, full length, and long downward. */
export interface Strip {
  axis: Axis;
  length: number;
  grey: Uint8Array;
  /** The commonest grey, which is the page's background. */
  ground: number;
  /** Indexes into `grey` of the edges between rows. */
  landmarks: Int32Array;
}

export const stripSize = ({ width, height }: Size, axis: Axis): Size =>
  axis === 'vertical' ? { width: COLUMNS, height } : { width, height: COLUMNS };

/** One load a pixel instead of three. Every supported processor is little-endian. */
const wordsOf = (rgba: Uint8Array): Int32Array => {
  const aligned = rgba.byteOffset % 4 === 0 ? rgba : new Uint8Array(rgba);
  return new Int32Array(aligned.buffer, aligned.byteOffset, rgba.length >> 2);
};

const greyOf = (pixels: Pixels, axis: Axis): Uint8Array => {
  const words = wordsOf(pixels.rgba);
  const grey = new Uint8Array(words.length);
  const { width, height } = pixels;
  const [across, down] = axis === 'vertical' ? [1, COLUMNS] : [COLUMNS, 1];
  let last = 0;
  let luma = 0;
  for (let y = 0, from = 0; y < height; y++) {
    for (let to = y * down, end = from + width; from < end; to += across) {
      const word = words[from++];
      if (word !== last) {
        last = word;
        const green = (word >> 8) & 255;
        const blue = (word >> 16) & 255;
        luma = (54 * (word & 255) + 183 * green + 19 * blue) >> 8;
      }
      grey[to] = luma;
    }
  }
  return grey;
};

/** Shares no factor with the number of columns, so the sample visits them all. */
const GROUND_STRIDE = 37;

const groundOf = (grey: Uint8Array): number => {
  const counts = new Int32Array(256);
  let ground = 0;
  for (let cell = 0; cell < grey.length; cell += GROUND_STRIDE) {
    if (++counts[grey[cell]] > counts[ground]) ground = grey[cell];
  }
  return ground;
};

/** `pixels` must have been read at `stripSize`. */
export const toStrip = async (
  pixels: Pixels,
  axis: Axis,
  pace: Pace,
): Promise<Strip> => {
  const grey = greyOf(pixels, axis);
  await pace();
  const landmarks = findLandmarks(grey);
  await pace();
  const length = lengthOf(pixels, axis);
  return { axis, length, grey, ground: groundOf(grey), landmarks };
};

export const otherAxis = (axis: Axis): Axis =>
  axis === 'vertical' ? 'horizontal' : 'vertical';
