import fc from 'fast-check';
import { expect, test } from 'vitest';
import { intersect } from '@/helpers/geometry';
import { applyEdit } from '@/project/applyEdit';
import { createProject } from '@/project/createProject';
import { addMark, moveMark } from '@/project/edits/annotate';
import { setLook } from '@/project/edits/arrange';
import { trimAll } from '@/project/edits/reshape';
import { setOverlap } from '@/project/edits/seams';
import { layoutProject } from '@/project/layoutProject';
import { draftIn } from '@/project/marks/draftIn';
import { patchesOf } from '@/project/marks/patchesOf';
import { sketchFrom } from '@/project/marks/sketch';
import { edited, SEEDED } from '../../../tests/support/arbitraryProjects';

const ITEMS = 10;
const whole = (min, max) => fc.integer({ min, max });
const PEN = { type: 'redact', redactMode: 'blur', strokeWidth: 1 };

const redact = ([y, height], id) =>
  addMark(
    `${id}`,
    sketchFrom(PEN, [
      { x: 10, y },
      { x: 60, y: y + height },
    ]),
  );
const anySeam = fc
  .tuple(whole(1, ITEMS - 1), whole(0, 200), fc.boolean())
  .map(([index, by, matched]) => setOverlap(index, by, matched ? by : null));
const anyDrag = fc.oneof(
  { weight: 3, arbitrary: anySeam },
  whole(0, 100).map((spacing) => setLook({ spacing })),
  whole(0, 40).map((borderWidth) => setLook({ borderWidth })),
  whole(-900, 900).map((y) => moveMark('0', { x: 0, y })),
);

test('a draft has every patch in sight that the finished edit would have', () => {
  const fresh = createProject(
    'photos',
    Array.from({ length: ITEMS }, (_, index) => ({
      assetPath: `${index}.png`,
      width: 100,
      height: 240,
    })),
  );
  let leftOut = 0;
  fc.assert(
    fc.property(
      whole(0, 80),
      fc.array(anySeam, { maxLength: 12 }),
      fc.array(fc.tuple(whole(0, 1500), whole(5, 400)), { minLength: 3 }),
      anyDrag,
      whole(0, 1500),
      (top, seams, spans, drag, y) => {
        const before = edited(fresh, [
          trimAll({ top, right: 0, bottom: 0, left: 0 }),
          ...seams,
          ...spans.map(redact),
        ]);
        const area = { x: 0, y, width: 200, height: 200 };
        const inSight = (project) =>
          layoutProject(project)
            .placed.filter(({ rect }) => intersect(rect, area))
            .map(({ item }) => patchesOf(project).get(item.assetPath));
        const draft = draftIn(area, before, drag(before));
        expect(inSight(draft)).toEqual(inSight(applyEdit(before, drag)));
        leftOut += before.annotations.length - draft.annotations.length;
      },
    ),
    { ...SEEDED, numRuns: 100 },
  );
  expect(leftOut).toBeGreaterThan(100);
});
