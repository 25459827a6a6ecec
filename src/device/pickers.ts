import type { MediaType } from 'expo-image-picker';
import {
  getCameraPermissionsAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { getPermissionsAsync } from 'expo-media-library';
import { PermissionStatus } from 'expo';
import type { PickedFile } from '@/device/types';
import { rethrowWriteError } from '@/helpers/NotEnoughSpace';

const pick = async (type: MediaType, limit: number): Promise<PickedFile[]> => {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: [type],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
    // Together these hand over the original bytes.
    quality: 1,
    preferredAssetRepresentationMode:
      UIImagePickerPreferredAssetRepresentationMode.Current,
    shouldDownloadFromNetwork: true,
  }).catch(rethrowWriteError);
  return (assets ?? []).map(({ uri, fileName }, index) => ({
    uri,
    name: fileName ?? `Item ${index + 1}`,
  }));
};

/** In the order of picking; empty if cancelled. Browsers and old Android pickers can exceed `limit`. */
export const pickImages = (limit: number): Promise<PickedFile[]> =>
  pick('images', limit);

export const pickVideos = (limit: number): Promise<PickedFile[]> =>
  pick('videos', limit);

/** Whether the user has refused the library. Never asks: the system picker needs no permission. */
export const isLibraryDenied = async (): Promise<boolean> =>
  (await getPermissionsAsync(false, ['photo'])).status ===
  PermissionStatus.DENIED;

/** Asks for the camera the first time. Empty if that is refused, or the user cancels. */
export const takePhoto = async (): Promise<PickedFile[]> => {
  if (!(await requestCameraPermissionsAsync()).granted) return [];
  const { assets } = await launchCameraAsync({ mediaTypes: ['images'] });
  return (assets ?? []).map(({ uri }) => ({ uri, name: 'Photo' }));
};

/** Never asks. */
export const isCameraDenied = async (): Promise<boolean> =>
  (await getCameraPermissionsAsync()).status === PermissionStatus.DENIED;
