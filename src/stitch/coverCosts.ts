import { clamp } from '@/helpers/clamp';
import { findConflicts, type Conflicts } from './findConflicts';
import { boxesIn, unloadedBands, type Box } from './findPlaceholders';
import { isOuter } from './grid';
import { ownBars } from './ownBars';
import type { Pace } from './pacer';
import { BAND, bottomOf, rowOf, type Ends, type Sheet } from './sheet';
import { whichIsCovered } from './whichIsCovered';
import type { Bars } from './types';

/** For each band of one sheet. A band that is surely covered costs 9. */
export interface Costs {
  /** Of showing the band from this sheet. */
  show: Float32Array;
  /** How much other sheets disagree here, whoever is to blame: a poor place for a seam. */
  unrest: Float32Array;
}

/** A band is spoiled by a few covered cells; more make it little worse. */
const MOST_CELLS = 3;
/** Far above any conflict, and rising with depth, so that a bar shows only where nothing else can. */
const IN_A_BAR = 50;
/** Where a sheet's own bar and the usual one differ. Either may be wrong, so it is a last resort. */
const PERHAPS_IN_A_BAR = { own: 16, usual: 10 };
/** Pills, buttons and shadows gather in this share of the page next to each bar. */
const FRINGE = 0.2;
const IN_THE_FRINGE = 0.2;
/** A screenful from a moving frame costs less than a seam, so this only breaks ties. */
const IN_MOTION = 0.004;

const INNER_COLUMNS = 0x7ffffffe;

/** How far a band lies from the nearer bar, as a share of the rows between the bars. */
const insetOf = (sheet: Sheet, band: number, bars: Bars): number => {
  const row = rowOf(sheet, band);
  const inset = Math.min(
    row - bars.start,
    sheet.length - bars.end - BAND - row,
  );
  return inset / Math.max(1, sheet.length - bars.start - bars.end);
};

const costOfPlace = (
  sheet: Sheet,
  band: number,
  own: Bars,
  usual: Bars,
): number => {
  const inset = insetOf(sheet, band, own);
  const inUsual = insetOf(sheet, band, usual);
  if (inset < 0 && inUsual < 0) return IN_A_BAR * (1 - inUsual);
  if (inset < 0) return PERHAPS_IN_A_BAR.own;
  if (inUsual < 0) return PERHAPS_IN_A_BAR.usual;
  return IN_THE_FRINGE * Math.max(0, 1 - inset / FRINGE);
};

interface Ledger extends Costs {
  witnesses: Uint8Array;
}

const shareBlame = (
  sheets: Sheet[],
  ledgers: Ledger[],
  { upper, lower, close, firstBand, masks }: Conflicts,
  bars: Bars[],
): void => {
  const [a, b] = [sheets[upper], sheets[lower]];
  const [ofA, ofB] = [ledgers[upper], ledgers[lower]];
  for (let i = 0; i < masks.length; i++) {
    if (close && masks[i] === 0) continue;
    const band = firstBand + i;
    const inA = band - a.firstBand;
    const inB = band - b.firstBand;
    ofA.witnesses[inA]++;
    ofB.witnesses[inB]++;
    if (masks[i] === 0) continue;
    // Where much differs, the outer columns differ with it, and not for an indicator.
    const inner = masks[i] & INNER_COLUMNS;
    const blamed = inner & (inner - 1) ? inner : masks[i];
    let cells = 0;
    let lean = 0;
    for (let rest = blamed; rest && cells < MOST_CELLS; rest &= rest - 1) {
      const column = 31 - Math.clz32(rest & -rest);
      // An indicator is one cell wide, and spoils a band as much as a button does.
      const weight = isOuter(column) ? MOST_CELLS : 1;
      lean += weight * whichIsCovered(sheets, upper, lower, band, column);
      cells += weight;
    }
    // Failing other signs, the sheet that has the band nearer to a bar is the covered one.
    const nearer =
      insetOf(b, band, bars[lower]) - insetOf(a, band, bars[upper]);
    const onA = cells * clamp(0.5 + 0.4 * nearer + (0.45 * lean) / cells, 0, 1);
    ofA.show[inA] += onA;
    ofB.show[inB] += cells - onA;
    if (inner === 0) continue;
    ofA.unrest[inA] += cells;
    ofB.unrest[inB] += cells;
  }
};

/**
 * Whatever floats over the page makes one sheet disagree with all the others that show those rows,
 * while each of them disagrees only with it. `sheets` are in page order.
 */
export const coverCosts = async (
  sheets: Sheet[],
  ends: Ends,
  usual: Bars,
  pace: Pace,
): Promise<Costs[]> => {
  const bars: Bars[] = [];
  for (let index = 0; index < sheets.length; index++) {
    bars.push(ownBars(sheets, index, usual));
    await pace();
  }
  const ledgers = sheets.map(({ bandCount }) => ({
    show: new Float32Array(bandCount),
    unrest: new Float32Array(bandCount),
    witnesses: new Uint8Array(bandCount),
  }));
  const boxes: Box[] = [];
  for (const conflicts of await findConflicts(sheets, bars, pace)) {
    shareBlame(sheets, ledgers, conflicts, bars);
    boxes.push(...boxesIn(sheets, conflicts));
    await pace();
  }
  const [top, bottom] = [ends.first.top, bottomOf(ends.last)];
  for (const [index, sheet] of sheets.entries()) {
    const { show, unrest, witnesses } = ledgers[index];
    // Squared, so that one witness among several who disagrees costs next to nothing.
    const covered = show.map((blame, i) => (blame / (witnesses[i] || 1)) ** 2);
    for (const band of unloadedBands(sheet, boxes))
      covered[band] = MOST_CELLS ** 2;
    const motion = sheet.held > 0 ? 0 : IN_MOTION;
    for (let i = 0; i < show.length; i++) {
      // The bars of the page's first and last screens are wanted.
      const wanted =
        2 * i < show.length ? sheet.top === top : bottomOf(sheet) === bottom;
      const place = wanted
        ? 0
        : costOfPlace(sheet, sheet.firstBand + i, bars[index], usual);
      // The first and last rows of what covers the page fill too little of a band to be seen.
      const around = Math.max(
        covered[i - 1] ?? 0,
        covered[i],
        covered[i + 1] ?? 0,
      );
      show[i] = around + place + motion;
      unrest[i] /= witnesses[i] || 1;
    }
    await pace();
  }
  return ledgers;
};
