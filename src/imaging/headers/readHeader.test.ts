import { execFileSync } from 'node:child_process';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { readHeader } from '@/imaging/headers/readHeader';
import { makePhoto } from '../../../tests/support/albums';
import { quartered } from '../../../tests/support/imageFiles';

const photo = await makePhoto(1, 640, 480);
const plain = quartered(2000, 2000);

/** As cameras write them: a restart marker after every row of blocks. */
const withRestarts = execFileSync(
  'ffmpeg',
  '-v error -i - -q:v 2 -slices 4 -f mjpeg -'.split(' '),
  { input: photo },
);

const FILES = {
  baseline: await sharp(photo).jpeg({ optimiseCoding: false }).toBuffer(),
  optimised: photo,
  progressive: await sharp(photo).jpeg({ progressive: true }).toBuffer(),
  withRestarts,
  // These two are rightly full of zeros.
  plain: await plain.clone().jpeg().toBuffer(),
  plainProgressive: await plain.clone().jpeg({ mozjpeg: true }).toBuffer(),
  gif: await sharp(photo).gif({ effort: 1 }).toBuffer(),
  webp: await sharp(photo).webp().toBuffer(),
};

const cleaned = (...parts) => readHeader(Buffer.concat(parts)).cleaned();
const pixelsOf = (file) => sharp(file).raw().toBuffer();

test.each(Object.keys(FILES))(
  'a sound %s file passes, whatever follows it',
  async (name) => {
    const file = FILES[name];
    const kept = await cleaned(file, Buffer.alloc(600), photo);
    expect(kept.length).toBeLessThanOrEqual(file.length);
    expect((await pixelsOf(kept)).equals(await pixelsOf(file))).toBe(true);
  },
);

test('a GIF passes without its trailer', async () => {
  expect(FILES.gif.equals(await cleaned(FILES.gif.subarray(0, -1)))).toBe(true);
});

test.each(['baseline', 'optimised', 'progressive', 'withRestarts', 'gif'])(
  'a %s file with a sector of zeros is refused',
  async (name) => {
    const at = Math.floor(FILES[name].length * 0.2);
    expect(
      await cleaned(Buffer.from(FILES[name]).fill(0, at, at + 512)),
    ).toBeNull();
  },
);

test.each(['withRestarts', 'gif'])(
  'a %s file that lacks its middle, but ends well, is refused',
  async (name) => {
    const file = FILES[name];
    const third = Math.floor(file.length / 3);
    expect(
      await cleaned(file.subarray(0, third), file.subarray(-third)),
    ).toBeNull();
  },
);

test('a JPEG that was cut short and then closed is refused', async () => {
  expect(
    await cleaned(withRestarts.subarray(0, -9000), withRestarts.subarray(-2)),
  ).toBeNull();
});

test('a WebP that was cut short and then given a new length is refused', async () => {
  const cut = Buffer.from(FILES.webp.subarray(0, -500));
  cut.writeUInt32LE(cut.length - 8, 4);
  expect(await cleaned(cut)).toBeNull();
});
