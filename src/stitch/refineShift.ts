import { clamp } from '@/helpers/clamp';
import type { Side } from './findChanges';
import { COLUMNS, RIM } from './grid';
import type { Strip } from './strip';

/** Enough landmarks to place a shift within a tenth of a row. */
const SAMPLE = 200;
/** A landmark that is further off than this is covered, and more error says nothing more. */
const WORST_ERROR = 40;
const SEARCH = [0, -1, 1, -2, 2];

/** A shift this far from a whole row is no measuring error. */
const CLEAR_FRACTION = 0.15;

export const fractionOf = (shift: number): number =>
  Math.abs(shift - Math.round(shift));

export const isFractional = (shift: number): boolean =>
  fractionOf(shift) > CLEAR_FRACTION;

/** An even sample of `b`'s moving landmarks that fall well inside `a`. */
const sampleOverlap = (a: Strip, b: Side, shift: number): number[] => {
  const first = (RIM - shift) * COLUMNS;
  const end = (a.length - RIM - shift) * COLUMNS;
  const shared = Math.min(end, b.strip.grey.length) - Math.max(first, 0);
  const expected = (b.moving.length * shared) / b.strip.grey.length;
  const stride = Math.max(1, Math.floor(expected / SAMPLE));
  const cells: number[] = [];
  for (let i = 0, n = b.moving.length; i < n; i += stride) {
    const cell = b.moving[i];
    if (cell >= first && cell < end) cells.push(cell);
  }
  return cells;
};

/**
 * The best shift near a proposal, to a fraction of a row: a recording that was made smaller than
 * the screen scrolls by fractions.
 */
export const refineShift = (a: Strip, b: Side, rough: number): number => {
  const { abs } = Math;
  const [greyA, greyB, row] = [a.grey, b.strip.grey, COLUMNS];
  const cells = sampleOverlap(a, b, rough);
  const errors = SEARCH.map((step) => {
    const offset = (rough + step) * row;
    let sum = 0;
    for (let i = 0, n = cells.length; i < n; i++) {
      const cell = cells[i];
      const error =
        abs(greyA[cell + offset - row] - greyB[cell - row]) +
        abs(greyA[cell + offset] - greyB[cell]) +
        abs(greyA[cell + offset + row] - greyB[cell + row]);
      sum += error < WORST_ERROR ? error : WORST_ERROR;
    }
    return sum;
  });
  const whole = rough + SEARCH[errors.indexOf(Math.min(...errors))];
  // What is left over, divided by the slope, is the distance still to go.
  let along = 0;
  let steepness = 0;
  for (let i = 0, n = cells.length; i < n; i++) {
    const cell = cells[i];
    const there = cell + whole * row;
    const slopeA = greyA[there + row] - greyA[there - row];
    const slopeB = greyB[cell + row] - greyB[cell - row];
    const slope = (slopeA + slopeB) / 4;
    const left =
      (greyB[cell - row] + 2 * greyB[cell] + greyB[cell + row]) / 4 -
      (greyA[there - row] + 2 * greyA[there] + greyA[there + row]) / 4;
    if (abs(left) > abs(slope) || abs(slopeA - slopeB) > abs(slope)) continue;
    along += left * slope;
    steepness += slope * slope;
  }
  return whole + (steepness > 0 ? clamp(along / steepness, -0.6, 0.6) : 0);
};
