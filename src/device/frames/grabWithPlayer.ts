import { createVideoPlayer } from 'expo-video';
import type { Grabber } from '@/device/frames/Grabber';

/**
 * For Android, where this gives the real frame nearest to a time, and the same one each time. The
 * `actualTime` that comes with it is a guess from the average frame rate, and is not used.
 */
export const grabWithPlayer = (uri: string): Grabber => {
  const player = createVideoPlayer({ uri });
  return {
    grab: async (seconds) => {
      const [bitmap] = await player.generateThumbnailsAsync([seconds]);
      const { width, height } = bitmap;
      const release = async (): Promise<void> => bitmap.release();
      return { source: bitmap, width, height, release };
    },
    release: () => player.release(),
  };
};
