import { COLUMNS, GRAIN, WIDE } from './grid';
import { BAND, bottomOf, rowOf, type Sheet } from './sheet';
import type { Bars } from './types';

/** A keyboard and the field above it take less of the screen than this. */
const DEEPEST = 0.55;
/** An icon, in columns. */
const NARROW = 2;
/** About a word. */
const FEWEST_EDGES = 6;
/** A bar's edge may lie anywhere in a band, and cast a shadow on the next. */
const SLACK = 2 * BAND;

/** From one end of `sheet` inward: the last band that hides what `witness` shows, and the first that agrees. */
const barAgainst = (
  sheet: Sheet,
  witness: Sheet,
  usual: number,
  atEnd: boolean,
): number => {
  const { abs } = Math;
  const [ours, theirs, row, grain] = [
    sheet.bands,
    witness.bands,
    COLUMNS,
    GRAIN,
  ];
  const offset = (sheet.firstBand - witness.firstBand) * row;
  let [hidden, edges] = [0, 0];
  for (let step = 1; step < DEEPEST * sheet.bandCount; step++) {
    const band = atEnd ? sheet.bandCount - 1 - step : step;
    const first = band * row;
    if (first + offset < row || first + offset >= theirs.length) break;
    let [differing, agreeing] = [0, 0];
    for (let cell = first + 1, end = first + row - 1; cell < end; cell++) {
      const off = ours[cell] - theirs[cell + offset];
      const edge = abs(ours[cell] - ours[cell - row]);
      const give = grain + edge / 5;
      if (off > give || off < -give) differing++;
      else if (edge > grain) {
        const above = ours[cell - row] - theirs[cell + offset - row];
        if (abs(above - off) < edge / 3) agreeing++;
      }
    }
    const top = rowOf(sheet, sheet.firstBand + band);
    const depth = atEnd ? sheet.length - top : top + BAND;
    // One band is no proof: a title's edge may lie just where a line's does.
    edges = Math.max(
      0,
      edges + Math.min(agreeing - differing / 2, FEWEST_EDGES / 2),
    );
    // Where a bar has the page's own colour, only what it hides shows how far it goes.
    const adjoins = depth <= usual + SLACK;
    if (adjoins ? differing >= NARROW : edges === 0 && differing >= WIDE)
      hidden = depth;
    if (edges < FEWEST_EDGES) continue;
    if (hidden >= usual + BAND) return hidden + SLACK;
    return depth < usual - SLACK ? depth : usual;
  }
  return usual;
};

/** The sheet on one side that shows the rows under this one's bar nearest to its own middle. */
const witnessFor = (
  sheets: Sheet[],
  index: number,
  atEnd: boolean,
): Sheet | undefined => {
  const sheet = sheets[index];
  let witness: Sheet | undefined;
  const way = atEnd ? 1 : -1;
  for (let i = index + way; i >= 0 && i < sheets.length; i += way) {
    const apart = atEnd
      ? bottomOf(sheets[i]) - bottomOf(sheet)
      : sheet.top - sheets[i].top;
    if (witness && apart > sheet.length / 2) break;
    if (apart > 2 * BAND) witness = sheets[i];
  }
  return witness;
};

/**
 * What hides the page at each end of one sheet. It is the usual bar unless a neighbour shows otherwise:
 * a keyboard came up, a header slid away, or the screenshot was cropped. `sheets` are in page order.
 */
export const ownBars = (sheets: Sheet[], index: number, usual: Bars): Bars => {
  const [start, end] = [usual.start, usual.end].map((bar, side) => {
    const witness = witnessFor(sheets, index, side === 1);
    return witness ? barAgainst(sheets[index], witness, bar, side === 1) : bar;
  });
  return { start, end };
};
