import { colourAt, decode, makePlain } from '../support/screenshots';
import { detailOver, secretShots } from '../support/secretShots';
import { pull, stroke } from './gestures';
import {
  button,
  canvasSize,
  choose,
  expect,
  exportImage,
  selectFirstSeam,
  setNumber,
  startProject,
  test,
} from './harness';

const tab = (page, name) => page.getByRole('tab', { name }).click();
const whites = () => Promise.all([makePlain('white'), makePlain('snow')]);

/** The box around the pixels of about this colour, as shares of the image's width. */
const boxOf = (image, colour, [left, top, width] = [0, 0, image.width]) => {
  const box = [Infinity, Infinity, -Infinity, -Infinity];
  for (let y = 0; y < image.height; y++) {
    for (let x = 0; x < image.width; x++) {
      const at = 3 * (y * image.width + x);
      if (
        colour.some(
          (value, channel) => Math.abs(image.rgb[at + channel] - value) > 40,
        )
      )
        continue;
      box.splice(
        0,
        4,
        Math.min(box[0], x),
        Math.min(box[1], y),
        Math.max(box[2], x),
        Math.max(box[3], y),
      );
    }
  }
  return box.map((edge, index) => (edge - (index % 2 ? top : left)) / width);
};

test('acceptance 8: a blurred region is unreadable in the export', async ({
  page,
}) => {
  const exports = [];
  for (const pitch of [3, 11]) {
    await startProject(page, await secretShots(pitch));
    await tab(page, 'Redact');
    await stroke(page, 384, [
      [70, 90],
      [290, 150],
    ]);
    await expect(page.getByText('Redaction', { exact: true })).toBeVisible();
    exports.push(await exportImage(page));
  }
  expect(detailOver(exports[0]).step).toBeLessThan(5);
  expect(detailOver(exports[0]).lightest).toBeLessThan(230);
  expect(exports[0].rgb.equals(exports[1].rgb)).toBe(true);
});

test('an image shows through a moving seam, but not what is redacted in it', async ({
  page,
}) => {
  const canvas = page.getByTestId('canvas');
  /** The most sharp edges in any row, above the size badge. */
  const stripes = async () => {
    const { width, height, rgb } = await decode(await canvas.screenshot());
    const edges = Array(Math.floor(0.8 * height)).fill(0);
    for (let at = 1; at < width * edges.length; at++)
      if (Math.abs(rgb[3 * at] - rgb[3 * at - 3]) > 40)
        edges[Math.floor(at / width)]++;
    return Math.max(...edges);
  };
  const coverSecret = async () => {
    await selectFirstSeam(page);
    await setNumber(page, 'Overlap in px', 715);
    await pull(page, canvas, [0, -20]);
    await expect(canvasSize(page)).toHaveText('384 × 880 px');
  };
  await startProject(page, await secretShots(5));
  await coverSecret();
  await expect.poll(stripes).toBeGreaterThan(30);
  await page.mouse.up();

  await startProject(page, await secretShots(5));
  await tab(page, 'Redact');
  await stroke(page, 384, [
    [70, 90],
    [290, 150],
  ]);
  await tab(page, 'Layout');
  await coverSecret();
  expect(await stripes()).toBeLessThan(20);
});

test('a mark can be drawn, moved, restyled, deleted and undone, and survives a restart', async ({
  page,
}) => {
  await startProject(page, await whites());
  await tab(page, 'Annotate');
  await stroke(page, 384, [
    [40, 300],
    [120, 340],
    [200, 300],
  ]);
  await choose(page, 'Rectangle');
  await stroke(page, 384, [
    [60, 60],
    [260, 160],
  ]);
  await choose(page, 'Blue');
  await setNumber(page, 'Width in px', 20);
  await stroke(page, 384, [
    [160, 110],
    [160, 160],
  ]);
  await button(page, 'Delete').click();
  await button(page, 'Undo').click();
  await page.reload();

  const image = await exportImage(page);
  expect(colourAt(image, 160, 60)).toEqual([255, 255, 255]);
  expect(colourAt(image, 160, 117)).toEqual([15, 122, 229]);
  expect(colourAt(image, 80, 320)).toEqual([229, 72, 77]);
});

test('text wraps inside the image, and lies in the export where the preview has it', async ({
  page,
}) => {
  await startProject(page, await whites());
  await tab(page, 'Annotate');
  await choose(page, 'Text');
  await stroke(page, 384, [[60, 60]]);
  await page
    .getByRole('textbox', { name: 'Text' })
    .fill('Several words that wrap\nMore');
  await button(page, 'Add').click();
  await button(page, 'Done').click();

  const RED = [229, 72, 77];
  const canvas = page.getByTestId('canvas');
  const preview = await decode(await canvas.screenshot());
  const margin = (24 * preview.width) / (await canvas.boundingBox()).width;
  const shown = boxOf(preview, RED, [
    margin,
    margin,
    preview.width - 2 * margin,
  ]);
  const saved = boxOf(await exportImage(page, ['PNG', '0.5x']), RED);
  saved.forEach((edge, index) =>
    expect(Math.abs(edge - shown[index])).toBeLessThan(0.02),
  );
  expect(saved[2]).toBeLessThan(1);
  expect(saved[3] - saved[1]).toBeGreaterThan(0.45);
});

test('a phone frame is counted in the size', async ({ page }) => {
  await startProject(page, await whites());
  await tab(page, 'Frame');
  await choose(page, 'Dark phone');
  await expect(canvasSize(page)).toHaveText('432 × 1648 px');
  expect(colourAt(await exportImage(page), 14, 900)).toEqual([22, 24, 28]);
});
