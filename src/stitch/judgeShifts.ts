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
export const doubtOf = ({ hits, misses, flaws }: Evidence): number =>
  (misses + flaws + 1) / (hits + misses + 1);

/** A thin overlap must be all but perfect; a long one may hold a button, a banner or a wallpaper. */
const doubtAllowed = ({ bins }: Evidence): number =>
  Math.min(0.35, 0.06 + bins * 0.004);

/** How many times as doubtful as the winner its rivals must be. */
const MARGIN = 3;

const isPossible = ({ hits, misses, columns, bins }: Evidence): boolean =>
  hits >= FEWEST_HITS &&
  columns >= FEWEST_COLUMNS &&
  bins >= FEWEST_BINS &&
  hits >= POSSIBLE_SHARE * (hits + misses);

/** Movement inside a page that itself stood still. */
const isInset = ({ held, from, to }: Changes): boolean =>
  (held.above && held.below) ||
  ((held.above || held.below) && to - from < SMALLEST_PAGE);

export const judgeShifts = (weighed: Evidence[], changes: Changes): Verdict => {
  if (isInset(changes)) return { possible: [] };
  const possible = weighed
    .filter(isPossible)
    .sort((x, y) => doubtOf(x) - doubtOf(y));
  const best = possible.at(0);
  if (!best || doubtOf(best) > doubtAllowed(best)) return { possible };
  const rivalled = possible.some(
    (other) =>
      Math.abs(other.shift - best.shift) > 2 &&
      doubtOf(other) < MARGIN * doubtOf(best),
  );
  return rivalled ? { possible } : { sure: best, possible };
};
