import { extractTextFromImage } from 'expo-text-extractor';
import { removeTemp, writeTemp } from '@/device/files';
import type { TextReader } from '@/device/ocr/types';

/** Apple Vision. It reads from a file, and ignores the file's orientation. */
export const openTextReader = async (): Promise<TextReader> => ({
  read: async (image) => {
    const uri = await writeTemp('slice', image);
    try {
      return await extractTextFromImage(uri);
    } finally {
      await removeTemp(uri);
    }
  },
  close: () => undefined,
});
