import { BIN_BITS, checkLandmarks, type Tally } from './checkLandmarks';
import type { Changes } from './findChanges';
import { DEEPEST_BAR, USUAL_BAR } from './grid';
import type { Proposal } from './proposeShifts';

/** The case for and against one shift. */
export interface Evidence {
  /** How far `b`'s first row lies below `a`'s. */
  shift: number;
  /** Landmarks that are where the shift puts them. */
  hits: number;
  /** Their weight: crisp detail counts in full, soft detail for less. */
  support: number;
  /** The weight of those that are not, and that no bar explains. */
  misses: number;
  /** The votes that proposed it: about half its hits, counting only detail that has no look-alike. */
  votes: number;
  /** Whether the counts are estimates, from some of the landmarks. */
  sampled: boolean;
  /** Hits that are further off than this pair's noise: a different digit, say. */
  flaws: number;
  /** How many columns and bins of rows hold hits. A lone rule or icon matches anywhere. */
  columns: number;
  bins: number;
  /** The rows of the lower strip from the first hit to the last. */
  from: number;
  to: number;
  /** The lower strip's misses. Among look-alike rows, they are what tells one row from another. */
  astray: number[];
  /** Both weights for each bin of rows between the bars. */
  byBin: Pick<Tally, 'support' | 'misses'>;
}

/** A bin is left to the bars only if it has more than one miss for every two hits. */
const MISS_WEIGHT = 2;
/** Detail that one image alone has, where a deep bar could be, is half as bad as a miss. */
const STRAY_WEIGHT = 0.5;

/** The noise of a pair is the error that this share of its hits stay within. */
const ORDINARY_SHARE = 0.9;

const sum = (
  counts: Int32Array | Float32Array,
  from: number,
  to: number,
): number => {
  let total = 0;
  for (let bin = from; bin < to; bin++) total += counts[bin];
  return total;
};

/** The best run of bins that starts by `latestStart` and lasts until `earliestEnd`. */
const bestRun = (
  gains: Float32Array,
  latestStart: number,
  earliestEnd: number,
): [number, number] => {
  let run: [number, number] = [0, gains.length];
  let [best, total, lowest, start] = [-Infinity, 0, 0, 0];
  for (let bin = 0; bin < gains.length; bin++) {
    if (bin <= latestStart && total <= lowest) {
      lowest = total;
      start = bin;
    }
    total += gains[bin];
    if (bin + 1 >= earliestEnd && total - lowest > best) {
      best = total - lowest;
      run = [start, bin + 1];
    }
  }
  return run;
};

const countFlaws = (tallies: Tally[], from: number, to: number): number => {
  const byError = new Int32Array(256);
  for (const { found } of tallies) {
    const { bins, errors, count } = found;
    for (let i = 0; i < count; i++) {
      if (bins[i] >= from && bins[i] < to) byError[errors[i]]++;
    }
  }
  const most = sum(byError, 0, 256) * ORDINARY_SHARE;
  let noise = 0;
  for (let seen = byError[0]; seen < most; seen += byError[noise]) noise++;
  return sum(byError, Math.min(5 + 3 * noise, 256), 256);
};

const countBits = (bits: number): number =>
  (bits >>> 0).toString(2).replace(/0/g, '').length;

export const weighShift = (
  changes: Changes,
  { shift, votes }: Proposal,
  stride = 1,
): Evidence => {
  const { a, b, screen } = changes;
  const [upper, lower] = shift < 0 ? [b, a] : [a, b];
  const down = Math.abs(shift);
  const upperEnd = upper.strip.length - down;
  const binOf = (row: number): number => Math.max(0, row) >> BIN_BITS;
  const count = binOf(Math.min(lower.strip.length, upperEnd)) + 1;
  const ofLower = checkLandmarks(lower, upper.strip, down, true, count, stride);
  const ofUpper = checkLandmarks(
    upper,
    lower.strip,
    -down,
    false,
    count,
    stride,
  );
  const hits = new Int32Array(count);
  const support = new Float32Array(count);
  const misses = new Float32Array(count);
  const gains = new Float32Array(count);
  for (let bin = 0; bin < count; bin++) {
    hits[bin] = ofLower.hits[bin] + ofUpper.hits[bin];
    support[bin] = ofLower.support[bin] + ofUpper.support[bin];
    misses[bin] = ofLower.misses[bin] + ofUpper.misses[bin];
    gains[bin] = support[bin] - MISS_WEIGHT * misses[bin];
  }

  // The shared rows begin under the lower strip's top bar and end under the upper one's bottom bar.
  const head = (bar: number): number =>
    binOf(screen * Math.max(bar, changes.from + bar - USUAL_BAR));
  const tail = (bar: number): number =>
    Math.min(
      count,
      binOf(
        upperEnd - screen * Math.max(bar, 1 - changes.to + bar - USUAL_BAR),
      ),
    );
  const [from, to] = bestRun(gains, head(DEEPEST_BAR), tail(DEEPEST_BAR));
  const strays =
    sum(ofLower.misses, head(USUAL_BAR), from) +
    sum(ofUpper.misses, to, tail(USUAL_BAR));
  // A bin that a bar's edge runs through has misses under any shift.
  const [coreFrom, coreTo] = to - from > 3 ? [from + 1, to - 1] : [from, to];
  const window = (counts: Float32Array): Float32Array =>
    counts
      .slice()
      .fill(0, 0, Math.min(from, head(USUAL_BAR)))
      .fill(0, Math.max(to, tail(USUAL_BAR)));
  const filled: number[] = [];
  for (let bin = from; bin < to; bin++) if (hits[bin] > 0) filled.push(bin);
  return {
    shift,
    votes,
    sampled: stride > 1,
    hits: sum(hits, from, to),
    support: sum(support, from, to),
    misses: sum(misses, coreFrom, coreTo) + STRAY_WEIGHT * strays,
    flaws: stride * countFlaws([ofLower, ofUpper], coreFrom, coreTo),
    columns: countBits(ofLower.columns | ofUpper.columns),
    astray: ofLower.astray,
    byBin: { support: window(support), misses: window(misses) },
    bins: filled.length,
    from: (filled.at(0) ?? 0) << BIN_BITS,
    to: ((filled.at(-1) ?? -1) + 1) << BIN_BITS,
  };
};
