import { getThumbnailAsync } from 'expo-video-thumbnails';
import { removeTemp } from '@/device/files';
import type { Grabber } from '@/device/frames/Grabber';

/** For iOS, where thumbnails are exact. On Android they are only ever key frames. */
export const grabWithThumbnails = (video: string): Grabber => ({
  grab: async (seconds) => {
    // Whole milliseconds. Rounding down could land on the frame before.
    const time = Math.ceil(seconds * 1000 - 1e-3);
    const { uri, width, height } = await getThumbnailAsync(video, {
      time: Math.max(0, time),
      quality: 1,
    });
    const release = async (): Promise<void> => removeTemp(uri);
    return { source: uri, file: uri, width, height, release };
  },
  release: () => undefined,
});
