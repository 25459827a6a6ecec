import type { Recoding } from '@/device/Recoding';

export const recodeImage = async (
  bytes: Uint8Array,
  { format, quality, sizes }: Recoding,
): Promise<Uint8Array[]> => {
  const results: Uint8Array[] = [];
  let image = await createImageBitmap(new Blob([bytes.slice()]));
  try {
    for (const size of sizes) {
      const { width, height } = size ?? image;
      const canvas = new OffscreenCanvas(width, height);
      // Keeps the canvas off the GPU, whose textures are too small for it.
      const context = canvas.getContext('2d', { willReadFrequently: true });
      if (!context) throw new Error('The browser is out of memory.');
      context.drawImage(image, 0, 0, width, height);
      const blob = await canvas.convertToBlob({
        type: `image/${format}`,
        quality,
      });
      results.push(new Uint8Array(await blob.arrayBuffer()));
      image.close();
      image = canvas.transferToImageBitmap();
    }
    return results;
  } finally {
    image.close();
  }
};
