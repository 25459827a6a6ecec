import { COLUMN_BITS, COLUMNS, STATUS_BAR, USUAL_BAR } from './grid';
import { hasBackdrop } from './hasBackdrop';
import type { Strip } from './strip';

/** A strip, and those of its landmarks that the other strip lacks at the same place on screen. */
export interface Side {
  strip: Strip;
  moving: Int32Array;
}

/** What differs between two screens before either is shifted. */
export interface Changes {
  a: Side;
  b: Side;
  /** The length of the shorter strip. */
  screen: number;
  /** Changed landmarks, leaving out the clock and the scroll indicator. */
  count: number;
  /** The rows that hold them, as shares of the screen. */
  from: number;
  to: number;
  /** Whether detail stood still, away from the bars, above or below those rows or among them. */
  held: { above: boolean; among: boolean; below: boolean };
  /** Whether detail stood still all through the rows that changed, as a wallpaper does. */
  backdrop: boolean;
}

/** The screen is judged in this many slices, each about two lines of text. */
const SLICES = 32;
/** Fewer landmarks than this in a slice are noise or a blinking cursor. */
const FEW = 4;

/** Whether `other` has the edge that `grey` has at `cell`, `offset` cells further on. */
export const sameEdge = (
  grey: Uint8Array,
  other: Uint8Array,
  cell: number,
  offset: number,
): boolean => {
  const reach = 2 * COLUMNS;
  const above = grey[cell - reach];
  const below = grey[cell + reach];
  const give = 5 + (above > below ? above - below : below - above) / 10;
  const there = cell + offset;
  const first = above - other[there - reach];
  if (!(first <= give && first >= -give)) return false;
  const second = grey[cell] - other[there];
  if (second > give || second < -give) return false;
  const third = below - other[there + reach];
  return third <= give && third >= -give;
};

const sideOf = (
  strip: Strip,
  other: Strip,
  changed: Int32Array,
  kept: Int32Array,
): Side => {
  const { grey, landmarks, length } = strip;
  // The bottom bars of strips of different lengths line up from the end.
  const fromEnd = other.grey.length - grey.length;
  const moving = new Int32Array(landmarks.length);
  const lastColumn = COLUMNS - 1;
  const perCell = SLICES / (length << COLUMN_BITS);
  let count = 0;
  for (let i = 0, n = landmarks.length; i < n; i++) {
    const cell = landmarks[i];
    const fixed =
      sameEdge(grey, other.grey, cell, 0) ||
      (fromEnd !== 0 &&
        cell > grey.length / 2 &&
        sameEdge(grey, other.grey, cell, fromEnd));
    const column = cell & lastColumn;
    // Scroll indicators run down the outer columns.
    if (column === 0 || column === lastColumn) continue;
    (fixed ? kept : changed)[(cell * perCell) | 0]++;
    if (!fixed) moving[count++] = cell;
  }
  return { strip, moving: moving.subarray(0, count) };
};

/** With this share of each screen's landmarks changed, at least half have changed in both. */
const ENOUGH_VOTERS = 0.75;

/**
 * After a move of a row or two, a landmark may seem to have stayed in one screen or the other, and
 * then casts no vote. Repeated bubbles would win unopposed.
 */
export const mayHaveCrept = ({ a, b }: Changes): boolean =>
  [a, b].some(
    ({ strip, moving }) =>
      moving.length < ENOUGH_VOTERS * strip.landmarks.length,
  );

export const findChanges = (a: Strip, b: Strip): Changes => {
  const changed = new Int32Array(SLICES);
  const kept = new Int32Array(SLICES);
  const sides = {
    a: sideOf(a, b, changed, kept),
    b: sideOf(b, a, changed, kept),
  };
  changed.fill(0, 0, Math.ceil(STATUS_BAR * SLICES));
  const slices = Array.from(changed, (_, slice) => slice);
  const busy = slices.filter(
    (slice) => changed[slice] >= Math.max(FEW, kept[slice] / 50),
  );
  const quiet = slices.filter(
    (slice) =>
      kept[slice] >= 3 * FEW &&
      Math.min(slice, SLICES - 1 - slice) > USUAL_BAR * SLICES + 1 &&
      busy.every((other) => Math.abs(other - slice) > 1),
  );

  const first = busy.at(0) ?? 0;
  const last = busy.at(-1) ?? -1;
  return {
    ...sides,
    screen: Math.min(a.length, b.length),
    count: busy.reduce((sum, slice) => sum + changed[slice], 0),
    backdrop: hasBackdrop(a, b, first / SLICES, (last + 1) / SLICES),
    from: first / SLICES,
    to: (last + 1) / SLICES,
    held: {
      above: quiet.some((slice) => slice < first),
      among: quiet.some((slice) => slice > first && slice < last),
      below: quiet.some((slice) => slice > last),
    },
  };
};
