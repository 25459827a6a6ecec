import type { Rect } from '@/helpers/geometry';
import { boundsOf, boxAround, cornersOf, intersect } from '@/helpers/geometry';
import { applyEdit } from '@/project/applyEdit';
import { layoutProject } from '@/project/layoutProject';
import { joined } from '@/project/marks/covers';
import { patchesOf } from '@/project/marks/patchesOf';
import { spanReaching, toCanvas } from '@/project/marks/placement';
import type { Project } from '@/project/schema';

/**
 * What `applyEdit` would make of `draft`, an edited `before`, as far as `area` of its canvas shows.
 * Carrying redactions is most of a drag's work, so those on far-off items are left out.
 */
export const draftIn = (
  area: Rect,
  before: Project,
  draft: Project,
): Project => {
  const patches = patchesOf(before);
  const shown = layoutProject(draft).placed.filter(({ rect }) =>
    intersect(rect, area),
  );
  if (patches.size === 0 || shown.length === 0)
    return applyEdit(before, () => draft);

  // A seam can carry a patch to these from any item whose source meets one of theirs.
  const placed = joined(draft);
  const sources = shown.flatMap(({ item }) =>
    cornersOf(toCanvas(boundsOf(item), placed[item.order])),
  );
  const [first, last] = spanReaching(
    boxAround(sources),
    placed,
    shown[0].item.order,
  );
  const near = new Set(
    placed
      .slice(first, last + 1)
      .flatMap(({ item }) => patches.get(item.assetPath) ?? [])
      .map(({ id }) => id),
  );
  const settled = new Set(before.annotations);
  const annotations = draft.annotations.filter(
    (mark) => mark.type !== 'redact' || near.has(mark.id) || !settled.has(mark),
  );
  return applyEdit(before, () => ({ ...draft, annotations }));
};
