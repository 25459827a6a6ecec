import type { Size } from '@/helpers/geometry';
import type { Cut, FrameSource, Pixels, StillSource } from '@/stitch/types';
import { blank, type Picture } from './scrollingPage';

export const transposed = ({ width, height, grey }: Picture): Picture => {
  const turned = blank(height, width, 0);
  for (let i = 0; i < grey.length; i++)
    turned.grey[(i % width) * height + Math.floor(i / width)] = grey[i];
  return turned;
};

/** Each new row averages the rows that it covers, parts of rows included. */
const withHeight = (picture: Picture, height: number): Picture => {
  if (height === picture.height) return picture;
  const { width, grey } = picture;
  const result = blank(width, height, 0);
  const step = picture.height / height;
  for (let y = 0; y < height; y++) {
    const [from, to] = [y * step, Math.min(picture.height, (y + 1) * step)];
    const sums = new Float32Array(width);
    for (let row = Math.floor(from); row < to; row++) {
      const share = (Math.min(to, row + 1) - Math.max(from, row)) / step;
      for (let x = 0; x < width; x++) sums[x] += share * grey[row * width + x];
    }
    for (let x = 0; x < width; x++) result.grey[y * width + x] = sums[x] + 0.5;
  }
  return result;
};

export const resized = (picture: Picture, { width, height }: Size): Picture => {
  const tall = withHeight(picture, height);
  return width === tall.width
    ? tall
    : transposed(withHeight(transposed(tall), width));
};

export const cropped = (
  { width, height, grey }: Picture,
  start: number,
  end: number,
): Picture => ({
  width,
  height: height - start - end,
  grey: grey.subarray(start * width, (height - end) * width),
});

const toPixels = ({ width, height, grey }: Picture): Pixels => {
  const words = new Uint32Array(grey.length);
  for (let i = 0; i < grey.length; i++)
    words[i] = 0xff000000 + grey[i] * 0x010101;
  return { width, height, rgba: new Uint8Array(words.buffer) };
};

export const stillOf = (picture: Picture): StillSource => ({
  width: picture.width,
  height: picture.height,
  read: async (sizes) => sizes.map((size) => toPixels(resized(picture, size))),
});

export const frameTime = (seconds: number, rate = 60): number =>
  Math.floor(seconds * rate + 1e-6) / rate;

/** A video whose frames are drawn when asked for. `reads` lists the times that were. */
export const videoOf = (
  draw: (seconds: number) => Picture,
  duration: number,
): FrameSource & { reads: number[] } => {
  const { width, height } = draw(0);
  const reads: number[] = [];
  return {
    width,
    height,
    duration,
    reads,
    read: (seconds, sizes) => {
      reads.push(seconds);
      return stillOf(draw(frameTime(seconds))).read(sizes);
    },
  };
};

/** Where a page is at each moment, given [seconds, rows] stops. Each move starts fast and slows. */
export const scrollThrough =
  (stops: [number, number][]) =>
  (seconds: number): number => {
    const next = stops.findIndex(([at]) => at > seconds);
    if (next <= 0) return stops[next === 0 ? 0 : stops.length - 1][1];
    const [[start, from], [end, to]] = [stops[next - 1], stops[next]];
    return Math.round(
      from + (to - from) * (1 - (1 - (seconds - start) / (end - start)) ** 2),
    );
  };

/** The long image that `cuts` make of `screens`. */
export const joined = (screens: Picture[], cuts: Cut[]): Picture => {
  const { width } = screens[0];
  const parts = cuts.map(({ trimStart, trimEnd }, i) =>
    screens[i].grey.subarray(
      trimStart * width,
      (screens[i].height - trimEnd) * width,
    ),
  );
  const grey = new Uint8Array(Buffer.concat(parts));
  return { width, height: grey.length / width, grey };
};

/** For each seam, the page rows lost (positive) or repeated, given where each image truly was. */
export const seamErrors = (
  cuts: Cut[],
  scrolls: number[],
  length: number,
): number[] =>
  cuts
    .slice(1)
    .map(
      (cut, i) =>
        scrolls[i + 1] +
        cut.trimStart +
        cut.overlap -
        (scrolls[i] + length - cuts[i].trimEnd),
    );
