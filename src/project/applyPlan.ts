import type { Axis } from '@/helpers/geometry';
import { newId } from '@/helpers/newId';
import { createProject, withItems } from '@/project/createProject';
import { exactOverlap } from '@/project/exactOverlap';
import { SEAM_SIDES } from '@/project/itemGeometry';
import { layoutProject } from '@/project/layoutProject';
import type { Asset, Edit, Item, Project } from '@/project/schema';
import type { Bars, Cut, StillsPlan } from '@/stitch/types';

/** The item as the matcher sees it: rotated, cropped, and not trimmed along the axis. */
export const uncut = (item: Item, axis: Axis): Item => {
  const { start, end } = SEAM_SIDES[axis];
  return { ...item, trim: { ...item.trim, [start]: 0, [end]: 0 } };
};

/** Sets `cuts[i]` on `items[i]`, through ordinary trims and overlaps. */
const withCuts = (
  project: Project,
  items: Item[],
  { axis, cuts, bars }: { axis: Axis; cuts: Cut[]; bars: Bars },
): Project => {
  const { start, end } = SEAM_SIDES[axis];
  const trimmed = withItems(
    {
      ...project,
      layout: axis,
      spacing: 0,
      bars: bars.start + bars.end > 0 ? { ...bars, dropped: false } : null,
    },
    items.map((item, index) => ({
      ...item,
      trim: {
        ...item.trim,
        [start]: cuts[index].trimStart,
        [end]: cuts[index].trimEnd,
      },
    })),
  );
  return {
    ...trimmed,
    items: layoutProject(trimmed).placed.map(({ item, scale }, index) => ({
      ...item,
      ...exactOverlap(cuts[index].overlap * scale),
      seam: cuts[index].seam,
    })),
  };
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
    return withCuts(project, items, plan);
  };
