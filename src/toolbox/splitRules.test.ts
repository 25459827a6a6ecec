import fc from 'fast-check';
import { expect, test } from 'vitest';
import { centredCrop } from '@/toolbox/centredCrop';
import { splitProblem } from '@/toolbox/describePieces';
import {
  cutsByCount,
  cutsByHeight,
  landGuide,
  mostPieces,
  piecesOf,
} from '@/toolbox/splitRules';

const heightsOf = (height, cuts) =>
  piecesOf({ width: 10, height }, cuts).map((piece) => piece.height);

test('the last piece takes the remainder of a count, and the rest of a height', () => {
  expect(heightsOf(1003, cutsByCount(1003, 4))).toEqual([250, 250, 250, 253]);
  expect(heightsOf(1003, cutsByHeight(1003, 500))).toEqual([500, 500, 3]);
  expect(heightsOf(1000, cutsByHeight(1000, 500))).toEqual([500, 500]);
});

test('no dragging brings guides within 50 px of each other or of an edge', () => {
  const drags = fc.array(
    fc.tuple(fc.nat(), fc.double({ min: -1e4, max: 1e4, noNaN: true })),
  );
  fc.assert(
    fc.property(fc.integer({ min: 100, max: 5000 }), drags, (height, moves) => {
      const homes = cutsByCount(height, mostPieces(height));
      const cuts = [...homes];
      for (const [which, row] of moves) {
        const index = which % cuts.length;
        cuts[index] = landGuide({ cuts, height }, index, {
          row,
          home: homes[index],
          reach: 20,
        }).row;
      }
      return (
        cuts.every(Number.isInteger) &&
        heightsOf(height, cuts).every((each) => each >= 50)
      );
    }),
    { seed: 1 },
  );
});

test.each([
  [410, 400, true],
  [430, 430, false],
  [900, 750, true],
  [-5, 50, true],
])('a guide dragged to %i lands on %i', (row, landed, snapped) =>
  expect(
    landGuide({ cuts: [400, 800], height: 1200 }, 0, {
      row,
      home: 400,
      reach: 20,
    }),
  ).toEqual({ row: landed, snapped }),
);

test('pieces that would have to be scaled are refused', () => {
  const halves = (width, height) =>
    piecesOf(
      { width, height },
      cutsByCount(height, mostPieces(height) > 1 ? 2 : 1),
    );
  expect(splitProblem(halves(1000, 40_000), 'png')).toBeNull();
  expect(splitProblem(halves(1000, 40_000), 'webp')).toMatch(/shorter/);
  expect(splitProblem(halves(21_000, 400), 'png')).toMatch(/too wide/);
  expect(splitProblem(halves(1000, 99), 'png')).toMatch(/too short/);
});

test.each([
  [4000, 3000, '1:1', { x: 500, y: 0, width: 3000, height: 3000 }],
  [900, 5000, '3:4', { x: 0, y: 1900, width: 900, height: 1200 }],
  [1080, 1920, '9:16', { x: 0, y: 0, width: 1080, height: 1920 }],
  [1, 1, '9:16', { x: 0, y: 0, width: 1, height: 1 }],
] as const)('the centred crop of %i × %i at %s', (width, height, ratio, crop) =>
  expect(centredCrop({ width, height }, ratio)).toEqual(crop),
);
