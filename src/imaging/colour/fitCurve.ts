import type { Curve } from '@/imaging/colour/Profile';
import { curveGap, srgbCurve } from '@/imaging/colour/Profile';

/** A stretch of the sRGB curve, and the light at its two ends. */
export interface Stretch {
  from: number;
  to: number;
  dark: number;
  light: number;
}

const lightAt = (value: number): number => srgbCurve(Math.max(value, 0));

const stretchOf = (from: number, to: number): Stretch => ({
  from,
  to,
  dark: lightAt(from),
  light: lightAt(to),
});

const curveOf =
  ({ from, to, dark, light }: Stretch): Curve =>
  (value) =>
    (lightAt(from + value * (to - from)) - dark) / (light - dark);

/**
 * The only curve among Skia's colour filters is sRGB's. Its stretches range from straight to a
 * power of 2.4, so one of them, scaled to run from 0 to 1, is close to any gamma in use.
 */
export const fitCurve = (curve: Curve): Stretch => {
  let best = stretchOf(0, 1);
  let least = curveGap(curve, srgbCurve);
  for (let to = 1; to > 0.03 && least > 0.5; to *= 0.8)
    for (let percent = -10; percent <= 10; percent++) {
      const stretch = stretchOf((to * percent) / 100, to);
      const gap = curveGap(curve, curveOf(stretch));
      if (gap < least) [best, least] = [stretch, gap];
    }
  return best;
};
