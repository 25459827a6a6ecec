// A redaction hides rectangles of the sources, its covers, and not a place on the canvas.
import type { Rect } from '@/helpers/geometry';
import {
  boundsOf,
  centreOf,
  contains,
  cornersOf,
  grow,
  intersect,
  onAxis,
} from '@/helpers/geometry';
import { oncePer } from '@/helpers/oncePer';
import { cropRect, rotateRect } from '@/project/itemGeometry';
import type { Placed } from '@/project/layoutProject';
import { layoutProject, uncoveredRect } from '@/project/layoutProject';
import {
  runAround,
  spanReaching,
  toCanvas,
  toSource,
} from '@/project/marks/placement';
import type { Cover, Project } from '@/project/schema';

/** Says whether the seam before `later` carries a cover of `holder` across. */
type Link = (later: Placed, cover: Cover, holder: Placed) => boolean;

/** Less than this is the error of mapping a rectangle there and back. */
const SAME = 0.01;

/** The items with their overlaps in force, which is how they relate even while there is spacing. */
export const joined = (project: Project): Placed[] =>
  layoutProject({ ...project, spacing: 0 }).placed;

const add = (covers: Cover[], cover: Cover): void => {
  const known = ({ assetPath, rect }: Cover): boolean =>
    assetPath === cover.assetPath &&
    cornersOf(cover.rect).every((corner) => contains(grow(rect, SAME), corner));
  if (!covers.some(known)) covers.push(cover);
};

const byFile = oncePer((placed: Placed[]): Map<string, Placed[]> => {
  const users = new Map<string, Placed[]>();
  for (const one of placed) {
    const { assetPath } = one.item;
    users.set(assetPath, [...(users.get(assetPath) ?? []), one]);
  }
  return users;
});

export const usersOf = ({ assetPath }: Cover, placed: Placed[]): Placed[] =>
  byFile(placed).get(assetPath) ?? [];

/** Adds the copies of each cover's content that linked neighbours hold, shown or not. */
export const spread = (
  covers: Cover[],
  placed: Placed[],
  linked: Link,
): Cover[] => {
  const all = [...covers];
  for (const cover of covers.filter(({ onBar }) => !onBar)) {
    for (const holder of usersOf(cover, placed)) {
      const onCanvas = toCanvas(cover.rect, holder);
      const [first, last] = spanReaching(onCanvas, placed, holder.item.order);
      const isLinked = (later: Placed): boolean =>
        later.item.order > first &&
        later.item.order <= last &&
        linked(later, cover, holder);
      for (const other of runAround(placed, holder.item.order, isLinked)) {
        const rect = toSource(onCanvas, other);
        if (intersect(rect, boundsOf(other.item)))
          add(all, { assetPath: other.item.assetPath, rect });
      }
    }
  }
  return all;
};

/** A match proves that trimmed rows repeat. By hand, what was trimmed off is more likely a bar. */
export const carries: Link = ({ item }, cover, holder) =>
  item.seam === 'matched' ||
  ((item.seam === 'manual' || item.overlapWithPrev > 0) &&
    intersect(cover.rect, holder.source) !== null);

/** Rows that a middle screen shows are page, even where other screens have a bar. */
const liesOnBar = (
  cover: Cover,
  { item, source }: Placed,
  { bars, layout, items }: Project,
): boolean => {
  if (!bars) return false;
  const { y: top, height } = onAxis(cropRect(item), layout);
  const { y } = centreOf(
    onAxis(rotateRect(cover.rect, item, item.rotation), layout),
  );
  const cutAway = !intersect(cover.rect, source);
  return (
    (y < top + bars.start && (cutAway || item.order === 0)) ||
    (y > top + height - bars.end &&
      (cutAway || item.order === items.length - 1))
  );
};

/**
 * A fixed bar does not scroll: its copies are at the same place in the other screens, and what
 * scrolls past beneath those is no copy. `fresh` are covers not yet known to lie on the page.
 */
export const withBarCopies = (
  fresh: Cover[],
  project: Project,
  placed: Placed[],
): Cover[] => {
  const all: Cover[] = [];
  for (const cover of fresh) {
    const holder = usersOf(cover, placed).find((user) =>
      liesOnBar(cover, user, project),
    );
    if (!holder || intersect(cover.rect, holder.source)) add(all, cover);
    if (!holder) continue;
    for (const { item, source } of placed) {
      const alike =
        item.width === holder.item.width && item.height === holder.item.height;
      if (alike && !intersect(cover.rect, source))
        add(all, { ...cover, assetPath: item.assetPath, onBar: true });
    }
  }
  return all;
};

/** What hides `rect` of the canvas, in every source that may hold the same content. */
export const coversFor = (rect: Rect, project: Project): Cover[] => {
  const layout = layoutProject(project);
  const seen = layout.placed
    .filter((_, index) => intersect(uncoveredRect(layout, index), rect))
    .map((placed) => ({
      assetPath: placed.item.assetPath,
      rect: toSource(rect, placed),
    }));
  const placed = joined(project);
  // Screenshots may be joined by trims alone, which leaves no record on the seam.
  const abuts: Link = (later, cover, holder) =>
    project.spacing === 0 || carries(later, cover, holder);
  return spread(withBarCopies(seen, project, placed), placed, abuts);
};
