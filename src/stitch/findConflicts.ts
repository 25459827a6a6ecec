import { clamp } from '@/helpers/clamp';
import { COLUMNS, GRAIN, isOuter } from './grid';
import type { Pace } from './pacer';
import { BAND, bottomOf, type Sheet } from './sheet';
import type { Bars } from './types';

/** Where two sheets show the same part of the page differently. */
export interface Conflicts {
  /** Indexes of the sheets. */
  upper: number;
  lower: number;
  /** Close sheets that agree prove nothing, though those that differ do. */
  close: boolean;
  firstBand: number;
  /** For each band that both show between their bars, one bit for each column that differs. */
  masks: Int32Array;
}

/** More witnesses than this add cost and no certainty. */
const WITNESSES = 6;
/** Sheets closer than this share of the screen have the same things floating over the same rows. */
const CLOSE = 1 / 12;
/** A scroll indicator fills only a quarter of its cell. */
const INDICATOR_GRAIN = 5;
/** A column that differs this often does not scroll: it is wallpaper, or a fixed margin. */
const RESTLESS_SHARE = 0.3;
/** With fewer bands than this, one button could make a column look restless. */
const FEWEST_BANDS = 300;

const masksOf = (a: Sheet, b: Sheet, from: number, to: number): Int32Array => {
  const { abs } = Math;
  const [ours, theirs, row] = [a.bands, b.bands, COLUMNS];
  const [grain, faint] = [GRAIN, INDICATOR_GRAIN];
  const masks = new Int32Array(to - from);
  const offset = (a.firstBand - b.firstBand) * row;
  for (let i = 0, cell = (from - a.firstBand) * row; i < masks.length; i++) {
    let mask = 0;
    for (let column = 0; column < row; column++, cell++) {
      const off = ours[cell] - theirs[cell + offset];
      if (off <= faint && off >= -faint) continue;
      // Half a row's difference in position shows at every sharp edge.
      const edge =
        abs(ours[cell] - ours[cell - row]) + abs(ours[cell] - ours[cell + row]);

      if (abs(off) > (isOuter(column) ? faint : grain) + edge / 5)
        mask |= 1 << column;
    }
    masks[i] = mask;
  }
  return masks;
};

const withoutRestlessColumns = async (
  all: Conflicts[],
  pace: Pace,
): Promise<Conflicts[]> => {
  const counts = new Int32Array(COLUMNS);
  let bands = 0;
  for (const { masks } of all.filter(({ close }) => !close)) {
    for (let i = 0; i < masks.length; i++) {
      for (let rest = masks[i]; rest !== 0; rest &= rest - 1) {
        counts[31 - Math.clz32(rest & -rest)]++;
      }
    }
    bands += masks.length;
    await pace();
  }
  const limit = RESTLESS_SHARE * Math.max(bands, FEWEST_BANDS);
  // A long scroll indicator makes an outer column as restless, so that follows its neighbour.
  const steady = counts.reduce(
    (mask, _, column) =>
      counts[clamp(column, 1, COLUMNS - 2)] > limit
        ? mask
        : mask | (1 << column),
    0,
  );
  for (const { masks } of steady === -1 ? [] : all) {
    for (let i = 0; i < masks.length; i++) masks[i] &= steady;
    await pace();
  }
  return all;
};

/** `sheets` are in page order. */
export const findConflicts = async (
  sheets: Sheet[],
  bars: Bars[],
  pace: Pace,
): Promise<Conflicts[]> => {
  const all: Conflicts[] = [];
  for (const [upper, a] of sheets.entries()) {
    let witnesses = 0;
    for (let lower = upper + 1; lower < sheets.length; lower++) {
      const b = sheets[lower];
      const close = b.top - a.top < CLOSE * a.length;
      const top = Math.max(
        a.top + bars[upper].start,
        b.top + bars[lower].start,
      );
      const bottom = Math.min(
        bottomOf(a) - bars[upper].end,
        bottomOf(b) - bars[lower].end,
      );
      const from = Math.ceil(top / BAND) + 1;
      const to = Math.floor(bottom / BAND) - 1;
      if (b.top >= bottomOf(a) - bars[upper].end) break;
      if (to <= from) continue;
      if (!close && witnesses++ === WITNESSES) break;
      const masks = masksOf(a, b, from, to);
      all.push({ upper, lower, close, firstBand: from, masks });
    }
    await pace();
  }
  return withoutRestlessColumns(all, pace);
};
