import { safeFileName } from '@/helpers/safeFileName';

/** A picked file's name without its extension, safe to name a copy by. */
export const stemOfName = (name: string): string =>
  safeFileName(name.replace(/\.\w{2,5}$/, ''), 'Image');
