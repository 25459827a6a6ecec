import type { Size } from '@/helpers/geometry';
import { textAt, viewOf } from '@/imaging/headers/bytes';
import type { Header } from '@/imaging/headers/Header';
import { orientationOf } from '@/imaging/headers/tiff';

const NOTES = ['EXIF', 'XMP '];
const PICTURES = ['VP8 ', 'VP8L', 'ALPH', 'ANMF'];

/** Each of the three kinds of WebP states its size its own way, in the first chunk. */
const sizeOf = (bytes: Uint8Array): Size => {
  const view = viewOf(bytes);
  const bits = (at: number, skip: number, count: number): number =>
    (view.getUint32(at, true) >>> skip) & (2 ** count - 1);
  switch (textAt(bytes, 12)) {
    case 'VP8X':
      return { width: bits(24, 0, 24) + 1, height: bits(26, 8, 24) + 1 };
    case 'VP8L':
      return { width: bits(21, 0, 14) + 1, height: bits(21, 14, 14) + 1 };
    default:
      return { width: bits(26, 0, 14), height: bits(26, 16, 14) };
  }
};

export const readWebp = (bytes: Uint8Array): Header => {
  const view = viewOf(bytes);
  const length = 8 + view.getUint32(4, true);
  const chunks: { type: string; start: number; end: number }[] = [];
  for (let at = 12; at + 8 <= Math.min(length, bytes.length);) {
    const end = at + 8 + view.getUint32(at + 4, true);
    chunks.push({ type: textAt(bytes, at), start: at + 8, end });
    at = end + (end % 2);
  }
  const dataOf = (wanted: string): Uint8Array | undefined => {
    const chunk = chunks.find(({ type }) => type === wanted);
    return chunk && bytes.subarray(chunk.start, chunk.end);
  };
  return {
    format: 'webp',
    ...sizeOf(bytes),
    lossless: dataOf('VP8L') !== undefined,
    // Cleaning blanks the orientation with the rest of the EXIF.
    drawable: orientationOf(dataOf('EXIF')) === 1,
    cleaned: () => {
      if (length > bytes.length) return null;
      // A chunk that overruns the file is a picture that was cut short, then given a new length.
      if (
        chunks.some(({ type, end }) => PICTURES.includes(type) && end > length)
      )
        return null;
      const copy = new Uint8Array(bytes.subarray(0, length));
      for (const { type, start, end } of chunks)
        if (NOTES.includes(type)) copy.fill(0, start, end);
      return copy;
    },
    colours: () => {
      const icc = dataOf('ICCP');
      return icc ? { icc } : null;
    },
  };
};
