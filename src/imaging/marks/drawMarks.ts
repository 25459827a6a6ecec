import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import {
  ClipOp,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';
import { drawLine } from '@/device/lettering';
import type { Point, Rect } from '@/helpers/geometry';
import { grow, intersect } from '@/helpers/geometry';
import { lastPer } from '@/helpers/oncePer';
import { withPaint } from '@/imaging/paints';
import { recordPicture } from '@/imaging/recordPicture';
import type { Sketch } from '@/project/marks/sketch';
import { pointsOnCanvas } from '@/project/marks/sketch';
import type { Annotation } from '@/project/schema';

/** An arrow's head, in pen widths. No mark reaches further out of its rectangle. */
const HEAD = 4.5;
const HEAD_ANGLE = Math.PI / 6;
const HIGHLIGHT_OPACITY = 0.38;

const drawArrow = (
  canvas: SkCanvas,
  [tail, tip]: Point[],
  width: number,
  paint: SkPaint,
): void => {
  const back = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const length = Math.min(
    HEAD * width,
    Math.hypot(tail.x - tip.x, tail.y - tip.y),
  );
  const barbs = [back - HEAD_ANGLE, back + HEAD_ANGLE].map((angle) => ({
    x: tip.x + length * Math.cos(angle),
    y: tip.y + length * Math.sin(angle),
  }));
  for (const end of [tail, ...barbs])
    canvas.drawLine(tip.x, tip.y, end.x, end.y, paint);
};

/** To a hundredth of a pixel: long fractions are slow to write and to parse. */
const spell = ({ x, y }: Point): string =>
  `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;

/** Rounds each bend between the midpoints of its two stretches, or a few pen widths if they are long. */
const drawDoodle = (
  canvas: SkCanvas,
  points: Point[],
  width: number,
  paint: SkPaint,
): void => {
  const towards = (from: Point, to: Point): string => {
    const share = Math.min(
      0.5,
      (HEAD * width) / (Math.hypot(to.x - from.x, to.y - from.y) || 1),
    );
    return spell({
      x: from.x + (to.x - from.x) * share,
      y: from.y + (to.y - from.y) * share,
    });
  };
  const last = points[points.length - 1];
  const bends = points
    .slice(1, -1)
    .map(
      (point, index) =>
        `L${towards(point, points[index])}Q${spell(point)} ${towards(point, points[index + 2])}`,
    );
  const path = Skia.Path.MakeFromSVGString(
    `M${spell(points[0])}${bends.join('')}L${spell(last)}`,
  );
  if (!path) return;
  canvas.drawPath(path, paint);
  path.dispose();
};

const withPen = (
  color: string,
  strokeWidth: number,
  draw: (paint: SkPaint) => void,
): void =>
  withPaint((paint) => {
    paint.setAntiAlias(true);
    paint.setColor(Skia.Color(color));
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
    draw(paint);
  });

/** A drag only shifts most doodles, so their paths are kept: in pictures, which unlike paths are collected on the web. */
const doodleOf = lastPer(
  (
    points: Point[],
    width: number,
    height: number,
    color: string,
    strokeWidth: number,
  ) =>
    recordPicture((canvas) =>
      withPen(color, strokeWidth, (paint) => {
        // A picture starts at zero, and the pen reaches past the rectangle.
        const rect = { x: strokeWidth, y: strokeWidth, width, height };
        drawDoodle(
          canvas,
          pointsOnCanvas({ rect, points, lines: [] }),
          strokeWidth,
          paint,
        );
      }),
    ),
);

/** Draws in canvas coordinates. A redaction is only shaded, for while it is being drawn. */
export const drawMark = (
  canvas: SkCanvas,
  { type, geometry, color, strokeWidth }: Sketch,
  scale: number,
): void => {
  const { rect, points, lines } = geometry;
  if (type === 'doodle') {
    canvas.save();
    canvas.translate(rect.x - strokeWidth, rect.y - strokeWidth);
    canvas.drawPicture(
      doodleOf(points, rect.width, rect.height, color, strokeWidth),
    );
    return canvas.restore();
  }
  withPen(color, strokeWidth, (paint) => {
    switch (type) {
      case 'arrow':
        return drawArrow(canvas, pointsOnCanvas(geometry), strokeWidth, paint);
      case 'rect':
        return canvas.drawRect(rect, paint);
      case 'circle':
        return canvas.drawOval(rect, paint);
      case 'highlight':
      case 'redact':
        paint.setStyle(PaintStyle.Fill);
        paint.setAlphaf(HIGHLIGHT_OPACITY);
        return canvas.drawRect(rect, paint);
      case 'text':
        return lines.forEach((line, index) => {
          const height = rect.height / lines.length;
          const box = { ...rect, y: rect.y + index * height, height };
          if (line)
            drawLine(
              canvas,
              { line, size: strokeWidth, colour: color },
              box,
              scale,
            );
        });
    }
  });
};

/** Draws the marks that reach into `area`. Redactions are not among them: they replace a source's pixels. */
export const drawMarks = (
  canvas: SkCanvas,
  marks: Annotation[],
  area: Rect,
  scale: number,
): void => {
  canvas.save();
  canvas.clipRect(area, ClipOp.Intersect, false);
  for (const mark of marks) {
    const reach = grow(mark.geometry.rect, HEAD * mark.strokeWidth);
    if (mark.type !== 'redact' && !mark.hidden && intersect(reach, area))
      drawMark(canvas, mark, scale);
  }
  canvas.restore();
};
