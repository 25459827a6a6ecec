import { clamp } from '@/helpers/clamp';
import type { Axis, Rect, Size } from '@/helpers/geometry';
import type { Item, Side } from '@/project/schema';

type Rotation = Item['rotation'];

/** The sides of an item that meet its neighbours. */
export const SEAM_SIDES: Record<Axis, { start: Side; end: Side }> = {
  vertical: { start: 'top', end: 'bottom' },
  horizontal: { start: 'left', end: 'right' },
};

export const rotateSize = (size: Size, rotation: Rotation): Size =>
  rotation % 180 === 0
    ? { width: size.width, height: size.height }
    : { width: size.height, height: size.width };

/** Where `rect` lies once the image around it, of `size`, has turned clockwise. */
export const rotateRect = (
  rect: Rect,
  size: Size,
  rotation: Rotation,
): Rect => {
  const fromRight = size.width - rect.x - rect.width;
  const fromBottom = size.height - rect.y - rect.height;
  const corner = {
    0: { x: rect.x, y: rect.y },
    90: { x: fromBottom, y: rect.x },
    180: { x: fromRight, y: fromBottom },
    270: { x: rect.y, y: fromRight },
  }[rotation];
  return { ...corner, ...rotateSize(rect, rotation) };
};

const OPPOSITE = { 0: 0, 90: 270, 180: 180, 270: 90 } as const;

/** Takes a rectangle of the rotated item back to its source's pixels. */
export const unrotateRect = (rect: Rect, item: Item): Rect =>
  rotateRect(rect, rotateSize(item, item.rotation), OPPOSITE[item.rotation]);

/** Keeps at least one pixel, inside `bounds`. */
const between = (
  bounds: Rect,
  edges: { left: number; top: number; right: number; bottom: number },
): Rect => {
  const maxX = bounds.x + bounds.width;
  const maxY = bounds.y + bounds.height;
  const x = clamp(edges.left, bounds.x, maxX - 1);
  const y = clamp(edges.top, bounds.y, maxY - 1);
  return {
    x,
    y,
    width: clamp(edges.right, x + 1, maxX) - x,
    height: clamp(edges.bottom, y + 1, maxY) - y,
  };
};

/** The crop in whole pixels of the rotated item. */
export const cropRect = (item: Item): Rect => {
  const { width, height } = rotateSize(item, item.rotation);
  const { x, y, w, h } = item.crop;
  return between(
    { x: 0, y: 0, width, height },
    {
      left: Math.round(x * width),
      top: Math.round(y * height),
      right: Math.round((x + w) * width),
      bottom: Math.round((y + h) * height),
    },
  );
};

/** What is left after crop and trim, in whole pixels of the rotated item. */
export const keptRect = (item: Item): Rect => {
  const crop = cropRect(item);
  return between(crop, {
    left: crop.x + item.trim.left,
    top: crop.y + item.trim.top,
    right: crop.x + crop.width - item.trim.right,
    bottom: crop.y + crop.height - item.trim.bottom,
  });
};
