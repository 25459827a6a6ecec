import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { Cancelled, unattended } from '@/helpers/job';
import { deleteChosen } from '@/toolbox/cleanup/deleteChosen';
import { scanAlbum } from '@/toolbox/cleanup/scanAlbum';
import {
  albumOf,
  copyOf,
  makeChatShot,
  makePhoto,
} from '../../../tests/support/albums';
import { makePlain } from '../../../tests/support/screenshots';

const filesOf = (buffers: Record<string, Uint8Array>) =>
  Object.entries(buffers).map(([name, buffer]) => ({
    name,
    buffer,
    modified: 1,
  }));

const namesIn = ({ groups }) =>
  groups.map((group) => group.map(({ name }) => name).sort()).sort();

const scanned = async (album, kind) =>
  namesIn(await scanAlbum(album, kind, unattended));

const zeros = (length: number, last = 0) =>
  new Uint8Array(length).fill(last, -1);

describe('duplicates', () => {
  test.each([100, 200_000, 16_000_001])(
    'files of %i bytes that differ in the last byte are not copies',
    async (length) => {
      const [a, b, c] = [zeros(length), zeros(length), zeros(length, 1)];
      const { album } = albumOf(filesOf({ a, b, c }));
      expect(await scanned(album, 'duplicates')).toEqual([['a', 'b']]);
    },
  );

  test('only colliding sizes are read, a sample first, and only once', async () => {
    const files = filesOf({
      a: zeros(90_000),
      b: zeros(90_000),
      sameSize: zeros(90_000).fill(7),
      alone: zeros(90_001),
    });
    const { album, bytesRead } = albumOf(files);
    await scanned(album, 'duplicates');
    expect(Object.fromEntries(bytesRead)).toEqual({
      a: 94_096,
      b: 94_096,
      sameSize: 4096,
    });

    bytesRead.clear();
    expect(await scanned(album, 'duplicates')).toEqual([['a', 'b']]);
    expect(bytesRead.size).toBe(0);

    Object.assign(files[1], { buffer: zeros(90_000, 1), modified: 2 });
    expect(await scanned(album, 'duplicates')).toEqual([]);
    expect([...bytesRead.keys()]).toEqual(['b']);
  });

  test('files that cannot be read are counted, and are not copies of each other', async () => {
    const { album } = albumOf(filesOf({ a: zeros(9), b: zeros(9) }));
    album.digest = () => Promise.reject(new Error('No access'));
    expect(await scanAlbum(album, 'duplicates', unattended)).toMatchObject({
      groups: [],
      checked: 0,
      unreadable: 2,
    });
  });

  test('a cancelled scan stops, and the next goes on from there', async () => {
    const { album, bytesRead } = albumOf(filesOf({ a: zeros(9), b: zeros(9) }));
    const controller = new AbortController();
    const digest = (...range) => {
      controller.abort();
      return album.digest(...range);
    };
    const job = { ...unattended, signal: controller.signal };
    await expect(
      scanAlbum({ ...album, digest }, 'duplicates', job),
    ).rejects.toThrow(Cancelled);
    expect([...bytesRead.keys()]).toEqual(['a']);
    await scanned(album, 'duplicates');
    expect(bytesRead.get('a')).toBe(bytesRead.get('b'));
  });

  test('a long file is read in parts, and a cancellation stops it between two', async () => {
    const long = zeros(20_000_000);
    const { album, bytesRead } = albumOf(filesOf({ a: long, b: long }));
    const controller = new AbortController();
    const digest = (item, start, length) => {
      if (length > 4096) controller.abort();
      return album.digest(item, start, length);
    };
    const job = { ...unattended, signal: controller.signal };
    await expect(
      scanAlbum({ ...album, digest }, 'duplicates', job),
    ).rejects.toThrow(Cancelled);
    expect(bytesRead.get('a')).toBe(8_004_096);
  });

  test('a cache that was cut short or cannot be written changes no result', async () => {
    const { album, kept } = albumOf(filesOf({ a: zeros(9), b: zeros(9) }));
    await scanned(album, 'duplicates');
    kept.forEach((text, name) => kept.set(name, text.slice(0, -9)));
    album.keep = () => {
      throw new Error('ENOSPC');
    };
    expect(await scanned(album, 'duplicates')).toEqual([['a', 'b']]);
  });
});

describe('look-alikes', () => {
  test('resized, recompressed and brightened copies are grouped with their photo', async () => {
    const buffers = {};
    const expected = [];
    for (const seed of [1, 2, 3, 4, 5]) {
      const photo = await makePhoto(seed);
      const copies = [
        photo,
        await copyOf(photo, 900, 30),
        await copyOf(photo, 240, 60),
        await sharp(photo).resize(613).webp().toBuffer(),
        await sharp(photo).linear(1.05, 8).jpeg().toBuffer(),
      ];
      copies.forEach((copy, at) => (buffers[`${seed}-${at}`] = copy));
      expected.push(copies.map((_, at) => `${seed}-${at}`));
    }
    const { album, bytesRead } = albumOf(filesOf(buffers));
    expect(await scanned(album, 'lookAlikes')).toEqual(expected);
    bytesRead.clear();
    expect(await scanned(album, 'lookAlikes')).toEqual(expected);
    expect(bytesRead.size).toBe(0);
  });

  test('screenshots that differ in one message are not grouped, though a copy of one is', async () => {
    const buffers = {};
    for (let seed = 1; seed <= 10; seed++)
      buffers[seed] = await makeChatShot(seed);
    const copy = await copyOf(buffers[7], 400, 70);
    const { album } = albumOf(filesOf({ ...buffers, copy }));
    expect(await scanned(album, 'lookAlikes')).toEqual([['7', 'copy']]);
  });

  test('full-size screenshots that differ in one digit are not grouped', async () => {
    const bubble = (words: string, at: number) =>
      `<g transform="translate(${40 + (at % 2) * 390} ${300 + at * 230})"><rect width="700" height="140" fill="#9d9"/><text x="30" y="85">${words}</text></g>`;
    const shot = (last: string) => {
      const bubbles = [...Array(7).fill('Did you pay the deposit?'), last];
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1170" height="2532" font-size="40"><rect width="100%" height="100%" fill="#eee"/>${bubbles.map(bubble).join('')}</svg>`;
      return sharp(Buffer.from(svg)).png().toBuffer();
    };
    const [a, b] = [
      await shot('I sent you $180'),
      await shot('I sent you $160'),
    ];
    const copy = await copyOf(a, 1170, 80);
    const { album } = albumOf(filesOf({ a, b, copy }));
    expect(await scanned(album, 'lookAlikes')).toEqual([['a', 'copy']]);
  });

  test('blank pictures of different shades or shapes are not grouped', async () => {
    const plain = async (...look) => (await makePlain(...look)).buffer;
    const { album } = albumOf(
      filesOf({
        black: await plain('black'),
        white: await plain('white'),
        wide: await plain('white', 800, 384),
        copy: await copyOf(await plain('white'), 192, 50),
      }),
    );
    expect(await scanned(album, 'lookAlikes')).toEqual([['copy', 'white']]);
  });
});

test('large files are those over 10 MB, and none is read', async () => {
  const { album, bytesRead } = albumOf(
    filesOf({ at: zeros(10_000_000), over: zeros(10_000_001) }),
  );
  expect(await scanned(album, 'large')).toEqual([['over']]);
  expect(bytesRead.size).toBe(0);
});

test('nothing is deleted if the copy to keep has gone since the scan', async () => {
  const { album } = albumOf(filesOf({ a: zeros(9), b: zeros(9) }));
  const scan = await scanAlbum(album, 'duplicates', unattended);
  await album.remove(['a']);
  const deletion = await deleteChosen(album, scan, new Set(['b']));
  expect(deletion.problem).toMatch(/library has changed/);
  expect(deletion.scan.groups).toEqual([]);
  expect(await album.list(unattended)).toHaveLength(1);
});

test('nor if only its file has gone, and the library still lists it', async () => {
  const files = filesOf({ a: zeros(9), b: zeros(9) });
  const { album } = albumOf(files);
  const scan = await scanAlbum(album, 'duplicates', unattended);
  files[0].buffer = new Uint8Array();
  const deletion = await deleteChosen(album, scan, new Set(['b']));
  expect(deletion).toMatchObject({ deleted: [], scan: { groups: [] } });
  expect(await album.list(unattended)).toHaveLength(2);
});
