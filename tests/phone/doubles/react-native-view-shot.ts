import { File, Paths } from 'expo-file-system';
import { cacheFile } from './phone';

const ios = process.env.EXPO_OS === 'ios';

/** A test sets `draw` to give the PNG of what is on screen. */
export const shots = { draw: null as (() => Promise<Uint8Array>) | null };

let taken = 0;

/** iOS names its file by a bare path. Android makes its own first, and leaves it if the shot fails. */
export const captureRef = async (view) => {
  if (!view.current) throw new Error('findNodeHandle failed to resolve view');
  if (ios)
    return cacheFile('ReactNative', 'png', await shots.draw()).replace(
      'file://',
      '',
    );
  const file = new File(
    Paths.cache,
    `ReactNative-snapshot-image${++taken}.png`,
  );
  file.create();
  file.write(await shots.draw());
  return file.uri;
};

export const releaseCapture = (name: string) => {
  if (name.startsWith('/') === ios)
    new File(ios ? `file://${name}` : name).delete();
};
