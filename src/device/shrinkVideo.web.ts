import {
  BlobSource,
  BufferTarget,
  Conversion,
  Input,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import { blobAt } from '@/device/files.web';
import { CONTAINERS, refuseIfUndecodable } from '@/device/frames/decodable.web';
import {
  NO_PICTURE,
  refuseAsDamaged,
  UnreadableVideo,
} from '@/device/unreadableVideo';
import type { VideoTarget } from '@/device/VideoTarget';
import { SOUND_LOST } from '@/device/VideoTarget';
import type { Job } from '@/helpers/job';
import { stopIfCancelled } from '@/helpers/job';

/** H.264 needs even sides. */
const even = (side: number): number => Math.max(2, 2 * Math.floor(side / 2));

const prepare = async (
  input: Input,
  output: Output,
  bytes: number,
  { longSide, bitrate }: VideoTarget,
): Promise<Conversion> => {
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new UnreadableVideo(NO_PICTURE);
  await refuseIfUndecodable(track);
  const width = await track.getDisplayWidth();
  const height = await track.getDisplayHeight();
  const scale = Math.min(1, longSide / Math.max(width, height));
  return Conversion.init({
    input,
    output,
    tracks: 'primary',
    video: {
      width: even(Math.round(width * scale)),
      height: even(Math.round(height * scale)),
      fit: 'fill',
      bitrate: bitrate((8 * bytes) / (await input.computeDuration())),
    },
    // Without this the location would be copied.
    tags: {},
    showWarnings: false,
  });
};

/** An MP4 copy made by the browser's own codecs: upright, with its sound, and without its location. */
export const shrinkVideo = async (
  uri: string,
  target: VideoTarget,
  job: Job,
): Promise<string> => {
  const blob = await blobAt(uri);
  const input = new Input({
    source: new BlobSource(blob),
    formats: CONTAINERS,
  });
  const output = new Output({
    format: new Mp4OutputFormat(),
    target: new BufferTarget(),
  });
  try {
    const conversion = await prepare(input, output, blob.size, target).catch(
      refuseAsDamaged,
    );
    const kept = conversion.utilizedTracks.map(({ type }) => type);
    if (!kept.includes('video'))
      throw new Error("This browser can't write video. Use the phone app.");
    if (!kept.includes('audio') && (await input.getPrimaryAudioTrack()))
      throw new Error(SOUND_LOST);
    stopIfCancelled(job);
    conversion.onProgress = (share) =>
      job.signal.aborted ? conversion.cancel() : job.onProgress(share);
    await conversion.execute().catch(refuseAsDamaged);
    return URL.createObjectURL(new Blob([output.target.buffer ?? '']));
  } finally {
    input.dispose();
  }
};
