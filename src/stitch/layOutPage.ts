import { chooseRows, type Piece } from './chooseRows';
import { coverCosts } from './coverCosts';
import { droppableBars } from './droppableBars';
import type { Pace } from './pacer';
import { bottomOf, type Ends, type Sheet } from './sheet';
import type { Bars, Cut } from './types';

/** One unbroken stretch of page. */
export interface Page {
  pieces: Piece[];
  bars: Bars;
}

export interface SheetCut extends Cut {
  id: number;
}

/** `sheets` are in page order. */
const furthestOf = (sheets: Sheet[]): Ends => ({
  first: sheets[0],
  last: sheets.reduce((best, sheet) =>
    bottomOf(sheet) > bottomOf(best) ? sheet : best,
  ),
});

/** Chooses which sheet shows each row. `usual` is what the bars hide in most sheets. */
export const layOutPage = async (
  unordered: Sheet[],
  usual: Bars,
  pace: Pace,
  given?: Ends,
): Promise<Page> => {
  const sheets = [...unordered].sort(
    (a, b) => a.top - b.top || b.held - a.held || a.id - b.id,
  );
  const ends = given ?? furthestOf(sheets);
  const costs = await coverCosts(sheets, ends, usual, pace);
  const pieces = await chooseRows(sheets, costs, ends, pace);
  const { start, end } = await droppableBars(ends, sheets, usual, pace);
  // Dropping the bars must leave something of the first and the last piece.
  const room = (piece: Piece): number => piece.to - piece.from - 1;
  return {
    pieces,
    bars: {
      start: Math.min(start, room(pieces[0])),
      end: Math.min(end, room(pieces[pieces.length - 1])),
    },
  };
};

/** Pages follow one another whole, with `between` as the seam that opens each after the first. */
export const cutsOf = (
  pages: Pick<Page, 'pieces'>[],
  between: (page: number) => Cut['seam'],
): SheetCut[] =>
  pages.flatMap(({ pieces }, page) =>
    pieces.map(({ sheet, from, to }, index): SheetCut => {
      const opening = page === 0 ? 'untouched' : between(page);
      return {
        id: sheet.id,
        trimStart: index === 0 ? 0 : from - sheet.top,
        trimEnd: index === pieces.length - 1 ? 0 : bottomOf(sheet) - to,
        overlap: 0,
        seam: index === 0 ? opening : 'matched',
      };
    }),
  );

export const outerBarsOf = (pages: Page[]): Bars => ({
  start: pages.at(0)?.bars.start ?? 0,
  end: pages.at(-1)?.bars.end ?? 0,
});
