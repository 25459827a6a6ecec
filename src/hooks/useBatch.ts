import { useState } from 'react';
import { LIMITS } from '@/constants';
import { bytesAt } from '@/device/files';
import { pickImages, pickVideos } from '@/device/pickers';
import type { Delivery } from '@/hooks/useDelivery';
import { useDelivery } from '@/hooks/useDelivery';
import type { JobRunner } from '@/hooks/useJob';
import { useJob } from '@/hooks/useJob';
import { useOwned } from '@/hooks/useOwned';
import type { Copy, Original } from '@/toolbox/makeCopies';
import { madeOf, makeCopies, removeFiles } from '@/toolbox/makeCopies';

export type Media = 'photos' | 'videos';

export interface Batch {
  media: Media;
  originals: Original[] | null;
  /** One for each original, once the tool has run. */
  copies: Copy[] | null;
  runner: JobRunner;
  delivery: Delivery;
  choose: (media: Media) => void;
  run: (how: Parameters<typeof makeCopies>[1]) => void;
  /** Drops the copies, for when an option changes. */
  reset: () => void;
  clear: () => void;
}

const PICKERS = { photos: pickImages, videos: pickVideos };

const removeCopies = (copies: Copy[]): Promise<void> =>
  removeFiles(madeOf(copies));

/** Picked files and their copies, kept in the cache until they are replaced or the screen closes. */
export const useBatch = (): Batch => {
  const runner = useJob();
  const delivery = useDelivery();
  const [media, setMedia] = useState<Media>('photos');
  const [originals, setOriginals] = useOwned<Original[]>(removeFiles);
  const [copies, setCopies] = useOwned(removeCopies);

  const reset = (): void => {
    setCopies(null);
    delivery.dismiss();
  };

  const choose = (wanted: Media): void =>
    void runner.run(async ({ signal }) => {
      const picked = await Promise.all(
        (await PICKERS[wanted](LIMITS.maxPhotos)).map(async (file) => ({
          ...file,
          // A file that can't be read is named when its turn comes.
          bytes: await bytesAt(file.uri).catch(() => 0),
        })),
      );
      if (signal.aborted || picked.length === 0) return removeFiles(picked);
      setMedia(wanted);
      setOriginals(picked);
    });

  const run: Batch['run'] = (how) =>
    void runner.run(async (job) => {
      setCopies(await makeCopies(originals ?? [], how, job));
    });

  const clear = (): void => {
    reset();
    setOriginals(null);
  };

  return {
    media,
    originals,
    copies,
    runner,
    delivery,
    choose,
    run,
    reset,
    clear,
  };
};
