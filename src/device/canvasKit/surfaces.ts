import type { SkImage, SkSurface } from '@shopify/react-native-skia';
import { Skia } from '@shopify/react-native-skia';
import type { CanvasKit, Surface } from 'canvaskit-wasm';
import { pace } from '@/device/canvasKit/pace';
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

const PAGE_BYTES = 4096;
const STEP_BYTES = 2000 * PAGE_BYTES;

/** The first use of new memory is slow, and `makeSurface` would use it all in one go. */
export const makeBigSurface = async (
  size: Size,
  opaque: boolean,
): Promise<SkSurface> => {
  const { CanvasKit: kit } = globalThis as typeof globalThis & {
    CanvasKit: CanvasKit;
  };
  const room = kit.Malloc(Uint8Array, 4 * size.width * size.height);
  for (
    let at = 0;
    room.byteOffset !== 0 && at < room.length;
    at += PAGE_BYTES
  ) {
    room.toTypedArray()[at] = 0;
    if (at % STEP_BYTES === 0) await pace();
  }
  kit.Free(room);
  return makeSurface(size, opaque);
};

/** CanvasKit decodes an image as it opens it. */
export const decodeNow = async (image: SkImage): Promise<SkImage> => image;
