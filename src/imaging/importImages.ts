import { readUri, removeTemp } from '@/device/files';
import type { PickedFile } from '@/device/types';
import type { Job } from '@/helpers/job';
import { breathe } from '@/helpers/job';
import { messageOf } from '@/helpers/messageOf';
import { NotEnoughSpace } from '@/helpers/NotEnoughSpace';
import { removeAssets } from '@/imaging/removeAssets';
import { storeImage } from '@/imaging/storeImage';
import { verifyChecksums } from '@/imaging/verifyChecksums';
import type { Asset } from '@/project/schema';

export interface Imported {
  assets: Asset[];
  /** "name: Cause." for each file that was left out. */
  failures: string[];
}

export const readPicked = (uri: string): Promise<Uint8Array> =>
  readUri(uri).catch(() => {
    throw new Error("The file is missing or can't be read.");
  });

/**
 * Stores picked files in their order, and deletes the picker's copies. A bad file is named and the
 * rest come in; a full disk or a cancellation keeps nothing.
 */
export const importImages = async (
  files: PickedFile[],
  job: Job,
): Promise<Imported> => {
  const assets: Asset[] = [];
  const failures: string[] = [];
  try {
    for (const [index, { uri, name }] of files.entries()) {
      try {
        const bytes = await readPicked(uri);
        await verifyChecksums(bytes);
        assets.push(await storeImage(bytes));
      } catch (error) {
        if (error instanceof NotEnoughSpace) throw error;
        failures.push(`${name}: ${messageOf(error)}`);
      }
      job.onProgress((index + 1) / files.length);
      await breathe(job);
    }
    return { assets, failures };
  } catch (error) {
    await removeAssets(assets);
    throw error;
  } finally {
    await Promise.allSettled(files.map(({ uri }) => removeTemp(uri)));
  }
};
