import type { Conflicts } from './findConflicts';
import { COLUMNS, GRAIN } from './grid';
import { BAND, type Sheet } from './sheet';

/** A picture is at least this many columns wide, and this share of the screen long. */
const SMALLEST = { columns: 6, length: 0.04 };
/** A spinner or an icon may take the rest of a box. */
const FLAT_SHARE = 0.85;
const SAME = GRAIN / 2;

/** Page bands, each with the columns in which a box of one grey later became a picture. */
export interface Box {
  firstBand: number;
  masks: Int32Array;
  grey: number;
}

const columnsOf = (mask: number): number[] => {
  const columns: number[] = [];
  for (let rest = mask; rest !== 0; rest &= rest - 1)
    columns.push(31 - Math.clz32(rest & -rest));
  return columns;
};

const greysOf = (sheet: Sheet, band: number, mask: number): number[] =>
  columnsOf(mask).map(
    (column) => sheet.bands[(band - sheet.firstBand) * COLUMNS + column],
  );

const areAll = (greys: number[], grey: number): boolean =>
  greys.filter((one) => Math.abs(one - grey) <= SAME).length >
  FLAT_SHARE * greys.length;

const medianOf = (greys: number[]): number =>
  Uint8Array.from(greys).sort()[greys.length >> 1];

/** The stretches in which two sheets differ widely, as indexes of `masks`. */
const runsOf = (masks: Int32Array, shortest: number): [number, number][] => {
  const runs: [number, number][] = [];
  for (let from = 0, to = 0; to <= masks.length; to++) {
    if (masks[to] && columnsOf(masks[to]).length >= SMALLEST.columns) continue;
    if (to - from >= shortest) runs.push([from, to]);
    from = to + 1;
  }
  return runs;
};

/** The bands of a sheet, counted from its first, in which it shows the box. */
const bandsShowing = (
  sheet: Sheet,
  { firstBand, masks, grey }: Box,
): number[] =>
  [...masks].flatMap((mask, i) => {
    const own = firstBand + i - sheet.firstBand;
    const inside = own >= 0 && own < sheet.bandCount;
    return inside && areAll(greysOf(sheet, firstBand + i, mask), grey)
      ? [own]
      : [];
  });

const overlaps = (sheet: Sheet, { firstBand, masks }: Box): boolean =>
  firstBand < sheet.firstBand + sheet.bandCount &&
  firstBand + masks.length > sheet.firstBand;

/** Where the earlier of two sheets is one grey that is not the page's own, and the later has detail for good. */
export const boxesIn = (sheets: Sheet[], conflicts: Conflicts): Box[] => {
  const [early, late] = [sheets[conflicts.upper], sheets[conflicts.lower]].sort(
    (a, b) => a.id - b.id,
  );
  const shortest = (SMALLEST.length * early.length) / BAND;
  return runsOf(conflicts.masks, shortest).flatMap(([from, to]) => {
    const firstBand = conflicts.firstBand + from;
    const masks = conflicts.masks.subarray(from, to);
    const [before, after] = [early, late].map((sheet) =>
      [...masks].flatMap((mask, i) => greysOf(sheet, firstBand + i, mask)),
    );
    const box = { firstBand, masks, grey: medianOf(before) };
    // What a banner covered shows again afterwards.
    const returnsIn = (sheet: Sheet): boolean =>
      sheet.id > late.id &&
      overlaps(sheet, box) &&
      2 * bandsShowing(sheet, box).length > masks.length;
    const loaded =
      Math.abs(box.grey - late.ground) > SAME &&
      areAll(before, box.grey) &&
      !areAll(after, medianOf(after)) &&
      !sheets.some(returnsIn);
    return loaded ? [box] : [];
  });
};

/** The bands of a sheet, counted from its first, in which a picture has yet to load. */
export const unloadedBands = (sheet: Sheet, boxes: Box[]): number[] =>
  boxes
    .filter((box) => overlaps(sheet, box))
    .flatMap((box) => bandsShowing(sheet, box));
