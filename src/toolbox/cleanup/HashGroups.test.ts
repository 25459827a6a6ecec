import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distance, HashGroups } from '@/toolbox/cleanup/HashGroups';

const flipped = ({ high, low }, bits: number[]) =>
  bits.reduce(
    (hash, bit) =>
      bit < 32
        ? { ...hash, low: hash.low ^ (1 << bit) }
        : { ...hash, high: hash.high ^ (1 << bit) },
    { high, low },
  );

const groupsOf = (hashes) => {
  const index = new HashGroups();
  for (const hash of hashes) index.add(hash, index.openTo(hash)[0]);
  return index.groups;
};

const anyHash = fc.record({ high: fc.integer(), low: fc.integer() });
const someBits = (minLength: number, maxLength: number) =>
  fc.uniqueArray(fc.nat(63), { minLength, maxLength });

test('any two hashes within 6 bits are grouped, and none further apart', () => {
  fc.assert(
    fc.property(anyHash, someBits(4, 8), (hash, bits) => {
      const other = flipped(hash, bits);
      expect(distance(hash, other)).toBe(bits.length);
      expect(groupsOf([hash, other])).toHaveLength(bits.length <= 6 ? 1 : 2);
    }),
    { seed: 1, numRuns: 600 },
  );
});

test('groups do not chain, whatever the order', () => {
  fc.assert(
    fc.property(
      anyHash,
      fc.array(someBits(0, 6), { maxLength: 30 }),
      (hash, changes) => {
        const groups = groupsOf(changes.map((bits) => flipped(hash, bits)));
        expect(groups.flat()).toHaveLength(changes.length);
        for (const group of groups)
          for (const one of group)
            expect(group.filter((other) => distance(one, other) > 6)).toEqual(
              [],
            );
      },
    ),
    { seed: 1 },
  );
});
