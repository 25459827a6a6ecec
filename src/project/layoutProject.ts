import { LIMITS } from '@/constants';
import type { Axis, Rect, Size } from '@/helpers/geometry';
import { breadthOf, grow, lengthOf, onAxis } from '@/helpers/geometry';
import { oncePer } from '@/helpers/oncePer';
import { keptRect, unrotateRect } from '@/project/itemGeometry';
import type { Item, Project } from '@/project/schema';

export interface Placed {
  item: Item;
  /** On the canvas, in whole pixels. A later item covers an earlier one. */
  rect: Rect;
  /** What `rect` shows, in pixels of the rotated item. */
  kept: Rect;
  /** The same in pixels of the source, before rotation. */
  source: Rect;
  /** Canvas pixels for each of the item's own; never above 1. */
  scale: number;
  /** The overlap in force with the item before, and the most that it may be. */
  overlap: number;
  maxOverlap: number;
}

export interface Layout extends Size {
  axis: Axis;
  /** The outside of the border, whose corners are rounded. */
  body: Rect;
  /** The inside of the border. */
  content: Rect;
  placed: Placed[];
}

/** A phone frame's thickness, as a share of the images' breadth. */
const BEZEL_SHARE = 0.06;

export const overlapCap = (length: number, otherLength: number): number =>
  Math.floor(LIMITS.overlapShare * Math.min(length, otherLength));

const shownPartOf = oncePer((item: Item): Pick<Placed, 'kept' | 'source'> => {
  const kept = keptRect(item);
  return { kept, source: unrotateRect(kept, item) };
});

const arrange = (project: Project): Layout => {
  const { layout: axis, spacing, borderWidth, frameStyle } = project;
  const parts = project.items.map(shownPartOf);
  const breadth = Math.min(...parts.map(({ kept }) => breadthOf(kept, axis)));
  const bezel = frameStyle === 'none' ? 0 : Math.ceil(BEZEL_SHARE * breadth);
  const margin = borderWidth + bezel;

  let end = margin - spacing;
  let previousLength = 0;
  const placed = project.items.map((item, index): Placed => {
    const { kept, source } = parts[index];
    const scale = breadth / breadthOf(kept, axis);
    const length = Math.max(1, Math.round(lengthOf(kept, axis) * scale));
    const maxOverlap = overlapCap(length, previousLength);
    const overlap =
      spacing > 0 ? 0 : Math.min(item.overlapWithPrev, maxOverlap);
    const start = end + spacing - overlap;
    end = start + length;
    previousLength = length;
    return {
      item,
      rect: onAxis(
        { x: margin, y: start, width: breadth, height: length },
        axis,
      ),
      kept,
      source,
      scale,
      overlap,
      maxOverlap,
    };
  });

  const content = onAxis(
    { x: margin, y: margin, width: breadth, height: end - margin },
    axis,
  );
  const body = grow(content, borderWidth);
  const { width, height } = grow(content, margin);
  return { axis, width, height, body, content, placed };
};

const SHAPING = ['layout', 'spacing', 'borderWidth', 'frameStyle'] as const;
/** A drag's step asks for the project before and after it, each with and without its spacing. */
const KEPT_LAYOUTS = 4;

const layoutsOf = oncePer<Item[], Map<string, Layout>>(() => new Map());

/** The one place where a project becomes rectangles. Projects that are arranged alike share the result. */
export const layoutProject = (project: Project): Layout => {
  const known = layoutsOf(project.items);
  const key = SHAPING.map((name) => project[name]).join();
  const layout = known.get(key) ?? arrange(project);
  known.delete(key);
  known.set(key, layout);
  if (known.size > KEPT_LAYOUTS) known.delete([...known.keys()][0]);
  return layout;
};

/** The part of an item that the next one does not cover. */
export const uncoveredRect = (
  { axis, placed }: Layout,
  index: number,
): Rect => {
  const rect = onAxis(placed[index].rect, axis);
  const next = placed.at(index + 1);
  const room = next ? onAxis(next.rect, axis).y - rect.y : Infinity;
  return onAxis({ ...rect, height: Math.min(rect.height, room) }, axis);
};
