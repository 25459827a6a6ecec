import type { ImageWorker } from '@/device/workers/imageWorker.web';
import { startWorker } from '@/device/workers/startWorker.web';

/** Started with the app, so that a page that has loaded needs no network to export. */
export const imageCodecs = startWorker<ImageWorker>(
  new Worker(new URL('./imageWorker.web', window.location.href)),
);
