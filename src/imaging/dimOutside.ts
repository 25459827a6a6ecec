import type { SkCanvas } from '@shopify/react-native-skia';
import { ClipOp, Skia } from '@shopify/react-native-skia';
import type { Rect } from '@/helpers/geometry';

/** Darkens the part of `whole` that will be cut away. */
export const dimOutside = (canvas: SkCanvas, whole: Rect, kept: Rect): void => {
  canvas.save();
  canvas.clipRect(whole, ClipOp.Intersect, false);
  canvas.clipRect(kept, ClipOp.Difference, false);
  canvas.drawColor(Skia.Color('#00000099'));
  canvas.restore();
};
