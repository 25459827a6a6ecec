import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { colourAt, makeScreenshots } from '../support/screenshots';
import {
  BLUE,
  brokenImage,
  cameraClip,
  clearSticker,
  GREEN,
  inspectClip,
  isNear,
  landscape,
  LOCATION_MARK,
  RED,
  tinyImage,
  turnedPhoto,
} from '../support/toolFiles';
import {
  button,
  choose,
  download,
  expect,
  pick,
  setNumber,
  test,
} from './harness';

const open = async (page, tool: string, picker: string, files) => {
  await page.goto('/');
  await button(page, tool).click();
  await pick(page, picker, files);
};

const openSplit = async (page, height: number, width = 384) => {
  const { whole, shots } = await makeScreenshots({ count: 1, width, height });
  await open(page, 'Long Split', 'Choose image', shots);
  await expect(page.getByText(`${width} × ${height} px`)).toBeVisible();
  return whole;
};

const expectWhole = (pieces, whole) =>
  expect(Buffer.concat(pieces.map(({ rgb }) => rgb)).equals(whole.rgb)).toBe(
    true,
  );

/** The undecoded files that Save to Photos downloads. */
const savedFiles = async (page, count: number) => {
  const downloads = [];
  const note = (started) => downloads.push(started);
  page.on('download', note);
  await button(page, 'Save to Photos').click();
  await expect(page.getByText('Downloaded')).toBeVisible();
  await expect.poll(() => downloads.length).toBe(count);
  page.off('download', note);
  return Promise.all(
    downloads.map(async (done) => readFile(await done.path())),
  );
};

const storedCount = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open('long-image-stitcher');
        opening.onsuccess = () => {
          const counting = opening.result
            .transaction('images')
            .objectStore('images')
            .count();
          counting.onsuccess = () => resolve(counting.result);
        };
      }),
  );

test('acceptance 9: a 5,000 px image split by 4 gives four pieces of 1,250 px', async ({
  page,
}) => {
  const whole = await openSplit(page, 5000);
  await setNumber(page, 'Count in pieces', 4);
  const pieces = await download(page, 'Save to Photos', 4);
  expect(
    pieces.map(({ name, format, height }) => [name, format, height]),
  ).toEqual(
    [1, 2, 3, 4].map((number) => [`shot-1 ${number} of 4.png`, 'png', 1250]),
  );
  expectWhole(pieces, whole);

  expect(await storedCount(page)).toBe(1);
  await page.goBack();
  await expect.poll(() => storedCount(page)).toBe(0);
});

test('a dragged guide stops 50 px from its neighbour', async ({ page }) => {
  const whole = await openSplit(page, 1500);
  await setNumber(page, 'Count in pieces', 3);
  const guide = page.getByRole('slider', { name: 'Guide 1' });
  await expect(guide).toHaveAttribute('aria-valuenow', '500');
  const { x, y } = await guide.boundingBox();
  await page.mouse.move(x + 20, y + 22);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 280, { steps: 6 });
  await page.mouse.up();
  await expect(guide).toHaveAttribute('aria-valuenow', '950');
  const pieces = await download(page, 'Save to Photos', 3);
  expect(pieces.map(({ height }) => height)).toEqual([950, 50, 500]);
  expectWhole(pieces, whole);
});

test('a 70,000 px image splits by height, after a question', async ({
  page,
}) => {
  const whole = await openSplit(page, 70_000, 192);
  await setNumber(page, 'Count in pieces', 2);
  await expect(page.getByText(/over the size limit for PNG/)).toBeVisible();
  await choose(page, 'By height');
  await setNumber(page, 'Height in px', 3400);
  await button(page, 'Save to Photos').click();
  const pieces = await download(page, 'Save 21 pieces', 21);
  expect(pieces.map(({ height }) => height)).toEqual([
    ...Array(20).fill(3400),
    2000,
  ]);
  expectWhole(pieces, whole);
});

test('acceptance 10: 9:16 on a landscape photo gives a centred crop', async ({
  page,
}) => {
  await open(page, 'Grid Split', 'Choose image', [brokenImage]);
  await expect(
    page.getByText(/^broken.png: The file is not an image/),
  ).toBeVisible();
  await pick(page, 'Choose image', [await landscape()]);
  await choose(page, '9:16');
  const [crop] = await download(page, 'Save to Photos');
  expect([crop.width, crop.height]).toEqual([540, 960]);
  expect([colourAt(crop, 0, 0), colourAt(crop, 539, 959)]).toEqual([
    GREEN,
    GREEN,
  ]);
});

const pixelAt = async (file: Buffer, left: number, top: number) => [
  ...(await sharp(file)
    .ensureAlpha()
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer()),
];

const expectUprightAndPrivate = async (photo: Buffer, format: string) => {
  const facts = await sharp(photo).metadata();
  expect(facts).toMatchObject({ format, width: 300, height: 400 });
  expect(facts.exif).toBeUndefined();
  expect(photo.includes(LOCATION_MARK)).toBe(false);
  expect(isNear(await pixelAt(photo, 150, 50), RED)).toBe(true);
  expect(isNear(await pixelAt(photo, 150, 350), BLUE)).toBe(true);
};

test('Convert turns photos upright, drops their location, and names a bad file', async ({
  page,
}) => {
  const files = [await turnedPhoto(), brokenImage, await clearSticker()];
  expect(files[0].buffer.includes(LOCATION_MARK)).toBe(true);
  await open(page, 'Convert', 'Choose photos', files);
  await expect(page.getByRole('radio', { name: 'HEIC' })).toBeDisabled();
  for (const label of ['JPEG', 'PNG', 'WebP']) {
    await choose(page, label);
    await button(page, 'Convert').last().click();
    await expect(page.getByTestId('copy-row').nth(1)).toContainText(
      'not an image',
    );
    const [photo, sticker] = await savedFiles(page, 2);
    await expectUprightAndPrivate(photo, label.toLowerCase());
    const corner = await pixelAt(sticker, 20, 20);
    if (label === 'JPEG') expect(corner).toEqual([255, 255, 255, 255]);
    else expect(corner[3]).toBe(0);
  }
});

test('an image wider than any canvas is read to its end', async ({ page }) => {
  const buffer = await sharp(Uint8Array.from([...RED, ...GREEN, ...BLUE]), {
    raw: { width: 3, height: 1, channels: 3 },
  })
    .resize(80_000, 40, { fit: 'fill', kernel: 'nearest' })
    .png()
    .toBuffer();
  const wide = { name: 'wide.png', mimeType: 'image/png', buffer };
  await open(page, 'Convert', 'Choose photos', [wide]);
  await choose(page, 'PNG');
  await button(page, 'Convert').last().click();
  const [copy] = await download(page, 'Save to Photos');
  expect([0, 10_000, 19_999].map((x) => colourAt(copy, x, 9))).toEqual([
    RED,
    GREEN,
    BLUE,
  ]);
});

test('Compress saves only the copies that are smaller', async ({ page }) => {
  const files = [await turnedPhoto(), await tinyImage(), await clearSticker()];
  await open(page, 'Compress', 'Choose photos', files);
  await button(page, 'Compress').last().click();
  await expect(
    page.getByText(/^2 ready: [\d.]+ kB to [\d.]+ kB$/),
  ).toBeVisible();
  await expect(page.getByTestId('copy-row').nth(1)).toContainText('no smaller');
  const [photo, sticker] = await savedFiles(page, 2);
  await expectUprightAndPrivate(photo, 'jpeg');
  expect(photo.length).toBeLessThan(files[0].buffer.length);
  expect((await pixelAt(sticker, 20, 20))[3]).toBe(0);
});

test('a compressed video keeps its sound and orientation, and loses its location', async ({
  page,
}) => {
  const clip = cameraClip();
  expect(inspectClip(clip.buffer)).toEqual({
    sound: true,
    upright: true,
    location: true,
  });
  await open(page, 'Compress', 'Choose videos', [
    { ...brokenImage, name: 'broken.mp4' },
    clip,
  ]);
  await button(page, 'Compress').last().click();
  await expect(page.getByText(/^Can't read this video/)).toBeVisible();
  const [copy] = await savedFiles(page, 1);
  expect(inspectClip(copy)).toEqual({
    sound: true,
    upright: true,
    location: false,
  });
  expect(copy.length).toBeLessThan(clip.buffer.length * 0.7);
});
