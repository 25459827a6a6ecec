import type { Rect } from '@/helpers/geometry';

const spans = (count: number): { first: number; last: number }[] =>
  Array.from({ length: count }, () => ({ first: Infinity, last: -Infinity }));

/**
 * The share of its bounds that is cut into an area from outside, as between the legs of an m. A
 * notch has the area on both sides in only one direction; a hole has it in both.
 */
export const notchedShare = (
  pixels: Int32Array,
  { x: left, y: top, width, height }: Rect,
  stride: number,
): number => {
  const [rows, columns] = [spans(height), spans(width)];
  for (const at of pixels) {
    const [x, y] = [(at % stride) - left, Math.floor(at / stride) - top];
    rows[y].first = Math.min(rows[y].first, x);
    rows[y].last = Math.max(rows[y].last, x);
    columns[x].first = Math.min(columns[x].first, y);
    columns[x].last = Math.max(columns[x].last, y);
  }
  let notched = 0;
  rows.forEach((row, y) =>
    columns.forEach((column, x) => {
      const inRow = x >= row.first && x <= row.last;
      const inColumn = y >= column.first && y <= column.last;
      if (inRow !== inColumn) notched++;
    }),
  );
  return notched / (width * height);
};
