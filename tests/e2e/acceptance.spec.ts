import {
  colourAt,
  decode,
  differenceOf,
  makePlain,
  makeScreenshots,
} from '../support/screenshots';
import {
  button,
  canvasSize,
  choose,
  download,
  expect,
  exportImage,
  selectFirstSeam,
  setNumber,
  startProject,
  test,
} from './harness';

/** The pure colours met on the way down the middle of the preview. */
const previewColours = async (page) => {
  const preview = await decode(await page.getByTestId('canvas').screenshot());
  const names = { '255,0,0': 'red', '0,255,0': 'lime', '0,0,255': 'blue' };
  const column = Array.from(
    { length: preview.height },
    (_, y) => names[colourAt(preview, preview.width / 2, y).join()],
  );
  return [...new Set(column.filter(Boolean))];
};

test('acceptance 1: a fresh install shows no projects and the three New buttons', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByText('No projects yet')).toBeVisible();
  for (const source of ['photos', 'recording', 'web page'])
    await expect(button(page, `New from ${source}`)).toBeVisible();
});

test('acceptance 2: the preview is in pick order, and the project is on Home', async ({
  page,
}) => {
  const colours = ['red', 'blue', 'lime'];
  await startProject(
    page,
    await Promise.all(colours.map((colour) => makePlain(colour, 600, 160))),
  );
  await choose(page, 'Vertical');
  await expect(canvasSize(page)).toHaveText('600 × 480 px');
  await expect.poll(() => previewColours(page)).toEqual(colours);

  await page.goBack();
  await expect(page.getByText('3 images')).toBeVisible();
});

test('acceptance 3: an overlap of 120 px shortens the canvas by exactly 120 px', async ({
  page,
}) => {
  const { whole, shots } = await makeScreenshots({ count: 2, overlap: 120 });
  await startProject(page, shots);
  await expect(canvasSize(page)).toHaveText('384 × 1600 px');
  await selectFirstSeam(page);
  await setNumber(page, 'Overlap in px', 120);
  await expect(canvasSize(page)).toHaveText('384 × 1480 px');

  const image = await exportImage(page);
  expect(image.height).toBe(1480);
  expect(await differenceOf(image, whole)).toBe(0);
});

test('acceptance 4: spacing disables the overlap', async ({ page }) => {
  const { shots } = await makeScreenshots({ count: 2, height: 300 });
  await startProject(page, shots);
  await selectFirstSeam(page);
  await setNumber(page, 'Overlap in px', 120);
  await button(page, 'Done').click();
  await choose(page, 'Spacing');
  await setNumber(page, 'Spacing in px', 10);
  await expect(canvasSize(page)).toHaveText('384 × 610 px');
  await selectFirstSeam(page);
  await expect(page.getByRole('slider', { name: 'Overlap' })).toBeDisabled();

  const image = await exportImage(page);
  expect(image.height).toBe(610);
  expect(colourAt(image, 0, 305)).toEqual([255, 255, 255]);
});

test('acceptance 5: the border is kept after a force-quit', async ({
  page,
  context,
}) => {
  await startProject(page, (await makeScreenshots({ count: 2 })).shots);
  await choose(page, 'Border');
  await setNumber(page, 'Width in px', 12);
  await expect(canvasSize(page)).toHaveText('408 × 1624 px');
  await page.close();

  const again = await context.newPage();
  await again.goto('/');
  await again.getByText('2 images').click();
  await expect(canvasSize(again)).toHaveText('408 × 1624 px');
  expect(colourAt(await exportImage(again), 11, 800)).toEqual([17, 17, 17]);
});

test('acceptance 6: a 1x PNG is saved at the size shown', async ({ page }) => {
  const { whole, shots } = await makeScreenshots();
  await startProject(page, shots);
  const image = await exportImage(page);
  expect(image).toMatchObject({ format: 'png', width: 384, height: 2400 });
  await expect(page.getByTestId('export-size')).toHaveText('384 × 2400 px');
  expect(await differenceOf(image, whole)).toBe(0);
});

test('acceptance 7: an oversize project is reduced to fit, and exports', async ({
  page,
}) => {
  const { whole, shots } = await makeScreenshots({
    count: 5,
    width: 256,
    height: 5000,
  });
  await startProject(page, shots);
  await button(page, 'Export').click();
  await expect(page.getByText('Reduced to fit')).toBeVisible();
  await expect(page.getByTestId('export-size')).toHaveText('205 × 20000 px');

  const [image] = await download(page, 'Save to Photos');
  expect(image).toMatchObject({ width: 205, height: 20_000 });
  expect(await differenceOf(image, whole)).toBeLessThan(6);

  const parts = await download(page, 'Save as 2 full-size parts', 2);
  expect(Buffer.concat(parts.map(({ rgb }) => rgb)).equals(whole.rgb)).toBe(
    true,
  );
});
