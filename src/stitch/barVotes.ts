import { COLUMNS, GRAIN } from './grid';
import type { Strip } from './strip';
import type { Bars } from './types';
import type { Evidence } from './weighShift';

/**
 * For each row, counted inward from each end of the screen: how often it hid the page, less how
 * often it moved with it. This finds translucent bars as well as solid ones.
 */
export interface BarVotes {
  start: Int16Array;
  end: Int16Array;
}

export const noBarVotes = (length: number): BarVotes => ({
  start: new Int16Array(length >> 1),
  end: new Int16Array(length >> 1),
});

/** Every second column is plenty for something as wide as a bar. */
const STRIDE = 2;
/** Fewer sampled cells than this are a clock, an indicator or noise. */
const FEWEST_CELLS = 2;

/** 1 if `strip`'s row is not what `other` shows of that part of the page, -1 if it scrolled. */
const voteOn = (
  { grey }: Strip,
  { grey: theirs }: Strip,
  row: number,
  samePage: number,
  sameScreen: number,
): number => {
  const [grain, stride] = [GRAIN, STRIDE];
  const toPage = (samePage - row) * COLUMNS;
  const toScreen = (sameScreen - row) * COLUMNS;
  let hid = 0;
  let moved = 0;
  const end = (row + 1) * COLUMNS - 1;
  for (let cell = row * COLUMNS + 1; cell < end; cell += stride) {
    const own = grey[cell];
    const offPage = own - theirs[cell + toPage];
    if (offPage > grain || offPage < -grain) {
      hid++;
    } else {
      const offScreen = own - theirs[cell + toScreen];
      if (offScreen > grain || offScreen < -grain) moved++;
    }
  }
  if (moved >= FEWEST_CELLS && 2 * moved > hid) return -1;
  return hid >= FEWEST_CELLS ? 1 : 0;
};

export const addBarVotes = (
  votes: BarVotes,
  a: Strip,
  b: Strip,
  { shift, from, to }: Evidence,
): void => {
  const [upper, lower] = shift < 0 ? [b, a] : [a, b];
  const down = Math.round(Math.abs(shift));
  // Past the middle of the matched rows, a difference is the other strip's doing.
  const middle = (from + to) >> 1;
  const deepest = Math.min(votes.start.length, upper.length, lower.length);
  for (let row = 0; row < Math.min(middle, deepest); row++) {
    votes.start[row] += voteOn(lower, upper, row, row + down, row);
  }
  const below = Math.min(upper.length - down - middle, deepest);
  for (let depth = 0; depth < below; depth++) {
    const row = upper.length - 1 - depth;
    if (row - down >= lower.length) continue;
    const sameScreen = lower.length - 1 - depth;
    votes.end[depth] += voteOn(upper, lower, row, row - down, sameScreen);
  }
};

/** The depth that leaves most votes for a bar outside it, and most against inside. */
const depthOf = (votes: Int16Array): number => {
  let [depth, best, total] = [0, 0, 0];
  for (let row = 0; row < votes.length; row++) {
    total += votes[row];
    if (total > best) {
      best = total;
      depth = row + 1;
    }
  }
  return depth;
};

/** The rows at each end that hide the page in most frames. */
export const barsOf = (votes: BarVotes): Bars => ({
  start: depthOf(votes.start),
  end: depthOf(votes.end),
});
