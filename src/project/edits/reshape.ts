import { clamp } from '@/helpers/clamp';
import type { Rect } from '@/helpers/geometry';
import { NO_CROP, NO_TRIM } from '@/project/createProject';
import { changeItem, changeItems } from '@/project/edits/changeItems';
import {
  cropRect,
  rotateRect,
  rotateSize,
  SEAM_SIDES,
} from '@/project/itemGeometry';
import type { Edit, Item, Side, Trim } from '@/project/schema';

const NEXT_ROTATION = { 0: 90, 90: 180, 180: 270, 270: 0 } as const;

/** Sets the given sides, as far as leaves a pixel between each and its opposite. */
const withTrim = (item: Item, sides: Partial<Trim>): Item => {
  const { width, height } = cropRect(item);
  const trim = { ...item.trim, ...sides };
  const limit = (one: Side, other: Side, length: number): void => {
    const [held, yielding] =
      one in sides && !(other in sides) ? [other, one] : [one, other];
    trim[held] = clamp(Math.round(trim[held]), 0, length - 1);
    trim[yielding] = clamp(
      Math.round(trim[yielding]),
      0,
      length - 1 - trim[held],
    );
  };
  limit('top', 'bottom', height);
  limit('left', 'right', width);
  return { ...item, trim };
};

const withCrop = (item: Item, rect: Rect): Item => {
  const { width, height } = rotateSize(item, item.rotation);
  const crop = {
    x: rect.x / width,
    y: rect.y / height,
    w: rect.width / width,
    h: rect.height / height,
  };
  return withTrim({ ...item, crop }, {});
};

export const trimItem = (id: string, sides: Partial<Trim>): Edit =>
  changeItem(id, (item) => withTrim(item, sides));

/** Trims an item down to `rect`, in pixels of the rotated item. */
export const keepRect = (id: string, rect: Rect): Edit =>
  changeItem(id, (item) => {
    const crop = cropRect(item);
    return withTrim(item, {
      top: rect.y - crop.y,
      left: rect.x - crop.x,
      bottom: crop.y + crop.height - rect.y - rect.height,
      right: crop.x + crop.width - rect.x - rect.width,
    });
  });

export const trimAll = (trim: Trim): Edit =>
  changeItems((items) => items.map((item) => withTrim(item, trim)));

/** `rect` is in pixels of the rotated item. */
export const cropItem = (id: string, rect: Rect): Edit =>
  changeItem(id, (item) => withCrop(item, rect));

/** A quarter turn clockwise. Crop and trim turn along, so the same content stays. */
export const rotateItem = (id: string): Edit =>
  changeItem(id, (item) => {
    const { top, right, bottom, left } = item.trim;
    return withCrop(
      {
        ...item,
        rotation: NEXT_ROTATION[item.rotation],
        trim: { top: left, right: top, bottom: right, left: bottom },
      },
      rotateRect(cropRect(item), rotateSize(item, item.rotation), 90),
    );
  });

export const uncropItem = (id: string): Edit =>
  changeItem(id, (item) => ({ ...item, crop: NO_CROP, trim: NO_TRIM }));

/** Trims the fixed bars off both ends of the long image, or gives them back. */
export const dropBars =
  (dropped: boolean): Edit =>
  (project) => {
    const { bars } = project;
    if (!bars || bars.dropped === dropped) return project;
    const { start, end } = SEAM_SIDES[project.layout];
    const shift = (item: Item, side: Side, by: number): Item =>
      withTrim(item, { [side]: item.trim[side] + (dropped ? by : -by) });
    return changeItems((items) =>
      items
        .map((item, index) =>
          index === 0 ? shift(item, start, bars.start) : item,
        )
        .map((item, index) =>
          index === items.length - 1 ? shift(item, end, bars.end) : item,
        ),
    )({ ...project, bars: { ...bars, dropped } });
  };
