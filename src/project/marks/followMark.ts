import type { Point, Rect } from '@/helpers/geometry';
import {
  boundsOf,
  centreOf,
  contains,
  intersect,
  onAxis,
} from '@/helpers/geometry';
import { rotateRect } from '@/project/itemGeometry';
import type { Layout, Placed } from '@/project/layoutProject';
import { runAround, toCanvas, toSource } from '@/project/marks/placement';
import type { Annotation, Item } from '@/project/schema';

const UNIT = { width: 1, height: 1 };

/** The item that shows at a point or, off the items, the last that starts before it. */
export const itemAt = (point: Point, { placed, axis }: Layout): Placed => {
  const along = onAxis({ ...point, ...UNIT }, axis).y;
  return (
    placed.filter(({ rect }) => onAxis(rect, axis).y <= along).at(-1) ??
    placed[0]
  );
};

/** The neighbours that show the same page as `placed`, at the same place. */
const samePage = (placed: Placed, layout: Layout, spacing: number): Placed[] =>
  runAround(
    layout.placed,
    placed.item.order,
    ({ item }) =>
      spacing === 0 && (item.seam === 'matched' || item.seam === 'manual'),
  );

const turnPoint = (point: Point, rotation: Item['rotation']): Point => {
  const { x, y } = rotateRect(
    { ...point, width: 0, height: 0 },
    UNIT,
    rotation,
  );
  return { x, y };
};

const moved = (mark: Annotation, from: Placed, to: Placed): Annotation => {
  const { rect, points } = mark.geometry;
  const zoom = to.scale / from.scale;
  const turn = ((to.item.rotation - from.item.rotation + 360) %
    360) as Item['rotation'];
  // Most items only shift in an edit, and a drag carries every mark at each step.
  if (
    zoom === 1 &&
    from.kept === to.kept &&
    from.rect.width === to.rect.width &&
    from.rect.height === to.rect.height
  ) {
    const shifted = {
      ...rect,
      x: rect.x + (to.rect.x - from.rect.x),
      y: rect.y + (to.rect.y - from.rect.y),
    };
    return { ...mark, geometry: { ...mark.geometry, rect: shifted } };
  }
  const carried = toCanvas(toSource(rect, from), to);
  const { x, y } = centreOf(carried);
  const size = { width: rect.width * zoom, height: rect.height * zoom };
  // Text stays upright.
  const upright: Rect = {
    x: x - size.width / 2,
    y: y - size.height / 2,
    ...size,
  };
  return {
    ...mark,
    strokeWidth: mark.strokeWidth * zoom,
    geometry: {
      ...mark.geometry,
      rect: mark.type === 'text' ? upright : carried,
      points:
        turn === 0 ? points : points.map((point) => turnPoint(point, turn)),
    },
  };
};

export interface Arrangement {
  layout: Layout;
  spacing: number;
  byId: ReadonlyMap<string, Placed>;
}

/** Carries a mark along with its item. It hides while its content is cut away, and goes if that is removed. */
export const followMark = (
  mark: Annotation,
  before: Arrangement,
  after: Arrangement,
): Annotation | null => {
  const home = before.byId.get(mark.itemId);
  if (!home) return null;
  const { rect } = mark.geometry;
  const holds = (placed: Placed): boolean =>
    contains(boundsOf(placed.item), centreOf(toSource(rect, placed)));
  const from = after.byId.has(mark.itemId)
    ? home
    : samePage(home, before.layout, before.spacing).find(
        (other) => after.byId.has(other.item.id) && holds(other),
      );
  const to = from && after.byId.get(from.item.id);
  if (!from || !to) return null;

  const carried = moved(mark, from, to);
  const now = carried.geometry.rect;
  const host = contains(to.rect, centreOf(now))
    ? to
    : (samePage(to, after.layout, after.spacing).find((other) =>
        contains(other.rect, centreOf(now)),
      ) ?? to);
  const wasOnContent = mark.hidden || intersect(rect, home.rect) !== null;
  return {
    ...carried,
    itemId: host.item.id,
    hidden: wasOnContent && !intersect(now, host.rect),
  };
};
