import type { Album } from '@/device/album/Album';
import { chooseFiles } from '@/device/pickers.web';
import { imageCodecs } from '@/device/workers/imageCodecs.web';
import type { Job } from '@/helpers/job';
import { pacerFor } from '@/stitch/pacer';

export const SCANS_PICKED_FILES: boolean = true;

/** The last scan's files, by the address that shows each. */
const picked = new Map<string, File>();

const fileOf = ({ id }: { id: string }): File => {
  const file = picked.get(id);
  if (!file) throw new Error('The file is no longer picked.');
  return file;
};

/** Making or revoking an address waits for the browser, which adds up over thousands. */
const replacePicked = async (
  files: File[],
  job: Pick<Job, 'signal'>,
): Promise<void> => {
  const pace = pacerFor(job);
  for (const uri of picked.keys()) {
    URL.revokeObjectURL(uri);
    picked.delete(uri);
    await pace();
  }
  for (const file of files) {
    picked.set(URL.createObjectURL(file), file);
    await pace();
  }
};

/** A browser has no library, so the user picks the files. */
export const openAlbum = async (): Promise<Album | 'denied' | null> => {
  const files = await chooseFiles('image/*', Infinity);
  if (files.length === 0) return null;
  const unknown = { modified: null, taken: null, duration: null };
  return {
    limited: false,
    list: async (job) => {
      await replacePicked(files, job);
      return Array.from(picked, ([id, { name }]) => ({
        id,
        name,
        video: false,
        ...unknown,
      }));
    },
    locate: async (entry) => ({ uri: entry.id, bytes: fileOf(entry).size }),
    digest: async (item, start, length) => {
      const bytes = await fileOf(item)
        .slice(start, start + length)
        .arrayBuffer();
      return new Uint8Array(
        await crypto.subtle.digest('SHA-256', bytes),
      ).join();
    },
    shrink: async (item, side) =>
      (await imageCodecs).shrink(fileOf(item), side),
    // A picked file has no lasting id to remember it by.
    recall: async () => '',
    keep: () => undefined,
  };
};

export const shareMorePhotos = async (): Promise<void> => undefined;
