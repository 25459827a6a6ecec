import { messageOf } from '@/helpers/messageOf';
import { fullFrames } from './ffmpeg/fullFrames';
import { probeVideo } from './ffmpeg/probeVideo';
import { ShrunkStream } from './ffmpeg/ShrunkStream';
import type { Video } from './types';
import {
  DAMAGED,
  NO_PICTURE,
  refuseBadLength,
  UnreadableVideo,
} from './unreadableVideo';

export interface NodeVideo extends Omit<Video, 'saveFrame'> {
  /** `saveFrame` for each of `times`, which must be in order, from one pass. */
  saveFrames: (times: number[]) => AsyncGenerator<Uint8Array, void>;
}

const reasonFor = (error: unknown): string => {
  const message = messageOf(error);
  if (message.includes('ENOENT'))
    return 'ffmpeg and ffprobe must be installed.';
  return message.includes('No such file')
    ? 'The file does not exist.'
    : DAMAGED;
};

const refuse = (error: unknown): never => {
  throw new UnreadableVideo(reasonFor(error));
};

/** Opens the video file at `path` with ffmpeg. */
export const openVideo = async (path: string): Promise<NodeVideo> => {
  const probe = await probeVideo(path).catch(refuse);
  if (!probe) throw new UnreadableVideo(NO_PICTURE);
  refuseBadLength(probe.duration);
  const streams = new Map<string, ShrunkStream>();
  const closeAllBut = async (keys: string[]): Promise<void> => {
    for (const [key, stream] of streams) {
      if (keys.includes(key)) continue;
      streams.delete(key);
      await stream.close();
    }
  };
  const saveFrames = async function* (
    times: number[],
  ): ReturnType<NodeVideo['saveFrames']> {
    try {
      yield* fullFrames(probe, times);
    } catch (error) {
      refuse(error);
    }
  };
  return {
    width: probe.width,
    height: probe.height,
    duration: probe.duration,
    read: async (seconds, sizes) => {
      const keys = sizes.map(({ width, height }) => `${width}x${height}`);
      await closeAllBut(keys);
      const reads = keys.map((key, index) => {
        const stream =
          streams.get(key) ?? new ShrunkStream(probe, sizes[index]);
        streams.set(key, stream);
        return stream.read(seconds);
      });
      return Promise.all(reads).catch(refuse);
    },
    saveFrames,
    close: () => closeAllBut([]),
  };
};
