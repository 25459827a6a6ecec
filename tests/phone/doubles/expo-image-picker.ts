import { cacheFile, coverApp, phone } from './phone';

export const UIImagePickerPreferredAssetRepresentationMode = {
  Automatic: 'automatic',
  Compatible: 'compatible',
  Current: 'current',
};

/** Needs no permission, and hands over copies in the cache. */
export const launchImageLibraryAsync = async ({
  allowsMultipleSelection = false,
  selectionLimit = 0,
  orderedSelection = false,
}) => {
  phone.pickerOpenings++;
  await coverApp();
  const limit = allowsMultipleSelection ? selectionLimit || Infinity : 1;
  const tapped = phone.taps.splice(0).slice(0, limit);
  if (tapped.length === 0) return { canceled: true, assets: null };
  if (!orderedSelection) tapped.sort((a, b) => a.name.localeCompare(b.name));
  const assets = tapped.map(({ name, buffer }) => {
    let extension = name.split('.').pop();
    if (process.env.EXPO_OS === 'android' && extension === 'heic')
      extension = 'jpeg';
    return { uri: cacheFile('ImagePicker', extension, buffer), fileName: name };
  });
  return { canceled: false, assets };
};

export const getCameraPermissionsAsync = async () => ({
  status: phone.cameraPermission,
  granted: phone.cameraPermission === 'granted',
});

export const requestCameraPermissionsAsync = async () => {
  if (phone.cameraPermission === 'undetermined') {
    await coverApp();
    phone.cameraPermission = phone.answer;
  }
  return getCameraPermissionsAsync();
};

/** The camera sees the first of `phone.taps`. */
export const launchCameraAsync = async () => {
  if (phone.cameraPermission !== 'granted')
    throw new Error('Missing camera or camera roll permission');
  return launchImageLibraryAsync({});
};
