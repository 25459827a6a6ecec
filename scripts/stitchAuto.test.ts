import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { makePage, type Picture } from '../tests/support/scrollingPage';
import { drawScreen, layoutOf } from '../tests/support/scrollingPageScreen';
import {
  scrollThrough,
  transposed,
} from '../tests/support/scrollingPageSources';

const folder = mkdtempSync(join(tmpdir(), 'stitch-auto-test-'));
const END = 600;
const RATE = 30;
const page = makePage('article', 4, 1100);
const { height, top, bottom } = layoutOf(page);
const screenAt = (scroll: number) => drawScreen(page, scroll, 0, []);

const stitch = (options: string, inputs: string[], output: string) =>
  spawnSync(
    'npm',
    [
      ...`run -s stitch -- ${options}`.split(' '),
      ...inputs.map((name) => join(folder, name)),
      ...['-o', join(folder, output)],
    ],
    { encoding: 'utf8' },
  );

const writeVideo = (name: string, scrollAt: (seconds: number) => number) =>
  execFileSync(
    'ffmpeg',
    [
      ...`-v error -f rawvideo -pix_fmt gray -s ${page.width}x${height} -r ${RATE} -i - -crf 12 -pix_fmt yuv420p`.split(
        ' ',
      ),
      join(folder, name),
    ],
    {
      input: Buffer.concat(
        Array.from(
          { length: 2.5 * RATE },
          (_, frame) => screenAt(scrollAt(frame / RATE)).grey,
        ),
      ),
    },
  );

const read = async (name: string): Promise<Picture> => {
  const { data, info } = await sharp(join(folder, name))
    .extractChannel('green')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, grey: data };
};

/** How far the worst pixel between the bars is from the page's. */
const worstError = ({ width, grey }: Picture) =>
  grey
    .subarray(top * width, -bottom * width)
    .reduce(
      (worst, own, i) => Math.max(worst, Math.abs(own - page.grey[i])),
      0,
    );

beforeAll(() => {
  writeVideo(
    'scroll.mp4',
    scrollThrough([
      [0.3, 0],
      [2, END],
    ]),
  );
  writeVideo('still.mp4', () => 0);
});

afterAll(() => rmSync(folder, { recursive: true }));

it('finds the order, the direction and the seams of screenshots', async () => {
  const inputs = [];
  for (const scroll of [290, 0, END]) {
    const { grey, ...size } = transposed(screenAt(scroll));
    await sharp(grey, { raw: { ...size, channels: 1 } }).toFile(
      join(folder, `${scroll}.png`),
    );
    inputs.push(`${scroll}.png`);
  }
  expect(
    JSON.parse(stitch('--auto', inputs, 'shots.png').stdout),
  ).toMatchObject({
    width: END + height,
    doubtfulSeams: 0,
    framesRead: 0,
  });
  expect(worstError(transposed(await read('shots.png')))).toBe(0);
});

it('follows a recording', async () => {
  const report = JSON.parse(
    stitch('--auto', ['scroll.mp4'], 'page.png').stdout,
  );
  expect(report).toMatchObject({ height: END + height, doubtfulSeams: 0 });
  expect(report.framesRead).toBeLessThan(20);
  // A row out of place would be off by the ink's 220.
  expect(worstError(await read('page.png'))).toBeLessThan(60);
});

it('takes a frame every second', () => {
  expect(
    JSON.parse(stitch('--every 1', ['scroll.mp4'], 'frames.png').stdout),
  ).toMatchObject({
    height: 3 * height,
    items: 3,
    framesRead: 3,
  });
});

it.each([
  ['--auto', 'never scrolls'],
  ['--every 9', 'from 0.5 to 5'],
])('refuses %s on a still video', (options, reason) => {
  const { status, stderr } = stitch(options, ['still.mp4'], 'none.png');
  expect(status).toBe(1);
  expect(stderr).toContain(reason);
  expect(existsSync(join(folder, 'none.png'))).toBe(false);
});
