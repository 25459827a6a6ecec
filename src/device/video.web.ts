import type { InputVideoTrack } from 'mediabunny';
import { BlobSource, Input, MATROSKA, MP4, QTFF, WEBM } from 'mediabunny';
import type { CopiedFrame } from '@/device/frames/copyFrame';
import { FrameStream } from '@/device/frames/FrameStream';
import { inTurn } from '@/device/frames/inTurn';
import { PICTURE_QUALITY, pictureSize } from '@/device/frames/pictureSize';
import { shrinkPlane } from '@/device/frames/shrinkPlane';
import { OUT_OF_MEMORY } from '@/device/outOfMemory';
import type { ShownVideo } from '@/device/types';
import {
  NO_PICTURE,
  refuseAsDamaged,
  refuseBadLength,
  UnreadableVideo,
} from '@/device/unreadableVideo';
import { rotateSize } from '@/project/itemGeometry';
import { LOOK_BACK_SECONDS } from '@/stitch/types';

/** Containers that hold their own frames. A playlist could name any other address. */
export const CONTAINERS = [MP4, QTFF, MATROSKA, WEBM];

export const refuseIfUndecodable = async (
  track: InputVideoTrack,
): Promise<void> => {
  if (await track.canDecode()) return;
  const format = (await track.getCodec())?.toUpperCase() ?? 'a format';
  throw new UnreadableVideo(
    `It is in ${format}, which this browser can't decode. Use the phone app, or save it as H.264.`,
  );
};

/** At full quality a JPEG keeps all that a video holds, and is several times quicker than a PNG. */
const encode = async (canvas: HTMLCanvasElement): Promise<Uint8Array> => {
  const blob = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, 'image/jpeg', 1),
  );
  if (!blob) throw new Error(OUT_OF_MEMORY);
  return new Uint8Array(await blob.arrayBuffer());
};

const openInput = async (input: Input): Promise<ShownVideo> => {
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new UnreadableVideo(NO_PICTURE);
  // A video that was trimmed without encoding keeps frames from before time zero.
  const start = Math.max(0, await track.getFirstTimestamp());
  const duration = (await track.computeDuration()) - start;
  refuseBadLength(duration);
  await refuseIfUndecodable(track);

  const stream = new FrameStream(track);
  const frameAt = (seconds: number, lookBack?: number): Promise<CopiedFrame> =>
    stream.frameAt(start + seconds, lookBack).catch(refuseAsDamaged);
  const { plane } = await frameAt(0);
  const size = rotateSize(plane, plane.rotation);
  return inTurn({
    ...size,
    duration,
    read: async (seconds, sizes) => {
      const frame = await frameAt(seconds, LOOK_BACK_SECONDS);
      return sizes.map((small) => shrinkPlane(frame.plane, small));
    },
    picture: async (seconds, side) =>
      (await frameAt(seconds))
        .draw(pictureSize(size, side))
        .toDataURL('image/jpeg', PICTURE_QUALITY),
    saveFrame: async (seconds) =>
      encode((await frameAt(seconds)).draw(size, true)),
    close: async () => {
      await stream.stop();
      input.dispose();
    },
  });
};

/** Opens a video with the browser's own decoders. The file is read a piece at a time. */
export const openVideo = async (uri: string): Promise<ShownVideo> => {
  const source = new BlobSource(await (await fetch(uri)).blob());
  const input = new Input({ source, formats: CONTAINERS });
  return openInput(input).catch((error: unknown) => {
    input.dispose();
    return refuseAsDamaged(error);
  });
};
