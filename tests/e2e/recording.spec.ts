import type { Page } from '@playwright/test';
import {
  encodeClip,
  plainClip,
  screenAt,
  scrollingClip,
  stack,
  taggedToTurnLeft,
  wholePage,
  wrongRows,
} from '../support/recordedClip';
import type { Picture } from '../support/scrollingPage';
import { colourAt } from '../support/screenshots';
import {
  button,
  canvasSize,
  choose,
  expect,
  exportImage,
  pick,
  setNumber,
  test,
} from './harness';

const open = async (page: Page, clip) => {
  await page.goto('/recording');
  await pick(page, 'Choose a recording', [clip]);
};

const expectExport = async (page: Page, expected: Picture) => {
  await expect(canvasSize(page)).toHaveText(
    `${expected.width} × ${expected.height} px`,
  );
  expect(wrongRows(await exportImage(page), expected)).toBe(0);
};

const framesAt = (times: number[]) =>
  stack(times.map((seconds) => screenAt(seconds).grey));

const storedFiles = (page: Page) =>
  page.evaluate(async () => {
    const done = (request) =>
      new Promise(
        (resolve) => (request.onsuccess = () => resolve(request.result)),
      );
    let count = 0;
    for (const { name } of await indexedDB.databases()) {
      const base = await done(indexedDB.open(name));
      for (const store of base.objectStoreNames)
        count += await done(base.transaction(store).objectStore(store).count());
    }
    return count;
  });

test('Auto gives every row once, from a turned video with a variable frame rate', async ({
  page,
}) => {
  const lying = scrollingClip(
    '-vf transpose=1,mpdecimate=hi=1:lo=1:max=4 -vsync vfr',
  );
  await open(page, taggedToTurnLeft(lying));
  await button(page, 'Stitch').click();
  await expectExport(page, wholePage);
});

test('Every N s counts its frames, between the handles', async ({ page }) => {
  await open(page, scrollingClip());
  await choose(page, 'Every N s');
  await expect(button(page, 'Stitch 3 frames')).toBeVisible();
  await setNumber(page, 'Interval in s', 0.5);
  await expect(button(page, 'Stitch 6 frames')).toBeVisible();

  const start = page.getByRole('slider', { name: 'Start' });
  const from = await start.boundingBox();
  const to = await page.getByRole('slider', { name: 'End' }).boundingBox();
  await start.hover();
  await page.mouse.down();
  const second = (to.x - from.x - from.width) / 3;
  await page.mouse.move(from.x + from.width / 2 + second, from.y + 9, {
    steps: 5,
  });
  await page.mouse.up();
  await button(page, 'Stitch 4 frames').click();
  await expect(button(page, 'Line up seams')).toBeVisible();
  await expectExport(page, framesAt([1, 1.5, 2, 2.5]));
});

test('picked frames are exact, and in time order', async ({ page }) => {
  await open(page, scrollingClip());
  await choose(page, 'Pick frames');
  await expect(button(page, 'Needs at least 2 frames')).toBeDisabled();
  for (const steps of [
    ['Forward one second', 'Forward one second', 'Step forward'],
    ['Back one second'],
    ['Step back', 'Step back'],
  ]) {
    for (const step of steps) await button(page, step).click();
    await page.getByTestId('large-frame').click();
  }
  await expect(page.getByTestId('picked-mark')).toHaveCount(3);
  await button(page, 'Frame 2, at 0:01.05').click();
  await button(page, 'Remove').click();
  await button(page, 'Stitch 2 frames').click();
  await expectExport(page, framesAt([0.95, 2.05]));
});

test('a video that never scrolls offers the other modes, and keeps its colours', async ({
  page,
}) => {
  await open(page, plainClip(2, [175, 55, 102]));
  await button(page, 'Stitch').click();
  await expect(page.getByRole('alert')).toContainText('never scrolls');
  await button(page, 'Every N s').click();
  await button(page, 'Stitch 2 frames').click();
  const colour = colourAt(await exportImage(page), 32, 64);
  // What BT.709 makes of those values.
  [138, 215, 31].forEach((level, channel) =>
    expect(Math.abs(colour[channel] - level)).toBeLessThan(4),
  );
});

test('says why a video cannot be read', async ({ page }) => {
  const text = {
    name: 'notes.mp4',
    mimeType: 'video/mp4',
    buffer: Buffer.from('Not a video'),
  };
  await page.goto('/recording');
  for (const [clip, reason] of [
    [text, 'The file is damaged'],
    [plainClip(602), 'It is longer than 10 minutes.'],
    [encodeClip('-f lavfi -i sine=d=1'), 'The file has no picture.'],
    [encodeClip('-f lavfi -i color=d=1 -c:v mpeg4'), 'It is in a format'],
  ]) {
    await pick(page, 'Choose a recording', [clip]);
    await expect(page.getByRole('alert')).toContainText(
      `Can't read this video. ${reason}`,
    );
  }
});

test('Cancel leaves no files, and a second project takes what is past 200 frames', async ({
  page,
}) => {
  await open(page, plainClip(102));
  await choose(page, 'Every N s');
  await setNumber(page, 'Interval in s', 0.5);
  const stitch = button(page, 'Stitch the first 200 of 204 frames');
  await stitch.click();
  await expect
    .poll(() => storedFiles(page), { intervals: [10] })
    .toBeGreaterThan(0);
  await button(page, 'Cancel').dispatchEvent('click');
  await expect(stitch).toBeVisible();
  await expect.poll(() => storedFiles(page)).toBe(0);

  await stitch.click();
  await button(page, 'Open').click();
  await expect(canvasSize(page)).toHaveText(`64 × ${200 * 128} px`);
  await page.goBack();
  await button(page, 'Stitch the rest').click();
  await expect(canvasSize(page)).toHaveText(`64 × ${4 * 128} px`);
});

test('the sample is two taps from Home, and grows as it is stitched', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'New from recording').click();
  await button(page, 'Try a sample').click();
  await page.getByRole('img', { name: 'The long image so far' }).waitFor();
  await expect(canvasSize(page)).toHaveText(/^720 × 4\d{3} px$/);
});
