import type { CanvasRef, SkPicture } from '@shopify/react-native-skia';

declare const SkiaViewApi: {
  views: Record<string, { setPicture: (picture: SkPicture) => void }>;
  deferedPictures: Record<string, SkPicture>;
};

/** Skia's web build holds on to every canvas, and through it to the last picture and all of its tiles. */
export const forgetSkiaView = (view: CanvasRef): (() => void) => {
  const id = view.getNativeId();
  const elements = [...document.querySelectorAll('canvas')];
  return () => {
    const gone = elements.filter(({ isConnected }) => !isConnected);
    if (gone.length === 0) return;
    // CanvasKit keeps the element, which must not lead to the rest of the screen.
    for (const element of gone) element.remove();
    // With no entry at all, a picture that came late would be kept for the view's return.
    SkiaViewApi.views[id] = { setPicture: () => undefined };
    delete SkiaViewApi.deferedPictures[id];
  };
};
