// JPEG has no checksums, and decoders paint grey or noise past a fault without an error. Decoding
// every code would take Hermes a second for each photo, so only what shows on the outside is checked.
import { breathe, unattended } from '@/helpers/job';
import { viewOf } from '@/imaging/headers/bytes';

const MARKER = { huffman: 0xc4, end: 0xd9, scan: 0xda, interval: 0xdd };
/** Tables, scan headers, line counts, restart intervals and comments. */
const BETWEEN_SCANS = [0xc4, 0xcc, 0xda, 0xdb, 0xdc, 0xdd, 0xfe];
const FIRST_RESTART = 0xd0;
const AC_TABLE = 0x10;
/** A failed copy or download leaves whole sectors of zeros, which are twice this long. */
const HOLE_BYTES = 256;
/** The most that is searched between two chances for the screen. */
const STEP_BYTES = 4_000_000;

interface Segment {
  marker: number;
  data: Uint8Array;
}

/** What the segments so far have set for the next scan. */
interface Coding {
  /** Blocks between two restart markers, or 0 if there are none. */
  interval: number;
  /** By table, the symbol whose code is all zeros. */
  zeroSymbols: Map<number, number>;
}

const note = (coding: Coding, { marker, data }: Segment): void => {
  if (marker === MARKER.interval) coding.interval = data[0] * 256 + data[1];
  if (marker !== MARKER.huffman) return;
  for (let at = 0; at + 17 < data.length;) {
    coding.zeroSymbols.set(data[at], data[at + 17]);
    at += data.subarray(at + 1, at + 17).reduce((sum, n) => sum + n, 17);
  }
};

/** Zeros are a plain area where they spell "end of block", or are raw bits. */
const mayHoldZeros = ({ zeroSymbols }: Coding, scan: Uint8Array): boolean => {
  const [lastWave, bits] = scan.subarray(-2);
  const symbol = zeroSymbols.get(AC_TABLE | (scan[2] & 0xf)) ?? 0;
  return lastWave === 0 || bits >> 4 !== 0 || (symbol & 0xf) === 0;
};

const hasHole = (data: Uint8Array): boolean => {
  for (let at = 0; at + HOLE_BYTES <= data.length; at += HOLE_BYTES) {
    let zeros = 0;
    while (zeros < HOLE_BYTES && data[at + zeros] === 0) zeros++;
    if (zeros === HOLE_BYTES) return true;
  }
  return false;
};

/** The fewest blocks that a scan can have: those of one that interleaves every channel. */
const blocksOf = (frame: Uint8Array): number => {
  const factors = Array.from(
    { length: frame[5] },
    (_, at) => frame[7 + 3 * at],
  );
  const along = (offset: number, shift: number): number =>
    Math.ceil(
      viewOf(frame).getUint16(offset) /
        (8 * Math.max(...factors.map((both) => (both >> shift) & 0xf))),
    );
  return along(3, 4) * along(1, 0);
};

/** Where a scan's data ends, or -1 if it never does or its restart markers are out of turn or too few. */
const endOfData = async (
  bytes: Uint8Array,
  start: number,
  least: number,
): Promise<number> => {
  let restarts = 0;
  let steps = Math.floor(start / STEP_BYTES);
  let at = bytes.indexOf(0xff, start);
  for (; at >= 0; at = bytes.indexOf(0xff, at + 1)) {
    if (at >= (steps + 1) * STEP_BYTES) {
      steps++;
      await breathe(unattended);
    }
    const marker = bytes[at + 1];
    // A stuffed zero, or padding.
    if (marker === 0 || marker === 0xff) continue;
    if (marker >> 3 !== FIRST_RESTART >> 3) break;
    if (marker !== FIRST_RESTART + (restarts++ % 8)) return -1;
  }
  return restarts < least ? -1 : at;
};

/**
 * Where the picture ends, or -1 if it is cut short or garbled. A motion photo's video, with its
 * location, comes after. `before` are the segments up to the first scan, which is at `start`.
 */
export const endOfPicture = async (
  bytes: Uint8Array,
  start: number,
  frame: Uint8Array,
  before: Segment[],
): Promise<number> => {
  const coding: Coding = { interval: 0, zeroSymbols: new Map() };
  before.forEach((segment) => note(coding, segment));
  for (let at = start; at >= 0 && at < bytes.length;) {
    const marker = bytes[at + 1];
    if (marker === MARKER.end) return at + 2;
    if (!BETWEEN_SCANS.includes(marker) && marker >> 4 !== 0xe) return -1;
    const next = at + 2 + bytes[at + 2] * 256 + bytes[at + 3];
    const data = bytes.subarray(at + 4, next);
    note(coding, { marker, data });
    const isScan = marker === MARKER.scan;
    const restarts =
      isScan && coding.interval > 0 ? blocksOf(frame) / coding.interval - 1 : 0;
    at = await endOfData(bytes, next, restarts);
    if (
      isScan &&
      !mayHoldZeros(coding, data) &&
      hasHole(bytes.subarray(next, at))
    )
      return -1;
  }
  return -1;
};
