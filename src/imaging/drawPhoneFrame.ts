import type { SkCanvas, SkRRect } from '@shopify/react-native-skia';
import { PaintStyle, Skia } from '@shopify/react-native-skia';
import type { Rect } from '@/helpers/geometry';
import { boundsOf, grow, onAxis } from '@/helpers/geometry';
import { rounded, withPaint } from '@/imaging/paints';
import type { Layout } from '@/project/layoutProject';

export const FRAME_COLOURS = {
  light: { shell: '#f4f5f7', rim: '#b9bec6', detail: '#8d939c' },
  dark: { shell: '#16181c', rim: '#4b5058', detail: '#4b5058' },
} as const;

/** Where the side keys start and how long they are, in bezels; the power key is on the far side. */
const KEYS = [
  { from: 6, length: 2.6, far: false },
  { from: 9.2, length: 2.6, far: false },
  { from: 7, length: 4, far: true },
];

/** The phone's outline, which leaves room around it for the keys. */
export const shellOf = (layout: Layout): SkRRect => {
  const bezel = layout.body.x;
  return rounded(grow(boundsOf(layout), -0.14 * bezel), 1.8 * bezel);
};

/** The rim, keys, speaker and camera, over a shell that is already painted. */
export const drawPhoneFrame = (
  canvas: SkCanvas,
  layout: Layout,
  style: keyof typeof FRAME_COLOURS,
): void => {
  const bezel = layout.body.x;
  const { width, height } = onAxis(boundsOf(layout), layout.axis);
  const { rim, detail } = FRAME_COLOURS[style];
  withPaint((paint) => {
    const pill = (rect: Rect): void =>
      canvas.drawRRect(
        rounded(
          onAxis(rect, layout.axis),
          Math.min(rect.width, rect.height) / 2,
        ),
        paint,
      );
    paint.setAntiAlias(true);
    paint.setColor(Skia.Color(detail));
    pill({
      x: width / 2 - 1.5 * bezel,
      y: 0.52 * bezel,
      width: 3 * bezel,
      height: 0.18 * bezel,
    });
    pill({
      x: width / 2 + 2 * bezel,
      y: 0.46 * bezel,
      width: 0.3 * bezel,
      height: 0.3 * bezel,
    });

    paint.setColor(Skia.Color(rim));
    const depth = 0.22 * bezel;
    for (const { from, length, far } of KEYS.filter(
      (key) => (key.from + key.length + 2) * bezel < height,
    )) {
      pill({
        x: far ? width - depth : 0,
        y: from * bezel,
        width: depth,
        height: length * bezel,
      });
    }
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(0.12 * bezel);
    canvas.drawRRect(shellOf(layout), paint);
  });
};
