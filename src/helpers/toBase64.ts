import { fromByteArray } from 'base64-js';
import type { Job } from '@/helpers/job';
import { breathe } from '@/helpers/job';

/** A multiple of 3, so that the parts join without padding. Hermes takes about 25 ms over it. */
const STEP_BYTES = 300_000;

export const toBase64 = async (
  bytes: Uint8Array,
  job: Pick<Job, 'signal'>,
): Promise<string> => {
  const parts: string[] = [];
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    parts.push(fromByteArray(bytes.subarray(at, at + STEP_BYTES)));
    await breathe(job);
  }
  return parts.join('');
};
