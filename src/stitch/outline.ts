import type { Side } from './findChanges';
import { COLUMN_BITS, COLUMNS, GRAIN } from './grid';

/** The last cell of a flat area. Text, bubbles and the edges of a video have them; a picture has few. */
export interface Brink {
  cell: number;
  /** The offset to the next cell inside the area. */
  inward: number;
  grey: number;
}

/** A flat area ends in a step of at least this many greys. */
export const STEP = 3 * GRAIN;

/** The grey of the flat area that ends at `cell`, or NaN. Rows are read in pairs, which undoes ringing. */
export const flatAt = (
  grey: Uint8Array,
  cell: number,
  inward: number,
): number => {
  const { abs } = Math;
  const flat = (grey[cell + inward] + grey[cell + 2 * inward]) / 2;
  const next = grey[cell - inward];
  const step = abs((next + grey[cell - 2 * inward]) / 2 - flat);
  const ends =
    step >= STEP &&
    2 * abs(next - flat) > step &&
    2 * abs(grey[cell] - flat) <= step &&
    abs((grey[cell + 3 * inward] + grey[cell + 4 * inward]) / 2 - flat) <=
      GRAIN / 2;
  return ends ? flat : NaN;
};

/** The brinks at one in `stride` of the moving landmarks between two rows. */
export const outlineOf = (
  { strip, moving }: Side,
  from: number,
  to: number,
  stride: number,
): Brink[] => {
  const outline: Brink[] = [];
  const add = (cell: number, inward: number): void => {
    const grey = flatAt(strip.grey, cell, inward);
    if (grey >= 0) outline.push({ cell, inward, grey });
  };
  for (let i = 0; i < moving.length; i += stride) {
    const cell = moving[i];
    if (cell >> COLUMN_BITS < from || cell >> COLUMN_BITS > to) continue;
    // A landmark lies on either side of its edge.
    add(cell, COLUMNS);
    add(cell, -COLUMNS);
    add(cell + COLUMNS, COLUMNS);
    add(cell - COLUMNS, -COLUMNS);
  }
  return outline;
};
