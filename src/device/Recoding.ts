import type { Size } from '@/helpers/geometry';

/** How `recodeImage` is to write an image again, upright and without metadata. */
export interface Recoding {
  format: 'jpeg' | 'png';
  /** For JPEG, from 0 to 1. */
  quality: number;
  /** One result for each, largest first. Null keeps the image's own size. */
  sizes: (Size | null)[];
}
