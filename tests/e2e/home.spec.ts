import type { Page } from '@playwright/test';
import { makePlain } from '../support/screenshots';
import {
  button,
  canvasSize,
  choose,
  expect,
  pick,
  setNumber,
  startProject,
  test,
} from './harness';

const shots = () => Promise.all([makePlain('red'), makePlain('blue')]);
const rows = (page: Page) => page.getByTestId('project-row');
const text = (name: string, content: string) => ({
  name,
  mimeType: 'image/png',
  buffer: Buffer.from(content),
});

const homeWithProject = async (page: Page) => {
  await startProject(page, await shots());
  await page.goBack();
  await expect(rows(page)).toContainText('2 images · Just now');
};

const storedCount = (page: Page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open('long-image-stitcher');
        opening.onsuccess = () => {
          const count = opening.result
            .transaction('images')
            .objectStore('images')
            .count();
          count.onsuccess = () => resolve(count.result);
        };
      }),
  );

const deleteFrom = async (page: Page, name: string) => {
  await button(page, `More for ${name}`).click();
  await button(page, 'Delete').click();
  await button(page, 'Delete project').click();
  await expect(button(page, `More for ${name}`)).toBeHidden();
};

test('renames, duplicates and deletes a project', async ({ page }) => {
  await homeWithProject(page);
  await rows(page).click({ delay: 900 });
  await button(page, 'Rename').click();
  const name = page.getByRole('textbox', { name: 'Name' });
  await name.fill('  ');
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await name.fill('x'.repeat(61));
  await expect(button(page, 'Save')).toBeDisabled();
  await name.fill('Trip');
  await button(page, 'Save').click();

  await button(page, 'More for Trip').click();
  await button(page, 'Duplicate').click();
  await expect(rows(page)).toHaveCount(2);
  await deleteFrom(page, 'Trip');
  await page.reload();
  await expect(rows(page).locator('img')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  expect(await storedCount(page)).toBe(3);

  await deleteFrom(page, 'Trip copy');
  await expect(page.getByText('No projects yet')).toBeVisible();
  await expect.poll(() => storedCount(page)).toBe(0);
});

test('names bad files and takes the rest, if there are two', async ({
  page,
}) => {
  const [red, blue] = await shots();
  await page.goto('/');
  await pick(page, 'New from photos', [red, text('empty.png', '')]);
  await expect(page.getByRole('alert')).toContainText(
    /at least 2 photos.*empty.png: The file is empty/s,
  );
  expect(await storedCount(page)).toBe(0);

  await pick(page, 'New from photos', [red, text('notes.png', 'Milk'), blue]);
  await expect(canvasSize(page)).toHaveText('384 × 1600 px');
  await expect(page.getByText(/notes.png: .* not an image/)).toBeVisible();
});

test("keeps a damaged project's images, and sweeps them once no other tab is open", async ({
  page,
  context,
}) => {
  await homeWithProject(page);
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) =>
      name.startsWith('project:'),
    );
    localStorage.setItem(key, localStorage.getItem(key).slice(0, 50));
  });
  await page.reload();
  await deleteFrom(page, 'Damaged project');
  expect(await storedCount(page)).toBe(3);

  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('No projects yet')).toBeVisible();
  expect(await storedCount(second)).toBe(3);
  await page.close();
  await second.reload();
  await expect.poll(() => storedCount(second)).toBe(0);
});

test('keeps settings, and applies the default spacing', async ({ page }) => {
  await homeWithProject(page);
  await button(page, 'Settings').click();
  await expect(page.getByText(/^Version \d/)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'HEIC' })).toBeDisabled();
  await choose(page, 'WebP');
  await setNumber(page, 'Quality in %', 70);
  await setNumber(page, 'Spacing in px', 12);
  await button(page, 'Clear cache').click();
  await expect(page.getByText('Cache cleared')).toBeVisible();
  expect(await storedCount(page)).toBe(3);

  await page.reload();
  await expect(page.getByRole('radio', { name: 'WebP' })).toBeChecked();
  await expect(page.getByLabel('Quality in %')).toHaveValue('70');
  await startProject(page, await shots());
  await expect(canvasSize(page)).toHaveText('384 × 1612 px');
});
