import { removeTemp } from '@/device/files';
import type { Job } from '@/helpers/job';
import { stageOf, stopIfCancelled } from '@/helpers/job';

/** Ends a part's file name. Numbers are padded, so that parts sort in order. */
export const partSuffix = (index: number, count: number): string =>
  count === 1
    ? ''
    : ` ${`${index + 1}`.padStart(`${count}`.length, '0')} of ${count}`;

/** Makes a temporary file for each entry, and gives their uris. A failure or a cancellation leaves none. */
export const writeInOrder = async <Entry>(
  entries: Entry[],
  write: (entry: Entry, index: number, stage: Job) => Promise<string>,
  job: Job,
): Promise<string[]> => {
  const uris: string[] = [];
  try {
    for (const [index, entry] of entries.entries()) {
      const stage = stageOf(
        job,
        index / entries.length,
        (index + 1) / entries.length,
      );
      uris.push(await write(entry, index, stage));
      stage.onProgress(1);
      stopIfCancelled(job);
    }
    return uris;
  } catch (error) {
    await Promise.allSettled(uris.map((uri) => removeTemp(uri)));
    throw error;
  }
};
