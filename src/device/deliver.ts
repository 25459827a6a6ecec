import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import Share from 'react-native-share';
import type { Delivered } from '@/device/Delivered';
import { removeTemp } from '@/device/files';
import { isFullDisk, NotEnoughSpace } from '@/helpers/NotEnoughSpace';

/** The files stay in the cache until the next launch, since the other app may read them late. */
export const shareFiles = async (uris: string[]): Promise<Delivered> => {
  if (uris.length === 1) await shareAsync(uris[0]);
  else await Share.open({ urls: uris, failOnCancel: false });
  return 'shared';
};

/**
 * Moves temporary files to the library, in order. Without permission, or if the library refuses a
 * format, those not yet saved go to the Share sheet.
 */
export const saveToPhotos = async (uris: string[]): Promise<Delivered> => {
  const { granted } = await requestPermissionsAsync(true, ['photo', 'video']);
  if (!granted) return shareFiles(uris);
  for (const [index, uri] of uris.entries()) {
    try {
      await Asset.create(uri);
    } catch (error) {
      if (isFullDisk(error)) throw new NotEnoughSpace();
      return shareFiles(uris.slice(index));
    }
    await removeTemp(uri);
  }
  return 'saved';
};
