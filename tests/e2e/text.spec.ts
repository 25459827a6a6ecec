import { readFile } from 'node:fs/promises';
import { makePlain } from '../support/screenshots';
import { accuracyOf, makePagePhoto, makeTextChat } from '../support/textChat';
import { button, expect, pick, test } from './harness';

const field = (page) => page.getByRole('textbox', { name: 'Recognised text' });

const read = async (page, file, source = 'Library') => {
  await page.goto('/tools/text');
  await pick(page, source, [file]);
  return field(page).inputValue({ timeout: 100_000 });
};

for (const theme of ['light', 'dark'] as const)
  test(`reads a 10,000 px ${theme} chat with no line lost or doubled`, async ({
    page,
  }) => {
    const { file, lines } = await makeTextChat({ theme });
    const text = await read(page, file);
    const accuracy = accuracyOf(text, lines.join('\n'));
    console.log(
      `${theme}: ${accuracy.toFixed(4)} of ${text.length} characters`,
    );
    expect(accuracy).toBeGreaterThanOrEqual(0.98);
    expect(text.split('\n')).toHaveLength(lines.length);
    const misplaced = text
      .split('\n')
      .filter((line, index) => accuracyOf(line, lines[index]) < 0.8);
    expect(misplaced).toEqual([]);
  });

test('reads a photo of a page, and copies and shares the edited text', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const { file, lines } = await makePagePhoto();
  const text = await read(page, file, 'Camera');
  expect(accuracyOf(text, lines.join('\n'))).toBeGreaterThanOrEqual(0.98);

  await field(page).fill('Café at 5');
  await button(page, 'Library').click();
  await expect(button(page, 'Discard')).toBeVisible();
  await button(page, 'Copy').click();
  await expect(button(page, 'Copied')).toBeVisible();
  await expect(button(page, 'Discard')).toBeHidden();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'Café at 5',
  );

  await page.evaluate(() => (navigator.share = undefined));
  const downloading = page.waitForEvent('download');
  await button(page, 'Share').click();
  expect(await readFile(await (await downloading).path(), 'utf8')).toBe(
    'Café at 5',
  );
});

test('names a bad file, stops on Cancel, and says when there is no text', async ({
  page,
}) => {
  await page.goto('/tools/text');
  const buffer = Buffer.from('not an image');
  await pick(page, 'Library', [
    { name: 'notes.png', mimeType: 'image/png', buffer },
  ]);
  await expect(page.getByRole('alert')).toContainText('notes.png');

  await pick(page, 'Library', [(await makeTextChat({ height: 5000 })).file]);
  await expect(page.locator('iframe')).toHaveCount(1);
  await button(page, 'Cancel').click();
  await expect(page.locator('iframe')).toHaveCount(0);
  await expect(field(page)).toBeHidden();

  await pick(page, 'Library', [await makePlain('#3388cc')]);
  await expect(page.getByText('No text found')).toBeVisible();
});
