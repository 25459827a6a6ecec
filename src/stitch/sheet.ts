import { COLUMNS } from './grid';
import type { Strip } from './strip';

/** Rows are chosen in bands of this many. */
export const BAND = 4;

/** What is kept of an image once its place on the page is known: a quarter of its strip. */
export interface Sheet {
  /** A time in the video, or the index of a still. */
  id: number;
  /** The page row of its first row. */
  top: number;
  length: number;
  ground: number;
  /** Bands lie on one grid for the whole page; this is the first that the sheet holds whole. */
  firstBand: number;
  bandCount: number;
  /** The mean grey of each column in each band. */
  bands: Uint8Array;
  /** For how many seconds the screen was seen to stay like this. Still frames are the sharpest. */
  held: number;
  /** The whole strip, kept near the ends of the page, where the bars must be found to the row. */
  strip?: Strip;
}

/** The sheets that open and close a page. */
export interface Ends {
  first: Sheet;
  last: Sheet;
}

export const bottomOf = (sheet: Sheet): number => sheet.top + sheet.length;

/** The row of the image at which a band of the page begins. */
export const rowOf = (sheet: Sheet, band: number): number =>
  band * BAND - sheet.top;

/**
 * How far `grey` is from what a sheet shows around a cell. This compares places on screen, where
 * two sheets' bands may be up to a band apart.
 */
export const distanceFrom = (
  { bands }: Sheet,
  cell: number,
  grey: number,
): number => {
  const above = bands[cell - COLUMNS];
  const below = bands[cell + COLUMNS];
  return Math.max(
    Math.min(above, bands[cell], below) - grey,
    grey - Math.max(above, bands[cell], below),
  );
};

const EVEN_BYTES = 0x00ff00ff;

export const toSheet = (
  strip: Strip,
  id: number,
  top: number,
  held: number,
): Sheet => {
  const { grey, length, ground } = strip;
  const firstBand = Math.ceil(top / BAND);
  const bandCount = Math.max(0, Math.floor((top + length) / BAND) - firstBand);
  // Four cells to a word, summed two at a time in its halves.
  const words = new Int32Array(grey.buffer, grey.byteOffset, grey.length >> 2);
  const [row, even] = [COLUMNS >> 2, EVEN_BYTES];
  const means = new Int32Array(bandCount * row);
  let from = (firstBand * BAND - top) * row;
  for (let to = 0; to < means.length; from += (BAND - 1) * row) {
    for (const end = to + row; to < end; to++, from++) {
      const a = words[from];
      const b = words[from + row];
      const c = words[from + 2 * row];
      const d = words[from + 3 * row];
      const low = (a & even) + (b & even) + (c & even) + (d & even);
      const high =
        ((a >> 8) & even) +
        ((b >> 8) & even) +
        ((c >> 8) & even) +
        ((d >> 8) & even);
      means[to] = ((low >> 2) & even) | (((high >> 2) & even) << 8);
    }
  }
  const bands = new Uint8Array(means.buffer);
  return { id, top, length, ground, firstBand, bandCount, bands, held, strip };
};
