import { COLUMNS, GRAIN, isOuter } from './grid';
import { distanceFrom, type Sheet } from './sheet';

const MID_GREY = 128;
const FAR_FROM_GREY = 64;

const cellOf = ({ firstBand }: Sheet, band: number, column: number): number =>
  (band - firstBand) * COLUMNS + column;

/** An indicator stands out from the background and from the cell beside it. From 0 to 1. */
const standsOut = ({ bands, ground }: Sheet, cell: number): number => {
  const beside = bands[cell % COLUMNS === 0 ? cell + 1 : cell - 1];
  const apart = Math.min(
    Math.abs(bands[cell] - beside),
    Math.abs(bands[cell] - ground),
  );
  return Math.min(1, apart / (2 * GRAIN));
};

/** A button is at the same place on screen in the sheets on either side. From 0 to 1. */
const staysPut = (sheets: Sheet[], index: number, cell: number): number => {
  const { bands, ground, firstBand } = sheets[index];
  const grey = bands[cell];
  if (Math.abs(grey - ground) <= GRAIN) return 0;
  const neighbours = [sheets[index - 1], sheets[index + 1]].filter(Boolean);
  const same = neighbours.filter(
    (other) =>
      distanceFrom(other, cell, grey) <= GRAIN &&
      // A grey that it has at the same place on the page too is a sky, or a screen that was not scrolled.
      !(
        Math.abs(
          other.bands[cell + (firstBand - other.firstBand) * COLUMNS] - grey,
        ) <= GRAIN
      ),
  );
  return (same.length / neighbours.length) ** 2;
};

/** For a cell on which two sheets differ: toward 1 if the upper looks covered, -1 if the lower. */
export const whichIsCovered = (
  sheets: Sheet[],
  upper: number,
  lower: number,
  band: number,
  column: number,
): number => {
  const [a, b] = [sheets[upper], sheets[lower]];
  const [inA, inB] = [cellOf(a, band, column), cellOf(b, band, column)];
  if (!isOuter(column))
    return staysPut(sheets, upper, inA) - staysPut(sheets, lower, inB);
  // Indicators are grey or see-through, so they dull light and dark pages alike.
  const [ofA, ofB] = [a.bands[inA], b.bands[inB]].map((grey) =>
    Math.abs(grey - MID_GREY),
  );
  // On a page that is itself near that grey, they may do either.
  const duller =
    Math.sign(ofB - ofA) *
    Math.min(1, (Math.max(ofA, ofB) / FAR_FROM_GREY) ** 2);
  return 0.7 * duller + 0.5 * (standsOut(a, inA) - standsOut(b, inB));
};
