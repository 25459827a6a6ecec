import { existsSync, readdirSync, statSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { clearCache, removeStored } from '@/device/files';
import { Cancelled, unattended } from '@/helpers/job';
import { createProject } from '@/project/createProject';
import { layoutProject } from '@/project/layoutProject';
import {
  coloursIn,
  exported,
  pixelsOf,
  PNG,
  pngOf,
  speckle,
  stored,
  withChanges,
} from '../../tests/support/pictures';
import { makeScreenshots } from '../../tests/support/screenshots';
import { drawThumbnail } from './drawThumbnail';
import { estimateBytes } from './estimateBytes';
import { exportProject } from './exportProject';
import { planExport } from './planExport';
import { storeImage } from './storeImage';

const RED = [255, 0, 0, 255];
const red = () => stored(100, 100, () => RED);

describe('an export', () => {
  it.each([0, 90, 180, 270])(
    'keeps every pixel of an item turned by %i',
    async (rotation) => {
      const png = await pngOf(61, 47, speckle);
      const trim = { top: 3, right: 5, bottom: 7, left: 2 };
      const project = withChanges(
        createProject('photos', [await storeImage(png)]),
        [{ rotation, trim }],
      );
      const { width, height, rgba } = await exported(project);
      const expected = await sharp(png)
        .rotate(rotation)
        .extract({ left: 2, top: 3, width, height })
        .raw()
        .toBuffer();
      expect(width + height).toBe(61 + 47 - 17);
      expect(expected.equals(rgba)).toBe(true);
    },
  );

  it.each(['vertical', 'horizontal'] as const)(
    'joins overlapping %s items into the original',
    async (layout) => {
      const [dx, dy] = layout === 'vertical' ? [0, 30] : [30, 0];
      const assets = [
        await stored(50, 50, speckle),
        await stored(50, 50, (x, y) => speckle(x + dx, y + dy)),
      ];
      const project = withChanges(createProject('photos', assets, { layout }), [
        {},
        { overlapWithPrev: 20 },
      ]);
      const whole = await pixelsOf(await pngOf(50 + dx, 50 + dy, speckle));
      expect((await exported(project)).rgba.equals(whole.rgba)).toBe(true);
    },
  );

  it.each([1, 0.75, 0.5, 0.313])(
    'shows neither background nor trimmed rows at %f',
    async (scale) => {
      const barred = (width: number) =>
        stored(width, 111, (_, y) => (y < 7 || y >= 102 ? [0, 0, 255] : RED));
      const cut = {
        trim: { top: 7, right: 0, bottom: 9, left: 0 },
        overlapWithPrev: 5,
      };
      const project = withChanges(
        createProject('photos', await Promise.all([67, 101, 290].map(barred))),
        [cut, cut, cut],
      );
      const result = await exported(project, { scale });
      expect(result).toMatchObject(
        planExport(layoutProject(project), { ...PNG, scale }).size,
      );
      expect([...coloursIn(result)]).toEqual([RED.join()]);
    },
  );

  it('rounds corners to clear, or to the background in JPEG', async () => {
    const project = {
      ...createProject('photos', [await red()]),
      background: '#00ff00',
      borderColor: '#0000ff',
      borderWidth: 10,
      cornerRadius: 50,
    };
    const png = await exported(project);
    expect(png.at(0, 0)[3]).toBe(0);
    expect([png.at(60, 9), png.at(60, 10), png.at(18, 18)]).toEqual([
      [0, 0, 255, 255],
      RED,
      [0, 0, 255, 255],
    ]);
    expect(
      [...coloursIn(png)].every((colour) => colour.split(',')[1] === '0'),
    ).toBe(true);
    expect((await exported(project, { format: 'webp' })).at(119, 119)[3]).toBe(
      0,
    );
    expect(
      (await exported(project, { format: 'jpeg' })).at(0, 0)[1],
    ).toBeGreaterThan(240);
  });

  it('shows the background in gaps and through clear pixels', async () => {
    const assets = [await red(), await stored(100, 100, () => [9, 9, 9, 0])];
    const base = { ...createProject('photos', assets), background: '#00ff00' };
    const covered = await exported(
      withChanges(base, [{}, { overlapWithPrev: 40 }]),
    );
    expect([covered.at(5, 59), covered.at(5, 60)]).toEqual([
      RED,
      [0, 255, 0, 255],
    ]);
    expect((await exported({ ...base, spacing: 10 })).at(5, 105)).toEqual([
      0, 255, 0, 255,
    ]);
  });

  it('says so when a file is missing', async () => {
    const asset = await red();
    await removeStored(asset.assetPath);
    await expect(exported(createProject('photos', [asset]))).rejects.toThrow(
      'missing',
    );
  });

  it('makes a thumbnail of the start', async () => {
    const project = createProject('photos', [
      await red(),
      await stored(100, 100, () => [0, 0, 0]),
    ]);
    const thumbnail = await pixelsOf(
      await drawThumbnail(project, { side: 40 }),
    );
    expect(thumbnail).toMatchObject({ width: 40, height: 40 });
    expect(thumbnail.at(20, 39)[0]).toBeGreaterThan(240);
  });

  it.each(['png', 'jpeg', 'webp'] as const)(
    'is estimated closely as %s',
    async (format) => {
      const { shots } = await makeScreenshots({
        count: 8,
        width: 512,
        height: 1400,
        overlap: 0,
      });
      const project = createProject(
        'photos',
        await Promise.all(shots.map(({ buffer }) => storeImage(buffer))),
      );
      const [uri] = await exportProject(
        project,
        { ...PNG, format },
        unattended,
      );
      const estimate = await estimateBytes(
        project,
        { ...PNG, format },
        unattended,
      );
      expect(Math.abs(estimate / statSync(uri).size - 1)).toBeLessThan(0.3);
    },
  );
});

describe('an export in parts', () => {
  const isBlank = (y: number) => y % 170 >= 150;
  const long = async () => {
    const page = await stored(16, 5100, (x, y) =>
      isBlank(y) ? [255, 255, 255] : speckle(x, y),
    );
    return createProject('photos', Array(9).fill(page), { name: '../a: b?' });
  };

  it('loses no row, and cuts where the page is blank', async () => {
    const uris = await exportProject(
      await long(),
      { ...PNG, parts: true, scale: 0.5 },
      unattended,
    );
    expect(uris.map((uri) => basename(uri))).toEqual(
      [1, 2, 3].map((part) => `a. b ${part} of 3.png`),
    );
    const [first, second, third] = await Promise.all(uris.map(pixelsOf));
    expect(first.height + second.height + third.height).toBe(9 * 5100);
    expect([first.height, first.height + second.height].map(isBlank)).toEqual([
      true,
      true,
    ]);
    expect(isBlank(first.height - 1)).toBe(true);
  });

  it('leaves no file when cancelled', async () => {
    const [earlier] = await exportProject(
      createProject('photos', [await red()]),
      PNG,
      unattended,
    );
    const cache = dirname(dirname(earlier));
    await clearCache();
    const controller = new AbortController();
    const job = {
      signal: controller.signal,
      onProgress: (share: number) => share > 0.7 && controller.abort(),
    };
    await expect(
      exportProject(await long(), { ...PNG, parts: true }, job),
    ).rejects.toThrow(Cancelled);
    expect(existsSync(cache) && readdirSync(cache)).toEqual([]);
  });
});
