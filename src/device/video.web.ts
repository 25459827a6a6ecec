import { blobAt } from '@/device/files.web';
import { inTurn } from '@/device/frames/inTurn';
import { PICTURE_QUALITY, pictureSize } from '@/device/frames/pictureSize';
import type { ShownVideo } from '@/device/types';
import { bytesOf, toDataUri } from '@/device/workers/canvases.web';
import { startWorker } from '@/device/workers/startWorker.web';
import type { VideoWorker } from '@/device/workers/videoWorker.web';

const openIn = async (worker: Worker, uri: string): Promise<ShownVideo> => {
  const remote = await startWorker<VideoWorker>(worker);
  const { width, height, duration } = await remote.open(await blobAt(uri));
  const size = { width, height };
  return inTurn({
    ...size,
    duration,
    read: (seconds, sizes) => remote.read(seconds, sizes),
    picture: (seconds, side) =>
      remote
        .jpeg(seconds, pictureSize(size, side), PICTURE_QUALITY)
        .then(toDataUri),
    // At full quality a JPEG keeps all that a video holds, and is several times quicker than a PNG.
    saveFrame: (seconds) => remote.jpeg(seconds, size, 1).then(bytesOf),
    close: async () => worker.terminate(),
  });
};

/** Opens a video with the browser's own decoders, in a worker whose end frees all that it held. */
export const openVideo = async (uri: string): Promise<ShownVideo> => {
  const worker = new Worker(
    new URL('./workers/videoWorker.web', window.location.href),
  );
  return openIn(worker, uri).catch((error: unknown) => {
    worker.terminate();
    throw error;
  });
};
