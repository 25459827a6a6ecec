import { requireNativeModule } from 'expo';
import type { SharedRef } from 'expo';
import type { Size } from '@/helpers/geometry';

/** What modules/image-extras defines. Files are `file://` addresses. */
interface ImageExtras {
  canEncodeHeic: () => Promise<boolean>;
  encodeHeic: (
    source: string,
    target: string,
    quality: number,
  ) => Promise<void>;
  /** The SHA-256 of a part of a file. */
  digest: (file: string, start: number, length: number) => Promise<string>;
  /** 0 if the file has no picture. */
  videoSeconds: (video: string) => Promise<number>;
  /** Android only. The nearest frame, upright. */
  videoFrame: (
    video: string,
    seconds: number,
  ) => Promise<InstanceType<typeof SharedRef<'image'>> & Size>;
  /** iOS only. The lines of an upright, encoded image. */
  readText: (image: Uint8Array) => Promise<string[]>;
  /** iOS only. */
  excludeFromBackup: (folder: string) => Promise<void>;
}

/** Looked up at each use, so that a build without the module still starts and stitches photos. */
export const nativeModule = (): ImageExtras =>
  requireNativeModule<ImageExtras>('ImageExtras');
