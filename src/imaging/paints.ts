import type { SkCanvas, SkPaint, SkRRect } from '@shopify/react-native-skia';
import { Skia } from '@shopify/react-native-skia';
import type { Rect } from '@/helpers/geometry';

/** Lends a paint that is not anti-aliased: two smoothed edges that meet leave a hairline between them. */
export const withPaint = (draw: (paint: SkPaint) => void): void => {
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  try {
    draw(paint);
  } finally {
    paint.dispose();
  }
};

export const fillRect = (canvas: SkCanvas, rect: Rect, colour: string): void =>
  withPaint((paint) => {
    paint.setColor(Skia.Color(colour));
    canvas.drawRect(rect, paint);
  });

export const rounded = (rect: Rect, radius: number): SkRRect => ({
  rect,
  rx: radius,
  ry: radius,
});
