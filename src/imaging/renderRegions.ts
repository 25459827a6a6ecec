import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { ClipOp } from '@shopify/react-native-skia';
import { makeBigSurface } from '@/device/offThread';
import { bandsOf } from '@/helpers/bandsOf';
import type { Rect } from '@/helpers/geometry';
import { boundsOf, intersect, mapRect, onAxis } from '@/helpers/geometry';
import type { Job } from '@/helpers/job';
import { breathe, stopIfCancelled } from '@/helpers/job';
import { drawTiles } from '@/imaging/drawItem';
import {
  drawBackdrop,
  drawOverlay,
  hasClearCorners,
} from '@/imaging/drawProject';
import { drawMarks } from '@/imaging/marks/drawMarks';
import { drawPatches } from '@/imaging/marks/drawPatch';
import { tintsOf } from '@/imaging/marks/patchTint';
import { redactedTiles } from '@/imaging/marks/redactedTiles';
import type { Scene } from '@/imaging/scaleScene';
import type { Tile } from '@/imaging/tiles';
import { cutTile, withSource } from '@/imaging/tiles';
import { rotateSize, unrotateRect } from '@/project/itemGeometry';
import type { Layout, Placed } from '@/project/layoutProject';
import { uncoveredRect } from '@/project/layoutProject';

/** The most that is resized and drawn between two chances for the screen. */
const STEP_PIXELS = 3_000_000;

/** A region of the scene, and where it goes on the output. */
interface Slot {
  from: Rect;
  to: Rect;
}

/** The part of an item that shows in a slot, in the scene's pixels. */
interface Piece {
  placed: Placed;
  rect: Rect;
  slot: Slot;
}

const stack = (regions: Rect[], { axis }: Layout): Slot[] => {
  let y = 0;
  return regions.map((from) => {
    const to = { ...onAxis(from, axis), x: 0, y };
    y += to.height;
    return { from, to: onAxis(to, axis) };
  });
};

/** Grouped by file, so that each is decoded once however many items share it. */
const piecesByFile = (layout: Layout, slots: Slot[]): Piece[][] => {
  const groups = new Map<string, Piece[]>();
  layout.placed.forEach((placed, index) => {
    const { assetPath } = placed.item;
    for (const slot of slots) {
      const rect = intersect(uncoveredRect(layout, index), slot.from);
      if (!rect) continue;
      const group = groups.get(assetPath) ?? [];
      groups.set(assetPath, [...group, { placed, rect, slot }]);
    }
  });
  return [...groups.values()];
};

const drawIn = (canvas: SkCanvas, slot: Slot, draw: () => void): void => {
  canvas.save();
  canvas.clipRect(slot.to, ClipOp.Intersect, false);
  canvas.translate(slot.to.x - slot.from.x, slot.to.y - slot.from.y);
  draw();
  canvas.restore();
};

/** Tiles are cut at exactly the size that they have on the output, so drawing only copies them. */
const drawPiece = async (
  canvas: SkCanvas,
  source: Tile,
  { placed, rect, slot }: Piece,
  scene: Scene,
  job: Job,
): Promise<void> => {
  const { item, kept } = placed;
  const patches = scene.patches.get(item.assetPath) ?? [];
  const tints = tintsOf(source, patches);
  // A patch's grain is measured in canvas pixels.
  const unscaled = { ...placed, scale: placed.scale / scene.scale };
  const area = unrotateRect(mapRect(rect, placed.rect, kept), item);
  const size = rotateSize(rect, item.rotation);
  for (const { from, to } of bandsOf(area, size, STEP_PIXELS)) {
    const tile = await cutTile(source, from, to);
    const band = { area: from, size: to, tints };
    const redone = await redactedTiles(source, patches, band);
    drawIn(canvas, slot, () => {
      drawTiles(canvas, placed, [tile]);
      drawTiles(canvas, placed, redone, scene.project.background);
      drawPatches(canvas, unscaled, patches, tints, from);
    });
    for (const { image } of [tile, ...redone]) image.dispose();
    stopIfCancelled(job);
    if (to.y + to.height < size.height) await breathe(job);
  }
};

const drawMarksOf = (
  canvas: SkCanvas,
  { project, layout, scale }: Scene,
  { from }: Slot,
): void => {
  const area = intersect(layout.body, from);
  if (!area) return;
  canvas.scale(scale, scale);
  const unscaled = mapRect(
    area,
    boundsOf({ width: scale, height: scale }),
    boundsOf({ width: 1, height: 1 }),
  );
  drawMarks(canvas, project.annotations, unscaled, scale);
};

/**
 * Renders regions of a scene one after another along its axis, holding one source at a time.
 * `flatten` leaves no clear pixels. The caller disposes the image.
 */
export const renderRegions = async (
  scene: Scene,
  regions: Rect[],
  { flatten }: { flatten: boolean },
  job: Job,
): Promise<SkImage> => {
  stopIfCancelled(job);
  const { project, layout } = scene;
  const slots = stack(regions, layout);
  const { x, y, width, height } = slots[slots.length - 1].to;
  const surface = await makeBigSurface(
    { width: x + width, height: y + height },
    flatten || !hasClearCorners(project),
  );
  try {
    const canvas = surface.getCanvas();
    for (const slot of slots) {
      drawIn(canvas, slot, () => drawBackdrop(canvas, project, layout));
    }
    const groups = piecesByFile(layout, slots);
    for (const [index, pieces] of groups.entries()) {
      await breathe(job);
      const { item } = pieces[0].placed;
      // A reduced copy has already smeared what is hidden into the pixels around it.
      const scale = scene.patches.has(item.assetPath)
        ? 1
        : Math.max(...pieces.map(({ placed }) => placed.scale));
      await withSource(item, scale, async (source) => {
        for (const piece of pieces)
          await drawPiece(canvas, source, piece, scene, job);
      });
      job.onProgress((index + 1) / groups.length);
    }
    for (const slot of slots) {
      drawIn(canvas, slot, () => drawMarksOf(canvas, scene, slot));
      drawIn(canvas, slot, () =>
        drawOverlay(canvas, project, layout, { scale: 1, flatten }),
      );
    }
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
};
