import type { CanvasRef } from '@shopify/react-native-skia';

/** Returns what to call once the canvas has gone. Phones free it with its view. */
export const forgetSkiaView = (_view: CanvasRef): (() => void) | undefined =>
  undefined;
