import type { Hash } from '@/toolbox/cleanup/fingerprint';

const MAX_DISTANCE = 6;

const bitsIn = (word: number): number => {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const fours = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((fours + (fours >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
};

export const distance = (a: Hash, b: Hash): number =>
  bitsIn(a.high ^ b.high) + bitsIn(a.low ^ b.low);

/**
 * A hash is cut into three parts of 17 bits and one of 13. Hashes within 6 bits either share the
 * short part or differ by at most one bit in a long one, since 2 + 2 + 2 + 1 is already 7.
 */
const LONG_BITS = 17;
const PARTS = 4;

const partsOf = ({ high, low }: Hash): number[] => [
  high >>> 15,
  ((high & 0x7fff) << 2) | (low >>> 30),
  (low >>> 13) & 0x1ffff,
  low & 0x1fff,
];

const otherHalf = ({ high, low }: Hash, part: number): number =>
  part < 2 ? low : high;

/** Groups in which every pair is within `MAX_DISTANCE`, found without comparing all with all. */
export class HashGroups<Member extends Hash> {
  readonly groups: Member[][] = [];
  /** For each value of each part, a linked list of the groups whose first hash has it. 0 ends it. */
  private readonly heads = new Int32Array(PARTS << LONG_BITS);
  private readonly links = [0];
  /** Beside each link, half of that hash: enough to turn most away without fetching the group. */
  private readonly halves = [0];

  /** The groups that `member` could join. */
  openTo(member: Member): Member[][] {
    const { groups, heads, links, halves } = this;
    const near = new Set<Member[]>();
    partsOf(member).forEach((value, part) => {
      const slot = (part << LONG_BITS) | value;
      const half = otherHalf(member, part);
      const lastFlip = part < PARTS - 1 ? 1 << (LONG_BITS - 1) : 0;
      for (let flip = 0; flip <= lastFlip; flip = flip * 2 || 1)
        for (let link = heads[slot ^ flip]; link > 0; link = links[link]) {
          if (bitsIn(halves[link] ^ half) > MAX_DISTANCE) continue;
          const group = groups[Math.floor((link - 1) / PARTS)];
          if (distance(group[0], member) <= MAX_DISTANCE) near.add(group);
        }
    });
    return [...near].filter((group) =>
      group.every((other) => distance(other, member) <= MAX_DISTANCE),
    );
  }

  /** Adds to one of the groups that are open to it, or starts a new one. */
  add(member: Member, group: Member[] | undefined): void {
    if (group) {
      group.push(member);
      return;
    }
    this.groups.push([member]);
    partsOf(member).forEach((value, part) => {
      const slot = (part << LONG_BITS) | value;
      this.halves.push(otherHalf(member, part));
      this.heads[slot] = this.links.push(this.heads[slot]) - 1;
    });
  }
}
