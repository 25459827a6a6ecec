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
  for (let cell = row * COLUMNS + 1; steps.length < COLUMNS - 2; cell++)
    steps.push(grey[cell] - grey[cell - COLUMNS]);
  return steps;
};

export const countOver = (steps: number[], least: number): number =>
  steps.filter((step) => Math.abs(step) > least).length;

/** The depths, up to `deepest`, of sharp edges across the whole breadth: where a bar may end. */
export const findBorders = (
  strip: Strip,
  deepest: number,
  atEnd: boolean,
): number[] => {
  const rows = Array.from({ length: deepest + ECHO }, (_, depth) => {
    const steps = stepsAt(strip, depth, atEnd);
    return {
      across: countOver(steps, GRAIN / 4) >= WHOLE_BREADTH,
      size: steps.reduce((sum, step) => sum + Math.abs(step), 0),
    };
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
