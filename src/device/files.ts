import { Directory, File, Paths } from 'expo-file-system';
import { MissingImage } from '@/helpers/MissingImage';
import { newId } from '@/helpers/newId';
import { NotEnoughSpace, rethrowWriteError } from '@/helpers/NotEnoughSpace';

/** Left free, because Android overstates the room and records must still be saved. */
const MARGIN_BYTES = 50_000_000;
const TEMP = 'temp';
/** Album Cleanup's hashes. */
export const SCAN_FOLDER = 'scans';
/** Ours and the libraries'. The cache also holds fonts that are in use. */
const CACHE_FOLDERS = [
  TEMP,
  'ImagePicker',
  'ImageManipulator',
  'VideoThumbnails',
];

/** The video compressor and view-shot write these at the top of the cache on Android. */
const LOOSE_VIDEO = /^[0-9a-f-]{36}(-streamable)?\.mp4$/;
const LOOSE_SHOT = /^ReactNative-snapshot-image/;

// Never kept, since iOS moves the app's container on an update.
export const pool = (): Directory => new Directory(Paths.document, 'images');

const discard = (entry: File | Directory): void => {
  if (entry.exists) entry.delete();
};

export const needRoomFor = (bytes: number): void => {
  if (Paths.availableDiskSpace < bytes + MARGIN_BYTES)
    throw new NotEnoughSpace();
};

const write = (folder: Directory, name: string, bytes: Uint8Array): File => {
  needRoomFor(bytes.length);
  const file = new File(folder, name);
  try {
    folder.create({ intermediates: true, idempotent: true });
    file.write(bytes);
    // Android writes as much as fits, and says nothing of the rest.
    if (file.size !== bytes.length) throw new NotEnoughSpace();
  } catch (error) {
    discard(file);
    rethrowWriteError(error);
  }
  return file;
};

export const readStored = async (path: string): Promise<Uint8Array> => {
  const file = new File(pool(), path);
  if (!file.exists) throw new MissingImage();
  return file.bytes();
};

/** Writes are not atomic, so `path` must be new: no record may name it yet. */
export const writeStored = async (
  path: string,
  bytes: Uint8Array,
): Promise<void> => {
  write(pool(), path, bytes);
};

export const storedUri = async (path: string): Promise<string> =>
  new File(pool(), path).uri;

export const removeStored = async (path: string): Promise<void> =>
  discard(new File(pool(), path));

export const listStored = async (): Promise<string[]> => {
  const folder = pool();
  return folder.exists ? folder.list().map(({ name }) => name) : [];
};

export const readUri = async (uri: string): Promise<Uint8Array> =>
  new File(uri).bytes();

/** Each file gets a folder of its own, so that it can keep its name. */
export const writeTemp = async (
  fileName: string,
  bytes: Uint8Array,
): Promise<string> =>
  write(new Directory(Paths.cache, TEMP, newId()), fileName, bytes).uri;

/** Like `writeTemp`, for a file that may be too big to read. */
export const copyToTemp = async (
  fileName: string,
  uri: string,
): Promise<string> => {
  const source = new File(uri);
  needRoomFor(source.size);
  const folder = new Directory(Paths.cache, TEMP, newId());
  const copy = new File(folder, fileName);
  try {
    folder.create({ intermediates: true });
    await source.copy(copy);
  } catch (error) {
    discard(folder);
    rethrowWriteError(error);
  }
  return copy.uri;
};

export const bytesAt = async (uri: string): Promise<number> =>
  new File(uri).size;

/** Removes a file in the cache, such as a picker's copy. Any other file is left alone. */
export const removeTemp = async (uri: string): Promise<void> => {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  const folder = file.parentDirectory;
  discard(folder.parentDirectory.name === TEMP ? folder : file);
};

const removeLoose = (names: RegExp): void =>
  Paths.cache
    .list()
    .filter(({ name }) => names.test(name))
    .forEach(discard);

export const removeLooseVideos = (): void => removeLoose(LOOSE_VIDEO);

/** Android makes a view's file before it draws the view, and leaves it if that fails. */
export const removeLooseShots = (): void => removeLoose(LOOSE_SHOT);

export const clearCache = async ({ keepScans = false } = {}): Promise<void> => {
  removeLooseVideos();
  removeLooseShots();
  for (const name of [...CACHE_FOLDERS, ...(keepScans ? [] : [SCAN_FOLDER])])
    discard(new Directory(Paths.cache, name));
};
