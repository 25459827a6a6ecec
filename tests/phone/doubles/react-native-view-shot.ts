import { File } from 'expo-file-system';
import { cacheFile } from './phone';

const ios = process.env.EXPO_OS === 'ios';

/** A test sets `draw` to give the PNG of what is on screen. */
export const shots = { draw: null as (() => Promise<Uint8Array>) | null };

/** Writes a temporary file. iOS names it by a bare path. */
export const captureRef = async (view) => {
  if (!view.current) throw new Error('findNodeHandle failed to resolve view');
  const uri = cacheFile('ReactNative', 'png', await shots.draw());
  return ios ? uri.replace('file://', '') : uri;
};

export const releaseCapture = (name: string) => {
  if (name.startsWith('/') === ios)
    new File(ios ? `file://${name}` : name).delete();
};
