import isEqual from 'fast-deep-equal';
import type { Rect } from '@/helpers/geometry';
import { boxAround, cornersOf, grow, intersect } from '@/helpers/geometry';
import type { Layout } from '@/project/layoutProject';
import { uncoveredRect } from '@/project/layoutProject';
import {
  carries,
  joined,
  spread,
  usersOf,
  withBarCopies,
} from '@/project/marks/covers';
import { toCanvas } from '@/project/marks/placement';
import type { Annotation, Cover, Project } from '@/project/schema';

/** Where covers show on the canvas. */
export const shownParts = (covers: Cover[], layout: Layout): Rect[] =>
  covers.flatMap((cover) =>
    usersOf(cover, layout.placed).flatMap(
      (placed) =>
        intersect(
          toCanvas(cover.rect, placed),
          uncoveredRect(layout, placed.item.order),
        ) ?? [],
    ),
  );

/**
 * Returns what carries a redaction through an edit. Copies that a seam implies are stored before
 * that seam is lost. One that is only being slid by hand stores none, or each wrong overlap on the
 * way to the right one would leave a patch behind.
 */
export const redactionFollower = (
  before: Project,
  after: Project,
  layout: Layout,
): ((redaction: Annotation) => Annotation) => {
  const was = joined(before);
  const now = joined(after);
  const nowById = new Map(now.map((placed) => [placed.item.id, placed]));
  const onlySlid = was.map(({ item }, index) => {
    const order = nowById.get(item.id)?.item.order ?? 0;
    return (
      index > 0 &&
      order > 0 &&
      item.seam !== 'matched' &&
      now[order].item.seam !== 'doubtful' &&
      [0, 1].every((back) => {
        const [old, current] = [was[index - back], now[order - back]];
        return (
          old.item.id === current.item.id && isEqual(old.source, current.source)
        );
      })
    );
  });
  const barsAreNew = after.bars !== null && before.bars === null;

  return (redaction) => {
    const kept = spread(
      redaction.covers,
      was,
      (later, cover, holder) =>
        !onlySlid[later.item.order] && carries(later, cover, holder),
    );
    const covers = barsAreNew ? withBarCopies(kept, after, now) : kept;
    const [first, ...others] = shownParts(
      spread(covers, now, carries),
      layout,
    ) as [Rect?, ...Rect[]];
    if (!first) return { ...redaction, covers, hidden: true };
    const rect = others.reduce(
      (box, part) =>
        intersect(grow(box, 1), part)
          ? boxAround([...cornersOf(box), ...cornersOf(part)])
          : box,
      first,
    );
    return {
      ...redaction,
      covers,
      hidden: false,
      geometry: { ...redaction.geometry, rect },
    };
  };
};
