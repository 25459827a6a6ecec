import { clamp } from '@/helpers/clamp';
import { lengthOf } from '@/helpers/geometry';
import { SPARE_ROWS } from '@/project/applyPlan';
import { exactOverlap } from '@/project/exactOverlap';
import { fitOverlaps } from '@/project/fitOverlaps';
import { SEAM_SIDES } from '@/project/itemGeometry';
import { layoutProject } from '@/project/layoutProject';
import type { Edit, Item, Project } from '@/project/schema';
import type { Cut } from '@/stitch/types';

// A seam is named by the index of the item after it.

const withItemAt = (
  project: Project,
  index: number,
  change: Partial<Item>,
): Project => ({
  ...project,
  items: project.items.map((item, at) =>
    at === index ? { ...item, ...change } : item,
  ),
});

/** `snapped` is the overlap at which the content is known to match, if there is one. */
export const setOverlap =
  (index: number, wanted: number, snapped: number | null = null): Edit =>
  (project) => {
    const { start, end } = SEAM_SIDES[project.layout];
    const { item, maxOverlap } = layoutProject(project).placed[index];
    const overlap = clamp(Math.round(wanted), 0, maxOverlap);
    if (project.spacing > 0 || overlap === item.overlapWithPrev) return project;
    const hidden =
      overlap + item.trim[start] + project.items[index - 1].trim[end];
    const byHand = hidden > 0 ? 'manual' : 'untouched';
    return withItemAt(project, index, {
      ...exactOverlap(overlap),
      seam: overlap === snapped ? 'matched' : byHand,
    });
  };

/** The user has looked at a marked seam and is content. */
export const acceptSeam =
  (index: number): Edit =>
  (project) =>
    withItemAt(project, index, { seam: 'manual' });

/** The overlap at which the later item, untrimmed, lies `shift` rows below the earlier one. */
export const overlapForShift = (
  project: Project,
  index: number,
  shift: number,
): number => {
  const { placed, axis } = layoutProject(project);
  const { start } = SEAM_SIDES[axis];
  const [earlier, later] = placed.slice(index - 1);
  const earlierEnd = earlier.item.trim[start] + lengthOf(earlier.kept, axis);
  return (
    (earlierEnd - shift) * earlier.scale - later.item.trim[start] * later.scale
  );
};

/** Lines up one seam by a match of its two `uncut` items, leaving their far ends alone. */
export const matchSeam =
  (index: number, { shift, cuts }: { shift: number; cuts: [Cut, Cut] }): Edit =>
  (project) => {
    const { placed, axis } = layoutProject(project);
    const { start, end } = SEAM_SIDES[axis];
    const [earlier, later] = placed.slice(index - 1);
    const ratio = later.scale / earlier.scale;
    // The match knows nothing of the far ends, so its cut may have to move to lie between them.
    const laterEnd = later.item.trim[start] + lengthOf(later.kept, axis);
    const laterStart = clamp(
      Math.max(
        cuts[1].trimStart,
        Math.ceil((earlier.item.trim[start] + 1 - shift) / ratio),
      ),
      0,
      laterEnd - 1,
    );
    const earlierRest =
      earlier.item.trim[end] + lengthOf(earlier.kept, axis) - 1;
    const earlierEnd = Math.round(
      cuts[0].trimEnd - (laterStart - cuts[1].trimStart) * ratio,
    );

    const cut = withItemAt(
      withItemAt({ ...project, spacing: 0 }, index - 1, {
        trim: {
          ...earlier.item.trim,
          [end]: clamp(earlierEnd - SPARE_ROWS, 0, earlierRest),
        },
      }),
      index,
      { trim: { ...later.item.trim, [start]: laterStart }, seam: 'matched' },
    );
    return fitOverlaps(
      cut,
      cut.items.map(({ overlapWithPrev, overlapResidue = 0 }, at) =>
        at === index
          ? overlapForShift(cut, index, shift)
          : overlapWithPrev + overlapResidue,
      ),
    );
  };
