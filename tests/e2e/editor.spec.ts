import {
  colourAt,
  decode,
  makePlain,
  makeScreenshots,
} from '../support/screenshots';
import { drag, middleOf, pull } from './gestures';
import {
  button,
  canvasSize,
  choose,
  expect,
  exportImage,
  pick,
  selectFirstSeam,
  setNumber,
  startProject,
  test,
} from './harness';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test('the banner lines up screenshots in one step, and the export is the page itself', async ({
  page,
}) => {
  const { whole, shots } = await makeScreenshots({ overlap: 300 });
  await startProject(page, shots);
  await button(page, 'Line up seams').click();
  await expect(canvasSize(page)).toHaveText('384 × 1800 px');
  await button(page, 'Undo').click();
  await expect(canvasSize(page)).toHaveText('384 × 2400 px');
  await button(page, 'Redo').click();
  expect((await exportImage(page)).rgb.equals(whole.rgb)).toBe(true);
});

test('screenshots picked out of order are offered in the right one', async ({
  page,
}) => {
  const { whole, shots } = await makeScreenshots({ overlap: 300 });
  await startProject(page, [shots[2], shots[0], shots[1]]);
  await button(page, 'Reorder and line up').click();
  expect((await exportImage(page)).rgb.equals(whole.rgb)).toBe(true);
});

test('a broken seam is marked after reopening, one tap goes to it, and Export says so', async ({
  page,
}) => {
  await startProject(
    page,
    (await makeScreenshots({ count: 4, overlap: 300 })).shots,
  );
  await button(page, 'Line up seams').click();
  await button(page, 'Image 3').click();
  await button(page, 'Remove').click();
  await expect(page.getByText('1 seam to check')).toBeVisible();

  await page.reload();
  await button(page, 'Show').click();
  await expect(page.getByText('Seam 2 of 2')).toBeVisible();
  await expect(button(page, 'Seam 2')).toBeInViewport();
  await button(page, 'Export').click();
  await expect(page.getByText(/1 seam/).last()).toBeVisible();
});

test('a dragged seam snaps to the match, and the whole drag is one undo step', async ({
  page,
}) => {
  await startProject(
    page,
    (await makeScreenshots({ count: 2, overlap: 250 })).shots,
  );
  await selectFirstSeam(page);
  await expect(button(page, 'Line up')).toBeVisible();
  await setNumber(page, 'Overlap in px', 200);
  await pull(page, page.getByTestId('canvas'), [0, -40]);
  await expect(field(page, 'Overlap in px')).toHaveValue('250');
  await expect(canvasSize(page)).toHaveText('384 × 1350 px');
  await expect(page.getByText('Lined up', { exact: true })).toBeVisible();
  await page.mouse.up();
  await button(page, 'Increase overlap').click();
  await expect(field(page, 'Overlap in px')).toHaveValue('251');

  await drag(page, page.getByRole('slider', { name: 'Overlap' }), [150, 0]);
  await expect(field(page, 'Overlap in px')).toHaveValue('720');
  for (const before of ['251', '250', '200']) {
    await button(page, 'Undo').click();
    await expect(field(page, 'Overlap in px')).toHaveValue(before);
  }
});

test('handles trim and crop, and rotating turns the image', async ({
  page,
}) => {
  await startProject(page, [
    await makePlain('red', 400, 800),
    await makePlain('blue', 400, 400),
  ]);
  await button(page, 'Image 1').click();
  await drag(page, page.getByTestId('handle-top'), [0, 50]);
  expect(
    Number(await field(page, 'Trim top in px').inputValue()),
  ).toBeGreaterThan(60);
  await setNumber(page, 'Trim top in px', 100);
  await choose(page, 'Crop');
  const corner = page.getByTestId('handle-bottom-right');
  const { x } = await middleOf(corner);
  await pull(page, corner, [-30, -30]);
  await expect(page.getByText(/^3\d\d × 7\d\d px/)).toBeVisible();
  await expect
    .poll(async () => (await middleOf(corner)).x)
    .toBeLessThan(x - 28);
  await page.mouse.up();
  await button(page, 'Undo').click();
  await button(page, 'Rotate').click();
  await button(page, 'Done').click();
  // 700 × 400 once turned, then scaled to the other's 400 across.
  await expect(canvasSize(page)).toHaveText('400 × 629 px');
});

test('the strip adds and reorders images', async ({ page }) => {
  await startProject(page, [
    await makePlain('red', 200, 100),
    await makePlain('blue', 200, 100),
  ]);
  await pick(page, 'Add images', [await makePlain('lime', 200, 100)]);
  await expect(canvasSize(page)).toHaveText('200 × 300 px');
  await page.waitForTimeout(500);
  await drag(page, button(page, 'Image 1'), [116, 0], 600);
  const image = await exportImage(page);
  expect([50, 150, 250].map((y) => colourAt(image, 100, y))).toEqual([
    [0, 0, 255],
    [0, 255, 0],
    [255, 0, 0],
  ]);
});

test('the preview has no hairline at a seam, at any zoom', async ({ page }) => {
  const shots = await Promise.all(
    [1001, 1333, 1777].map((width) => makePlain('navy', width, 301)),
  );
  await startProject(page, shots);
  const canvas = page.getByTestId('canvas');
  const { x, y } = await middleOf(canvas);
  await page.mouse.move(x, y);
  await page.keyboard.down('Control');
  for (const turn of [0, -37, -71, -113]) {
    await page.mouse.wheel(0, turn);
    await expect(async () => {
      const preview = await decode(await canvas.screenshot());
      const navy = Array.from(
        { length: preview.height },
        (_, row) =>
          colourAt(preview, preview.width / 2, row).join() === '0,0,128',
      );
      const stretch = navy.slice(navy.indexOf(true), navy.lastIndexOf(true));
      expect(stretch.length).toBeGreaterThan(200);
      expect(stretch).not.toContain(false);
    }).toPass({ timeout: 10_000 });
  }
});

test('the preview keeps its colours and one graphics context through resizes, and frees it', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'New from photos').waitFor();
  await page.evaluate(() => {
    const make = CanvasKit.MakeWebGLContext.bind(CanvasKit);
    window.made = [];
    CanvasKit.MakeWebGLContext = (handle) =>
      window.made[window.made.push(make(handle)) - 1];
  });
  const freed = () =>
    page.evaluate(() => window.made.map((context) => context.isDeleted()));
  const orange = await makePlain('#c86432', 400, 900);
  await pick(page, 'New from photos', [orange, orange]);
  for (const height of [700, 640]) {
    await page.setViewportSize({ width: 390, height });
    await expect(async () => {
      const preview = await decode(
        await page.getByTestId('canvas').screenshot(),
      );
      expect(colourAt(preview, preview.width / 2, 150)).toEqual([200, 100, 50]);
    }).toPass({ timeout: 10_000 });
  }
  expect(await freed()).toEqual([false]);
  await page.goBack();
  await expect.poll(freed).toEqual([true]);
});

test('a phone on its side has the controls beside the image', async ({
  page,
}) => {
  await startProject(page, (await makeScreenshots({ count: 2 })).shots);
  await page.setViewportSize({ width: 844, height: 390 });
  await choose(page, 'Border');
  const image = await page.getByTestId('canvas').boundingBox();
  const slider = await page
    .getByRole('slider', { name: 'Corners' })
    .boundingBox();
  expect(image.height).toBeGreaterThan(250);
  expect(slider.x).toBeGreaterThan(image.x + image.width);
  await expect(page.getByRole('tab', { name: 'Redact' })).toBeInViewport();
});
