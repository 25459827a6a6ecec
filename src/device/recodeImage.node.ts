import type { Recoding } from '@/device/Recoding';

export const recodeImage = async (
  bytes: Uint8Array,
  { format, quality, sizes }: Recoding,
): Promise<Uint8Array[]> => {
  // Loaded late: screenshots never need it.
  const { default: sharp } = await import('sharp');
  return Promise.all(
    sizes.map(async (size) => {
      const image = sharp(bytes, { failOn: 'error' }).autoOrient();
      if (size) image.resize({ ...size, fit: 'fill' });
      if (format === 'jpeg') image.jpeg({ quality: Math.round(quality * 100) });
      else image.png({ compressionLevel: 1 });
      return new Uint8Array(await image.toBuffer());
    }),
  );
};
