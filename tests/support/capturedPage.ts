import { execFile } from 'node:child_process';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { expect, test } from '@playwright/test';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { capturePage } from '@/toolbox/web/capturePage';
import { cutShots } from '@/toolbox/web/cutShots';
import { decode } from './screenshots';
import type { Decoded } from './screenshots';

/** Numbered lines of different colours, so that no two stretches look alike. */
export const lines = (count: number, from = 0) =>
  Array.from({ length: count }, (_, index) => {
    const line = from + index;
    return `<p style="background:hsl(${line * 47} 70% 85%)">Line ${line} of the page</p>`;
  }).join('');

const html = (body: string, style = '') => `<!doctype html>
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <link rel="icon" href="data:,">
  <style>
    body { margin: 0; font: 16px/24px sans-serif }
    p { margin: 0; padding: 8px }
    img { display: block; width: 100% }
    ${style}
  </style>${body}`;

/** Runs the app's capture loop with Chromium as the in-app browser. */
export const captureIn = async (
  page: Page,
  beforeShot = async (_count: number, _stop: AbortController) => {},
) => {
  const listeners = new Set<(message: unknown) => void>();
  await page.exposeFunction('post', (message) =>
    listeners.forEach((listener) => listener(message)),
  );
  await page.evaluate('window.ReactNativeWebView = { postMessage: post }; 0');
  const stop = new AbortController();
  const progress = [];
  let running;
  let count = 0;
  const { taken, ending } = await capturePage(
    {
      run: (script) => void (running = page.evaluate(script)),
      listen: (listener) => {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      shoot: async () => {
        await beforeShot(++count, stop);
        const png = await page.screenshot();
        const { width, height } = await sharp(png).metadata();
        return { png, width, height };
      },
    },
    {
      signal: new AbortController().signal,
      stop: stop.signal,
      onProgress: (share) => progress.push(share),
    },
  );
  await running;
  const plan = cutShots(taken);
  const seams = plan.cuts.slice(1).map(({ seam }) => seam);
  return { taken, ending, plan, seams, progress };
};

/** The long image, by the app's own layout and export. */
export const exportCapture = async ({ taken, plan }, folder: string) => {
  await mkdir(folder, { recursive: true });
  await writeFile(`${folder}/plan.json`, JSON.stringify(plan));
  for (const [index, { shot }] of taken.entries())
    await writeFile(`${folder}/${index}.png`, shot.png);
  await promisify(execFile)('node', [
    'scripts/headless/run.mjs',
    'tests/support/exportShots.ts',
    folder,
  ]);
  return decode(await readFile(`${folder}/long.png`));
};

/** The rows of `actual` that differ from `expected`, which it should show from row `from`. */
export const differingRows = (actual: Decoded, expected: Decoded, from = 0) => {
  const rowOf = ({ rgb, width }: Decoded, y: number) =>
    rgb.subarray(y * width * 3, (y + 1) * width * 3);
  return Array.from({ length: actual.height }, (_, y) => y).filter(
    (y) => !rowOf(actual, y).equals(rowOf(expected, y + from)),
  );
};

export const open = async (page, body: string, style = '') => {
  await page.route('**/page', (route) =>
    route.fulfill({ contentType: 'text/html', body: html(body, style) }),
  );
  await page.goto('/page', { waitUntil: 'domcontentloaded' });
};

/** The export must be Chromium's full-page screenshot from row `from`, once `flatten` is applied. */
export const expectWholePage = async (
  page,
  capture,
  { flatten = '', from = 0 } = {},
) => {
  expect(capture.ending).toBe('complete');
  expect(new Set(capture.seams)).toEqual(new Set(['matched']));
  if (flatten) await page.addStyleTag({ content: flatten });
  const whole = await decode(await page.screenshot({ fullPage: true }));
  const long = await exportCapture(capture, test.info().outputPath('shots'));
  expect([long.width, long.height]).toEqual([whole.width, whole.height - from]);
  expect(differingRows(long, whole, from)).toEqual([]);
};
