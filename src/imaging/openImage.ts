import type { SkImage } from '@shopify/react-native-skia';
import { Skia } from '@shopify/react-native-skia';
import { DAMAGED } from '@/imaging/headers/readHeader';

/** Upright. Only the header is read now: Skia decodes the pixels when they are first drawn. */
export const openImage = (bytes: Uint8Array): SkImage => {
  // On phones Skia takes the whole buffer behind a view.
  const data = Skia.Data.fromBytes(
    bytes.length === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes),
  );
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new Error(DAMAGED);
  return image;
};
