import { differenceOf, makeScreenshots } from '../support/screenshots';
import {
  button,
  choose,
  download,
  expect,
  startProject,
  test,
} from './harness';

test('each format and scale gives the size shown, and a file near the estimate', async ({
  page,
}) => {
  const { whole, shots } = await makeScreenshots();
  await startProject(page, shots);
  await button(page, 'Export').click();

  for (const [format, scale, size] of [
    ['JPEG', '0.75x', '288 × 1800 px'],
    ['WebP', '1x', '384 × 2400 px'],
    ['PNG', '0.5x', '192 × 1200 px'],
  ]) {
    await choose(page, format);
    await choose(page, scale);
    await expect(page.getByTestId('export-size')).toHaveText(size);
    const estimate = page.getByTestId('export-bytes');
    await expect(estimate).toHaveText(/^About [\d.]+ kB$/);
    const bytes = 1000 * Number((await estimate.innerText()).split(' ')[1]);

    const [image] = await download(page, 'Save to Photos');
    expect(image.format).toBe(format.toLowerCase());
    expect(`${image.width} × ${image.height} px`).toBe(size);
    expect(await differenceOf(image, whole)).toBeLessThan(8);
    expect(Math.abs(bytes / image.bytes - 1)).toBeLessThan(0.3);
  }
});

test('Share hands a named image to the browser, or downloads it where that is refused', async ({
  page,
}) => {
  await startProject(page, (await makeScreenshots({ count: 2 })).shots);
  await button(page, 'Export').click();
  // Chromium on Linux has no share sheet.
  const [image] = await download(page, 'Share');
  expect(image.name).toMatch(/^Photos.*\.png$/);

  await page.evaluate(() => {
    navigator.share = async ({ files }) => {
      window.shared = files.map(({ name, type, size }) => [name, type, size]);
    };
  });
  await button(page, 'Share').click();
  await expect
    .poll(() => page.evaluate(() => window.shared))
    .toEqual([[image.name, 'image/png', image.bytes]]);
});
