import { COLUMNS, GRAIN, STATUS_BAR } from './grid';
import type { Sheet } from './sheet';
import type { Strip } from './strip';
import type { Bars } from './types';

/** An edge that crosses this many columns is a bar's own border. */
const WHOLE_BREADTH = COLUMNS - 4;
/** How many shared edges make up for one that only one screen has, such as a changed subtitle. */
const ODD_WEIGHT = 3;
/** Compression leaves about this many odd edges in a bar. */
const STRAYS = 2;
/** A bar's border differs with the page beside it, and scaling spreads it over this many rows. */
const BORDER = 2;
const WITNESSES = 3;
/** Screens closer than this share of their length may show the same page in the same place. */
const NEAREST_WITNESS = 0.03;

/** The columns in which both screens have an edge at `depth`, and those in which only one has. */
const edgesAt = (
  { grey: ours }: Strip,
  { grey: theirs }: Strip,
  depth: number,
  atEnd: boolean,
): { shared: number; odd: number } => {
  const { abs, max } = Math;
  const inOurs = atEnd ? ours.length - depth * COLUMNS : depth * COLUMNS;
  const inTheirs = atEnd ? theirs.length - depth * COLUMNS : inOurs;
  let [shared, odd] = [0, 0];
  for (let column = 1; column < COLUMNS - 1; column++) {
    const own = ours[inOurs + column] - ours[inOurs + column - COLUMNS];
    const other =
      theirs[inTheirs + column] - theirs[inTheirs + column - COLUMNS];
    const steeper = max(abs(own), abs(other));
    if (steeper <= GRAIN / 2) continue;
    if (own * other > 0 && abs(own - other) < 0.75 * steeper) shared++;
    else if (steeper > GRAIN) odd++;
  }
  return { shared, odd };
};

/**
 * How much of the usual bar two screens prove by having the same edges. Glass blurs the page, so an
 * edge that only one of them has is page, or a strip that is pinned in the other.
 */
const provenBar = (
  own: Strip,
  other: Strip,
  usual: number,
  atEnd: boolean,
): number => {
  let [proven, bordered, lead] = [0, false, 0];
  for (let depth = 1; depth <= usual; depth++) {
    const { shared, odd } = edgesAt(own, other, depth, atEnd);
    const isClock =
      !atEnd && depth < STATUS_BAR * own.length && 2 * odd < COLUMNS;
    if (!isClock && depth <= usual - BORDER) lead -= ODD_WEIGHT * odd;
    const clear = lead >= -ODD_WEIGHT * STRAYS;
    if (!clear) lead += shared;
    const isBorder = shared >= WHOLE_BREADTH && lead >= -ODD_WEIGHT * STRAYS;
    if (isBorder || (clear && shared > STRAYS))
      [proven, bordered, lead] = [depth, isBorder, 0];
  }
  return bordered || lead < -ODD_WEIGHT * STRAYS ? proven : usual;
};

const barOf = (
  { strip, top, length }: Sheet,
  sheets: Sheet[],
  usual: number,
  atEnd: boolean,
): number => {
  const others = sheets.flatMap((other) =>
    other.strip && Math.abs(other.top - top) > NEAREST_WITNESS * length
      ? [other.strip]
      : [],
  );
  const stride = Math.ceil(others.length / WITNESSES);
  const proofs = others
    .filter((_, index) => index % stride === 0)
    .map((other) => (strip ? provenBar(strip, other, usual, atEnd) : 0));
  return Math.max(0, ...proofs);
};

/** The rows of the first and the last screen that surely hold none of the page. */
export const droppableBars = (
  first: Sheet,
  last: Sheet,
  sheets: Sheet[],
  usual: Bars,
): Bars => ({
  start: barOf(first, sheets, usual.start, false),
  end: barOf(last, sheets, usual.end, true),
});
