import type { SkImage, SkSurface } from '@shopify/react-native-skia';
import { Skia } from '@shopify/react-native-skia';
import type { CanvasKit, Surface } from 'canvaskit-wasm';
import { OUT_OF_MEMORY } from '@/device/outOfMemory';
import type { Size } from '@/helpers/geometry';

/** How Skia's web build wraps a surface. */
interface WrappedSurface extends SkSurface {
  CanvasKit: CanvasKit;
  ref: Surface;
}

/**
 * `Surface.Make` borrows its memory here, so every snapshot would be a second copy of the pixels.
 * A surface derived from it owns its memory and shares it with the snapshot, as on phones.
 */
export const makeSurface = (size: Size, opaque: boolean): SkSurface => {
  const surface = Skia.Surface.Make(1, 1) as WrappedSurface;
  const { AlphaType, ColorSpace, ColorType } = surface.CanvasKit;
  const owned: Surface | null = surface.ref.makeSurface({
    width: size.width,
    height: size.height,
    colorType: ColorType.RGBA_8888,
    alphaType: opaque ? AlphaType.Opaque : AlphaType.Premul,
    colorSpace: ColorSpace.SRGB,
  });
  surface.dispose();
  if (!owned) throw new Error(OUT_OF_MEMORY);
  surface.ref = owned;
  return surface;
};

/** CanvasKit decodes an image as it opens it. */
export const decodeNow = async (image: SkImage): Promise<SkImage> => image;
