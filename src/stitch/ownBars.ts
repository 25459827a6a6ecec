import { COLUMNS, GRAIN, STATUS_BAR } from './grid';
import { BAND, distanceFrom, rowOf, type Sheet } from './sheet';

/** More than a clock or a changed icon. */
const FEWEST_CELLS = COLUMNS / 4;

/** Nothing that pins itself is thinner than this share of the screen. */
const THINNEST_STRIP = 0.015;

/** Whether a row differs between two sheets at the same depth from one end of the screen. */
const differs = (a: Sheet, b: Sheet, depth: number, end: boolean): boolean => {
  const cellAt = (sheet: Sheet): number => {
    const row = end ? sheet.length - 1 - depth : depth;
    return Math.floor((row - rowOf(sheet, sheet.firstBand)) / BAND) * COLUMNS;
  };
  const [inA, inB] = [cellAt(a), cellAt(b)];
  let cells = 0;
  for (let column = 0; column < COLUMNS; column++) {
    const off = distanceFrom(b, inB + column, a.bands[inA + column]);
    const edge = Math.abs(
      a.bands[inA + column - COLUMNS] - a.bands[inA + column + COLUMNS],
    );
    if (off > GRAIN + edge) cells++;
  }
  return cells >= FEWEST_CELLS;
};

/**
 * How much of the usual bar one sheet has. A strip that pins itself later is not yet there on the
 * first screen, where those rows are page. A bar that differs from its very edge is translucent.
 */
export const ownBar = (
  sheet: Sheet,
  others: Sheet[],
  usual: number,
  end: boolean,
): number => {
  const witnesses = others.filter((other) => other !== sheet);
  if (witnesses.length === 0) return usual;
  for (let depth = 2 * BAND; depth < usual - BAND; depth++) {
    const odd = witnesses.filter((other) => differs(sheet, other, depth, end));
    if (2 * odd.length <= witnesses.length) continue;
    const settled = !differs(
      witnesses[0],
      witnesses.at(-1) ?? sheet,
      depth,
      end,
    );
    if (depth < STATUS_BAR * sheet.length || !settled) return usual;
    return usual - depth < THINNEST_STRIP * sheet.length ? usual : depth;
  }
  return usual;
};
