import { sha256 } from 'js-sha256';
import type { AlbumItem } from '@/device/album/Album';
import { stageOf } from '@/helpers/job';
import type { Fingerprint } from '@/toolbox/cleanup/fingerprint';
import {
  fingerprint,
  PRINT_SIDE,
  printFromText,
  printToText,
  waveGap,
} from '@/toolbox/cleanup/fingerprint';
import { greyOf } from '@/toolbox/cleanup/greyOf';
import { HashGroups } from '@/toolbox/cleanup/HashGroups';
import { versionOf } from '@/toolbox/cleanup/Memo';
import { paceOf } from '@/toolbox/cleanup/pace';
import type { Finder, Search } from '@/toolbox/cleanup/Search';
import { DETAIL_SIDE, showSame } from '@/toolbox/cleanup/showSame';

/** Hundreds of one app's screenshots can share a hash, so only the closest get a finer look. */
const MAX_TRIES = 16;
/** Raise it when `showSame` changes, so that its remembered answers are dropped. */
const RULE = 2;
const ASPECT_SLACK = 0.05;
/** 16 kB each. */
const DETAILS_HELD = 1000;

type Printed = Fingerprint & { item: AlbumItem };

const printAll = async (
  photos: AlbumItem[],
  { album, memo, job, attempt }: Search,
): Promise<Printed[]> => {
  const pace = paceOf(job);
  const printed: Printed[] = [];
  for (const [at, item] of photos.entries()) {
    await pace(at / photos.length);
    const text = await attempt(item.id, () =>
      memo.get(versionOf(item), async () => {
        const { pixels, size } = await album.shrink(item, PRINT_SIDE);
        return printToText(fingerprint(pixels, size));
      }),
    );
    if (text) printed.push({ ...printFromText(text), item });
  }
  return printed;
};

const finerComparison = ({
  album,
  memo,
  attempt,
}: Search): ((a: AlbumItem, b: AlbumItem) => Promise<boolean>) => {
  const held = new Map<AlbumItem, Uint8Array>();
  const detailOf = async (item: AlbumItem): Promise<Uint8Array> => {
    const detail =
      held.get(item) ?? greyOf((await album.shrink(item, DETAIL_SIDE)).pixels);
    if (held.size >= DETAILS_HELD) held.clear();
    held.set(item, detail);
    return detail;
  };
  return async (a, b) => {
    const pair = sha256(`${RULE} ${versionOf(a)} ${versionOf(b)}`).slice(0, 24);
    const compare = async (): Promise<string> =>
      String(showSame(await detailOf(a), await detailOf(b)));
    return (await attempt(b.id, () => memo.get(pair, compare))) === 'true';
  };
};

const closest = (groups: Printed[][], photo: Printed): Printed[][] =>
  groups
    .filter(
      ([{ aspect }]) => Math.abs(aspect / photo.aspect - 1) <= ASPECT_SLACK,
    )
    .map((group) => ({ group, gap: waveGap(group[0], photo) }))
    .sort((a, b) => a.gap - b.gap)
    .slice(0, MAX_TRIES)
    .map(({ group }) => group);

/** A photo joins a group if its hash is near every member's, and it shows the same as the first. */
export const findLookAlikes: Finder = async (items, search) => {
  const printed = await printAll(items, {
    ...search,
    job: stageOf(search.job, 0, 0.8),
  });
  const pace = paceOf(stageOf(search.job, 0.8, 1));
  const areSame = finerComparison(search);
  const index = new HashGroups<Printed>();
  const groupFor = async (photo: Printed): Promise<Printed[] | undefined> => {
    for (const group of closest(index.openTo(photo), photo)) {
      await pace();
      if (await areSame(group[0].item, photo.item)) return group;
    }
    return undefined;
  };
  for (const [at, photo] of printed.entries()) {
    await pace(at / printed.length);
    index.add(photo, await groupFor(photo));
  }
  return index.groups
    .filter((group) => group.length > 1)
    .map((group) => group.map(({ item }) => item));
};
