import { saveToPhotos } from '@/device/deliver.web';
import { writeTemp } from '@/device/files.web';

/** Downloads a text file instead where the browser cannot share. */
export const shareText = async (text: string): Promise<void> => {
  try {
    await navigator.share({ text });
  } catch (error) {
    if (error instanceof Error && error.name === 'AbortError') return;
    const bytes = new TextEncoder().encode(text);
    await saveToPhotos([await writeTemp('Text.txt', bytes)]);
  }
};
