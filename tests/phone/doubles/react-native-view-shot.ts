import { Directory, File, Paths } from 'expo-file-system';

const ios = process.env.EXPO_OS === 'ios';

/** A test sets `draw` to give the PNG of what is on screen. */
export const shots = { draw: null as (() => Promise<Uint8Array>) | null };

let taken = 0;

/** iOS names its file by a bare path, in a folder that the system empties. Android's is in the cache, even if the shot fails. */
export const captureRef = async (view) => {
  if (!view.current) throw new Error('findNodeHandle failed to resolve view');
  const folder = ios ? new Directory('file:///tmp/ReactNative') : Paths.cache;
  folder.create({ intermediates: true, idempotent: true });
  const file = new File(folder, `ReactNative-snapshot-image${++taken}.png`);
  file.create();
  file.write(await shots.draw());
  return ios ? file.uri.replace('file://', '') : file.uri;
};

export const releaseCapture = (name: string) => {
  if (name.startsWith('/') === ios)
    new File(ios ? `file://${name}` : name).delete();
};
