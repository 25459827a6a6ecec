import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import type { Album } from '@/device/album/Album';
import { SCAN_FOLDER } from '@/device/files';
import { framePixels } from '@/device/frames/resizeFrame';
import { nativeModule } from '@/device/nativeModule';

export const digest: Album['digest'] = async ({ uri }, start, length) =>
  nativeModule().digest(uri, start, length);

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
