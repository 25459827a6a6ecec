import type { Size } from '@/helpers/geometry';
import { textAt, viewOf } from '@/imaging/headers/bytes';
import type { Header } from '@/imaging/headers/Header';

/** The boxes on the way to the image sizes, and how far in their children start. */
const CONTAINERS: Partial<Record<string, number>> = {
  meta: 12,
  iprp: 8,
  ipco: 8,
};

/** HEIC and AVIF, which differ only in their codec. */
export const readHeif = (bytes: Uint8Array): Header => {
  const view = viewOf(bytes);
  // Tiles and previews have sizes too; the picture's is the largest.
  let size: Size = { width: 0, height: 0 };
  let at = 0;
  while (at + 16 <= bytes.length) {
    const type = textAt(bytes, at + 4);
    if (type === 'ispe') {
      const width = view.getUint32(at + 12);
      const height = view.getUint32(at + 16);
      if (width * height > size.width * size.height) size = { width, height };
    }
    const stated = view.getUint32(at);
    // 1 means that a 64-bit length follows, and 0 that the box runs to the end.
    const length = stated === 1 ? view.getUint32(at + 12) : stated;
    at += CONTAINERS[type] ?? (length || bytes.length - at);
  }
  const brands = textAt(bytes, 8, Math.min(view.getUint32(0) - 8, 64));
  return {
    format: brands.includes('avif') ? 'avif' : 'heic',
    ...size,
    drawable: false,
    cleaned: () => (at > bytes.length ? null : bytes),
  };
};
