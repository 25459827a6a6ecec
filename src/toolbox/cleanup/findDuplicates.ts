import { sha256 } from 'js-sha256';
import type { Album, AlbumItem } from '@/device/album/Album';
import { stageOf } from '@/helpers/job';
import { versionOf } from '@/toolbox/cleanup/Memo';
import type { Pace } from '@/toolbox/cleanup/pace';
import { paceOf } from '@/toolbox/cleanup/pace';
import type { Finder, Search } from '@/toolbox/cleanup/Search';

const SAMPLE_BYTES = 4096;
/** The most that is read between two chances to cancel. */
const PART_BYTES = 8_000_000;

type Hasher = (album: Album, item: AlbumItem, pace: Pace) => Promise<string>;

/** From the middle: one camera's files start alike. */
const hashSample: Hasher = (album, item) => {
  const length = Math.min(SAMPLE_BYTES, item.bytes);
  return album.digest(item, Math.floor((item.bytes - length) / 2), length);
};

/** A hash of its parts' hashes, since Hermes itself would take a second for every 2 MB. */
const hashWhole: Hasher = async (album, item, pace) => {
  const hash = sha256.create();
  for (let start = 0; start < item.bytes; start += PART_BYTES) {
    await pace();
    const length = Math.min(PART_BYTES, item.bytes - start);
    hash.update(await album.digest(item, start, length));
  }
  return hash.hex();
};

/** The items that share a key with another. One without a key matches nothing. */
const collisions = async (
  items: AlbumItem[],
  keyOf: (item: AlbumItem) => Promise<string | undefined> | string,
  pace: Pace,
): Promise<AlbumItem[][]> => {
  const byKey = new Map<string | undefined, AlbumItem[]>();
  for (const item of items) {
    await pace();
    const key = await keyOf(item);
    const group = byKey.get(key) ?? [];
    group.push(item);
    byKey.set(key, group);
  }
  byKey.delete(undefined);
  return [...byKey.values()].filter((group) => group.length > 1);
};

const splitBy = async (
  step: string,
  hasher: Hasher,
  groups: AlbumItem[][],
  { album, memo, job, attempt }: Search,
): Promise<AlbumItem[][]> => {
  const pace = paceOf(job);
  const total = groups.flat().length;
  const split: AlbumItem[][] = [];
  let done = 0;
  const hashOf = (item: AlbumItem): Promise<string | undefined> => {
    job.onProgress(done++ / total);
    const hash = (): Promise<string> => hasher(album, item, pace);
    return attempt(item.id, () => memo.get(`${step} ${versionOf(item)}`, hash));
  };
  for (const group of groups)
    split.push(...(await collisions(group, hashOf, pace)));
  return split;
};

/** Reads only files whose sizes collide, and the whole of them only if a sample agrees too. */
export const findDuplicates: Finder = async (items, search) => {
  const stage = (from: number, to: number): Search => ({
    ...search,
    job: stageOf(search.job, from, to),
  });
  const sameSize = await collisions(
    items,
    ({ bytes, variant }) => `${bytes} ${variant}`,
    paceOf(search.job),
  );
  const likely = await splitBy('middle', hashSample, sameSize, stage(0, 0.1));
  return splitBy('parts', hashWhole, likely, stage(0.1, 1));
};
