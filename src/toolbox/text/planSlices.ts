import { clamp } from '@/helpers/clamp';
import type { Axis, Size } from '@/helpers/geometry';
import { breadthOf, lengthOf } from '@/helpers/geometry';

/** A photo with more pixels across takes longer and reads no better. */
const BROADEST = 2000;
/** About a screen. Apple Vision overlooks text that is small for its image's height. */
const SLICE = { breadths: 2, shortest: 1200, longest: 3200 };
/** Room for both ends of a slice to move to a blank row. */
const SLACK = 800;
/** An image wider than this, and than three times its height, is screens side by side. */
const WIDEST = 4000;

export interface SlicePlan {
  axis: Axis;
  scale: number;
  count: number;
  longest: number;
}

export const planSlices = (size: Size): SlicePlan => {
  const sideways = size.width > Math.max(WIDEST, 3 * size.height);
  const axis = sideways ? 'horizontal' : 'vertical';
  const scale = Math.min(1, BROADEST / Math.min(size.width, size.height));
  const length = clamp(
    SLICE.breadths * breadthOf(size, axis) * scale,
    SLICE.shortest,
    SLICE.longest,
  );
  const count = Math.ceil((lengthOf(size, axis) * scale) / length);
  return { axis, scale, count, longest: Math.ceil(length) + SLACK };
};
