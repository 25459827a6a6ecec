import { existsSync } from 'node:fs';
import sharp from 'sharp';
import { afterEach, expect, it, vi } from 'vitest';
import * as files from '@/device/files';
import { unattended } from '@/helpers/job';
import { NotEnoughSpace } from '@/helpers/NotEnoughSpace';
import {
  drawnPixels,
  quartered,
  withChunk,
  worstGap,
} from '../../tests/support/imageFiles';
import { withSource } from './tiles';
import { importImages } from './importImages';
import { storeImage } from './storeImage';

const picked = (contents) =>
  Promise.all(
    Object.entries(contents).map(async ([name, bytes]) => ({
      name,
      uri: await files.writeTemp(name, bytes),
    })),
  );

/** The stored image has the size and the quarters that another decoder sees in the file. */
const expectFaithful = async (file, scale = 1) => {
  const asset = await storeImage(file);
  expect(asset).toMatchObject((await sharp(file).metadata()).autoOrient);
  const upright = await sharp(file).autoOrient().png().toBuffer();
  const expected = await sharp(upright)
    .resize(2, 2, { fit: 'fill', kernel: 'nearest' })
    .ensureAlpha()
    .raw()
    .toBuffer();
  expect(
    worstGap(
      await withSource(asset, scale, async (source) => drawnPixels(source)),
      [...expected],
    ),
  ).toBeLessThan(6);
  return asset;
};

afterEach(() => vi.restoreAllMocks());

it.each(['jpeg', 'png', 'webp'])(
  'brings a %s in upright from every orientation',
  async (format) => {
    for (let orientation = 1; orientation <= 8; orientation++)
      await expectFaithful(
        await quartered()
          .withMetadata({ orientation })
          .toFormat(format, { quality: 100 })
          .toBuffer(),
      );
  },
);

it.each([
  ['progressive JPEG', quartered().jpeg({ progressive: true })],
  [
    'interlaced 16-bit PNG',
    quartered().toColourspace('rgb16').png({ progressive: true }),
  ],
  ['palette PNG', quartered().png({ palette: true })],
  ['lossless WebP', quartered().webp({ lossless: true })],
  ['lossy WebP', quartered().webp({ quality: 95 })],
  ['GIF', quartered().gif()],
  ['TIFF', quartered().tiff({ compression: 'lzw' })],
  ['AVIF', quartered().avif({ effort: 0 })],
])('reads a %s', async (_, image) => {
  await expectFaithful(await image.toBuffer());
});

it('stores a screenshot as it is, and takes a nominal gamma for sRGB', async () => {
  const png = await quartered().png().toBuffer();
  for (const file of [png, withChunk(png, 'gAMA', [0, 0, 0xb1, 0x8f])]) {
    const { assetPath } = await storeImage(file);
    expect(png.equals(await files.readStored(assetPath))).toBe(true);
  }
});

it.each(['jpeg', 'png', 'webp'])(
  'keeps no location from a %s, nor what follows its end',
  async (format) => {
    const file = await quartered()
      .withExif({ IFD3: { GPSMapDatum: 'SECRET' } })
      .toFormat(format)
      .toBuffer();
    expect(file.includes('SECRET')).toBe(true);
    const { assetPath } = await expectFaithful(
      Buffer.concat([file, Buffer.from('SECRET')]),
    );
    expect(
      Buffer.from(await files.readStored(assetPath)).includes('SECRET'),
    ).toBe(false);
  },
);

it('decodes the smallest sufficient copy of a big photo, upright', async () => {
  const file = await quartered(3200, 2001)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const asset = await expectFaithful(file, 0.1);
  const widths = [];
  for (const scale of [1, 0.51, 0.5, 0.26, 0.25, 0.01])
    widths.push(
      await withSource(asset, scale, async ({ image }) => image.width()),
    );
  expect(widths).toEqual([2001, 2001, 1001, 1001, 501, 501]);
});

it('names each bad file, brings in the rest in order, and deletes the picked copies', async () => {
  const [png, jpeg, webp] = await Promise.all(
    ['png', 'jpeg', 'webp'].map((format, index) =>
      quartered(64 + index)
        .toFormat(format)
        .toBuffer(),
    ),
  );
  const huge = Buffer.from(png);
  huge.writeUInt32BE(20_000, 16);
  huge.writeUInt32BE(10_001, 20);
  const heic = Buffer.from(
    '\0\0\0\x10ftypheic\0\0\0\0\0\0\0\x14ispe\0\0\0\0\0\0\0\x40\0\0\0\x40',
  );
  const picks = await picked({
    'really-webp.png': webp,
    'empty.png': new Uint8Array(),
    'notes.png': Buffer.from('BMW service notes, not a picture'),
    'huge.png': huge,
    'heic.jpeg': heic,
    'good.png': png,
    'cut.png': png.subarray(0, -20),
    'cut.jpg': jpeg.subarray(0, -10),
    'stub.jpg': jpeg.subarray(0, 30),
    'cut.webp': webp.subarray(0, -10),
  });
  const { assets, failures } = await importImages(picks, unattended);
  expect(assets.map(({ width }) => width)).toEqual([66, 64]);
  expect(failures).toEqual([
    'empty.png: The file is empty.',
    'notes.png: The file is not an image in a supported format.',
    'huge.png: 20000 × 10001 px is over the limit of 200 megapixels.',
    expect.stringMatching(/^heic.jpeg: .*HEIC.*unsupported/),
    ...['cut.png', 'cut.jpg', 'stub.jpg', 'cut.webp'].map(
      (name) => `${name}: The file is damaged or incomplete.`,
    ),
  ]);
  expect(picks.filter(({ uri }) => existsSync(uri))).toEqual([]);
});

it('refuses a file that is garbled in the middle', async () => {
  const noise = sharp({
    create: {
      width: 700,
      height: 700,
      channels: 3,
      noise: { type: 'gaussian', sigma: 60 },
    },
  });
  const png = await noise.png().toBuffer();
  const jpeg = await noise.jpeg({ progressive: true }).toBuffer();
  const garbled = (file, bytes) => {
    const copy = Buffer.from(file);
    copy.set(bytes, file.length >> 1);
    return copy;
  };
  const { assets, failures } = await importImages(
    await picked({
      'sound.png': png,
      'sound.jpg': jpeg,
      'bit.png': garbled(png, [png[png.length >> 1] ^ 1]),
      'hole.png': garbled(png, Buffer.alloc(512)),
      'marker.jpg': garbled(jpeg, [0, 0xff, 0x41]),
    }),
    unattended,
  );
  expect(assets).toHaveLength(2);
  expect(failures).toEqual(
    ['bit.png', 'hole.png', 'marker.jpg'].map(
      (name) => `${name}: The file is damaged or incomplete.`,
    ),
  );
});

it.each(['Cancelled', 'Not enough space'])(
  'leaves no files after "%s"',
  async (cause) => {
    const png = await quartered().png().toBuffer();
    const before = await files.listStored();
    const controller = new AbortController();
    const onProgress = () =>
      cause === 'Cancelled'
        ? controller.abort()
        : vi
            .spyOn(files, 'writeStored')
            .mockRejectedValue(new NotEnoughSpace());
    await expect(
      importImages(await picked({ a: png, b: png }), {
        signal: controller.signal,
        onProgress,
      }),
    ).rejects.toThrow(cause);
    expect(await files.listStored()).toEqual(before);
  },
);
