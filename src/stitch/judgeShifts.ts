import type { Changes } from './findChanges';
import { isFractional } from './refineShift';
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

/** With fewer hits than this in a sliver of the screen, a bubble's corner or one word may be all. */
const SLIVER = { hits: 150, overlap: 0.35 };

/** A thin overlap of a chat can be one repeated bubble, which only its time gives away. */
const onPlain = ({ hits, bins }: Evidence): number =>
  0.015 + hits / 20_000 + (bins / 100) ** 2;
/** Edges against a wallpaper look different wherever they are. */
const onBackdrop = ({ hits, bins }: Evidence): number =>
  0.1 + hits / 2500 + bins / 250;
const MOST_DOUBT = 0.35;

/** A little evidence must be all but perfect; much may hold a button or a glass bar. */
const doubtAllowed = (
  evidence: Evidence,
  { screen, backdrop }: Changes,
): number => {
  const { hits, shift } = evidence;
  // A fraction of a row lets more things pass for each other.
  const fewest = SLIVER.hits * (isFractional(shift) ? 2 : 1);
  if (hits < fewest && screen - Math.abs(shift) < SLIVER.overlap * screen)
    return 0;
  return Math.min(MOST_DOUBT, (backdrop ? onBackdrop : onPlain)(evidence));
};

/** How many times as doubtful as the winner its rivals must be. */
const MARGIN = 3;
/** Or by how much more, where even the winner has much against it. */
const CLEAR_LEAD = 0.25;
/** A rival this good means look-alike rows, where one wrong digit is all that a wrong shift shows. */
const LOOK_ALIKE_DOUBT = 0.1;

const rivals = (
  other: Evidence,
  best: Evidence,
  lookAlikeMargin: number,
): boolean => {
  if (Math.abs(other.shift - best.shift) <= 2) return false;
  const [theirs, ours] = [doubtOf(other), doubtOf(best)];

  return (
    theirs < Math.min(MARGIN * ours, ours + CLEAR_LEAD) ||
    theirs < Math.min(LOOK_ALIKE_DOUBT, lookAlikeMargin * ours)
  );
};

/** How many times the winner's hits make a rival of a shift that fits worse. */
const FAR_MORE_HITS = 2;

/** Over a wallpaper the true shift misses much too, so one repeated bubble can look cleaner. */
const outweighs = (
  other: Evidence,
  best: Evidence,
  changes: Changes,
): boolean =>
  changes.backdrop &&
  other.hits > FAR_MORE_HITS * best.hits &&
  doubtOf(other) <= doubtAllowed(other, changes);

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
  lookAlikeMargin: number,
): Verdict => {
  if (isInset(changes)) return { possible: [] };
  const possible = weighed
    .filter(isPossible)
    .sort((x, y) => doubtOf(x) - doubtOf(y));
  const best = possible.at(0);
  const proven =
    best &&
    doubtOf(best) <= doubtAllowed(best, changes) &&
    !possible.some(
      (other) =>
        rivals(other, best, lookAlikeMargin) || outweighs(other, best, changes),
    );
  return proven ? { sure: best, possible } : { possible };
};
