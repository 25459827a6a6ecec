import { Bitmap } from './expo-image-manipulator';
import { nearest, onScreen, videoAt } from './videoFile';

/** Players and bitmaps that have not been released. */
export const held = new Set<object>();

const hold = (shared) => {
  const release = shared.release?.bind(shared);
  held.add(shared);
  shared.release = () => {
    held.delete(shared);
    release?.();
  };
  return shared;
};

/** Its duration is 0 until it is ready, which is some time after `replaceAsync` resolves. */
export const createVideoPlayer = (source: { uri: string } | null) => {
  const listeners = new Set<(event: object) => void>();
  const emit = (event) => listeners.forEach((listener) => listener(event));
  const load = () => {
    try {
      player.duration = videoAt(source.uri).duration;
    } catch {
      return emit({ status: 'error', error: { message: 'Source error' } });
    }
    emit({ status: 'readyToPlay' });
  };
  const player = hold({
    duration: 0,
    addListener: (_name, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    replaceAsync: async (next) => {
      source = next;
      emit({ status: 'loading' });
      setTimeout(load, 5);
    },
    generateThumbnailsAsync: async (times: number[]) => {
      if (!held.has(player)) throw new Error('The shared object was released');
      const video = videoAt(source.uri);
      const frameAt = (seconds) =>
        process.env.EXPO_OS === 'ios'
          ? onScreen(video, seconds)
          : nearest(video.frames, seconds);
      return Promise.all(
        times.map(async (seconds) =>
          hold(await Bitmap.from(frameAt(seconds).open())),
        ),
      );
    },
  });
  return player;
};
