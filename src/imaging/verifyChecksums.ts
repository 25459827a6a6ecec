import { buf as crc32 } from 'crc-32';
import { breathe, unattended } from '@/helpers/job';
import { viewOf } from '@/imaging/headers/bytes';
import { DAMAGED, readHeader } from '@/imaging/headers/readHeader';

/** The most that is summed between two chances for the screen. */
const STEP_BYTES = 1_000_000;

/** Skia decodes a PNG as far as the first fault, and leaves the rest blank without an error. */
export const verifyChecksums = async (bytes: Uint8Array): Promise<void> => {
  let unbroken = 0;
  for (const part of readHeader(bytes).checksummed?.() ?? []) {
    const end = part.length - 4;
    let sum = 0;
    for (let at = 0; at < end; at += STEP_BYTES) {
      const step = part.subarray(at, Math.min(end, at + STEP_BYTES));
      sum = crc32(step, sum);
      unbroken += step.length;
      if (unbroken < STEP_BYTES) continue;
      unbroken = 0;
      await breathe(unattended);
    }
    if (sum !== viewOf(part).getInt32(end)) throw new Error(DAMAGED);
  }
};
