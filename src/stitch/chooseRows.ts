import type { Costs } from './coverCosts';
import type { Pace } from './pacer';
import { BAND, bottomOf, type Ends, type Sheet } from './sheet';

/** The page rows that are taken from one sheet. */
export interface Piece {
  sheet: Sheet;
  from: number;
  to: number;
}

/** One more frame is worth it to avoid even one band that is surely covered. */
const SEAM = 6;
/** A seam through a playing video or a button shows more than either does whole. */
const SEAM_IN_UNREST = 6;
const BANDS_A_STEP = 256;

/** The cheapest way found to reach the current band on one sheet. */
interface Path {
  sheet: number;
  since: number;
  before?: Path;
}

const piecesOf = (sheets: Sheet[], last: Path): Piece[] => {
  const pieces: Piece[] = [];
  let to = bottomOf(sheets[last.sheet]);
  for (let path: Path | undefined = last; path; path = path.before) {
    const sheet = sheets[path.sheet];
    const from = path.before ? path.since * BAND : sheet.top;
    pieces.unshift({ sheet, from, to });
    to = from;
  }
  return pieces;
};

/**
 * The cheapest cover of the page that opens and closes with `ends`: a shortest
 * path over the bands, where changing sheet costs a seam. `sheets` are in page order.
 */
export const chooseRows = async (
  sheets: Sheet[],
  costs: Costs[],
  ends: Ends,
  pace: Pace,
): Promise<Piece[]> => {
  const totals = new Float64Array(sheets.length).fill(Infinity);
  const paths = sheets.map((_, sheet): Path => ({ sheet, since: 0 }));
  const endOf = (sheet: Sheet): number => sheet.firstBand + sheet.bandCount;
  const first = sheets.indexOf(ends.first);
  totals[first] = 0;
  let [oldest, newest] = [0, 0];
  let [bestTotal, bestPath] = [Infinity, paths[first]];
  for (let band = ends.first.firstBand; band < endOf(ends.last); band++) {
    while (newest < sheets.length && sheets[newest].firstBand <= band) newest++;
    while (endOf(sheets[oldest]) <= band) oldest++;
    const leaving = bestTotal + SEAM;
    const before = bestPath;
    bestTotal = Infinity;
    for (let sheet = oldest; sheet < newest; sheet++) {
      const { show, unrest } = costs[sheet];
      const i = band - sheets[sheet].firstBand;
      if (i >= show.length) continue;
      const entering = leaving + SEAM_IN_UNREST * unrest[i];
      if (entering < totals[sheet]) {
        totals[sheet] = entering;
        paths[sheet] = { sheet, since: band, before };
      }
      totals[sheet] += show[i];
      if (totals[sheet] < bestTotal) {
        bestTotal = totals[sheet];
        bestPath = paths[sheet];
      }
    }
    if (band % BANDS_A_STEP === 0) await pace();
  }
  return piecesOf(sheets, paths[sheets.indexOf(ends.last)]);
};
