import type { Rect } from '@/helpers/geometry';

type Round = (value: number) => number;

/** Less than this is the error of arithmetic, not a part of a pixel. */
const SLACK = 1e-6;

const down: Round = (value) => Math.floor(value + SLACK);
const up: Round = (value) => Math.ceil(value - SLACK);

const rounding =
  (start: Round, end: Round) =>
  (rect: Rect): Rect => {
    const x = start(rect.x);
    const y = start(rect.y);
    return {
      x,
      y,
      width: end(rect.x + rect.width) - x,
      height: end(rect.y + rect.height) - y,
    };
  };

/** Rounds edges, not sizes, so that rectangles that touched still touch. */
export const roundEdges = rounding(Math.round, Math.round);

/** Every pixel that the rectangle touches. */
export const roundOut = rounding(down, up);

/** The pixels wholly inside the rectangle; a side is 0 or less if there are none. */
export const roundIn = rounding(up, down);
