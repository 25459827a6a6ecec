import { describe, expect, test } from 'vitest';
import { onAxis } from '@/helpers/geometry';
import { projectFromCuts } from '@/project/applyPlan';
import { createProject } from '@/project/createProject';
import {
  addItems,
  moveItem,
  removeItem,
  setDirection,
  setLook,
} from '@/project/edits/arrange';
import {
  cropItem,
  dropBars,
  rotateItem,
  trimAll,
  trimItem,
  uncropItem,
} from '@/project/edits/reshape';
import { matchSeam, setOverlap } from '@/project/edits/seams';
import { SEAM_SIDES } from '@/project/itemGeometry';
import { layoutProject } from '@/project/layoutProject';
import { edited } from '../../tests/support/arbitraryProjects';

describe.each(['vertical', 'horizontal'])('%s', (axis) => {
  const { start, end } = SEAM_SIDES[axis];
  const asset = (width) => ({
    assetPath: 'a.png',
    ...onAxis({ x: 0, y: 0, width, height: 2000 }, axis),
  });
  const cut = (trimStart, trimEnd, seam = 'matched') => ({
    trimStart,
    trimEnd,
    overlap: 0,
    seam,
  });
  // Three screens, each 1,201 rows below the last.
  const lined = projectFromCuts(
    'photos',
    [asset(1000), asset(1000), asset(1000)],
    {
      axis,
      cuts: [cut(0, 500, 'untouched'), cut(299, 500), cut(299, 0)],
      bars: { start: 150, end: 120 },
    },
  );
  const [a, b, c] = lined.items.map(({ id }) => id);
  const seams = (project) => project.items.slice(1).map(({ seam }) => seam);

  /** How far each whole source lies below the one before, in source pixels. */
  const shifts = (project) => {
    const tops = layoutProject(project).placed.map(
      ({ rect, kept, scale }) =>
        onAxis(rect, axis).y / scale - onAxis(kept, axis).y,
    );
    return tops.slice(1).map((top, index) => top - tops[index]);
  };

  test.each([
    ['nothing', []],
    ['a trim within the overlap', [trimItem(b, { [start]: 340 })]],
    ['a trim given back', [trimItem(a, { [end]: 10 })]],
    [
      'trims given back past the 90% cap',
      [uncropItem(b), trimItem(a, { [start]: 1150 })],
    ],
    [
      'a crop',
      [cropItem(c, onAxis({ x: 0, y: 20, width: 1000, height: 1500 }, axis))],
    ],
    [
      'a border and spacing that is taken away',
      [
        setLook({ spacing: 9, borderWidth: 5 }),
        trimItem(b, { [start]: 200 }),
        setLook({ spacing: 0 }),
      ],
    ],
    ['dropping the bars', [dropBars(true)]],
    [
      'the same trim on all',
      [trimAll({ top: 150, right: 150, bottom: 150, left: 150 })],
    ],
    [
      'a narrow image that comes and goes',
      [
        trimItem(b, { [start]: 298 }),
        addItems([asset(333)]),
        (project) => removeItem(project.items[3].id)(project),
      ],
    ],
  ])('seams stay lined up through %s', (_name, edits) => {
    const project = edited(lined, edits);
    expect(shifts(project)).toEqual([1201, 1201]);
    expect(seams(project)).toEqual(['matched', 'matched']);
  });

  test('overlaps shrink with the common breadth', () => {
    const halved = addItems([asset(500)])(lined);
    expect(halved.items.map((item) => item.overlapWithPrev)).toEqual([
      0, 32, 32, 0,
    ]);
  });

  test.each([
    [
      'a trim that cuts content',
      trimItem(b, { [start]: 600 }),
      ['doubtful', 'matched'],
    ],
    ['removing the middle', removeItem(b), ['doubtful']],
    ['removing the first', removeItem(a), ['matched']],
    ['reordering', moveItem(c, 0), ['doubtful', 'matched']],
    ['rotating', rotateItem(c), ['matched', 'doubtful']],
    [
      'turning the layout',
      setDirection(axis === 'vertical' ? 'horizontal' : 'vertical'),
      ['doubtful', 'doubtful'],
    ],
  ])('%s marks only the seams that it breaks', (_name, edit, expected) => {
    const project = edit(lined);
    expect(seams(project)).toEqual(expected);
    for (const item of project.items.filter(({ seam }) => seam !== 'matched'))
      expect(item.overlapWithPrev).toBe(0);
  });

  test('photos that were never lined up are neither marked nor overlapped by edits', () => {
    const photos = createProject('photos', [asset(900), asset(800)], {
      layout: axis,
    });
    const { id } = photos.items[1];
    const project = edited(photos, [
      trimItem(id, { [start]: 80 }),
      uncropItem(id),
      rotateItem(id),
      moveItem(id, 0),
    ]);
    expect(project.items[1]).toMatchObject({
      seam: 'untouched',
      overlapWithPrev: 0,
    });
  });

  test('the switch drops each bar once and gives it back', () => {
    const length = (project) =>
      onAxis(layoutProject(project).body, axis).height;
    const dropped = edited(lined, [dropBars(true), dropBars(true)]);
    expect(length(lined) - length(dropped)).toBe(270);
    expect(dropBars(false)(dropped)).toEqual(lined);
    expect(removeItem(a)(lined).bars).toBeNull();
  });

  test('one seam is matched again without moving the others, even past their cuts', () => {
    const broken = edited(lined, [setOverlap(2, 400)]);
    expect(seams(broken)).toEqual(['matched', 'manual']);
    for (const cuts of [
      [cut(0, 300), cut(499, 0)],
      [cut(0, 799), cut(0, 0)],
    ]) {
      const project = matchSeam(2, { shift: 1201, cuts })(broken);
      expect(shifts(project)).toEqual([1201, 1201]);
      expect(seams(project)).toEqual(['matched', 'matched']);
    }
  });

  test('four quarter turns keep the same content', () => {
    const cropped = cropItem(b, { x: 11, y: 37, width: 901, height: 903 })(
      lined,
    );
    const source = (project) => layoutProject(project).placed[1].source;
    let project = cropped;
    for (let turns = 0; turns < 4; turns++) {
      project = rotateItem(b)(project);
      expect(source(project)).toEqual(source(cropped));
    }
  });
});
