import type { Remote } from 'comlink';
import { wrap } from 'comlink';

/** What a worker exposes. Its first message says that it has loaded. */
export const startWorker = <Exposed>(
  worker: Worker,
): Promise<Remote<Exposed>> =>
  new Promise((resolve, reject) => {
    const start = (): void => resolve(wrap<Exposed>(worker));
    worker.addEventListener('message', start, { once: true });
    worker.onerror = () =>
      reject(new Error("Part of the app didn't load. Reload the page."));
  });
