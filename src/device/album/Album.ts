import type { Size } from '@/helpers/geometry';
import type { Job } from '@/helpers/job';
import type { Pixels } from '@/stitch/types';

/** What a library tells of a photo or video without opening it. */
export interface AlbumEntry {
  id: string;
  name: string;
  video: boolean;
  /** Changes when the item is edited. */
  modified: number | null;
  taken: number | null;
  duration: number | null;
}

export interface AlbumFile {
  uri: string;
  bytes: number;
  /** Tells apart items that share a file, such as a Live Photo and its still. */
  variant?: string;
}

/** An entry whose file is on the device. Its `id` is also the address of its thumbnail. */
export type AlbumItem = AlbumEntry & AlbumFile;

export interface Album {
  /** The user shared only some of the library. */
  limited: boolean;
  list: (job: Pick<Job, 'signal'>) => Promise<AlbumEntry[]>;
  /** Null if the file is only in the cloud, where it stays. */
  locate: (entry: AlbumEntry) => Promise<AlbumFile | null>;
  /** A hash of a part of the file, made off the JavaScript thread. It fails if the file ends first. */
  digest: (item: AlbumItem, start: number, length: number) => Promise<string>;
  /** The upright picture squeezed to a square, and the size that it had. */
  shrink: (
    item: AlbumItem,
    side: number,
  ) => Promise<{ pixels: Pixels; size: Size }>;
  /** Text that an earlier scan left under `name`, until the cache is cleared. */
  recall: (name: string) => Promise<string>;
  keep: (name: string, text: string) => void;
  /** Missing where nothing can be deleted. It may do less than asked, so list again afterwards. */
  remove?: (ids: string[]) => Promise<void>;
  /** The system deletes without asking the user. */
  removesUnasked?: boolean;
}
