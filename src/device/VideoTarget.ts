/** How small `shrinkVideo` is to make a video. */
export interface VideoTarget {
  /** Of the picture, in pixels. A smaller one is not enlarged. */
  longSide: number;
  /** The picture's bits a second, given the whole file's. */
  bitrate: (original: number) => number;
}

export const SOUND_LOST =
  "Its sound can't be kept on this device, so no copy was made.";
