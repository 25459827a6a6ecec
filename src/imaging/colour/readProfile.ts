import type { Curve, Profile } from '@/imaging/colour/Profile';
import { curveGap, IDENTITY, srgbCurve } from '@/imaging/colour/Profile';
import { textAt, viewOf } from '@/imaging/headers/bytes';
import type { ColourTag } from '@/imaging/headers/Header';

/** From ICC's connection space, whose white is D50, to linear sRGB. */
const XYZ_TO_SRGB = [
  [3.1341, -1.6174, -0.4906],
  [-0.9788, 1.9162, 0.0334],
  [0.072, -0.229, 1.4054],
];

/** By ITU-T H.273's numbers: BT.2020 and Display P3. */
const CICP_MATRICES: Partial<Record<number, number[]>> = {
  9: [
    1.6605, -0.5876, -0.0728, -0.1246, 1.1329, -0.0083, -0.0182, -0.1006,
    1.1187,
  ],
  12: [1.2249, -0.2249, 0, -0.0421, 1.0421, 0, -0.0196, -0.0786, 1.0983],
};
const CICP_SRGB_CURVE = 13;
const TAG_TABLE = 132;

const fixedAt = (view: DataView, at: number): number =>
  view.getInt32(at) / 65536;

const readCurve = (icc: Uint8Array, at: number): Curve | null => {
  const view = viewOf(icc);
  if (textAt(icc, at) === 'para') {
    const kind = view.getUint16(at + 8);
    const [g, a = 1, b = 0, c = 0, d = 0, e = 0, f = 0] = Array.from(
      { length: [1, 3, 4, 5, 7][kind] },
      (_, index) => fixedAt(view, at + 12 + index * 4),
    );
    return kind < 3
      ? (x) => Math.max(a * x + b, 0) ** g + c
      : (x) => (x < d ? c * x + f : (a * x + b) ** g + e);
  }
  const count = view.getUint32(at + 8);
  const entry = (index: number): number => view.getUint16(at + 12 + index * 2);
  if (count < 2) return (x) => x ** (count === 0 ? 1 : entry(0) / 256);
  const table: Curve = (x) => {
    const index = Math.min(Math.floor(x * (count - 1)), count - 2);
    const share = x * (count - 1) - index;
    return (entry(index) * (1 - share) + entry(index + 1) * share) / 65535;
  };
  return curveGap(table, srgbCurve) < 0.5 ? srgbCurve : null;
};

const readIcc = (icc: Uint8Array): Profile | null => {
  if (textAt(icc, 16) !== 'RGB ') return null;
  const view = viewOf(icc);
  const tags = new Map<string, number>();
  for (let index = 0; index < view.getUint32(TAG_TABLE - 4); index++) {
    const at = TAG_TABLE + index * 12;
    tags.set(textAt(icc, at), view.getUint32(at + 4));
  }
  const find = (suffix: string): number[] =>
    ['r', 'g', 'b'].flatMap((channel) => tags.get(channel + suffix) ?? []);
  const primaries = find('XYZ');
  const curves = find('TRC').flatMap((at) => readCurve(icc, at) ?? []);
  if (primaries.length < 3 || curves.length < 3) return null;
  if (curves.some((curve) => curveGap(curve, curves[0]) > 0)) return null;
  return {
    curve: curves[0],
    matrix: XYZ_TO_SRGB.flatMap((row) =>
      primaries.map((at) =>
        row.reduce(
          (sum, weight, axis) =>
            sum + weight * fixedAt(view, at + 8 + axis * 4),
          0,
        ),
      ),
    ),
  };
};

/**
 * The colour space that Skia leaves an image in. Null for those that it cannot describe (CMYK,
 * look-up tables, unequal curves), since its decoders convert these to sRGB themselves.
 */
export const readProfile = (tag: ColourTag): Profile | null => {
  if ('icc' in tag) return readIcc(tag.icc);
  if ('gamma' in tag) return { curve: (x) => x ** tag.gamma, matrix: IDENTITY };
  const matrix = CICP_MATRICES[tag.cicp.primaries];
  return matrix && tag.cicp.transfer === CICP_SRGB_CURVE
    ? { curve: srgbCurve, matrix }
    : null;
};
