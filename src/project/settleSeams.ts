import type { Axis } from '@/helpers/geometry';
import { onAxis } from '@/helpers/geometry';
import { withItems } from '@/project/createProject';
import { exactOverlap } from '@/project/exactOverlap';
import { fitOverlaps, inDoubt } from '@/project/fitOverlaps';
import type { Placed } from '@/project/layoutProject';
import { layoutProject } from '@/project/layoutProject';
import type { Item, Project } from '@/project/schema';

type Pair = [Placed, Placed];

const isLinedUp = ({ seam, overlapWithPrev }: Item): boolean =>
  seam === 'matched' || seam === 'manual' || overlapWithPrev > 0;

/** The overlap at which the later item still carries on from the same row of the earlier one. */
const carriedOverlap = ([a0, b0]: Pair, [a1, b1]: Pair, axis: Axis): number => {
  const startOf = ({ kept }: Placed): number => onAxis(kept, axis).y;
  const endOf = (placed: Placed): number =>
    startOf(placed) + onAxis(placed.kept, axis).height;
  const overlap =
    Math.min(b0.item.overlapWithPrev, b0.maxOverlap) +
    (b0.item.overlapResidue ?? 0);
  const moved = (startOf(b1) - startOf(b0)) * b0.scale;
  const coveredFrom = endOf(a0) - (overlap - moved) / a0.scale;
  return (endOf(a1) - coveredFrom) * a1.scale;
};

/**
 * Repairs the seams of `after`, an edited `before`. Neighbours that are still neighbours stay lined
 * up; a lined-up seam that was pulled apart is marked, so that nothing goes missing unannounced.
 */
export const settleSeams = (before: Project, after: Project): Project => {
  const was = layoutProject(before).placed;
  const now = layoutProject(after).placed;
  const indexById = new Map(before.items.map(({ id }, index) => [id, index]));
  const oldIndexes = after.items.map(({ id }) => indexById.get(id));
  const unturned = (index: number): boolean => {
    const old = oldIndexes[index];
    return (
      old !== undefined &&
      before.layout === after.layout &&
      before.items[old].rotation === after.items[index].rotation
    );
  };
  const hadSeam = (old: number | undefined): boolean =>
    old !== undefined &&
    old > 0 &&
    old < was.length &&
    was[old].item.seam !== 'untouched';
  const hadSeamAfter = (old: number | undefined): boolean =>
    old !== undefined && hadSeam(old + 1);

  const wanted: (number | null)[] = after.items.map(() => null);
  const items = after.items.map((item, index): Item => {
    const loose: Item = { ...item, ...exactOverlap(0), seam: 'untouched' };
    if (index === 0)
      return item.seam === 'untouched' && !isLinedUp(item) ? item : loose;
    const a = oldIndexes[index - 1];
    const b = oldIndexes[index];
    if (
      a === undefined ||
      b !== a + 1 ||
      !unturned(index - 1) ||
      !unturned(index)
    ) {
      const broken =
        hadSeam(b) || hadSeamAfter(a) || (hadSeam(a) && hadSeamAfter(b));
      return broken ? inDoubt(item) : loose;
    }
    if (isLinedUp(item)) {
      wanted[index] = carriedOverlap(
        [was[a], was[b]],
        [now[index - 1], now[index]],
        after.layout,
      );
    }
    return item;
  });

  // The bars were measured on the end items, and mean nothing on others.
  const last = items.length - 1;
  const sameEnds =
    oldIndexes[0] === 0 &&
    oldIndexes[last] === was.length - 1 &&
    unturned(0) &&
    unturned(last);
  return fitOverlaps(
    withItems({ ...after, bars: sameEnds ? after.bars : null }, items),
    wanted,
  );
};
