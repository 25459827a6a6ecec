import type { ImageRef } from 'expo-image-manipulator';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { needRoomFor, readUri, removeTemp, writeTemp } from '@/device/files';
import type { Recoding } from '@/device/Recoding';
import type { Size } from '@/helpers/geometry';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

const render = async (
  source: string | ImageRef,
  size: Size | null,
): Promise<ImageRef> => {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
};

/** Uses the system's codecs, off the JavaScript thread. Each size is made from the one before. */
export const recodeImage = async (
  bytes: Uint8Array,
  { format, quality, sizes }: Recoding,
): Promise<Uint8Array[]> => {
  const source = await writeTemp('source', bytes);
  const temps = [source];
  const results: Uint8Array[] = [];
  let image: ImageRef | null = null;
  try {
    for (const size of sizes) {
      const next: ImageRef = await render(image ?? source, size);
      image?.release();
      image = next;
      const { uri } = await image.saveAsync({
        format: SAVE_FORMATS[format],
        compress: quality,
      });
      temps.push(uri);
      // On a full disk Android leaves a part of the file, and reports no failure.
      needRoomFor(0);
      results.push(await readUri(uri));
    }
    return results;
  } finally {
    image?.release();
    await Promise.all(temps.map(removeTemp));
  }
};
