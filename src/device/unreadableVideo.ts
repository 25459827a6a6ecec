import { LIMITS } from '@/constants';
import { isFullDisk, NotEnoughSpace } from '@/helpers/NotEnoughSpace';

export const DAMAGED =
  'The file is damaged, or is not a video that can be decoded.';
export const NO_PICTURE = 'The file has no picture.';

export class UnreadableVideo extends Error {
  constructor(reason: string) {
    super(`Can't read this video. ${reason}`);
  }
}

/** A decoder's own errors mean nothing to the user. */
export const refuseAsDamaged = (error: unknown): never => {
  if (isFullDisk(error)) throw new NotEnoughSpace();
  throw error instanceof UnreadableVideo ? error : new UnreadableVideo(DAMAGED);
};

/** Also refuses no length at all. A recording that the phone shows as 10:00 passes, whatever its last fraction of a second. */
export const refuseBadLength = (seconds: number): void => {
  if (!(seconds > 0)) throw new UnreadableVideo(NO_PICTURE);
  if (Math.floor(seconds) <= LIMITS.videoSeconds) return;
  throw new UnreadableVideo(
    `It is longer than ${LIMITS.videoSeconds / 60} minutes.`,
  );
};
