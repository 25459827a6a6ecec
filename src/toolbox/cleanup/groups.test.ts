import fc from 'fast-check';
import { expect, it } from 'vitest';
import { largestFirst } from './groups';

it('sorts by size, and keeps equals in their order', () => {
  const size = fc.oneof(fc.nat(3), fc.integer({ min: 0, max: 2 ** 40 }));
  const check = (sizes: number[]) => {
    const entries = sizes.map((bytes, at) => ({ bytes, at }));
    expect(largestFirst(entries, ({ bytes }) => bytes)).toEqual(
      [...entries].sort((a, b) => b.bytes - a.bytes),
    );
  };
  fc.assert(fc.property(fc.array(size, { maxLength: 50 }), check), { seed: 1 });
});
