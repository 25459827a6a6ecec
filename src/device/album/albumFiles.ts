import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import type { Album } from '@/device/album/Album';
import { SCAN_FOLDER } from '@/device/files';
import { framePixels } from '@/device/frames/resizeFrame';

/** iOS's background digest holds the whole file in memory. The other streams, but blocks. */
const IOS_MEMORY_BYTES = 400_000_000;

export const read: Album['read'] = async ({ uri }, start, length) => {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
};

const md5InBackground = async (uri: string): Promise<string | undefined> => {
  const info = await getInfoAsync(uri, { md5: true });
  return info.exists ? info.md5 : undefined;
};

export const digest: Album['digest'] = async ({ uri, bytes, name }) => {
  const md5 =
    Platform.OS === 'ios' && bytes > IOS_MEMORY_BYTES
      ? new File(uri).md5
      : await md5InBackground(uri);
  if (!md5) throw new Error(`Can't read ${name}`);
  return md5;
};

export const shrink: Album['shrink'] = async ({ uri }, side) => {
  const context = ImageManipulator.manipulate(uri);
  const source = await context.renderAsync().finally(() => context.release());
  const size = { width: source.width, height: source.height };
  const release = async (): Promise<void> => source.release();
  const pixels = await framePixels(
    { ...size, source, release },
    { width: side, height: side },
  ).finally(release);
  return { pixels, size };
};

// A file, since a large library's hashes outgrow an AsyncStorage entry.
export const recall: Album['recall'] = async (name) => {
  const file = new File(Paths.cache, SCAN_FOLDER, name);
  return file.exists ? file.text() : '';
};

export const keep: Album['keep'] = (name, text) => {
  const folder = new Directory(Paths.cache, SCAN_FOLDER);
  folder.create({ idempotent: true });
  new File(folder, name).write(text);
};
