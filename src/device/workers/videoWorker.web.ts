// Runs in a worker, and serves one video. Calls must not overlap.
import { expose } from 'comlink';
import { BlobSource, Input } from 'mediabunny';
import type { CopiedFrame } from '@/device/frames/copyFrame';
import { CONTAINERS, refuseIfUndecodable } from '@/device/frames/decodable.web';
import { FrameStream } from '@/device/frames/FrameStream';
import { frameToJpeg } from '@/device/frames/frameToJpeg.web';
import { shrinkPlane } from '@/device/frames/shrinkPlane';
import {
  NO_PICTURE,
  refuseAsDamaged,
  refuseBadLength,
  UnreadableVideo,
} from '@/device/unreadableVideo';
import type { Size } from '@/helpers/geometry';
import { rotateSize } from '@/project/itemGeometry';
import type { Pixels } from '@/stitch/types';
import { LOOK_BACK_SECONDS } from '@/stitch/types';

type Facts = Size & { duration: number };

let frameAt: (seconds: number, lookBack?: number) => Promise<CopiedFrame>;

const open = async (file: Blob): Promise<Facts> => {
  const source = new BlobSource(file);
  const input = new Input({ source, formats: CONTAINERS });
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new UnreadableVideo(NO_PICTURE);
  // A video that was trimmed without encoding keeps frames from before time zero.
  const start = Math.max(0, await track.getFirstTimestamp());
  const duration = (await track.computeDuration()) - start;
  refuseBadLength(duration);
  await refuseIfUndecodable(track);

  const stream = new FrameStream(track);
  frameAt = (seconds, lookBack) =>
    stream.frameAt(start + seconds, lookBack).catch(refuseAsDamaged);
  const { plane } = await frameAt(0);
  return { ...rotateSize(plane, plane.rotation), duration };
};

const exposed = {
  open: (file: Blob): Promise<Facts> => open(file).catch(refuseAsDamaged),
  read: async (seconds: number, sizes: Size[]): Promise<Pixels[]> => {
    const { plane } = await frameAt(seconds, LOOK_BACK_SECONDS);
    return sizes.map((size) => shrinkPlane(plane, size));
  },
  jpeg: async (seconds: number, size: Size, quality: number): Promise<Blob> =>
    frameToJpeg(await frameAt(seconds), size, quality),
};
export type VideoWorker = typeof exposed;
expose(exposed);
postMessage('loaded');
