import type { Rect } from '@/helpers/geometry';
import { grow, intersect } from '@/helpers/geometry';
import type { Cell } from '@/imaging/tileGrid';
import { bytesOf, cellsIn, coarseLevel, levelFor } from '@/imaging/tileGrid';
import type { Placed } from '@/project/layoutProject';

export const TILE_BUDGET = 110_000_000;

/** In screens: how far around the view tiles are made sharp, and how far coarse. */
const SHARP_REACH = 0.75;
const COARSE_REACH = 10;

export interface View {
  placed: Placed[];
  visible: Rect;
  scale: number;
}

const distinct = (cells: Cell[]): Cell[] => [
  ...new Map(cells.map((cell) => [cell.key, cell])).values(),
];

export const totalBytes = (cells: Cell[]): number =>
  cells.reduce((sum, cell) => sum + bytesOf(cell), 0);

export const distanceBetween = (a: Rect, b: Rect): number =>
  Math.hypot(
    a.x + a.width / 2 - b.x - b.width / 2,
    a.y + a.height / 2 - b.y - b.height / 2,
  );

const sharpCells = (placed: Placed[], rect: Rect, scale: number): Cell[] =>
  placed
    .filter((one) => intersect(one.rect, rect))
    .flatMap((one) =>
      cellsIn(one, rect, Math.min(levelFor(one, scale), coarseLevel(one.item))),
    );

export const visibleCells = ({ placed, visible, scale }: View): Cell[] =>
  distinct(sharpCells(placed, visible, scale));

/** The same view, at less than its scale only if what it shows would not fit in memory. */
export const affordable = (view: View): View =>
  totalBytes(visibleCells(view)) > 0.8 * TILE_BUDGET && view.scale > 0.001
    ? affordable({ ...view, scale: view.scale / 2 })
    : view;

/** What is worth holding, most urgent first, within the budget. */
export const chooseCells = (view: View): Cell[] => {
  const { visible, scale } = view;
  const screen = Math.max(visible.width, visible.height);
  const far = grow(visible, COARSE_REACH * screen);
  const nearest = view.placed
    .filter(({ rect }) => intersect(rect, far))
    .sort(
      (a, b) =>
        distanceBetween(a.rect, visible) - distanceBetween(b.rect, visible),
    );
  const wanted = distinct([
    ...visibleCells(view),
    ...sharpCells(nearest, grow(visible, SHARP_REACH * screen), scale),
    ...nearest.flatMap((one) => cellsIn(one, far, coarseLevel(one.item))),
  ]);
  let bytes = 0;
  return wanted.filter((cell) => (bytes += bytesOf(cell)) <= TILE_BUDGET);
};
