import { findBorders } from './findBorders';
import { sameEdge } from './findChanges';
import { COLUMN_BITS, COLUMNS, DEEPEST_BAR, GRAIN, isOuter } from './grid';
import { LONGEST_STRETCH } from './strain';
import { ownBars } from './ownBars';
import type { Sheet } from './sheet';
import type { Strip } from './strip';
import type { Bars } from './types';

/** More of the detail than this keeps its distances in a page that was not stretched. */
const RIGID_SHARE = 0.75;
/** An edge this near to a bar is partly the bar's. */
const BY_THE_BAR = 3;
/** Compression leaves this many stray edges in empty space. */
const STRAYS = 2;
/** Bubbles hide this share of a wallpaper in every other frame. */
const UNSEEN_SHARE = 0.1;

/** The clear edges between two rows, leaving out the scroll indicator. */
const edgesIn = (
  { landmarks, grey }: Strip,
  from: number,
  to: number,
): Int32Array =>
  landmarks.filter(
    (cell) =>
      cell >> COLUMN_BITS >= from &&
      cell >> COLUMN_BITS < to &&
      !isOuter(cell % COLUMNS) &&
      Math.abs(grey[cell - 2 * COLUMNS] - grey[cell + 2 * COLUMNS]) > GRAIN,
  );

/**
 * Whether `pulled` shows none of the page that `rest` lacks: all that it has beyond it stays put on
 * screen in one of `others`, as a header, a button or a wallpaper does.
 */
export const showsNothingMore = (
  pulled: Sheet,
  rest: Sheet,
  others: Sheet[],
  { bars, backdrop }: { bars: Bars; backdrop: boolean },
): boolean => {
  const { strip, length } = pulled;
  const resting = rest.strip;
  if (!strip || !resting) return false;
  const shift = pulled.top - rest.top;
  const [pull, atEnd] = [Math.abs(shift), shift > 0];
  const isInRest = (cell: number): boolean =>
    sameEdge(strip.grey, resting.grey, cell, shift * COLUMNS);
  const staysPut = (cell: number): boolean =>
    others.some(
      (other) => other.strip && sameEdge(strip.grey, other.strip.grey, cell, 0),
    );
  if (pull < LONGEST_STRETCH * length) {
    const middle = edgesIn(
      strip,
      DEEPEST_BAR * length,
      (1 - DEEPEST_BAR) * length,
    );
    if (middle.filter(isInRest).length < RIGID_SHARE * middle.length)
      return true;
  }
  const side = atEnd ? 'end' : 'start';
  const own = atEnd
    ? ownBars([rest, pulled], 0, bars)
    : ownBars([pulled, rest], 1, bars);
  // A button may have been counted in the bar, and a header that hides may not.
  const outer =
    (findBorders(strip, bars[side], atEnd).at(-1) ?? bars[side]) + BY_THE_BAR;
  const inner = Math.max(own[side], bars[side]) + pull;
  const edges = atEnd
    ? edgesIn(strip, length - inner, length - outer)
    : edgesIn(strip, outer, inner);
  // The page's own end is an edge too, which at rest lies against the bar.
  const ends = [bars[side], ...findBorders(resting, own[side], atEnd)].map(
    (depth) => (atEnd ? length - depth - pull : depth + pull),
  );
  const more = edges.filter(
    (cell) =>
      ends.every((row) => Math.abs((cell >> COLUMN_BITS) - row) > BY_THE_BAR) &&
      !isInRest(cell) &&
      !staysPut(cell),
  );
  return more.length <= STRAYS + (backdrop ? UNSEEN_SHARE * edges.length : 0);
};
