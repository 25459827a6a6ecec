import { COLUMNS, RIM } from './grid';

/** The weakest edge worth following: just above compression noise, so that soft photos have some. */
const FAINTEST = 10;

/**
 * The steepest point of every rise and fall down each column. A landmark depends only on the rows
 * around it, so the same content has the same landmarks wherever it is on screen.
 */
export const findLandmarks = (grey: Uint8Array): Int32Array => {
  const found: number[] = [];
  // Hermes reads a local faster than a module's constant.
  const row = COLUMNS;
  const faintest = FAINTEST;
  const ahead = 3 * row;
  const end = grey.length - RIM * row;
  for (let column = 0; column < row; column++) {
    const first = RIM * row + column;
    let up3 = grey[first - ahead];
    let up2 = grey[first - 2 * row];
    let up1 = grey[first - row];
    let here = grey[first];
    let down1 = grey[first + row];
    let down2 = grey[first + 2 * row];
    let steepest = 0;
    let at = 0;
    for (let cell = first; cell < end; cell += row) {
      const down3 = grey[cell + ahead];
      // The near pair places a sharp edge; the far pair notices a soft one.
      const slope = down1 - up1 + down3 - up3;
      if (steepest !== 0) {
        const share = slope / steepest;
        if (share > 1) {
          steepest = slope;
          at = cell;
        } else if (share < 0.4) {
          found.push(at);
          steepest = 0;
        }
      } else if (slope >= faintest || slope <= -faintest) {
        steepest = slope;
        at = cell;
      }
      up3 = up2;
      up2 = up1;
      up1 = here;
      here = down1;
      down1 = down2;
      down2 = down3;
    }
  }
  return new Int32Array(found);
};
