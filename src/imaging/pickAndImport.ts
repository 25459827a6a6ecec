import { removeTemp } from '@/device/files';
import { pickImages } from '@/device/pickers';
import { countOf } from '@/helpers/countOf';
import type { Job } from '@/helpers/job';
import type { Imported } from '@/imaging/importImages';
import { importImages } from '@/imaging/importImages';

/** Opens the system picker and stores what was picked. Undefined if nothing was. */
export const pickAndImport = async (
  limit: number,
  job: Job,
): Promise<Imported | undefined> => {
  const files = await pickImages(limit);
  if (files.length === 0) return undefined;
  const extra = files.splice(limit);
  await Promise.allSettled(extra.map(({ uri }) => removeTemp(uri)));
  const imported = await importImages(files, job);
  if (extra.length > 0)
    imported.failures.push(
      `The limit is ${countOf(limit, 'photo')}, so the last ${extra.length === 1 ? 'one was' : `${extra.length} were`} left out.`,
    );
  return imported;
};
