import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readUri } from '@/device/files';
import { contains } from '@/helpers/geometry';
import { unattended } from '@/helpers/job';
import { drawThumbnail } from '@/imaging/drawThumbnail';
import { exportProject } from '@/imaging/exportProject';
import { applyStillsPlan } from '@/project/applyPlan';
import { createProject } from '@/project/createProject';
import { addMark } from '@/project/edits/annotate';
import {
  moveItem,
  removeItem,
  setDirection,
  setLook,
} from '@/project/edits/arrange';
import { rotateItem, trimItem, uncropItem } from '@/project/edits/reshape';
import { setOverlap } from '@/project/edits/seams';
import { sketchFrom } from '@/project/marks/sketch';
import {
  edited,
  editsFrom,
  nth,
  SEEDED,
} from '../../../tests/support/arbitraryProjects';
import {
  exported,
  PNG,
  speckle,
  stored,
} from '../../../tests/support/pictures';

// A page 400 rows long, in two shots of 240 that share rows 160 to 240. The secret lies in those.
const SECRET = { x: 30, y: 190, width: 70, height: 24 };
const inside = (rect, x, y) => contains(rect, { x: x + 0.5, y: y + 0.5 });

const shotsWith = (ink, secret = SECRET) =>
  Promise.all(
    [0, 160].map((top) =>
      stored(130, 240, (x, y) =>
        inside(secret, x, y + top) ? ink(x, y + top) : speckle(x, y + top),
      ),
    ),
  );

const INKS = [() => [0, 0, 0], (x, y) => [255, 255 * (x % 2), y, 90]];
const twins = Promise.all(INKS.map((ink) => shotsWith(ink)));

const redact = ({ x, y, width, height }, redactMode = 'blur') =>
  addMark(
    `${x} ${y}`,
    sketchFrom(
      { type: 'redact', redactMode, color: '#000000', strokeWidth: 1 },
      [
        { x, y },
        { x: x + width, y: y + height },
      ],
    ),
  );

const lineUp = (bars = { start: 0, end: 0 }) =>
  applyStillsPlan({
    axis: 'vertical',
    bars,
    cuts: [
      { source: 0, trimStart: 0, trimEnd: 60, overlap: 0, seam: 'untouched' },
      { source: 1, trimStart: 20, trimEnd: 0, overlap: 0, seam: 'matched' },
    ],
  });

const fileOf = async (project, choices) => {
  const [uri] = await exportProject(
    project,
    { ...PNG, ...choices },
    unattended,
  );
  return Buffer.from(await readUri(uri));
};

const outputsMatch = async (pair, edits, choices = {}) => {
  const [one, other] = await Promise.all(
    pair.map(async (assets) => {
      const project = edited(createProject('photos', assets), edits);
      return Buffer.concat([
        await fileOf(project, choices),
        await drawThumbnail(project, { side: 50 }),
      ]);
    }),
  );
  return one.equals(other);
};

describe('projects that differ only under a redaction', () => {
  test('differ without it, or if it is a pixel short', async () => {
    expect(await outputsMatch(await twins, [lineUp()])).toBe(false);
    expect(
      await outputsMatch(await twins, [
        lineUp(),
        redact({ ...SECRET, width: 69 }),
      ]),
    ).toBe(false);
  });

  test.each(['blur', 'pixelate'])(
    'export the same files and thumbnails with %s, at every scale',
    async (mode) => {
      for (const scale of [1, 0.75, 0.5, 0.31]) {
        expect(
          await outputsMatch(await twins, [lineUp(), redact(SECRET, mode)], {
            scale,
          }),
        ).toBe(true);
      }
    },
  );

  const WAYS = {
    'lined up, then redacted': [lineUp(), redact(SECRET)],
    'redacted in one shot, then lined up': [redact(SECRET), lineUp()],
    'overlapped by hand, then redacted': [setOverlap(1, 80), redact(SECRET)],
    'redacted in one shot, then overlapped by hand': [
      redact(SECRET),
      setOverlap(1, 20),
      setOverlap(1, 80),
    ],
    'joined by trims alone, then redacted': [
      nth(1, trimItem, { top: 80 }),
      redact(SECRET),
    ],
  };

  test.each(Object.keys(WAYS))(
    'keep a secret in an overlap hidden: %s',
    async (way) => {
      for (const edit of [
        setLook({ spacing: 10 }),
        nth(1, moveItem, 0),
        nth(0, removeItem),
        nth(1, removeItem),
        nth(1, uncropItem),
        nth(0, trimItem, { bottom: 120 }),
        nth(0, rotateItem),
        setDirection('horizontal'),
      ]) {
        expect(await outputsMatch(await twins, [...WAYS[way], edit])).toBe(
          true,
        );
      }
    },
  );

  test('stay the same after any run of edits', async () => {
    const pair = await twins;
    const other = await stored(77, 90, speckle);
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...Object.values(WAYS).slice(0, 3)),
        fc.array(editsFrom(fc.constant(other), 100), { maxLength: 8 }),
        fc.constantFrom(1, 0.75, 0.5),
        async (start, edits, scale) => {
          expect(
            await outputsMatch(pair, [...start, ...edits], { scale }),
          ).toBe(true);
        },
      ),
      { ...SEEDED, numRuns: 60 },
    );
  });

  test('stay the same when a second redaction hides what the first took its colour from', async () => {
    const wide = { ...SECRET, width: 90 };
    const pair = await Promise.all(INKS.map((ink) => shotsWith(ink, wide)));
    expect(
      await outputsMatch(pair, [
        lineUp(),
        redact(SECRET),
        redact({ ...wide, x: 100, width: 20 }),
      ]),
    ).toBe(true);
  });
});

describe('a name in a fixed bar', () => {
  const NAME = { x: 10, y: 4, width: 50, height: 12 };
  const withName = (ink) =>
    Promise.all(
      [0, 160].map((top) =>
        stored(130, 240, (x, y) =>
          inside(NAME, x, y) ? ink(x, y) : speckle(x, y + top),
        ),
      ),
    );
  const bars = { start: 20, end: 0 };

  test('stays hidden when the bar of another shot is uncropped', async () => {
    const pair = await Promise.all(INKS.map(withName));
    expect(
      await outputsMatch(pair, [
        lineUp(bars),
        redact(NAME),
        nth(1, uncropItem),
      ]),
    ).toBe(true);
  });

  test('hidden in every shot, covers none of the page after lining up', async () => {
    const project = createProject('photos', await withName(INKS[0]));
    const image = await exported(
      edited(project, [
        redact(NAME),
        redact({ ...NAME, y: 244 }),
        lineUp(bars),
        setLook({ background: '#000000' }),
      ]),
    );
    expect(image.at(20, 170).slice(0, 3)).toEqual(
      speckle(20, 170).map((value) => value % 256),
    );
  });
});

test('a patch is opaque and stands out from the colour around it', async () => {
  const white = await stored(200, 100, () => [255, 255, 255]);
  const image = await exported(
    edited(createProject('photos', [white]), [
      redact({ x: 20, y: 20, width: 160, height: 60 }),
    ]),
  );
  expect(image.at(19, 50)).toEqual([255, 255, 255, 255]);
  for (let x = 20; x < 180; x++) {
    expect(image.at(x, 50)[0]).toBeLessThan(225);
    expect(image.at(x, 50)[3]).toBe(255);
    // Smooth, as a blur is.
    if (x > 20)
      expect(
        Math.abs(image.at(x, 50)[0] - image.at(x - 1, 50)[0]),
      ).toBeLessThan(5);
  }
});
