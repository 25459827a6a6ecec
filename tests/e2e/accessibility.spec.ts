import { AxeBuilder } from '@axe-core/playwright';
import { makeScreenshots } from '../support/screenshots';
import { stroke } from './gestures';
import {
  button,
  canvasSize,
  choose,
  expect,
  pick,
  startProject,
  test,
} from './harness';

/** Asks axe about what is on screen. With `SHOTS_DIR` set, it also keeps a picture to look at. */
const inspector = (page, colorScheme) => async (name) => {
  await page.waitForTimeout(500);
  if (process.env.SHOTS_DIR)
    await page.screenshot({
      path: `${process.env.SHOTS_DIR}/${colorScheme}-${name}.png`,
    });
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html }) =>
          `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
      ),
    );
  expect.soft(serious, name).toEqual([]);
};

for (const [colorScheme, width, height] of [
  ['light', 430, 932],
  ['dark', 320, 568],
]) {
  test.describe(`${colorScheme}, ${width} pt wide: axe finds nothing serious`, () => {
    test.use({ colorScheme, viewport: { width, height } });

    test('in a project', async ({ page }) => {
      const inspect = inspector(page, colorScheme);
      const tab = (name) => page.getByRole('tab', { name }).click();
      await startProject(page, (await makeScreenshots({ overlap: 300 })).shots);
      await button(page, 'Line up seams').waitFor();
      await inspect('editor');
      await choose(page, 'Border');
      await inspect('border');
      await choose(page, 'Seams');
      await button(page, 'Adjust by hand').click();
      await inspect('seam');
      await button(page, 'Image 2').click();
      await inspect('item');
      await button(page, 'Done').click();
      await tab('Annotate');
      await inspect('annotate');
      await choose(page, 'Text');
      await stroke(page, 384, [[60, 60]]);
      await inspect('text');
      await button(page, 'Close').click();
      await tab('Redact');
      await inspect('redact');
      await button(page, 'Export').click();
      await choose(page, 'JPEG');
      await inspect('export');
      await page.goto('/');
      await button(page, /^More for/).waitFor();
      await inspect('home');
      await button(page, /^More for/).click();
      await inspect('menu');
    });

    test('on the other screens', async ({ page }) => {
      const inspect = inspector(page, colorScheme);
      const { shots } = await makeScreenshots({ count: 2 });
      for (const route of [
        '',
        'settings',
        'web',
        'tools/text',
        'tools/cleanup',
        'nowhere',
        'recording',
      ]) {
        await page.goto(`/${route}`);
        await page.getByRole('heading').last().waitFor();
        await inspect(route.replace('/', '-') || 'empty');
      }
      for (const tool of ['split', 'grid', 'convert', 'compress']) {
        await page.goto(`/tools/${tool}`);
        await pick(page, /^Choose (?!videos)/, shots.slice(0, 1));
        await inspect(tool);
      }
      await page.goto('/recording');
      await pick(page, 'Choose a recording', ['assets/sample.mp4']);
      await choose(page, 'Pick frames');
      await inspect('frames');
      await choose(page, 'Auto');
      await button(page, 'Stitch').click();
      await expect(canvasSize(page)).toBeVisible();
      await inspect('stitched');
    });
  });
}
