import { ECHO, findBorders, stepsAt } from './findBorders';
import { COLUMNS, GRAIN, STATUS_BAR, USUAL_BAR, WHOLE_BREADTH } from './grid';
import { hasBackdrop } from './hasBackdrop';
import type { Pace } from './pacer';
import type { Ends, Sheet } from './sheet';
import type { Strip } from './strip';
import type { Bars } from './types';

/** How many shared edges make up for one that only one screen has, such as a changed subtitle. */
const ODD_WEIGHT = 3;
/** Compression leaves about this many odd edges in a bar. */
const STRAYS = 2;
/** A bar's border differs with the page beside it, and scaling spreads it over this many rows. */
const BORDER = 2;
/** The line that closes a bar is at most this many rows thick. */
const HAIRLINE = 4;
const WITNESSES = 3;
/** Screens closer than this share of their length may show the same page in the same place. */
const NEAREST_WITNESS = 0.03;

/** The columns in which both screens have an edge at `depth`, and how many only one has it in. */
const edgesAt = (
  own: Strip,
  other: Strip,
  depth: number,
  atEnd: boolean,
): { shared: number[]; odd: number } => {
  const { abs, max } = Math;
  const theirs = stepsAt(other, depth, atEnd);
  const shared: number[] = [];
  let odd = 0;
  stepsAt(own, depth, atEnd).forEach((step, column) => {
    const steeper = max(abs(step), abs(theirs[column]));
    const alike =
      step * theirs[column] > 0 && abs(step - theirs[column]) < 0.75 * steeper;
    if (alike && steeper > GRAIN / 2) shared.push(column);
    else if (steeper > GRAIN) odd++;
  });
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
  const [ours, theirs] = [own, other].map((strip) =>
    findBorders(strip, usual, atEnd),
  );
  const limit = -ODD_WEIGHT * STRAYS;
  let [border, proven, lead, inHairline] = [0, 0, 0, false];
  /** The columns of the shared edges beyond the border. */
  let beyond: number[] = [];
  for (let depth = 1; depth <= usual; depth++) {
    const { shared, odd } = edgesAt(own, other, depth, atEnd);
    const closesHairline =
      inHairline &&
      depth > border + 1 &&
      depth <= border + HAIRLINE &&
      shared.length + odd >= WHOLE_BREADTH;
    if (shared.length + odd > 0)
      inHairline = ours.includes(depth) && shared.length >= WHOLE_BREADTH;
    // A border differs with the page beside it.
    const isBorder =
      closesHairline || (ours.includes(depth) && theirs.includes(depth));
    const isClock =
      !atEnd && depth < STATUS_BAR * own.length && 2 * odd < COLUMNS;
    if (!isClock && !isBorder && depth <= usual - BORDER)
      lead -= ODD_WEIGHT * odd;
    const clear = lead >= limit;
    if (!clear) lead += shared.length;
    if (isBorder && lead >= limit) {
      [border, proven, lead, beyond] = [depth, depth, 0, []];
    } else if (clear && shared.length > STRAYS) {
      [proven, lead] = [depth, 0];
      if (depth > border + ECHO) beyond.push(...shared);
    }
  }
  // What stands still beyond a border may be a button or a wallpaper, with page around it.
  const goesOn =
    own.length === other.length &&
    (border === 0 || Math.max(...beyond) - Math.min(...beyond) > COLUMNS / 2) &&
    !hasBackdrop(own, other, USUAL_BAR, 1 - USUAL_BAR);
  if (!goesOn) return border;
  return lead < limit ? proven : usual;
};

const barOf = async (
  { strip, top, length }: Sheet,
  sheets: Sheet[],
  usual: number,
  atEnd: boolean,
  pace: Pace,
): Promise<number> => {
  if (!strip) return 0;
  const others = sheets.flatMap((other) =>
    other.strip && Math.abs(other.top - top) > NEAREST_WITNESS * length
      ? [other.strip]
      : [],
  );
  const stride = Math.ceil(others.length / WITNESSES);
  let proven = 0;
  for (let i = 0; i < others.length; i += stride) {
    await pace();
    proven = Math.max(proven, provenBar(strip, others[i], usual, atEnd));
  }
  return proven;
};

/** The rows of the first and the last screen that surely hold none of the page. */
export const droppableBars = async (
  { first, last }: Ends,
  sheets: Sheet[],
  usual: Bars,
  pace: Pace,
): Promise<Bars> => ({
  start: await barOf(first, sheets, usual.start, false, pace),
  end: await barOf(last, sheets, usual.end, true, pace),
});
