import type { Changes } from './findChanges';
import { COLUMN_BITS, USUAL_BAR } from './grid';
import { refineShift } from './refineShift';
import { softError } from './softError';

/** Android stretches the page instead of pulling it, which passes for a scroll of up to this share. */
export const LONGEST_STRETCH = 0.015;

/** Two parts of a rigid page are measured to move alike within this much of a row. */
export const STRETCHED = 0.3;
const SAMPLE = 240;
/** About a word. */
const FEWEST_CELLS = 12;
/** A landmark fits within this many greys, and a part in which too few do is covered. */
const FIT = { greys: 24, share: 0.3 };

/** By how many rows the moves of the upper and the lower part of the page differ, as far as can be told. */
export const strainOf = ({ a, b, screen }: Changes, shift: number): number => {
  const from = USUAL_BAR * screen + Math.max(0, -shift);
  const to = (1 - USUAL_BAR) * screen - Math.max(0, shift);
  const stride = Math.ceil((b.moving.length * (to - from)) / screen / SAMPLE);
  if (!(stride > 0)) return 0;
  const sample: number[] = [];
  for (let i = 0; i < b.moving.length; i += stride) {
    const row = b.moving[i] >> COLUMN_BITS;
    if (row >= from && row < to) sample.push(b.moving[i]);
  }
  const cells = Int32Array.from(sample).sort();
  const third = Math.floor(cells.length / 3);
  if (third < FEWEST_CELLS) return 0;
  const parts = [cells.subarray(0, third), cells.subarray(-third)];
  const shifts = parts.map((moving) =>
    refineShift(a.strip, { ...b, moving }, Math.round(shift)),
  );
  const strain = Math.abs(shifts[0] - shifts[1]);
  const told =
    strain < STRETCHED / 2 ||
    parts.every(
      (part, i) =>
        part.filter(
          (cell) =>
            softError(b.strip.grey, a.strip.grey, cell, shifts[i]) <= FIT.greys,
        ).length >
        FIT.share * third,
    );
  return told ? strain : 0;
};
