import fc from 'fast-check';
import { expect, it } from 'vitest';
import { averageAreas } from './averageAreas';

/** A source's length, the stretch of it to average, and how many pixels to make. */
const side = fc
  .record({
    source: fc.integer({ min: 1, max: 23 }),
    before: fc.constantFrom(0, 0, 0.25, 0.49),
    after: fc.constantFrom(0, 0, 0.3, 0.5),
    count: fc.option(fc.integer({ min: 1, max: 30 })),
  })
  .map(({ source, before, after, count }) => ({
    source,
    start: before,
    length: source - before - after,
    count: count ?? source,
  }));

const shareOf = ({ start, length, count }, to: number, from: number) => {
  const ratio = length / count;
  const low = start + to * ratio;
  const shared = Math.min(from + 1, low + ratio) - Math.max(from, low);
  return Math.max(0, shared) / ratio;
};

it('gives each pixel the mean of what it covers, at any size', () => {
  const check = (across, down) => {
    const [width, height] = [across.source, down.source];
    const bytes = Uint8Array.from(
      { length: 4 * width * height },
      (_, at) => (at * at * 31 + at * 7) % 251,
    );
    const words = new Int32Array(across.count * down.count);
    averageAreas(
      { width, height, words: new Int32Array(bytes.buffer) },
      {
        x: across.start,
        y: down.start,
        width: across.length,
        height: down.length,
      },
      { width: across.count, height: down.count, words },
    );
    const errors = [...new Uint8Array(words.buffer)].map((value, at) => {
      const [x, y] = [(at >> 2) % across.count, (at >> 2) / across.count];
      let mean = 0;
      for (let from = 0; from < width * height; from++)
        mean +=
          bytes[4 * from + (at % 4)] *
          shareOf(across, x, from % width) *
          shareOf(down, Math.floor(y), Math.floor(from / width));
      return Math.abs(value - mean);
    });
    // Weights are rounded to 256ths.
    expect(Math.max(...errors)).toBeLessThan(4);
  };
  fc.assert(fc.property(side, side, check), { seed: 1, numRuns: 150 });
});
