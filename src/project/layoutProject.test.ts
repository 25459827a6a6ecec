import fc from 'fast-check';
import { expect, test } from 'vitest';
import { layoutProject } from '@/project/layoutProject';
import { projectSchema } from '@/project/schema';
import {
  anyEdits,
  anyNewProject,
  edited,
  SEEDED,
} from '../../tests/support/arbitraryProjects';

/** The rule as the manual states it, worked out apart from the code under test. */
const sizeByTheRule = ({ items, layout, spacing, borderWidth }) => {
  const sizes = items.map(({ width, height, rotation, crop, trim }) => {
    const [w, h] = rotation % 180 ? [height, width] : [width, height];
    const size = [
      Math.round(crop.w * w) - trim.left - trim.right,
      Math.round(crop.h * h) - trim.top - trim.bottom,
    ];
    return layout === 'vertical' ? size : size.reverse();
  });
  const narrowest = Math.min(...sizes.map(([across]) => across));
  const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);
  const length =
    sum(
      sizes.map(([across, along]) =>
        Math.max(1, Math.round((along * narrowest) / across)),
      ),
    ) +
    spacing * (items.length - 1) -
    (spacing > 0 ? 0 : sum(items.map((item) => item.overlapWithPrev)));
  const size = [narrowest + 2 * borderWidth, length + 2 * borderWidth];
  return layout === 'vertical' ? size : size.reverse();
};

test('the canvas follows the length rule after any run of edits', () => {
  fc.assert(
    fc.property(anyNewProject, anyEdits, (start, edits) => {
      const project = edited(start, edits);
      const { width, height } = layoutProject(project);
      expect([width, height]).toEqual(sizeByTheRule(project));
    }),
    SEEDED,
  );
});

test('every edited project can be stored, and shows only pixels that exist', () => {
  fc.assert(
    fc.property(anyNewProject, anyEdits, (start, edits) => {
      const project = edited(start, edits);
      expect(projectSchema.parse(JSON.parse(JSON.stringify(project)))).toEqual(
        project,
      );
      for (const { item, rect, source } of layoutProject(project).placed) {
        expect(Object.values(rect).every(Number.isInteger)).toBe(true);
        expect(Math.min(source.x, source.y)).toBeGreaterThanOrEqual(0);
        expect(source.x + source.width).toBeLessThanOrEqual(item.width);
        expect(source.y + source.height).toBeLessThanOrEqual(item.height);
      }
    }),
    SEEDED,
  );
});
