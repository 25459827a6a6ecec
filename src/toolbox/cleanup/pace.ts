import type { Job } from '@/helpers/job';
import { breathe, stopIfCancelled } from '@/helpers/job';

const BUSY_MS = 25;

/** Call before each small step: it reports progress, and rests once the thread has been held a while. */
export type Pace = (share?: number) => Promise<void> | undefined;

export const paceOf = (job: Job): Pace => {
  let rested = Date.now();
  return (share) => {
    stopIfCancelled(job);
    if (Date.now() - rested < BUSY_MS) return undefined;
    if (share !== undefined) job.onProgress(share);
    return breathe(job).then(() => {
      rested = Date.now();
    });
  };
};
