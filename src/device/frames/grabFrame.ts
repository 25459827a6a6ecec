import type { ImageManipulator } from 'expo-image-manipulator';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { Platform } from 'react-native';
import { despiteBackground } from '@/device/despiteBackground';
import { removeTemp } from '@/device/files';
import { nativeModule } from '@/device/nativeModule';
import type { Size } from '@/helpers/geometry';

/** One upright frame at full size, held by native code as a file or a bitmap. */
export interface Grabbed extends Size {
  source: Parameters<typeof ImageManipulator.manipulate>[0];
  /** Set if `source` is a file that can be stored as it is. */
  file?: string;
  release: () => Promise<void>;
}

type Grab = (video: string, seconds: number) => Promise<Grabbed>;

const asThumbnail: Grab = async (video, seconds) => {
  // Whole milliseconds. Rounding down could land on the frame before.
  const time = Math.ceil(seconds * 1000 - 1e-3);
  const { uri, width, height } = await getThumbnailAsync(video, {
    time: Math.max(0, time),
    quality: 1,
  });
  const release = async (): Promise<void> => removeTemp(uri);
  return { source: uri, file: uri, width, height, release };
};

const asBitmap: Grab = async (video, seconds) => {
  const bitmap = await nativeModule().videoFrame(video, seconds);
  const { width, height } = bitmap;
  const release = async (): Promise<void> => bitmap.release();
  return { source: bitmap, width, height, release };
};

/** Thumbnails are exact on iOS. On Android they are only ever key frames. */
const grab = Platform.OS === 'ios' ? asThumbnail : asBitmap;

export const grabFrame: Grab = (video, seconds) =>
  despiteBackground(() => grab(video, seconds));
