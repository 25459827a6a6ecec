import type { Rect, Size } from '@/helpers/geometry';

/** Whole rows of a resized image, and the part of its source that they show. */
export interface Band {
  from: Rect;
  to: Rect;
}

/** Splits the resizing of `area` to `size` into steps of about `pixels` each. */
export const bandsOf = (area: Rect, size: Size, pixels: number): Band[] => {
  const ratio = area.height / size.height;
  const perRow = Math.max(area.width * ratio, size.width);
  const rows = Math.max(1, Math.floor(pixels / perRow));
  return Array.from({ length: Math.ceil(size.height / rows) }, (_, index) => {
    const y = index * rows;
    const height = Math.min(rows, size.height - y);
    return {
      from: { ...area, y: area.y + y * ratio, height: height * ratio },
      to: { x: 0, y, width: size.width, height },
    };
  });
};
