import type { AlbumEntry, AlbumItem } from '@/device/album/Album';
import type { Scan } from '@/toolbox/cleanup/scanAlbum';

export type Chosen = ReadonlySet<string>;

export const bytesOf = (items: AlbumItem[]): number =>
  items.reduce((sum, { bytes }) => sum + bytes, 0);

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
