import type { SkCanvas } from '@shopify/react-native-skia';
import type { Rect } from '@/helpers/geometry';
import { cornersOf } from '@/helpers/geometry';
import { fillRect } from '@/imaging/paints';

/** Darkens the part of `whole` that will be cut away. Four rectangles draw much faster than a clip with a hole. */
export const dimOutside = (canvas: SkCanvas, whole: Rect, kept: Rect): void => {
  const [end, keptEnd] = [whole, kept].map((rect) => cornersOf(rect)[1]);
  for (const side of [
    { ...whole, height: kept.y - whole.y },
    { ...whole, y: keptEnd.y, height: end.y - keptEnd.y },
    { ...kept, x: whole.x, width: kept.x - whole.x },
    { ...kept, x: keptEnd.x, width: end.x - keptEnd.x },
  ])
    fillRect(canvas, side, '#00000099');
};
