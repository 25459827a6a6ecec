import type { AlbumEntry, AlbumItem } from '@/device/album/Album';
import type { Scan } from '@/toolbox/cleanup/scanAlbum';

export type Chosen = ReadonlySet<string>;

export const bytesOf = (items: AlbumItem[]): number =>
  items.reduce((sum, { bytes }) => sum + bytes, 0);

/** Sorts plain numbers that hold the size and the place, since Hermes is slow to call a comparator. */
export const largestFirst = <Entry>(
  entries: Entry[],
  sizeOf: (entry: Entry) => number,
): Entry[] => {
  const count = entries.length;
  const most = Math.floor(Number.MAX_SAFE_INTEGER / count) - 1;
  const keys = new Float64Array(count);
  entries.forEach((entry, at) => {
    keys[at] = Math.max(0, most - sizeOf(entry)) * count + at;
  });
  keys.sort();
  return entries.map((_, at) => entries[keys[at] % count]);
};

export const chosenIn = ({ groups }: Scan, chosen: Chosen): AlbumItem[] =>
  groups.flat().filter(({ id }) => chosen.has(id));

/** Large files are not copies of each other. */
export const leavesNoCopy = (
  { kind }: Scan,
  group: AlbumItem[],
  chosen: Chosen,
): boolean => kind !== 'large' && group.every(({ id }) => chosen.has(id));

/** The scan without what has since been deleted or edited, and without groups that have one copy left. */
export const stillIn = (scan: Scan, entries: AlbumEntry[]): Scan => {
  const now = new Map(entries.map(({ id, modified }) => [id, modified]));
  const groups = scan.groups
    .map((group) =>
      group.filter(({ id, modified }) => now.get(id) === modified),
    )
    .filter(({ length }) => length > (scan.kind === 'large' ? 0 : 1));
  return { ...scan, groups };
};
