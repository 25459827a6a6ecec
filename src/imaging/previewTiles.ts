import type { Rect } from '@/helpers/geometry';
import { intersect } from '@/helpers/geometry';
import { breathe, unattended } from '@/helpers/job';
import type { View } from '@/imaging/chooseCells';
import {
  affordable,
  chooseCells,
  distanceBetween,
  TILE_BUDGET,
  visibleCells,
} from '@/imaging/chooseCells';
import { TileCache } from '@/imaging/TileCache';
import type { Cell } from '@/imaging/tileGrid';
import { cellsIn, coarseLevel, levelFor } from '@/imaging/tileGrid';
import type { Tile } from '@/imaging/tiles';
import { cutTile, withSource } from '@/imaging/tiles';
import type { Placed } from '@/project/layoutProject';
import { toSource } from '@/project/marks/placement';

export interface PreviewTiles {
  /** Says what is on screen: `visible` in canvas pixels, `scale` in device pixels for each. */
  show: (placed: Placed[], visible: Rect, scale: number) => void;
  /** The best at hand for `area` of the canvas, coarse first. Draw or record them at once: they may be dropped later. */
  tilesOf: (placed: Placed, area?: Rect) => Tile[];
  bytes: () => number;
  /** Resolves once nothing more is being made. */
  settled: () => Promise<void>;
  /** Frees every tile. A later `show` starts afresh. */
  dispose: () => void;
}

/** The view moves this share of a screen before the tiles around it are chosen again. */
const DRIFT = 0.25;

export const createPreviewTiles = (
  onChange: () => void,
  onError: (error: unknown) => void,
): PreviewTiles => {
  const cache = new TileCache(TILE_BUDGET);
  const failed = new Set<string>();
  let planned: View | undefined;
  let wanted: Cell[] = [];
  let shownScale = 1;
  let working: Promise<void> | undefined;

  const isMissing = (cell: Cell): boolean =>
    !cache.has(cell) && !failed.has(cell.asset.assetPath);

  /** Decoding is the cost, so one decode yields all that is wanted of the file, coarse tiles too. */
  const fill = ({ asset, level }: Cell): Promise<void> =>
    withSource(asset, 2 ** -level, async (source) => {
      const isDue = (cell: Cell): boolean =>
        cell.asset.assetPath === asset.assetPath &&
        cell.level >= level &&
        isMissing(cell);
      for (let cell; (cell = wanted.find(isDue));) {
        const tile = await cutTile(source, cell.area, cell.size);
        if (!planned) return tile.image.dispose();
        cache.touch(wanted);
        cache.add(cell, tile);
        onChange();
      }
    });

  const work = async (): Promise<void> => {
    for (;;) {
      await breathe(unattended);
      const cell = wanted.find(isMissing);
      if (!cell) break;
      await fill(cell).catch((error: unknown) => {
        failed.add(cell.asset.assetPath);
        if (planned) onError(error);
      });
    }
    working = undefined;
  };

  // Dragging a seam shifts items under a still view. That alone is no reason to look further ahead.
  const needsPlan = (view: View): boolean => {
    if (!planned || planned.placed.length !== view.placed.length) return true;
    const { visible } = view;
    const screen = Math.max(visible.width, visible.height);
    return (
      distanceBetween(planned.visible, visible) > DRIFT * screen ||
      visibleCells(view).some(isMissing)
    );
  };

  return {
    show: (placed, visible, scale) => {
      if (!(scale > 0 && visible.width > 0 && visible.height > 0)) return;
      const view = affordable({ placed, visible, scale });
      shownScale = view.scale;
      if (!needsPlan(view)) return;
      planned = view;
      wanted = chooseCells(view);
      working ??= work();
    },
    tilesOf: (placed, area = placed.rect) => {
      const part = toSource(area, placed);
      const held = cache
        .of(placed.item.assetPath)
        .filter(({ cell }) => intersect(cell.area, part));
      if (held.length === 0) return [];
      const level = Math.min(
        levelFor(placed, shownScale),
        coarseLevel(placed.item),
      );
      const complete = !cellsIn(placed, area, level).some(isMissing);
      const misfit = (cell: Cell): number => Math.abs(cell.level - level);
      return held
        .filter(({ cell }) => !complete || cell.level === level)
        .sort((a, b) => misfit(b.cell) - misfit(a.cell))
        .map(({ tile }) => tile);
    },
    bytes: () => cache.bytes,
    settled: async () => working,
    dispose: () => {
      planned = undefined;
      wanted = [];
      failed.clear();
      cache.shrinkTo(0);
    },
  };
};
