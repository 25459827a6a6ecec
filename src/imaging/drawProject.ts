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

/** As coarse and sharp tiles do, until the sharp ones are all there. */
const overlap = (tiles: Tile[]): boolean =>
  tiles.some(({ area }, index) =>
    tiles
      .slice(index + 1)
      .some((other) => intersect(grow(area, -0.01), other.area)),
  );

export interface Preview {
  /** Those that show `area` of the canvas. */
  tilesOf: (placed: Placed, area: Rect) => Tile[];
  /** Draws over an item's tiles. */
  drawPatches?: (placed: Placed) => void;
  /** Device pixels for each canvas pixel. */
  scale: number;
  /** Marks outside this are left out. */
  sight: Rect;
  /** Items outside this are left out. A fling may run ahead of `sight`. */
  reach?: Rect;
  /** The seam at which the earlier item shows through the later one. */
  clearSeam?: number | null;
}

/** Draws in canvas coordinates, from tiles that are at hand. */
export const drawProject = (
  canvas: SkCanvas,
  project: Project,
  layout: Layout,
  {
    tilesOf,
    drawPatches,
    scale,
    sight,
    reach = boundsOf(layout),
    clearSeam,
  }: Preview,
): void => {
  // In a layer, cutting the corners leaves what lies beneath the project alone.
  if (hasClearCorners(project)) canvas.saveLayer();
  else canvas.save();
  canvas.clipRect(grow(boundsOf(layout), 1 / scale), ClipOp.Intersect, false);
  drawBackdrop(canvas, project, layout);
  const drawItem = (placed: Placed, shown: Rect, opacity = 1): void => {
    const area = intersect(shown, reach);
    const tiles = area ? tilesOf(placed, area) : [];
    if (!area || tiles.length === 0) return;
    canvas.save();
    canvas.clipRect(area, ClipOp.Intersect, false);
    const ground =
      opacity === 1 && overlap(tiles) ? project.background : undefined;
    drawTiles(canvas, placed, tiles, ground, opacity);
    // Never faded, so that nothing shows through a patch.
    drawPatches?.(placed);
    canvas.restore();
  };
  layout.placed.forEach((placed, index) =>
    drawItem(placed, uncoveredRect(layout, index)),
  );
  if (clearSeam) {
    const [earlier, later] = layout.placed.slice(clearSeam - 1);
    const covered = intersect(earlier.rect, later.rect);
    if (covered) drawItem(earlier, covered, 0.5);
  }
  const marked = intersect(layout.body, sight);
  if (marked) drawMarks(canvas, project.annotations, marked, scale);
  drawOverlay(canvas, project, layout, { scale, flatten: false });
  canvas.restore();
};
