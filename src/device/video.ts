import { grabFrame } from '@/device/frames/grabFrame';
import type { Grabbed } from '@/device/frames/grabFrame';
import { inTurn } from '@/device/frames/inTurn';
import {
  frameBytes,
  framePicture,
  framePixels,
} from '@/device/frames/resizeFrame';
import { nativeModule } from '@/device/nativeModule';
import type { ShownVideo } from '@/device/types';
import { refuseAsDamaged, refuseBadLength } from '@/device/unreadableVideo';
import { clamp } from '@/helpers/clamp';

/** A frame that was just matched is often shown next, and taking it again would cost a seek. */
const FRAMES_KEPT = 3;

/** A file is as long as its sound, which may go on for this many seconds after the last frame. */
const END_MARGINS = [0.005, 0.05, 0.15, 0.5, 1.5, 5];

/** The latest time that has a picture, and that picture. */
const lastFrame = async (
  uri: string,
  duration: number,
): Promise<[number, Grabbed]> => {
  let failure: unknown;
  for (const margin of END_MARGINS) {
    const seconds = Math.max(0, duration - margin);
    try {
      return [seconds, await grabFrame(uri, seconds)];
    } catch (error) {
      failure = error;
    }
  }
  return refuseAsDamaged(failure);
};

/** Opens a video with the phone's own decoders. Frames stay in native memory until they are small. */
export const openVideo = async (uri: string): Promise<ShownVideo> => {
  const duration = await nativeModule()
    .videoSeconds(uri)
    .catch(refuseAsDamaged);
  refuseBadLength(duration);
  const [end, last] = await lastFrame(uri, duration);
  const kept = [{ time: end, frame: last }];

  const frameAt = async (seconds: number): Promise<Grabbed> => {
    const time = clamp(seconds, 0, end);
    const atHand = kept.find((entry) => entry.time === time);
    if (atHand) return atHand.frame;
    if (kept.length === FRAMES_KEPT) await kept.shift()?.frame.release();
    const frame = await grabFrame(uri, time).catch(refuseAsDamaged);
    kept.push({ time, frame });
    return frame;
  };

  return inTurn({
    // Taken from a frame, since the track's own size ignores a rotation tag.
    width: last.width,
    height: last.height,
    duration,
    read: async (seconds, sizes) => {
      const frame = await frameAt(seconds);
      return Promise.all(sizes.map((size) => framePixels(frame, size)));
    },
    picture: async (seconds, side) =>
      framePicture(await frameAt(seconds), side),
    saveFrame: async (seconds) => frameBytes(await frameAt(seconds)),
    close: async () => {
      await Promise.all(kept.splice(0).map(({ frame }) => frame.release()));
    },
  });
};
