import { unzlibSync } from 'fflate';
import { joinBytes, textAt, viewOf } from '@/imaging/headers/bytes';
import type { Header } from '@/imaging/headers/Header';
import { orientationOf } from '@/imaging/headers/tiff';

const SIGNATURE_LENGTH = 8;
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

export const readPng = (bytes: Uint8Array): Header => {
  const chunks = chunksOf(bytes);
  const dataOf = (wanted: string): Uint8Array | undefined =>
    chunks.find(({ type }) => type === wanted)?.data;
  const size = viewOf(dataOf('IHDR') ?? new Uint8Array());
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
              .filter(({ type }) => !NOTES.includes(type))
              .map(({ whole }) => whole),
          ])
        : null,
    colours: () => {
      const icc = dataOf('iCCP');
      // The profile follows its name, a zero and a byte for the compression method.
      if (icc) return { icc: unzlibSync(icc.subarray(icc.indexOf(0) + 2)) };
      const cicp = dataOf('cICP');
      return cicp ? { cicp: { primaries: cicp[0], transfer: cicp[1] } } : null;
    },
  };
};
