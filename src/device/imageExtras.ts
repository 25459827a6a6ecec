import { Platform } from 'react-native';
import { pool, readUri, removeTemp, writeTemp } from '@/device/files';
import { nativeModule } from '@/device/nativeModule';
import { isFullDisk, NotEnoughSpace } from '@/helpers/NotEnoughSpace';

export const canEncodeHeic = async (): Promise<boolean> =>
  nativeModule().canEncodeHeic();

/** Writes a JPEG's pixels as HEIC, at a quality from 0 to 100. Null if the device can't. */
export const encodeHeic = async (
  jpeg: Uint8Array,
  quality: number,
): Promise<Uint8Array | null> => {
  const source = await writeTemp('source.jpg', jpeg);
  // In the source's own folder, which goes with it.
  const target = source.replace(/jpg$/, 'heic');
  try {
    await nativeModule().encodeHeic(source, target, quality);
    return await readUri(target);
  } catch (error) {
    if (isFullDisk(error)) throw new NotEnoughSpace();
    return null;
  } finally {
    await removeTemp(source);
  }
};

/** A restored backup would bring back unredacted images, and without their projects. */
export const keepImagesOutOfBackups = async (): Promise<void> => {
  if (Platform.OS === 'ios') await nativeModule().excludeFromBackup(pool().uri);
};
