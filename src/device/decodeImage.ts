// Each of these gives null for a file that Skia can't read.
import type { SkImage } from '@shopify/react-native-skia';
import { Skia } from '@shopify/react-native-skia';
import { decodeNow } from '@/device/offThread';
import type { Size } from '@/helpers/geometry';

/** Whether `decodeImage` gives sRGB, whatever the file's own colours are. */
export const DECODES_TO_SRGB: boolean = false;

/** Upright. Native Skia reads only the header now, while CanvasKit decodes it all. */
export const openImage = (bytes: Uint8Array): SkImage | null => {
  // On phones Skia takes the whole buffer behind a view.
  const data = Skia.Data.fromBytes(
    bytes.length === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes),
  );
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return image;
};

/** The size that `decodeImage` would give. */
export const uprightSize = async (bytes: Uint8Array): Promise<Size | null> => {
  const image = openImage(bytes);
  const size = image && { width: image.width(), height: image.height() };
  image?.dispose();
  return size;
};

/** The upright pixels, for `resample` and `readRgba`: the web's can't be drawn. The caller disposes. */
export const decodeImage = async (
  bytes: Uint8Array,
): Promise<SkImage | null> => {
  const image = openImage(bytes);
  return image && decodeNow(image);
};
