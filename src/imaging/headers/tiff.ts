import { textAt, viewOf } from '@/imaging/headers/bytes';
import type { Header } from '@/imaging/headers/Header';

const TAG = { width: 256, height: 257, orientation: 274 };
const SHORT = 3;

/** A number in the first directory of a TIFF file, which is also EXIF's layout. */
const readTag = (bytes: Uint8Array, tag: number): number | null => {
  const view = viewOf(bytes);
  const little = textAt(bytes, 0, 2) === 'II';
  const directory = view.getUint32(4, little);
  for (let entry = 0; entry < view.getUint16(directory, little); entry++) {
    const at = directory + 2 + entry * 12;
    if (view.getUint16(at, little) !== tag) continue;
    return view.getUint16(at + 2, little) === SHORT
      ? view.getUint16(at + 8, little)
      : view.getUint32(at + 8, little);
  }
  return null;
};

/** From 1 (upright) to 8. Broken EXIF does not spoil a good picture. */
export const orientationOf = (exif: Uint8Array | undefined): number => {
  if (!exif) return 1;
  try {
    const tiff = textAt(exif, 0) === 'Exif' ? exif.subarray(6) : exif;
    const orientation = readTag(tiff, TAG.orientation) ?? 1;
    return orientation >= 1 && orientation <= 8 ? orientation : 1;
  } catch {
    return 1;
  }
};

export const readTiff = (bytes: Uint8Array): Header => ({
  format: 'tiff',
  width: readTag(bytes, TAG.width) ?? 0,
  height: readTag(bytes, TAG.height) ?? 0,
  drawable: false,
  cleaned: () => bytes,
});
