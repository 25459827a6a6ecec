import type { Album, AlbumItem } from '@/device/album/Album';
import { unattended } from '@/helpers/job';
import { messageOf } from '@/helpers/messageOf';
import type { Chosen } from '@/toolbox/cleanup/groups';
import { chosenIn, stillIn } from '@/toolbox/cleanup/groups';
import type { Scan } from '@/toolbox/cleanup/scanAlbum';

export interface Deletion {
  /** What is left of the scan. */
  scan: Scan;
  deleted: AlbumItem[];
  /** Why some or all of the choice is still there. A refusal by the user needs no reason. */
  problem?: string;
}

const CHANGED =
  'Your library has changed since the scan, so nothing was deleted. Check what is selected and try again.';

/** Android's list can go on naming a file that a file manager has deleted or written over. */
const lostOf = async (
  album: Album,
  items: AlbumItem[],
): Promise<Set<string>> => {
  const lost = new Set<string>();
  for (const item of items) {
    const isThere = await album.locate(item).then(
      // Null means that it has moved to the cloud.
      (file) => file === null || file.bytes === item.bytes,
      () => false,
    );
    if (!isThere) lost.add(item.id);
  }
  return lost;
};

/** The library is asked before and after: it may have changed, and old Android hides its failures. */
export const deleteChosen = async (
  album: Album,
  scan: Scan,
  chosen: Chosen,
): Promise<Deletion> => {
  if (!album.remove)
    throw new Error('Deleting needs the phone app. A browser can only look.');
  const touched = scan.groups.filter((group) =>
    group.some(({ id }) => chosen.has(id)),
  );
  const listed = await album.list(unattended);
  // The copy that the user means to keep may be gone already.
  const spared =
    scan.kind === 'large'
      ? []
      : touched.flat().filter(({ id }) => !chosen.has(id));
  const lost = await lostOf(album, spared);
  const before = listed.filter(({ id }) => !lost.has(id));
  const intact = stillIn({ ...scan, groups: touched }, before).groups;
  if (intact.flat().length < touched.flat().length)
    return { scan: stillIn(scan, before), deleted: [], problem: CHANGED };

  const items = chosenIn(scan, chosen);
  const failure = await album
    .remove(items.map(({ id }) => id))
    .then(() => undefined, messageOf);
  const after = await album.list(unattended);
  const left = new Set(after.map(({ id }) => id));
  const deleted = items.filter(({ id }) => !left.has(id));
  const missed = items.length - deleted.length;
  const silent =
    album.removesUnasked && missed > 0
      ? `Android could not delete ${missed} of ${items.length}. Try the gallery app, which can also change an SD card.`
      : undefined;
  return { scan: stillIn(scan, after), deleted, problem: failure ?? silent };
};
