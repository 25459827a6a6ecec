import { COLUMNS, GRAIN, WHOLE_BREADTH } from './grid';
import type { Strip } from './strip';

/** Compression echoes an edge, more faintly, for up to this many rows. */
export const ECHO = 8;

/** The step in grey, in each inner column, at the line that lies `depth` rows from one end. */
export const stepsAt = (
  { grey, length }: Strip,
  depth: number,
  atEnd: boolean,
): number[] => {
  const row = atEnd ? length - depth : depth;
  const steps: number[] = [];
  if (row < 1 || row >= length) return steps;
  const [above, end] = [COLUMNS, (row + 1) * COLUMNS - 1];
  for (let cell = row * COLUMNS + 1; cell < end; cell++)
    steps.push(grey[cell] - grey[cell - above]);
  return steps;
};

/** How many of the steps are larger than `least`, and the size of them all. */
export const measureSteps = (
  steps: number[],
  least: number,
): { count: number; size: number } => {
  let count = 0;
  let size = 0;
  for (let i = 0; i < steps.length; i++) {
    const step = steps[i] < 0 ? -steps[i] : steps[i];
    if (step > least) count++;
    size += step;
  }
  return { count, size };
};

/** The depths, up to `deepest`, of sharp edges across the whole breadth: where a bar may end. */
export const findBorders = (
  strip: Strip,
  deepest: number,
  atEnd: boolean,
): number[] => {
  const rows = Array.from({ length: deepest + ECHO }, (_, depth) => {
    const { count, size } = measureSteps(
      stepsAt(strip, depth, atEnd),
      GRAIN / 4,
    );
    return { across: count >= WHOLE_BREADTH, size };
  });
  return rows.flatMap(({ across, size }, depth) => {
    if (!across || depth > deepest) return [];
    // A wallpaper slopes on both sides of an edge.
    const beside = Math.min(rows[depth - 2]?.size ?? 0, rows[depth + 2].size);
    const isEcho = rows
      .slice(Math.max(0, depth - ECHO), depth)
      .some((other) => other.across && other.size > 2 * size);
    return size > 2 * beside && !isEcho ? [depth] : [];
  });
};
