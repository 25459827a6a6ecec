import { sameEdge, type Side } from './findChanges';
import { COLUMN_BITS, COLUMNS, GRAIN, RIM } from './grid';
import type { Strip } from './strip';

/** Rows are tallied in bins of eight. */
export const BIN_BITS = 3;

/** How one strip's moving landmarks fare in the other, by bin of the lower strip's rows. */
export interface Tally {
  hits: Int32Array;
  misses: Int32Array;
  /** For each hit: its bin, its column and how many greys it was off. */
  found: { count: number; bins: Int32Array; errors: Uint8Array };
  /** One bit for each column that has a hit. */
  columns: number;
}

/** Below this, a fraction of a row is measuring noise. */
const SMALLEST_FRACTION = 0.12;

/** Looks for each of `side`'s moving landmarks in `other`, `shift` rows further down. */
export const checkLandmarks = (
  side: Side,
  other: Strip,
  shift: number,
  isLower: boolean,
  binCount: number,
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
  const misses = new Int32Array(binCount);
  const bins = new Int32Array(moving.length);
  const errors = new Uint8Array(moving.length);
  let count = 0;
  let columns = 0;
  for (let i = 0, n = moving.length; i < n; i++) {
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
    if (error <= 4 + abs(up - down) * (0.25 + blend / 2)) {
      hits[bin]++;
      columns |= 1 << cell;
      bins[count] = bin;
      errors[count++] = error;
    } else {
      // Something that stands still over there (a button, a bar, a wallpaper) explains a miss.
      const hidden =
        abs(middle - ground) > grain && sameEdge(theirs, grey, there, 0);
      if (!hidden) misses[bin]++;
    }
  }
  return { hits, misses, found: { count, bins, errors }, columns };
};
