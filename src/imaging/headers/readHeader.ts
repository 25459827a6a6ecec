import { textAt, viewOf } from '@/imaging/headers/bytes';
import { readGif } from '@/imaging/headers/gif';
import type { Header } from '@/imaging/headers/Header';
import { readHeif } from '@/imaging/headers/heif';
import { readJpeg } from '@/imaging/headers/jpeg';
import { readPng } from '@/imaging/headers/png';
import { readTiff } from '@/imaging/headers/tiff';
import { readWebp } from '@/imaging/headers/webp';

export const DAMAGED = 'The file is damaged or incomplete.';

const readBmp = (bytes: Uint8Array): Header => ({
  format: 'bmp',
  width: viewOf(bytes).getInt32(18, true),
  // Negative when the rows run from the top.
  height: Math.abs(viewOf(bytes).getInt32(22, true)),
  drawable: true,
  cleaned: () =>
    viewOf(bytes).getUint32(2, true) > bytes.length ? null : bytes,
});

const READERS: [start: RegExp, read: (bytes: Uint8Array) => Header][] = [
  [/^\x89PNG/, readPng],
  [/^\xff\xd8\xff/, readJpeg],
  [/^RIFF[^]{4}WEBP/, readWebp],
  [/^[^]{4}ftyp(hei[cxms]|hev[cx]|m[is]f1|avi[fs])/, readHeif],
  [/^GIF8[79]a/, readGif],
  [/^BM[^]{13}\0\0\0/, readBmp],
  [/^(II\*\0|MM\0\*)/, readTiff],
];

/** Tells a file's format by its bytes, since names lie: Android calls HEIC files ".jpeg". */
export const readHeader = (bytes: Uint8Array): Header => {
  if (bytes.length === 0) throw new Error('The file is empty.');
  const start = textAt(bytes, 0, 18);
  const read = READERS.find(([pattern]) => pattern.test(start))?.[1];
  if (!read) throw new Error('The file is not an image in a supported format.');
  try {
    const header = read(bytes);
    if (header.width > 0 && header.height > 0) return header;
  } catch {
    // A reader ran off the end of the file.
  }
  throw new Error(DAMAGED);
};
