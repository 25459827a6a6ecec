import { Asset } from 'expo-asset';
import { openFrame } from '@/device/ocr/readerFrame';
import type { ReaderMessage, TextReader } from '@/device/ocr/types';
import type { Job } from '@/helpers/job';
import { Cancelled, stopIfCancelled } from '@/helpers/job';
import { rethrowWriteError } from '@/helpers/NotEnoughSpace';
import { toBase64 } from '@/helpers/toBase64';
// eslint-disable-next-line no-restricted-imports -- assets are outside src, which is all that @/ reaches
import page from '../../../assets/generated/reader.html';

/** Tesseract, in a hidden page because Hermes has no WebAssembly. The caller closes it. */
export const openTextReader = async (opening: Job): Promise<TextReader> => {
  // "Downloading" copies the page out of the app's package.
  const { localUri, uri } = await Asset.fromModule(page)
    .downloadAsync()
    .catch(rethrowWriteError);
  stopIfCancelled(opening);

  let listener: ((message: ReaderMessage) => void) | undefined;
  let failure: ReaderMessage | undefined;
  const frame = openFrame(localUri ?? uri, (message) => {
    // Kept, since the page may die between two images.
    if (message.kind === 'failure') failure = message;
    listener?.(message);
  });

  const answer = ({ signal, onProgress }: Job): Promise<string[]> =>
    new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Cancelled()));
      listener = (message) => {
        if (message.kind === 'progress') onProgress(message.share);
        else if (message.kind === 'failure')
          reject(new Error(`Can't read the text: ${message.cause}`));
        else resolve(message.kind === 'lines' ? message.lines : []);
      };
      if (failure) listener(failure);
    });

  await answer(opening).catch((error: unknown) => {
    frame.close();
    throw error;
  });
  return {
    read: async (image, job) => {
      const text = await toBase64(image, job);
      const lines = answer(job);
      frame.send(text);
      return lines;
    },
    close: frame.close,
  };
};
