import type { ImageFormat } from '@/project/schema';

export interface Format {
  label: string;
  /** Without the dot. */
  extension: string;
  mimeType: string;
  /** Whether it has a quality setting. */
  lossy: boolean;
}

export const FORMATS: Record<ImageFormat, Format> = {
  jpeg: {
    label: 'JPEG',
    extension: 'jpg',
    mimeType: 'image/jpeg',
    lossy: true,
  },
  png: { label: 'PNG', extension: 'png', mimeType: 'image/png', lossy: false },
  heic: {
    label: 'HEIC',
    extension: 'heic',
    mimeType: 'image/heic',
    lossy: true,
  },
  webp: {
    label: 'WebP',
    extension: 'webp',
    mimeType: 'image/webp',
    lossy: true,
  },
};
