import { Directory, File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';

export interface LibraryFile {
  name: string;
  buffer: Uint8Array;
}

/** A photo or video that the library already holds. */
export interface LibraryAsset extends LibraryFile {
  video?: boolean;
  inCloud?: boolean;
  /** Left out under limited access. */
  unshared?: boolean;
  /** On an SD card, where old Android fails to delete. */
  locked?: boolean;
}

export type Permission = 'undetermined' | 'granted' | 'limited' | 'denied';

const fresh = () => ({
  readPermission: 'undetermined' as Permission,
  addPermission: 'undetermined' as Permission,
  cameraPermission: 'undetermined' as Permission,
  /** What the user answers when asked for one. */
  answer: 'granted' as Permission,
  /** What the user taps, in order, when the picker next opens. Nothing cancels it. */
  taps: [] as LibraryFile[],
  pickerOpenings: 0,
  /** What the app has added to Photos. */
  photos: [] as LibraryFile[],
  library: [] as LibraryAsset[],
  /** The names fetched from iCloud. */
  downloads: [] as string[],
  /** Whether the user agrees when the system asks about deleting. */
  allowsDeleting: true,
  deletePrompts: 0,
  /** The files of each Share sheet. */
  sheets: [] as LibraryFile[][],
  /** Names that Photos refuses. */
  refuses: null as RegExp | null,
  writesHeic: false,
  /** Folders that the app has marked, on iOS. */
  notBackedUp: [] as string[],
  appStateListeners: new Set<(state: string) => void>(),
});

/** The phone around the app. Tests set it up and read it; the doubles act on it. */
export const phone = fresh();

export const resetPhone = () => Object.assign(phone, fresh());

export const setAppState = (state: 'active' | 'inactive' | 'background') => {
  AppState.currentState = state;
  [...phone.appStateListeners].forEach((listener) => listener(state));
};

/** iOS lends its video codecs only to the app in front. */
export const needCodec = () => {
  if (process.env.EXPO_OS === 'ios' && AppState.currentState === 'background')
    throw new Error('Operation Interrupted');
};

/** A system prompt or sheet: iOS calls the app inactive meanwhile, and Android background. */
export const coverApp = async () => {
  setAppState(process.env.EXPO_OS === 'ios' ? 'inactive' : 'background');
  await new Promise((resolve) => setTimeout(resolve, 0));
  setAppState('active');
};

export const fileAt = (uri: string): LibraryFile => {
  const file = new File(uri);
  return { name: decodeURIComponent(file.name), buffer: file.bytesSync() };
};

let written = 0;

/** Writes to a library's own folder in the cache. */
export const cacheFile = (
  folder: string,
  extension: string,
  bytes: Uint8Array,
) => {
  const directory = new Directory(Paths.cache, folder);
  directory.create({ idempotent: true });
  const file = new File(directory, `${++written}.${extension}`);
  file.write(bytes);
  return file.uri;
};

export const showSheet = async (uris: string[]) => {
  phone.sheets.push(uris.map(fileAt));
  await coverApp();
};
