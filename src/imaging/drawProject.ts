// A project is three layers: the backdrop, the items, and the overlay.
import type { SkCanvas, SkRRect } from '@shopify/react-native-skia';
import { BlendMode, ClipOp, Skia } from '@shopify/react-native-skia';
import type { Rect } from '@/helpers/geometry';
import { grow, onAxis } from '@/helpers/geometry';
import { drawTiles } from '@/imaging/drawItem';
import { fillRect, withPaint } from '@/imaging/paints';
import type { Tile } from '@/imaging/tiles';
import type { Layout, Placed } from '@/project/layoutProject';
import type { Project } from '@/project/schema';

export type { Tile } from '@/imaging/tiles';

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

export const drawBackdrop = (
  canvas: SkCanvas,
  project: Project,
  layout: Layout,
): void => {
  if (project.borderWidth > 0) {
    fillRect(canvas, layout.body, project.borderColor);
  }
  fillRect(canvas, layout.content, project.background);
};

const rounded = (rect: Rect, radius: number): SkRRect => ({
  rect,
  rx: radius,
  ry: radius,
});

/**
 * Rounds the corners of what is already drawn. Cutting them once, last, leaves no fringe of the
 * lower layers, which a smooth clip would. `flatten` paints them the background instead of clear.
 */
export const drawOverlay = (
  canvas: SkCanvas,
  project: Project,
  { body, content }: Layout,
  { scale, flatten }: { scale: number; flatten: boolean },
): void => {
  const { cornerRadius, borderWidth } = project;
  if (cornerRadius === 0) return;
  const around = rounded(grow(body, 2 / scale), 0);
  withPaint((paint) => {
    paint.setAntiAlias(true);
    if (borderWidth > 0 && cornerRadius > borderWidth) {
      paint.setColor(Skia.Color(project.borderColor));
      const inside = rounded(content, cornerRadius - borderWidth);
      canvas.drawDRRect(around, inside, paint);
    }
    paint.setColor(Skia.Color(project.background));
    if (!flatten) paint.setBlendMode(BlendMode.DstOut);
    canvas.drawDRRect(around, rounded(body, cornerRadius), paint);
  });
};

/** Draws in canvas coordinates. `scale` is the device pixels for each canvas pixel. */
export const drawProject = (
  canvas: SkCanvas,
  project: Project,
  layout: Layout,
  tilesOf: (placed: Placed) => Tile[],
  scale: number,
): void => {
  // In a layer, cutting the corners leaves what lies beneath the project alone.
  if (project.cornerRadius > 0) canvas.saveLayer();
  else canvas.save();
  drawBackdrop(canvas, project, layout);
  layout.placed.forEach((placed, index) => {
    const tiles = tilesOf(placed);
    if (tiles.length === 0) return;
    canvas.save();
    canvas.clipRect(uncoveredRect(layout, index), ClipOp.Intersect, false);
    drawTiles(canvas, placed, tiles, project.background);
    canvas.restore();
  });
  drawOverlay(canvas, project, layout, { scale, flatten: false });
  canvas.restore();
};
