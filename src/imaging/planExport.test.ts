import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createProject } from '@/project/createProject';
import { layoutProject } from '@/project/layoutProject';
import { planExport } from './planExport';

const plan = (width: number, height: number, choices = {}) =>
  planExport(
    layoutProject(createProject('photos', [{ assetPath: 'a', width, height }])),
    { format: 'png', quality: 90, scale: 1, parts: false, ...choices },
  );

it('reduces only past a limit', () => {
  expect(plan(3000, 20_000)).toMatchObject({
    scale: 1,
    reduced: false,
    partCount: 1,
  });
  expect(plan(1000, 40_000)).toMatchObject({
    size: { width: 500, height: 20_000 },
    reduced: true,
    partCount: 2,
  });
  expect(plan(1000, 40_000, { scale: 0.5 }).reduced).toBe(false);
  expect(plan(1000, 20_000, { format: 'webp' })).toMatchObject({
    size: { height: 16_383 },
    partCount: 2,
  });
});

it('offers no parts that would be too broad', () => {
  expect(plan(21_000, 9000)).toMatchObject({ reduced: true, partCount: 1 });
});

it('finds the largest size within the limits', () => {
  const side = fc.integer({ min: 1, max: 60_000 });
  fc.assert(
    fc.property(side, side, (across, down) => {
      const { size, reduced } = plan(across, down);
      const long = Math.max(size.width, size.height);
      expect(long).toBeLessThanOrEqual(20_000);
      expect(size.width * size.height).toBeLessThanOrEqual(60e6);
      expect(
        !reduced || long === 20_000 || size.width * size.height > 59.9e6,
      ).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
