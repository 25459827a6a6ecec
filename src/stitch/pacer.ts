import { breathe, stopIfCancelled, type Job } from '@/helpers/job';

/** No step between two calls takes much longer than this, so the screen waits about twice it. */
const SLICE_MS = 12;

/** Awaited between small steps of work. It gives way to the screen only when a slice is used up. */
export type Pace = () => Promise<void>;

export const pacerFor = (
  job: Pick<Job, 'signal'>,
  sliceMs = SLICE_MS,
): Pace => {
  let since = Date.now();
  return async () => {
    stopIfCancelled(job);
    if (Date.now() - since < sliceMs) return;
    await breathe(job);
    since = Date.now();
  };
};
