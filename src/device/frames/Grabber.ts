import type { ImageManipulator } from 'expo-image-manipulator';
import type { Size } from '@/helpers/geometry';

/** One upright frame at full size, held by native code as a file or a bitmap. */
export interface Grabbed extends Size {
  source: Parameters<typeof ImageManipulator.manipulate>[0];
  /** Set if `source` is a file that can be stored as it is. */
  file?: string;
  release: () => Promise<void>;
}

/** How one platform takes exact frames from a video. */
export interface Grabber {
  grab: (seconds: number) => Promise<Grabbed>;
  release: () => void;
}
