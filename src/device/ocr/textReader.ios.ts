import { nativeModule } from '@/device/nativeModule';
import type { TextReader } from '@/device/ocr/types';

/** Apple Vision, which tells the language by itself. */
export const openTextReader = async (): Promise<TextReader> => ({
  read: (image) => nativeModule().readText(image),
  close: () => undefined,
});
