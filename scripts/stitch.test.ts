import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { pixelsOf, pngOf, speckle } from '../tests/support/pictures';

const folder = mkdtempSync(join(tmpdir(), 'stitch-test-'));

const stitch = (line: string) =>
  spawnSync(
    'npm',
    [
      '--prefix',
      process.cwd(),
      'run',
      '-s',
      'stitch',
      '--',
      ...line.split(' '),
    ],
    { cwd: folder, encoding: 'utf8' },
  );

beforeAll(async () => {
  const png = await pngOf(40, 60, speckle);
  writeFileSync(join(folder, 'a.png'), png);
  writeFileSync(
    join(folder, 'b.png'),
    await pngOf(40, 60, (x, y) => speckle(x, y + 45)),
  );
  writeFileSync(join(folder, 'cut.png'), png.subarray(0, png.length / 2));
  writeFileSync(join(folder, 'text.png'), 'Not an image');
});

afterAll(() => rmSync(folder, { recursive: true }));

it('joins files named from the folder that it is run in', async () => {
  const { stdout } = stitch('--overlap 15 a.png b.png -o out.png');
  expect(JSON.parse(stdout)).toMatchObject({
    width: 40,
    height: 105,
    scale: 1,
    items: 2,
  });
  const whole = await pixelsOf(await pngOf(40, 105, speckle));
  expect(
    (await pixelsOf(join(folder, 'out.png'))).rgba.equals(whole.rgba),
  ).toBe(true);
});

it('lays out across, with spacing', async () => {
  stitch('--horizontal --spacing 7 a.png b.png -o out.webp');
  expect(await pixelsOf(join(folder, 'out.webp'))).toMatchObject({
    width: 87,
    height: 60,
  });
});

it.each([
  ['a.png gone.png -o bad.png', 'gone.png'],
  ['a.png cut.png -o bad.png', 'cut.png'],
  ['a.png text.png -o bad.png', 'text.png'],
  ['a.png b.png -o bad.gif', 'bad.gif'],
  ['a.png b.png -o nowhere/bad.png', 'nowhere/bad.png'],
  ['--spacing 101 a.png b.png -o bad.png', '--spacing'],
])('refuses %s in one line and writes nothing', (line, named) => {
  const before = readdirSync(folder);
  const { status, stdout, stderr } = stitch(line);
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr).toMatch(new RegExp(`^${named}: .+\\n$`));
  expect(readdirSync(folder)).toEqual(before);
});
