import { unzlibSync } from 'fflate';
import { joinBytes, textAt, viewOf } from '@/imaging/headers/bytes';
import type { Header } from '@/imaging/headers/Header';
import { orientationOf } from '@/imaging/headers/tiff';

const SIGNATURE_LENGTH = 8;
const SRGB_RED_X = 64_000;
const NOTES = ['eXIf', 'tEXt', 'iTXt', 'zTXt'];

interface Chunk {
  type: string;
  whole: Uint8Array;
  data: Uint8Array;
}

const chunksOf = (bytes: Uint8Array): Chunk[] => {
  const view = viewOf(bytes);
  const chunks: Chunk[] = [];
  for (let at = SIGNATURE_LENGTH; at + 12 <= bytes.length;) {
    const type = textAt(bytes, at + 4);
    const end = at + 12 + view.getUint32(at);
    const whole = bytes.subarray(at, end);
    chunks.push({ type, whole, data: whole.subarray(8, -4) });
    // What follows can be the rest of the picture from before it was cropped.
    if (type === 'IEND') break;
    at = end;
  }
  return chunks;
};

/** gAMA holds the inverse of the power, times 100,000. */
const gammaOf = (chunk: Uint8Array): number => 1e5 / viewOf(chunk).getUint32(0);

/**
 * Many tools write "gamma 2.2, the usual red" to mean sRGB. Skia would take that literally and
 * shift a screenshot's dark pixels.
 */
const meansSrgb = (gama?: Uint8Array, chrm?: Uint8Array): boolean =>
  (!gama || Math.abs(gammaOf(gama) - 2.2) < 0.03) &&
  (!chrm || Math.abs(viewOf(chrm).getUint32(8) - SRGB_RED_X) < 500);

export const readPng = (bytes: Uint8Array): Header => {
  const chunks = chunksOf(bytes);
  const dataOf = (wanted: string): Uint8Array | undefined =>
    chunks.find(({ type }) => type === wanted)?.data;
  const size = viewOf(dataOf('IHDR') ?? new Uint8Array());
  const dropped = meansSrgb(dataOf('gAMA'), dataOf('cHRM'))
    ? [...NOTES, 'gAMA', 'cHRM']
    : NOTES;
  return {
    format: 'png',
    width: size.getUint32(0),
    height: size.getUint32(4),
    // Skia ignores a PNG's orientation.
    drawable: orientationOf(dataOf('eXIf')) === 1,
    cleaned: () =>
      dataOf('IDAT') && dataOf('IEND')
        ? joinBytes([
            bytes.subarray(0, SIGNATURE_LENGTH),
            ...chunks
              .filter(({ type }) => !dropped.includes(type))
              .map(({ whole }) => whole),
          ])
        : null,
    checksummed: () =>
      chunks
        .filter(({ type }) => type === 'IDAT')
        .map(({ whole }) => whole.subarray(4)),
    colours: () => {
      const icc = dataOf('iCCP');
      // The profile follows its name, a zero and a byte for the compression method.
      if (icc) return { icc: unzlibSync(icc.subarray(icc.indexOf(0) + 2)) };
      const cicp = dataOf('cICP');
      if (cicp) return { cicp: { primaries: cicp[0], transfer: cicp[1] } };
      const gama = dataOf('gAMA');
      return gama && !dataOf('sRGB') ? { gamma: gammaOf(gama) } : null;
    },
  };
};
