import type { Size } from '@/helpers/geometry';
import type { Pixels } from '@/stitch/types';

/** A frame's brightness as the decoder laid it out, before any rotation tag is applied. */
export interface Plane extends Size {
  bytes: Uint8Array;
  offset: number;
  /** Bytes from one row to the next, and from one pixel to the next. */
  stride: number;
  step: number;
  /** If not, black is 16 and white is 235. */
  fullRange: boolean;
  /** Clockwise, and then mirrored if `flip`. */
  rotation: 0 | 90 | 180 | 270;
  flip: boolean;
}

/** Where each of `count` even parts of `length` starts, and where the last one ends. */
const edgesOf = (length: number, count: number): Int32Array =>
  Int32Array.from({ length: count + 1 }, (_, part) =>
    Math.round((part * length) / count),
  );

const averages = (plane: Plane, size: Size): Float32Array => {
  const { bytes, stride, step } = plane;
  const columns = edgesOf(plane.width, size.width);
  const rows = edgesOf(plane.height, size.height);
  const means = new Float32Array(size.width * size.height);
  for (let y = 0, to = 0; y < size.height; y++) {
    const top = Math.min(rows[y], plane.height - 1);
    const high = Math.max(1, rows[y + 1] - top);
    for (let x = 0; x < size.width; x++) {
      const left = Math.min(columns[x], plane.width - 1);
      const wide = Math.max(1, columns[x + 1] - left);
      let sum = 0;
      let start = plane.offset + top * stride + left * step;
      for (let row = 0; row < high; row++, start += stride) {
        const end = start + wide * step;
        for (let at = start; at < end; at += step) sum += bytes[at];
      }
      means[to++] = sum / (wide * high);
    }
  }
  return means;
};

/** The upright frame in grey at `size`. Each pixel averages the area that it covers. */
export const shrinkPlane = (plane: Plane, size: Size): Pixels => {
  const { width, height } = size;
  const turned = plane.rotation % 180 !== 0;
  const means = averages(
    plane,
    turned ? { width: height, height: width } : size,
  );
  // The index of the upright top left corner, and how it changes across and down.
  const [corner, across, down] = {
    0: [0, 1, width],
    90: [(width - 1) * height, -height, 1],
    180: [width * height - 1, -1, -width],
    270: [height - 1, height, -1],
  }[plane.rotation];
  const [black, gain] = plane.fullRange ? [0, 1] : [16, 255 / 219];
  const rgba = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let y = 0, to = 0; y < height; y++) {
    for (let x = 0; x < width; x++, to += 4) {
      const column = plane.flip ? width - 1 - x : x;
      const grey = (means[corner + column * across + y * down] - black) * gain;
      rgba[to] = rgba[to + 1] = rgba[to + 2] = grey;
    }
  }
  return { width, height, rgba: new Uint8Array(rgba.buffer) };
};
