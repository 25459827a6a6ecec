import type { Album, AlbumEntry, AlbumItem } from '@/device/album/Album';
import type { Job } from '@/helpers/job';
import { breathe, stageOf, stopIfCancelled } from '@/helpers/job';
import { NotEnoughSpace } from '@/helpers/NotEnoughSpace';
import { findDuplicates } from '@/toolbox/cleanup/findDuplicates';
import { findLookAlikes } from '@/toolbox/cleanup/findLookAlikes';
import { bytesOf, largestFirst } from '@/toolbox/cleanup/groups';
import { Memo } from '@/toolbox/cleanup/Memo';
import { paceOf } from '@/toolbox/cleanup/pace';
import type { Finder, Search } from '@/toolbox/cleanup/Search';

const LARGE_BYTES = 10_000_000;
const LOCATED_AT_ONCE = 8;

const findLarge: Finder = async (items) => {
  const large = items.filter(({ bytes }) => bytes > LARGE_BYTES);
  return large.length > 0 ? [large] : [];
};

/** `locating` is the share of the time that goes to finding the files. */
const SCANS = {
  duplicates: { find: findDuplicates, videos: true, locating: 0.4 },
  lookAlikes: { find: findLookAlikes, videos: false, locating: 0.1 },
  large: { find: findLarge, videos: true, locating: 1 },
};

export type ScanKind = keyof typeof SCANS;

export interface Scan {
  kind: ScanKind;
  /** The one that takes the most room comes first. Large files are a single group. */
  groups: AlbumItem[][];
  checked: number;
  inCloud: number;
  unreadable: number;
}

const locateAll = async (
  entries: AlbumEntry[],
  { album, job, attempt }: Search,
): Promise<{ items: AlbumItem[]; inCloud: number }> => {
  const pace = paceOf(job);
  // By file: deleting one of two entries for it would take both.
  const items = new Map<string, AlbumItem>();
  let inCloud = 0;
  for (let at = 0; at < entries.length; at += LOCATED_AT_ONCE) {
    await pace(at / entries.length);
    const batch = entries.slice(at, at + LOCATED_AT_ONCE);
    const files = await Promise.all(
      batch.map((entry) => attempt(entry.id, () => album.locate(entry))),
    );
    for (const [index, file] of files.entries()) {
      if (file) items.set(file.uri, { ...batch[index], ...file });
      if (file === null) inCloud++;
    }
  }
  await breathe(job);
  const sorted = largestFirst([...items.values()], ({ bytes }) => bytes);
  await breathe(job);
  return { items: sorted, inCloud };
};

/** What it works out is kept for the next scan, even if this one is cancelled. */
export const scanAlbum = async (
  album: Album,
  kind: ScanKind,
  job: Job,
): Promise<Scan> => {
  const { find, videos, locating } = SCANS[kind];
  const memoName = `${kind}-1.txt`;
  const memo = new Memo();
  await memo.load(await album.recall(memoName), job);
  const unreadable = new Set<string>();
  const stage = (from: number, to: number): Search => ({
    album,
    memo,
    job: stageOf(job, from, to),
    attempt: (id, work) =>
      work().catch((error: unknown) => {
        stopIfCancelled(job);
        if (error instanceof NotEnoughSpace) throw error;
        unreadable.add(id);
        return undefined;
      }),
  });

  const listed = await album.list(job);
  const entries = listed.filter(({ video }) => videos || !video);
  const { items, inCloud } = await locateAll(entries, stage(0, locating));
  let groups: AlbumItem[][] | undefined;
  try {
    groups = await find(items, stage(locating, 1));
  } finally {
    try {
      album.keep(memoName, await memo.toText(groups !== undefined));
    } catch {
      // A full phone is the one that most needs the result.
    }
  }
  return {
    kind,
    groups: largestFirst(groups, bytesOf),
    checked: entries.length - inCloud - unreadable.size,
    inCloud,
    unreadable: unreadable.size,
  };
};
