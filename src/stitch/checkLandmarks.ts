import { sameEdge, type Side } from './findChanges';
import { COLUMN_BITS, COLUMNS, GRAIN, RIM } from './grid';
import { softError } from './softError';
import type { Strip } from './strip';

/** What blur leaves of an edge's error, over three rows: a few greys, and a share of its contrast. */
const BLUR = { greys: 10, share: 0.07 };

/** Rows are tallied in bins of eight. */
export const BIN_BITS = 3;

/** How one strip's moving landmarks fare in the other, by bin of the lower strip's rows. */
export interface Tally {
  hits: Int32Array;
  /** Hits and misses by weight. */
  support: Float32Array;
  misses: Float32Array;
  /** For each hit: its bin, and how many greys it was off. */
  found: { count: number; bins: Int32Array; errors: Uint8Array };
  /** The landmarks that were not found as they are. */
  astray: number[];
  /** One bit for each column that has a hit. */
  columns: number;
}

/** Text and the edges of things have this much contrast, or lie on the page's background. */
const CRISP = 24;
/** Softer detail may be a playing video, a wallpaper or a blur under glass, and counts for less. */
const SOFT_WEIGHT = 0.15;

/** Below this, a fraction of a row is measuring noise. */
const SMALLEST_FRACTION = 0.12;

/** Looks for each of `side`'s moving landmarks in `other`, `shift` rows further down. One in `stride` stands for all. */
export const checkLandmarks = (
  side: Side,
  other: Strip,
  shift: number,
  isLower: boolean,
  binCount: number,
  stride: number,
): Tally => {
  const { abs, max } = Math;
  const { grey } = side.strip;
  const { moving } = side;
  const [theirs, ground, grain] = [other.grey, other.ground, GRAIN];
  const whole = Math.round(shift);
  const rest = shift - whole;
  const blend = abs(rest) < SMALLEST_FRACTION ? 0 : abs(rest);
  const toward = rest < 0 ? -COLUMNS : COLUMNS;
  const [offset, reach] = [whole * COLUMNS, 2 * COLUMNS];
  const [first, end] = [RIM * COLUMNS, (other.length - RIM) * COLUMNS];
  const binBits = COLUMN_BITS + BIN_BITS;
  const hits = new Int32Array(binCount);
  const support = new Float32Array(binCount);
  const misses = new Float32Array(binCount);
  const [crisp, soft, ownGround] = [
    CRISP,
    SOFT_WEIGHT * stride,
    side.strip.ground,
  ];
  const bins = new Int32Array(moving.length);
  const errors = new Uint8Array(moving.length);
  const astray: number[] = [];
  let count = 0;
  let columns = 0;
  for (let i = 0, n = moving.length; i < n; i += stride) {
    const cell = moving[i];
    const there = cell + offset;
    if (there < first || there >= end) continue;
    let above = theirs[there - reach];
    let middle = theirs[there];
    let below = theirs[there + reach];
    if (blend !== 0) {
      above += blend * (theirs[there - reach + toward] - above);
      middle += blend * (theirs[there + toward] - middle);
      below += blend * (theirs[there + reach + toward] - below);
    }
    const up = grey[cell - reach];
    const down = grey[cell + reach];
    const error = max(
      abs(above - up),
      abs(middle - grey[cell]),
      abs(below - down),
    );
    const bin = (isLower ? cell : there) >> binBits;
    const contrast = up > down ? up - down : down - up;
    const weight =
      contrast >= crisp || abs(up - ownGround) < 3 || abs(down - ownGround) < 3
        ? stride
        : soft;
    const give = 4 + contrast * (0.25 + blend / 2);
    const blurred =
      error > 4 && error < 3 * give
        ? softError(grey, theirs, cell, shift)
        : 3 * error;
    if (error <= give || blurred <= BLUR.greys + BLUR.share * contrast) {
      hits[bin] += stride;
      support[bin] += weight;
      columns |= 1 << cell;
      bins[count] = bin;
      errors[count++] = blurred / 3;
    } else {
      // Something that stands still over there (a button, a bar, a wallpaper) explains a miss.
      const hidden =
        abs(middle - ground) > grain && sameEdge(theirs, grey, there, 0);
      if (hidden) continue;
      misses[bin] += weight;
      astray.push(cell);
    }
  }
  return {
    hits,
    support,
    misses,
    found: { count, bins, errors },
    astray,
    columns,
  };
};
