// A project is four layers: the backdrop, the items, the marks, and the overlay.
import type { SkCanvas } from '@shopify/react-native-skia';
import { BlendMode, ClipOp, Skia } from '@shopify/react-native-skia';
import type { Rect } from '@/helpers/geometry';
import { boundsOf, grow, intersect } from '@/helpers/geometry';
import { drawTiles } from '@/imaging/drawItem';
import {
  drawPhoneFrame,
  FRAME_COLOURS,
  shellOf,
} from '@/imaging/drawPhoneFrame';
import { drawMarks } from '@/imaging/marks/drawMarks';
import { fillRect, rounded, withPaint } from '@/imaging/paints';
import type { Tile } from '@/imaging/tiles';
import type { Layout, Placed } from '@/project/layoutProject';
import { uncoveredRect } from '@/project/layoutProject';
import type { Project } from '@/project/schema';

export type { Tile } from '@/imaging/tiles';

/** A phone's screen has corners of at least this many bezels. */
const SCREEN_CORNER = 0.8;

export const hasClearCorners = ({
  cornerRadius,
  frameStyle,
}: Project): boolean => cornerRadius > 0 || frameStyle !== 'none';

export const drawBackdrop = (
  canvas: SkCanvas,
  project: Project,
  layout: Layout,
): void => {
  if (project.frameStyle !== 'none')
    fillRect(canvas, boundsOf(layout), FRAME_COLOURS[project.frameStyle].shell);
  if (project.borderWidth > 0) {
    fillRect(canvas, layout.body, project.borderColor);
  }
  fillRect(canvas, layout.content, project.background);
};

/**
 * Rounds the corners of what is already drawn. Cutting them once, last, leaves no fringe of the
 * lower layers, which a smooth clip would. `flatten` paints them the background instead of clear.
 */
export const drawOverlay = (
  canvas: SkCanvas,
  project: Project,
  layout: Layout,
  { scale, flatten }: { scale: number; flatten: boolean },
): void => {
  if (!hasClearCorners(project)) return;
  const { borderWidth, frameStyle } = project;
  const { body, content } = layout;
  const radius = Math.max(project.cornerRadius, SCREEN_CORNER * body.x);
  const around = rounded(grow(boundsOf(layout), 2 / scale), 0);
  withPaint((paint) => {
    const paintOutside = (inside: typeof around, colour: string): void => {
      paint.setColor(Skia.Color(colour));
      canvas.drawDRRect(around, inside, paint);
    };
    paint.setAntiAlias(true);
    if (borderWidth > 0 && radius > borderWidth)
      paintOutside(rounded(content, radius - borderWidth), project.borderColor);
    if (frameStyle !== 'none')
      paintOutside(rounded(body, radius), FRAME_COLOURS[frameStyle].shell);
    if (!flatten) paint.setBlendMode(BlendMode.DstOut);
    paintOutside(
      frameStyle === 'none' ? rounded(body, radius) : shellOf(layout),
      project.background,
    );
  });
  if (frameStyle !== 'none') drawPhoneFrame(canvas, layout, frameStyle);
};

export interface Preview {
  tilesOf: (placed: Placed) => Tile[];
  /** Draws over an item's tiles. */
  drawPatches?: (canvas: SkCanvas, placed: Placed) => void;
  /** Device pixels for each canvas pixel. */
  scale: number;
  /** Marks outside this are left out. */
  sight: Rect;
  /** Items outside this are left out. A fling may run ahead of `sight`. */
  reach?: Rect;
}

/** Draws in canvas coordinates, from tiles that are at hand. */
export const drawProject = (
  canvas: SkCanvas,
  project: Project,
  layout: Layout,
  { tilesOf, drawPatches, scale, sight, reach }: Preview,
): void => {
  // In a layer, cutting the corners leaves what lies beneath the project alone.
  if (hasClearCorners(project)) canvas.saveLayer();
  else canvas.save();
  canvas.clipRect(grow(boundsOf(layout), 1 / scale), ClipOp.Intersect, false);
  drawBackdrop(canvas, project, layout);
  layout.placed.forEach((placed, index) => {
    if (reach && !intersect(placed.rect, reach)) return;
    const tiles = tilesOf(placed);
    if (tiles.length === 0) return;
    canvas.save();
    canvas.clipRect(uncoveredRect(layout, index), ClipOp.Intersect, false);
    drawTiles(canvas, placed, tiles, project.background);
    drawPatches?.(canvas, placed);
    canvas.restore();
  });
  const marked = intersect(layout.body, sight);
  if (marked) drawMarks(canvas, project.annotations, marked, scale);
  drawOverlay(canvas, project, layout, { scale, flatten: false });
  canvas.restore();
};
