/** Sums of tenths fall a hair short of the end, and must not count as before it. */
const HAIR = 1e-6;

/** The moments to take a frame: `from`, and every `interval` seconds after it that is before `to`. */
export const timesEvery = (
  interval: number,
  from: number,
  to: number,
): number[] =>
  Array.from(
    { length: Math.max(1, Math.ceil((to - from) / interval - HAIR)) },
    (_, index) => from + index * interval,
  );
