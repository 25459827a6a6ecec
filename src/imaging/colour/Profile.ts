/** Takes a stored value to linear light, both from 0 to 1. */
export type Curve = (value: number) => number;

/** An RGB colour space, as its relation to sRGB. */
export interface Profile {
  curve: Curve;
  /** Three rows of three: linear RGB to linear sRGB. */
  matrix: number[];
}

export const IDENTITY = [1, 0, 0, 0, 1, 0, 0, 0, 1];

export const srgbCurve: Curve = (value) =>
  value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;

const toSrgbValue = (light: number): number =>
  light <= 0.0031308 ? light * 12.92 : 1.055 * light ** (1 / 2.4) - 0.055;

const SAMPLES = [4, 10, 18, 28, 42, 64, 96, 128, 170, 215].map(
  (level) => level / 255,
);

/** How differently two curves show a value at worst, in 8-bit sRGB levels. */
export const curveGap = (a: Curve, b: Curve): number =>
  255 *
  Math.max(
    ...SAMPLES.map((value) =>
      Math.abs(toSrgbValue(a(value)) - toSrgbValue(b(value))),
    ),
  );
