import { COLUMNS, RIM } from './grid';
import type { Strip } from './strip';

/** Shares no factor with the number of columns, so the sample visits them all. */
const STRIDE = 29;
/** On a plain page, a smaller share of the cells than this is textured and stays put by chance. */
const SMALLEST_SHARE = 0.06;
/** What is left of compression noise once a cell is averaged. */
const SAME = 3;

/** Whether texture stood still between two shares of the screen, as a wallpaper does. */
export const hasBackdrop = (
  a: Strip,
  b: Strip,
  from: number,
  to: number,
): boolean => {
  const { abs } = Math;
  const length = Math.min(a.length, b.length);
  const [ours, theirs, reach] = [a.grey, b.grey, RIM * COLUMNS];
  const first = Math.floor(from * length) * COLUMNS;
  const end = Math.floor(to * length) * COLUMNS - reach;
  let fixed = 0;
  for (let cell = first; cell < end; cell += STRIDE) {
    const grey = ours[cell];
    if (abs(grey - theirs[cell]) > SAME) continue;
    const below = ours[cell + reach];
    const textured = abs(grey - ours[cell + 1]) > SAME && abs(grey - below) > 1;
    if (textured && abs(below - theirs[cell + reach]) <= SAME) fixed++;
  }
  return fixed > 0 && fixed * STRIDE > SMALLEST_SHARE * (end - first);
};
