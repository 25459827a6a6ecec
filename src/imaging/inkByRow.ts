import type { Axis } from '@/helpers/geometry';
import { breadthOf, lengthOf } from '@/helpers/geometry';
import type { Pixels } from '@/stitch/types';

/** Differences up to this are compression noise. */
const NOISE = 3;

/** How much each row differs from the one before it and along itself. */
export const inkByRow = (pixels: Pixels, axis: Axis): number[] => {
  const { rgba, width } = pixels;
  const [across, down] = axis === 'vertical' ? [4, 4 * width] : [4 * width, 4];
  const change = (a: number, b: number): number =>
    Math.max(0, Math.abs(rgba[a + 1] - rgba[b + 1]) - NOISE);
  return Array.from({ length: lengthOf(pixels, axis) }, (_, row) => {
    let ink = 0;
    for (let column = 1; column < breadthOf(pixels, axis); column++) {
      const at = row * down + column * across;
      ink += change(at, at - across) + (row > 0 ? change(at, at - down) : 0);
    }
    return ink;
  });
};
