import type { Axis } from '@/helpers/geometry';
import { newId } from '@/helpers/newId';
import { createProject, withItems } from '@/project/createProject';
import { exactOverlap } from '@/project/exactOverlap';
import { fitOverlaps } from '@/project/fitOverlaps';
import { SEAM_SIDES } from '@/project/itemGeometry';
import { layoutProject } from '@/project/layoutProject';
import type { Asset, Edit, Item, Project } from '@/project/schema';
import type { Bars, Cut, StillsPlan } from '@/stitch/types';

/** The item as the matcher sees it: rotated, cropped, and not trimmed along the axis. */
export const uncut = (item: Item, axis: Axis): Item => {
  const { start, end } = SEAM_SIDES[axis];
  return { ...item, trim: { ...item.trim, [start]: 0, [end]: 0 } };
};

/**
 * A matched seam keeps this many of the earlier image's cut rows under the later one, unseen, so
 * that the overlap can be nudged down as well as up.
 */
export const SPARE_ROWS = 64;

/** Sets `cuts[i]` on `items[i]`, through ordinary trims and overlaps. */
const withCuts = (
  project: Project,
  items: Item[],
  { axis, cuts, bars }: { axis: Axis; cuts: Cut[]; bars: Bars },
): Project => {
  const { start, end } = SEAM_SIDES[axis];
  const spare = cuts.map(({ trimEnd }, index) =>
    cuts.at(index + 1)?.seam === 'matched' ? Math.min(trimEnd, SPARE_ROWS) : 0,
  );
  const trimmed = withItems(
    {
      ...project,
      layout: axis,
      spacing: 0,
      bars: bars.start + bars.end > 0 ? { ...bars, dropped: false } : null,
    },
    items.map((item, index) => ({
      ...item,
      ...exactOverlap(0),
      seam: cuts[index].seam,
      trim: {
        ...item.trim,
        [start]: cuts[index].trimStart,
        [end]: cuts[index].trimEnd - spare[index],
      },
    })),
  );
  const { placed } = layoutProject(trimmed);
  return fitOverlaps(
    trimmed,
    placed.map(({ scale }, index) =>
      index === 0
        ? null
        : cuts[index].overlap * scale +
          spare[index - 1] * placed[index - 1].scale,
    ),
  );
};

/** A new project in which `assets[i]` is cut by `plan.cuts[i]`. */
export const projectFromCuts = (
  source: Project['source'],
  assets: Asset[],
  plan: { axis: Axis; cuts: Cut[]; bars: Bars },
): Project => {
  const project = createProject(source, assets);
  return withCuts(project, project.items, plan);
};

const isAnnotated = ({ id }: Item, { annotations }: Project): boolean =>
  annotations.some(({ itemId, hidden }) => itemId === id && !hidden);

/** Lines up a project by a plan that was made from its `uncut` items. */
export const applyStillsPlan =
  (plan: StillsPlan): Edit =>
  (project) => {
    const used = new Set<number>();
    const items = plan.cuts.map(({ source }) => {
      const item = uncut(project.items[source], project.layout);
      if (used.has(source)) return { ...item, id: newId() };
      used.add(source);
      return item;
    });
    // Where an unused image lies on the page is not known, so its annotations could not follow.
    const marked = project.items.filter(
      (item, index) => !used.has(index) && isAnnotated(item, project),
    );
    if (marked.length === 0) return withCuts(project, items, plan);
    const whole: Cut = {
      trimStart: 0,
      trimEnd: 0,
      overlap: 0,
      seam: 'doubtful',
    };
    return withCuts(project, [...items, ...marked], {
      axis: plan.axis,
      cuts: [...plan.cuts, ...marked.map(() => whole)],
      bars: { ...plan.bars, end: 0 },
    });
  };

/** Equal for two projects if a match found for `items` in one holds in the other. */
export const matchingKey = ({
  layout,
  items,
}: Pick<Project, 'layout' | 'items'>): string =>
  JSON.stringify([
    layout,
    items.map((item) => [
      item.id,
      item.rotation,
      item.crop,
      uncut(item, layout).trim,
    ]),
  ]);
