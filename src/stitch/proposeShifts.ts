import type { Side } from './findChanges';
import { COLUMN_BITS, COLUMNS } from './grid';

export interface Proposal {
  shift: number;
  /** Each landmark has one vote, shared among its look-alikes, so rare detail counts most. */
  votes: number;
}

/** A landmark with more look-alikes than this says nothing about where it went. */
const MOST_LOOK_ALIKES = 24;
/** How far the greys around two landmarks may differ, in all, for them to look alike. */
const LIKENESS = 40;
/** The closest look-alike takes most of a vote, unless they differ by no more than noise. */
const NOISE_SQUARED = 16;
/** Landmarks wander by a row under noise, so nearer peaks than this are one peak. */
const PEAK_RADIUS = 2;
const FEWEST_VOTES = 1.5;
/** Among more voters than this, one with many look-alikes to try votes for several of its kind. */
const CROWD = 1000;

/** The column, and roughly the greys above and below. */
const keysOf = ({ strip: { grey }, moving }: Side): Int32Array => {
  const reach = 3 * COLUMNS;
  const lastColumn = COLUMNS - 1;
  const keys = new Int32Array(moving.length);
  for (let i = 0, n = moving.length; i < n; i++) {
    const cell = moving[i];
    const above = (grey[cell - reach] + 6) / 20;
    const below = (grey[cell + reach] + 6) / 20;
    keys[i] = ((cell & lastColumn) << 8) | (above << 4) | below;
  }
  return keys;
};

/** Votes for each shift, which is stored `b`'s length further on to keep it positive. */
const countVotes = (a: Side, b: Side): Float32Array => {
  const { abs } = Math;
  const heads = new Int32Array(COLUMNS << 8);
  const sizes = new Int32Array(heads.length);
  const links = new Int32Array(a.moving.length + 1);
  const keysA = keysOf(a);
  for (let i = 0, n = keysA.length; i < n; i++) {
    links[i + 1] = heads[keysA[i]];
    heads[keysA[i]] = i + 1;
    sizes[keysA[i]]++;
  }
  const votes = new Float32Array(a.strip.length + b.strip.length);
  const alike = new Int32Array(MOST_LOOK_ALIKES);
  const likeness = new Float32Array(MOST_LOOK_ALIKES);
  const [greyA, greyB, cellsA] = [a.strip.grey, b.strip.grey, a.moving];
  const [far, bits, zero] = [5 * COLUMNS, COLUMN_BITS, b.strip.length];
  const keysB = keysOf(b);
  const crowded = keysB.length > CROWD;
  for (let i = 0, n = keysB.length; i < n; i++) {
    const size = sizes[keysB[i]];
    const weight = crowded ? (size >> 2) + 1 : 1;
    if (size === 0 || size > MOST_LOOK_ALIKES || i % weight !== 0) continue;
    const cell = b.moving[i];
    const left = greyB[cell - 1];
    const right = greyB[cell + 1];
    let count = 0;
    let total = 0;
    for (let link = heads[keysB[i]]; link !== 0;) {
      const other = cellsA[link - 1];
      link = links[link];
      const beside =
        abs(greyA[other - 1] - left) + abs(greyA[other + 1] - right);
      if (beside > LIKENESS) continue;
      const beyond =
        abs(greyA[other - far] - greyB[cell - far]) +
        abs(greyA[other + far] - greyB[cell + far]);
      const apart = beside + beyond + 2 * abs(greyA[other] - greyB[cell]);
      if (apart > 2 * LIKENESS || beside + beyond > LIKENESS) continue;
      likeness[count] = 1 / (NOISE_SQUARED + apart * apart);
      total += likeness[count];
      alike[count++] = (other - cell) >> bits;
    }
    for (let k = 0; k < count; k++)
      votes[alike[k] + zero] += (weight * likeness[k]) / total;
  }
  return votes;
};

/** The likeliest distances from `a`'s first row down to `b`'s, best first, each within a row or two. */
export const proposeShifts = (a: Side, b: Side, most: number): Proposal[] => {
  const votes = countVotes(a, b);
  const peaks: Proposal[] = [];
  for (let at = 1, end = votes.length - 1; at < end; at++) {
    const here = votes[at];
    if (here === 0 || here < votes[at - 1] || here <= votes[at + 1]) continue;
    const sum = votes[at - 1] + here + votes[at + 1];
    if (sum >= FEWEST_VOTES) {
      peaks.push({ shift: at - b.strip.length, votes: sum });
    }
  }
  const chosen: Proposal[] = [];
  for (const peak of peaks.sort((x, y) => y.votes - x.votes)) {
    if (chosen.length === most) break;
    const near = (other: Proposal): boolean =>
      Math.abs(other.shift - peak.shift) <= PEAK_RADIUS;
    if (!chosen.some(near)) chosen.push(peak);
  }
  return chosen;
};
