// The app's own native module, in modules/image-extras. Everything else works without it.
import { requireOptionalNativeModule } from 'expo';
import { pool, readUri, removeTemp, writeTemp } from '@/device/files';
import { isFullDisk, NotEnoughSpace } from '@/helpers/NotEnoughSpace';

interface ImageExtras {
  canEncodeHeic: () => Promise<boolean>;
  encodeHeic: (
    source: string,
    target: string,
    quality: number,
  ) => Promise<void>;
  /** Only on iOS. */
  excludeFromBackup?: (folder: string) => Promise<void>;
}

const extras = (): ImageExtras | null =>
  requireOptionalNativeModule<ImageExtras>('ImageExtras');

export const canEncodeHeic = async (): Promise<boolean> =>
  (await extras()?.canEncodeHeic()) ?? false;

/** Writes a JPEG's pixels as HEIC, at a quality from 0 to 100. Null if the device can't. */
export const encodeHeic = async (
  jpeg: Uint8Array,
  quality: number,
): Promise<Uint8Array | null> => {
  const native = extras();
  if (!native) return null;
  const source = await writeTemp('source.jpg', jpeg);
  // In the source's own folder, which goes with it.
  const target = source.replace(/jpg$/, 'heic');
  try {
    await native.encodeHeic(source, target, quality);
    return await readUri(target);
  } catch (error) {
    if (isFullDisk(error)) throw new NotEnoughSpace();
    return null;
  } finally {
    await removeTemp(source);
  }
};

/** A restored backup would bring back unredacted images, and without their projects. */
export const keepImagesOutOfBackups = async (): Promise<void> =>
  extras()?.excludeFromBackup?.(pool().uri);
