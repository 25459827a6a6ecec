import { joinBytes, viewOf } from '@/imaging/headers/bytes';
import type { Header } from '@/imaging/headers/Header';

const BLOCK = { extension: 0x21, image: 0x2c, trailer: 0x3b };

const paletteLength = (flags: number): number =>
  flags & 0x80 ? 6 << (flags & 7) : 0;

/** Data comes in runs that each start with their length, up to an empty one. Garbling breaks the chain. */
const pastRuns = (bytes: Uint8Array, start: number): number => {
  let at = start;
  while (bytes[at] > 0) at += bytes[at] + 1;
  // Some encoders write the empty run twice.
  return at + (bytes[at + 1] === 0 ? 2 : 1);
};

/** The first frame alone, which is all that is ever shown. */
const firstFrame = (bytes: Uint8Array): Uint8Array | null => {
  let at = 13 + paletteLength(bytes[10]);
  while (bytes[at] === BLOCK.extension) at = pastRuns(bytes, at + 2);
  if (bytes[at] !== BLOCK.image) return null;
  const end = pastRuns(bytes, at + 11 + paletteLength(bytes[at + 9]));
  // The trailer is often left out.
  if (end !== bytes.length && !Object.values(BLOCK).includes(bytes[end]))
    return null;
  return joinBytes([bytes.subarray(0, end), Uint8Array.of(BLOCK.trailer)]);
};

export const readGif = (bytes: Uint8Array): Header => ({
  format: 'gif',
  width: viewOf(bytes).getUint16(6, true),
  height: viewOf(bytes).getUint16(8, true),
  drawable: true,
  cleaned: () => firstFrame(bytes),
});
