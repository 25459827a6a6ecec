import { findBorders, measureSteps, stepsAt } from './findBorders';
import { DEEPEST_BAR, GRAIN, WHOLE_BREADTH } from './grid';
import type { Pace } from './pacer';
import { bottomOf, type Sheet } from './sheet';

/** In columns. */
const WORD = 6;
/** An edge that the other screen has in this many columns too is part of the page. */
const SHARED = 0.75 * WHOLE_BREADTH;

/**
 * Which of two sheets shows more of the page at one end, where `outer` reaches further: the one
 * whose bar ends first. Undefined if that one may still hide a line, under a bar with no border.
 */
const showsMore = (
  outer: Sheet,
  inner: Sheet,
  atEnd: boolean,
): Sheet | undefined => {
  const ahead = atEnd
    ? bottomOf(outer) - bottomOf(inner)
    : inner.top - outer.top;
  const deepest = Math.floor(
    DEEPEST_BAR * Math.max(outer.length, inner.length),
  );
  // Screens of one length have their bars in the same place.
  if (outer.length === inner.length || ahead >= deepest) return outer;
  // Depths are counted from the end of `inner`.
  const leadOf = (sheet: Sheet): number => (sheet === outer ? ahead : 0);
  const edges = (sheet: Sheet, depth: number, least: number): number =>
    sheet.strip
      ? measureSteps(stepsAt(sheet.strip, depth + leadOf(sheet), atEnd), least)
          .count
      : 0;
  const barOf = (sheet: Sheet, other: Sheet): number =>
    Math.max(
      0,
      ...(sheet.strip ? findBorders(sheet.strip, deepest, atEnd) : [])
        .map((depth) => depth - leadOf(sheet))
        .filter((depth) => edges(other, depth, GRAIN / 4) < SHARED),
    );
  const [ofOuter, ofInner] = [barOf(outer, inner), barOf(inner, outer)];
  const [winner, loser] = ofOuter > ofInner ? [inner, outer] : [outer, inner];
  const end = deepest - leadOf(winner);
  for (let depth = Math.max(ofOuter, ofInner) + 1; depth < end; depth++) {
    if (edges(loser, depth, 2 * GRAIN) - edges(winner, depth, GRAIN) >= WORD)
      return undefined;
  }
  return winner;
};

export interface Outermost {
  sheet: Sheet;
  /** Those that may show a line which the bar of `sheet` hides. */
  rivals: Sheet[];
}

/** The still that shows most of one end of the page: if they were cropped, not always the one that reaches furthest. */
export const outermostSheet = async (
  sheets: Sheet[],
  atEnd: boolean,
  pace: Pace,
): Promise<Outermost> => {
  const [furthest, ...rest] = [...sheets].sort((a, b) =>
    atEnd ? bottomOf(b) - bottomOf(a) : a.top - b.top,
  );
  const outermost: Outermost = { sheet: furthest, rivals: [] };
  for (const other of rest) {
    const winner = showsMore(outermost.sheet, other, atEnd);
    if (winner) outermost.sheet = winner;
    else outermost.rivals.push(other);
    await pace();
  }
  return outermost;
};
