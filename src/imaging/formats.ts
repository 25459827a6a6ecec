import { ImageFormat as SkiaFormat } from '@shopify/react-native-skia';
import type { ImageFormat } from '@/project/schema';

export interface Format {
  label: string;
  /** Without the dot. */
  extension: string;
  /** Whether it has a quality setting. */
  lossy: boolean;
  /** Whether clear pixels stay clear. */
  alpha: boolean;
  /** Null if only the system can write it. */
  skia: SkiaFormat | null;
}

export const FORMATS: Record<ImageFormat, Format> = {
  jpeg: {
    label: 'JPEG',
    extension: 'jpg',
    lossy: true,
    alpha: false,
    skia: SkiaFormat.JPEG,
  },
  png: {
    label: 'PNG',
    extension: 'png',
    lossy: false,
    alpha: true,
    skia: SkiaFormat.PNG,
  },
  heic: {
    label: 'HEIC',
    extension: 'heic',
    lossy: true,
    alpha: false,
    skia: null,
  },
  webp: {
    label: 'WebP',
    extension: 'webp',
    lossy: true,
    alpha: true,
    skia: SkiaFormat.WEBP,
  },
};
