// A cut is the row at which a piece starts. Cuts are in order, and leave out the top edge.
import { LIMITS } from '@/constants';
import { clamp } from '@/helpers/clamp';
import type { Rect, Size } from '@/helpers/geometry';

const GAP = LIMITS.guideGap;

/** The most equal pieces that keep their guides apart. */
export const mostPieces = (height: number): number =>
  clamp(Math.floor(height / GAP), 1, LIMITS.maxPieces);

const everyStep = (step: number, cuts: number): number[] =>
  Array.from({ length: cuts }, (_, index) => (index + 1) * step);

/** The remainder goes to the last piece. */
export const cutsByCount = (height: number, count: number): number[] =>
  everyStep(Math.floor(height / count), count - 1);

/** The last piece may be shorter. */
export const cutsByHeight = (height: number, each: number): number[] =>
  everyStep(each, Math.ceil(height / each) - 1);

export interface Landing {
  row: number;
  /** It is back where the rule put it, or has met a neighbour. */
  snapped: boolean;
}

/** Where a guide lands when it is dragged to `row`. Within `reach` of `home`, it goes there. */
export const landGuide = (
  { cuts, height }: { cuts: number[]; height: number },
  index: number,
  { row, home, reach }: { row: number; home: number; reach: number },
): Landing => {
  const first = (cuts[index - 1] ?? 0) + GAP;
  // A split by height can leave the last guide nearer the bottom edge than a drag could.
  const last =
    index + 1 < cuts.length
      ? cuts[index + 1] - GAP
      : Math.max(height - GAP, home);
  const landed = clamp(
    Math.abs(row - home) <= reach ? home : Math.round(row),
    first,
    last,
  );
  return { row: landed, snapped: [home, first, last].includes(landed) };
};

export const piecesOf = ({ width, height }: Size, cuts: number[]): Rect[] =>
  [0, ...cuts].map((y, index) => ({
    x: 0,
    y,
    width,
    height: (cuts[index] ?? height) - y,
  }));
