import { describe, expect, test } from 'vitest';
import { applyStillsPlan } from '@/project/applyPlan';
import { createProject } from '@/project/createProject';
import { addMark, moveMark, placeMark } from '@/project/edits/annotate';
import {
  moveItem,
  removeItem,
  setDirection,
  setLook,
} from '@/project/edits/arrange';
import {
  cropItem,
  rotateItem,
  trimItem,
  uncropItem,
} from '@/project/edits/reshape';
import { setOverlap } from '@/project/edits/seams';
import { layoutProject } from '@/project/layoutProject';
import { sketchFrom } from '@/project/marks/sketch';
import { edited, nth } from '../../../tests/support/arbitraryProjects';
import { exported, stored } from '../../../tests/support/pictures';

const pen = (type, strokeWidth = 16) => ({
  type,
  strokeWidth,
  color: '#0000ff',
  redactMode: null,
});

const count = ({ rgba }, wanted) => {
  let found = 0;
  for (let at = 0; at < rgba.length; at += 4)
    if (wanted(rgba[at], rgba[at + 1], rgba[at + 2])) found++;
  return found;
};
const isRed = (red, green) => red > 200 && green < 60;
const isBlue = (red, _green, blue) => blue > 200 && red < 60;

// A red line on the second shot, and a blue stroke that hides it exactly while it stays on it.
const marked = async () => {
  const white = () => [255, 255, 255];
  const line = (x, y) =>
    x >= 40 && x < 100 && y >= 58 && y < 62 ? [255, 0, 0] : white();
  const project = createProject('photos', [
    await stored(200, 200, white),
    await stored(200, 200, line),
  ]);
  return addMark(
    'mark',
    sketchFrom(pen('doodle'), [
      { x: 40, y: 260 },
      { x: 100, y: 260 },
    ]),
  )(project);
};

describe('a mark stays on its content', () => {
  const lineUp = (at) =>
    applyStillsPlan({
      axis: 'vertical',
      bars: { start: 0, end: 0 },
      cuts: [
        {
          source: 0,
          trimStart: 0,
          trimEnd: 100 - at,
          overlap: 0,
          seam: 'untouched',
        },
        { source: 1, trimStart: at, trimEnd: 0, overlap: 0, seam: 'matched' },
      ],
    });

  test.each([
    ['overlap', [setOverlap(1, 70)]],
    [
      'spacing, border and frame',
      [setLook({ spacing: 33, borderWidth: 21, frameStyle: 'light' })],
    ],
    ['order', [nth(1, moveItem, 0)]],
    ['direction', [setDirection('horizontal')]],
    ['crop', [nth(1, cropItem, { x: 20, y: 30, width: 150, height: 150 })]],
    ['the breadth', [nth(0, trimItem, { left: 90 })]],
    ['rotation', [nth(1, rotateItem)]],
    [
      'three rotations',
      [nth(1, rotateItem), nth(1, rotateItem), nth(1, rotateItem)],
    ],
    ['removing the other', [nth(0, removeItem)]],
    [
      'trimming it away and back',
      [nth(1, trimItem, { top: 150 }), nth(1, uncropItem)],
    ],
    ['lining up', [lineUp(10)]],
  ])('through a change of %s', async (_name, edits) => {
    const project = edited(await marked(), edits);
    expect(
      count(await exported({ ...project, annotations: [] }), isRed),
    ).toBeGreaterThan(20);
    for (const scale of [1, 0.5]) {
      const image = await exported(project, { scale });
      expect(count(image, isRed)).toBe(0);
      expect(count(image, isBlue)).toBeGreaterThan(30);
    }
  });

  test('passes to the neighbour that shows its content after lining up', async () => {
    const project = edited(await marked(), [
      lineUp(95),
      setLook({ spacing: 50 }),
    ]);
    expect(project.annotations[0]).toMatchObject({
      itemId: project.items[0].id,
      hidden: false,
      geometry: { rect: { y: 160 } },
    });
  });

  test('does not land on other content when its own is cut away or removed', async () => {
    for (const edit of [nth(1, trimItem, { top: 150 }), nth(1, removeItem)]) {
      expect(
        count(await exported(edited(await marked(), [edit])), isBlue),
      ).toBe(0);
    }
  });
});

test('each shape is drawn where it was dragged, and can be moved and resized', async () => {
  const blank = createProject('photos', [
    await stored(200, 200, () => [255, 255, 255]),
  ]);
  const drawn = (type, ...edits) =>
    exported(
      edited(blank, [
        addMark(
          'm',
          sketchFrom(pen(type, 6), [
            { x: 40, y: 40 },
            { x: 160, y: 120 },
          ]),
        ),
        ...edits,
      ]),
    );
  const inked = (image, points) =>
    points.map(([x, y]) => image.at(x, y)[0] < 200);
  const corner = [40, 40];
  const middle = [100, 80];
  const topEdge = [100, 40];

  expect(inked(await drawn('rect'), [corner, middle, topEdge])).toEqual([
    true,
    false,
    true,
  ]);
  expect(inked(await drawn('circle'), [corner, middle, topEdge])).toEqual([
    false,
    false,
    true,
  ]);
  expect(
    inked(await drawn('arrow'), [corner, middle, topEdge, [140, 119]]),
  ).toEqual([true, true, false, true]);
  expect((await drawn('highlight')).at(...middle)).toEqual([
    158, 158, 255, 255,
  ]);
  expect(
    inked(await drawn('rect', moveMark('m', { x: 0, y: 40 })), [
      topEdge,
      middle,
    ]),
  ).toEqual([false, true]);
  expect(
    inked(
      await drawn(
        'rect',
        placeMark('m', { x: 40, y: 40, width: 60, height: 80 }),
      ),
      [[160, 80], middle],
    ),
  ).toEqual([false, true]);
});

test('a doodle is stored with few of its points', () => {
  const path = Array.from({ length: 1000 }, (_, step) => ({
    x: step,
    y: 80 * Math.sin(step / 80),
  }));
  expect(
    sketchFrom(pen('doodle', 10), path).geometry.points.length,
  ).toBeLessThan(50);
});

test.each([
  ['light', [244, 245, 247, 255]],
  ['dark', [22, 24, 28, 255]],
])(
  'a %s phone frame goes around the border, and is counted in the size',
  async (frameStyle, shell) => {
    const project = edited(
      createProject('photos', [await stored(500, 900, () => [255, 0, 0])]),
      [setLook({ frameStyle, borderWidth: 10, borderColor: '#0000ff' })],
    );
    const image = await exported(project);
    expect(layoutProject(project)).toMatchObject({ width: 580, height: 980 });
    expect([image.width, image.height]).toEqual([580, 980]);
    expect([20, 35, 45].map((x) => image.at(x, 700))).toEqual([
      shell,
      [0, 0, 255, 255],
      [255, 0, 0, 255],
    ]);
    expect(image.at(2, 2)[3]).toBe(0);
  },
);
