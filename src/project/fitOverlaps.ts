import { LIMITS } from '@/constants';
import { lengthOf } from '@/helpers/geometry';
import { exactOverlap } from '@/project/exactOverlap';
import { SEAM_SIDES } from '@/project/itemGeometry';
import { layoutProject, overlapCap } from '@/project/layoutProject';
import type { Item, Project } from '@/project/schema';

export const inDoubt = (item: Item): Item => ({
  ...item,
  ...exactOverlap(0),
  seam: 'doubtful',
});

/**
 * Gives each seam the overlap in `wanted` (null leaves it alone). What passes the cap is trimmed
 * off the earlier item instead, which looks the same because those rows are covered anyway. A seam
 * that cannot be met at all is marked.
 */
export const fitOverlaps = (
  project: Project,
  wanted: (number | null)[],
): Project => {
  const { placed, axis } = layoutProject(project);
  const { end } = SEAM_SIDES[axis];
  const items = [...project.items];
  const rows = placed.map(({ kept }) => lengthOf(kept, axis));
  const lengthAt = (index: number, less = 0): number =>
    Math.max(1, Math.round((rows[index] - less) * placed[index].scale));

  // Backwards, since trimming an item lowers the cap of the seam before it.
  for (let index = items.length - 1; index > 0; index--) {
    const overlap = wanted[index];
    if (overlap === null) continue;
    const { scale } = placed[index - 1];
    const fits = (cut: number): boolean =>
      Math.round(overlap - cut * scale) <=
      overlapCap(lengthAt(index - 1, cut), lengthAt(index));
    const most = Math.min(
      Math.floor((overlap + 0.5) / scale),
      rows[index - 1] - 1,
    );
    const least = (overlap - 1 - LIMITS.overlapShare * lengthAt(index)) / scale;
    let cut = Math.max(0, Math.floor(least));
    while (cut <= most && !fits(cut)) cut++;

    if (cut > most) {
      items[index] = inDoubt(items[index]);
      continue;
    }
    const fitted = exactOverlap(overlap - cut * scale);
    const { overlapWithPrev, overlapResidue } = items[index];
    if (
      fitted.overlapWithPrev !== overlapWithPrev ||
      fitted.overlapResidue !== overlapResidue
    ) {
      items[index] = { ...items[index], ...fitted };
    }
    if (cut > 0) {
      const earlier = items[index - 1];
      items[index - 1] = {
        ...earlier,
        trim: { ...earlier.trim, [end]: earlier.trim[end] + cut },
      };
      rows[index - 1] -= cut;
    }
  }
  return { ...project, items };
};
