import { File, FileMode } from 'expo-file-system';
import { Video } from 'react-native-compressor';
import { despiteBackground } from '@/device/despiteBackground';
import { copyToTemp, needRoomFor, removeLooseVideos } from '@/device/files';
import type { OpenFile } from '@/device/mp4Boxes';
import { blankNotes, hasSound } from '@/device/mp4Boxes';
import { nativeModule } from '@/device/nativeModule';
import {
  NO_PICTURE,
  refuseAsDamaged,
  UnreadableVideo,
} from '@/device/unreadableVideo';
import type { VideoTarget } from '@/device/VideoTarget';
import { SOUND_LOST } from '@/device/VideoTarget';
import type { Job } from '@/helpers/job';
import { stopIfCancelled } from '@/helpers/job';

const withOpen = <Result>(
  file: File,
  mode: FileMode,
  work: (open: OpenFile) => Result,
): Result => {
  const handle = file.open(mode);
  try {
    return work({
      size: file.size,
      read: (at, length) => {
        handle.offset = at;
        return handle.readBytes(length);
      },
      write: (at, bytes) => {
        handle.offset = at;
        handle.writeBytes(bytes);
      },
    });
  } finally {
    handle.close();
  }
};

const compress = (
  uri: string,
  maxSize: number,
  bitrate: number,
  job: Job,
): Promise<string> => {
  stopIfCancelled(job);
  let id = '';
  const cancel = (): void => Video.cancelCompression(id);
  job.signal.addEventListener('abort', cancel);
  return Video.compress(
    uri,
    {
      compressionMethod: 'manual',
      maxSize,
      bitrate,
      minimumFileSizeForCompress: 0,
      progressDivider: 1,
      getCancellationId: (given) => (id = given),
    },
    // A cancellation is ignored until the work has begun, so it is repeated.
    (share) => (job.signal.aborted ? cancel() : job.onProgress(share)),
  ).finally(() => job.signal.removeEventListener('abort', cancel));
};

/** An H.264 copy in the cache: upright, with its sound, and without its location. */
export const shrinkVideo = async (
  uri: string,
  target: VideoTarget,
  job: Job,
): Promise<string> => {
  const source = new File(uri);
  // The compressor's own probe never answers on iOS if there is no picture.
  const seconds = await nativeModule().videoSeconds(uri).catch(refuseAsDamaged);
  if (!(seconds > 0)) throw new UnreadableVideo(NO_PICTURE);
  const bitrate = target.bitrate((8 * source.size) / seconds);
  // The compressor's file, and its copy.
  needRoomFor((2 * bitrate * seconds) / 8);

  let output: File | undefined;
  try {
    output = new File(
      await despiteBackground(() =>
        compress(uri, target.longSide, bitrate, job),
      ).catch((error: unknown) => {
        // On iOS the compressor gives no cause.
        needRoomFor(0);
        return refuseAsDamaged(error);
      }),
    );
    stopIfCancelled(job);
    // Android leaves out, without a word, sound that it can't copy.
    if (
      withOpen(source, FileMode.ReadOnly, hasSound) &&
      !withOpen(output, FileMode.ReadOnly, hasSound)
    )
      throw new Error(SOUND_LOST);
    // Both platforms' compressors carry the location over, and have no setting against it.
    withOpen(output, FileMode.ReadWrite, blankNotes);
    return await copyToTemp('video.mp4', output.uri);
  } finally {
    if (output) output.delete();
    else removeLooseVideos();
  }
};
