import type { SkColorFilter } from '@shopify/react-native-skia';
import { Skia } from '@shopify/react-native-skia';
import { fitCurve } from '@/imaging/colour/fitCurve';
import type { Profile } from '@/imaging/colour/Profile';
import { curveGap, IDENTITY, srgbCurve } from '@/imaging/colour/Profile';
import { readProfile } from '@/imaging/colour/readProfile';
import { readHeader } from '@/imaging/headers/readHeader';

/** Profiles that mean sRGB differ from it by their rounding. */
const isSrgb = ({ curve, matrix }: Profile): boolean =>
  curveGap(curve, srgbCurve) < 0.5 &&
  matrix.every((weight, index) => Math.abs(weight - IDENTITY[index]) < 0.01);

/** Applies `matrix` to each channel's `gain * value + offset`. */
const linearFilter = (
  matrix: number[],
  gain: number,
  offset: number,
): SkColorFilter =>
  Skia.ColorFilter.MakeMatrix([
    ...[0, 3, 6].flatMap((start) => {
      const [r, g, b] = matrix.slice(start, start + 3);
      return [r * gain, g * gain, b * gain, 0, (r + g + b) * offset];
    }),
    ...[0, 0, 0, 1, 0],
  ]);

const filterOf = ({ curve, matrix }: Profile): SkColorFilter => {
  const { from, to, dark, light } = fitCurve(curve);
  return [
    linearFilter(IDENTITY, to - from, from),
    Skia.ColorFilter.MakeSRGBToLinearGamma(),
    linearFilter(matrix, 1 / (light - dark), -dark / (light - dark)),
    Skia.ColorFilter.MakeLinearToSRGBGamma(),
  ].reduce((inner, outer) => {
    const both = Skia.ColorFilter.MakeCompose(outer, inner);
    inner.dispose();
    outer.dispose();
    return both;
  });
};

/**
 * What brings an encoded image's colours to sRGB, or null if they need nothing. A surface that is
 * `managed` converts from any profile by itself; a phone's CPU surface passes values through.
 */
export const srgbFilter = (
  bytes: Uint8Array,
  managed: boolean,
): SkColorFilter | null => {
  try {
    const tag = readHeader(bytes).colours?.();
    // Skia does not read cICP, so no surface converts from it.
    if (!tag || (managed && !('cicp' in tag))) return null;
    const profile = readProfile(tag);
    return profile && !isSrgb(profile) ? filterOf(profile) : null;
  } catch {
    // A broken profile is ignored, as decoders do.
    return null;
  }
};
