import { readFile } from 'node:fs/promises';
import { test as base, expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import { decode } from '../support/screenshots';
import type { Shot } from '../support/screenshots';

export { expect };

/** Playwright's `test`, failing on any console error or request to another origin. */
export const test = base.extend<{ faults: string[] }>({
  faults: [
    async ({ context, baseURL }, provide) => {
      const faults: string[] = [];
      context.on('console', (message) => {
        if (message.type() === 'error') faults.push(message.text());
      });
      context.on('weberror', (thrown) => faults.push(String(thrown.error())));
      await context.route(
        (url) => url.origin !== new URL(baseURL).origin,
        (route) => {
          faults.push(`Outside request: ${route.request().url()}`);
          return route.abort();
        },
      );
      // A development server would reload the page whenever a file is saved.
      await context.routeWebSocket(/\/(hot|message)$/, () => {});
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const choose = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();

/** Types into the field beside a slider, such as "Overlap in px". */
export const setNumber = async (page: Page, name: string, value: number) => {
  const field = page.getByRole('textbox', { name, exact: true });
  await field.fill(String(value));
  await field.blur();
};

/** Presses a button that opens the picker, and picks files or paths in this order. */
export const pick = async (
  page: Page,
  name: string,
  files: Shot[] | string[],
) => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, name).click(),
  ]);
  await chooser.setFiles(files);
};

export const canvasSize = (page: Page) => page.getByTestId('canvas-size');

/** Only seams in sight have a handle, so this goes by the Layout tab. */
export const selectFirstSeam = async (page: Page) => {
  await choose(page, 'Seams');
  await button(page, 'Adjust by hand').click();
};

/** From a fresh Home to the Editor. */
export const startProject = async (page: Page, files: Shot[] | string[]) => {
  await page.goto('/');
  await pick(page, 'New from photos', files);
  await expect(canvasSize(page)).toBeVisible();
};

/** Presses a button, and decodes the `count` images that the browser downloads. */
export const download = async (page: Page, name: string, count = 1) => {
  const downloads = [];
  page.on('download', (started) => downloads.push(started));
  await button(page, name).click();
  await expect.poll(() => downloads.length, { timeout: 90_000 }).toBe(count);
  return Promise.all(
    downloads.map(async (done) => {
      const file = await readFile(await done.path());
      const name = done.suggestedFilename();
      return { ...(await decode(file)), name, bytes: file.length };
    }),
  );
};

/** From the Editor: exports with the named pills chosen, and decodes the file. */
export const exportImage = async (page: Page, pills = ['PNG', '1x']) => {
  await button(page, 'Export').click();
  for (const pill of pills) await choose(page, pill);
  const [image] = await download(page, 'Save to Photos');
  return image;
};
