import type { Size } from '@/helpers/geometry';
import type { Pixels } from '@/stitch/types';
import { greyOf } from '@/toolbox/cleanup/greyOf';

export const PRINT_SIDE = 32;
/** The hash has a bit for each of the 8 × 8 slowest waves across the picture. */
const WAVES = 8;

export interface Hash {
  high: number;
  low: number;
}

export interface Fingerprint extends Hash {
  aspect: number;
  /** The waves' strengths in grey levels, which rank pictures whose hashes are equally near. */
  waves: number[];
}

const COSINES = Array.from({ length: WAVES }, (_, wave) =>
  Array.from({ length: PRINT_SIDE }, (__, at) =>
    Math.cos(((at + 0.5) * wave * Math.PI) / PRINT_SIDE),
  ),
);

/** The cosine transform of each row, turned on its side so that a second pass takes the columns. */
const transformRows = (values: ArrayLike<number>): number[] => {
  const strengths: number[] = [];
  for (const cosine of COSINES)
    for (let row = 0; row < values.length; row += PRINT_SIDE) {
      let sum = 0;
      for (let x = 0; x < PRINT_SIDE; x++) sum += values[row + x] * cosine[x];
      strengths.push(sum / PRINT_SIDE);
    }
  return strengths;
};

/** `pixels` are `PRINT_SIDE` square, and `size` is the picture's own. */
export const fingerprint = (pixels: Pixels, size: Size): Fingerprint => {
  const waves = transformRows(transformRows(greyOf(pixels)));
  const sorted = [...waves].sort((a, b) => a - b);
  // Plain pictures have many waves near the median, whose bits would follow the noise.
  const threshold = sorted[waves.length / 2] + 0.05;
  const wordOf = (part: number[]): number =>
    part.reduce((word, wave) => (word << 1) | Number(wave > threshold), 0);
  return {
    high: wordOf(waves.slice(0, 32)),
    low: wordOf(waves.slice(32)),
    aspect: Number((size.width / size.height).toPrecision(4)),
    waves: waves.map((wave) => Math.round(wave * 10) / 10),
  };
};

export const printToText = ({
  high,
  low,
  aspect,
  waves,
}: Fingerprint): string => [high, low, aspect, ...waves].join();

export const printFromText = (text: string): Fingerprint => {
  const [high, low, aspect, ...waves] = text.split(',').map(Number);
  return { high, low, aspect, waves };
};

export const waveGap = (a: Fingerprint, b: Fingerprint): number => {
  let gap = 0;
  for (let i = 0; i < a.waves.length; i++)
    gap += Math.abs(a.waves[i] - b.waves[i]);
  return gap;
};
