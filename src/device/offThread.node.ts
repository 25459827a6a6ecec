import type { ImageFormat, SkImage } from '@shopify/react-native-skia';

export { resample } from '@/device/canvasKit/resample';
export {
  decodeNow,
  makeSurface,
  makeSurface as makeBigSurface,
} from '@/device/canvasKit/surfaces';

export const encode = async (
  image: SkImage,
  format: ImageFormat,
  quality: number,
): Promise<Uint8Array> => image.encodeToBytes(format, quality);
