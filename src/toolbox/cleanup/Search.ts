import type { Album, AlbumItem } from '@/device/album/Album';
import type { Job } from '@/helpers/job';
import type { Memo } from '@/toolbox/cleanup/Memo';

export interface Search {
  album: Album;
  memo: Memo;
  job: Job;
  /** Runs work on one item. If that fails, the item is counted as unreadable and the scan goes on. */
  attempt: <Result>(
    id: string,
    work: () => Promise<Result>,
  ) => Promise<Result | undefined>;
}

/** Takes items with the largest first, and keeps that order within each group. */
export type Finder = (
  items: AlbumItem[],
  search: Search,
) => Promise<AlbumItem[][]>;
