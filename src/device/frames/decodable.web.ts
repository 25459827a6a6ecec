import type { InputVideoTrack } from 'mediabunny';
import { MATROSKA, MP4, QTFF, WEBM } from 'mediabunny';
import { UnreadableVideo } from '@/device/unreadableVideo';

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
