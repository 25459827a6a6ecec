import type { Changes } from './findChanges';
import type { Evidence } from './weighShift';

export interface Verdict {
  /** The one shift that the two screens prove by themselves. */
  sure?: Evidence;
  /** Every shift that they allow, best first. */
  possible: Evidence[];
}

/** About one short word, seen in both screens. */
const FEWEST_HITS = 16;
const FEWEST_COLUMNS = 3;
const FEWEST_BINS = 3;
/** With a video playing in the page, this little of the detail may follow the scroll. */
const POSSIBLE_SHARE = 0.25;
/** A panning video moves less of the screen than a page does. */
const SMALLEST_PAGE = 0.3;

/** The share of the detail that speaks against a shift. A small sample is assumed to hide some. */
export const doubtOf = ({ hits, support, misses, flaws }: Evidence): number =>
  (misses + (flaws * support) / hits + 1) / (support + misses + 1);

/** How much a match must show, and how far it must lead. */
export interface Standard {
  /** In an overlap of less of the screen than this, fewer hits or bins may be a rule or one word. */
  sliver: { overlap: number; hits: number; bins: number };
  /** Among rows or cards of one shape, fewer hits than this may be the shape alone. */
  ample: number;
  /** Among those, how many times as doubtful as the winner every other shift must be. */
  lookAlikeMargin: number;
}

/** For a shift that was to be expected: between frames, or down to the next screenshot. */
export const EXPECTED: Standard = {
  sliver: { overlap: 0.35, hits: 150, bins: 3 },
  ample: 300,
  lookAlikeMargin: 6,
};
/** For a search among screens that mostly do not overlap, where chance has many tries. */
export const SEARCHED: Standard = {
  sliver: { overlap: 0.6, hits: 150, bins: 6 },
  ample: 600,
  lookAlikeMargin: 12,
};

/** A thin overlap of a chat can be one repeated bubble, which only its time gives away. */
const onPlain = ({ hits, bins }: Evidence): number =>
  0.015 + hits / 20_000 + (bins / 100) ** 2;
/** Edges against a wallpaper look different wherever they are. */
const onBackdrop = ({ hits, bins }: Evidence): number =>
  0.08 + hits / 2500 + bins / 250;
/** Detail that has no look-alike seldom matches by chance, so it makes up for a date or a button. */
const DOUBT_A_VOTE = 1 / 800;
const MOST_EARNED = 0.15;
/** Unless it is all in this share of the screen: a short reply may be sent twice. */
const ONE_BUBBLE = 0.135;
const MOST_DOUBT = 0.35;

/** A little evidence must be all but perfect; much may hold a button or a glass bar. */
const doubtAllowed = (
  evidence: Evidence,
  { screen, backdrop }: Changes,
  { sliver }: Standard,
): number => {
  const { hits, bins, votes, shift, from, to } = evidence;
  const thin = screen - Math.abs(shift) < sliver.overlap * screen;
  if (thin && (hits < sliver.hits || bins < sliver.bins)) return 0;
  const usual = (backdrop ? onBackdrop : onPlain)(evidence);
  const earned = to - from > ONE_BUBBLE * screen ? votes * DOUBT_A_VOTE : 0;
  return Math.min(
    MOST_DOUBT,
    Math.max(usual, Math.min(usual + earned, MOST_EARNED)),
  );
};

/** How many times as doubtful as the winner its rivals must be. */
const MARGIN = 3;
/** Or by how much more, where even the winner has much against it. */
const CLEAR_LEAD = 0.25;
/** A rival this good means look-alike rows, where one wrong digit is all that a wrong shift shows. */
const LOOK_ALIKE_DOUBT = 0.1;
/** A rival with this share of the winner's hits, and no more doubt, means rows or cards of one shape. */
const SAME_SHAPE = { hits: 0.5, doubt: 0.5 };
/** With this many votes, a match is more than a shape however few its hits. */
const AMPLE_VOTES = 100;

const rivals = (
  other: Evidence,
  best: Evidence,
  { ample, lookAlikeMargin }: Standard,
): boolean => {
  if (Math.abs(other.shift - best.shift) <= 2) return false;
  const [theirs, ours] = [doubtOf(other), doubtOf(best)];
  if (theirs < Math.min(MARGIN * ours, ours + CLEAR_LEAD)) return true;
  const sameShape =
    theirs < SAME_SHAPE.doubt && other.hits > SAME_SHAPE.hits * best.hits;
  if (sameShape && best.hits < ample && best.votes < AMPLE_VOTES) return true;
  return (
    (sameShape || theirs < LOOK_ALIKE_DOUBT) && theirs < lookAlikeMargin * ours
  );
};

/** One avatar or one repeated reply is no rival to a good match with this many times its evidence. */
const DWARFED = { hits: 400, times: 3, doubt: 0.05 };

const dwarfs = (large: Evidence, small: Evidence): boolean =>
  small.hits < DWARFED.hits &&
  large.hits > DWARFED.times * small.hits &&
  large.votes > Math.max(AMPLE_VOTES, DWARFED.times * small.votes) &&
  doubtOf(large) < DWARFED.doubt + 1.5 * doubtOf(small) &&
  doubtOf(large) < MOST_DOUBT;

const isPossible = ({
  hits,
  support,
  misses,
  columns,
  bins,
}: Evidence): boolean =>
  hits >= FEWEST_HITS &&
  columns >= FEWEST_COLUMNS &&
  bins >= FEWEST_BINS &&
  support >= POSSIBLE_SHARE * (support + misses);

/** Movement inside a page that itself stood still. */
const isInset = ({ held, from, to }: Changes): boolean =>
  (held.above && held.below) ||
  ((held.above || held.below) && to - from < SMALLEST_PAGE);

export const judgeShifts = (
  weighed: Evidence[],
  changes: Changes,
  standards: { down: Standard; up: Standard },
): Verdict => {
  if (isInset(changes)) return { possible: [] };
  const possible = weighed
    .filter(isPossible)
    .filter((one) => !weighed.some((other) => dwarfs(other, one)))
    .sort((x, y) => doubtOf(x) - doubtOf(y));
  const best = possible.at(0);
  if (!best) return { possible };
  const standard = best.shift > 0 ? standards.down : standards.up;
  const proven =
    doubtOf(best) <= doubtAllowed(best, changes, standard) &&
    !possible.some((other) => rivals(other, best, standard));
  return proven ? { sure: best, possible } : { possible };
};
