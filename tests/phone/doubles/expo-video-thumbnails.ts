import { cacheFile, needCodec } from './phone';
import { nearest, onScreen, videoAt } from './videoFile';

/** Exact on iOS, the nearest key frame on Android, and always a new full-size JPEG in the cache. */
export const getThumbnailAsync = async (
  uri: string,
  { time = 0, quality = 1 } = {},
) => {
  if (!Number.isInteger(time))
    throw new Error('The time is in whole milliseconds');
  needCodec();
  const video = videoAt(uri);
  const frame =
    process.env.EXPO_OS === 'ios'
      ? onScreen(video, time / 1000)
      : nearest(
          video.frames.filter(({ key }) => key),
          time / 1000,
        );
  const { data, info } = await frame
    .open()
    .jpeg({ quality: quality * 100 })
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  return { uri: cacheFile('VideoThumbnails', 'jpg', data), width, height };
};
