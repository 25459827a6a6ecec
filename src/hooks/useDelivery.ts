import { useState } from 'react';
import { AppState } from 'react-native';
import { saveToPhotos, shareFiles } from '@/device/deliver';
import type { Delivered } from '@/device/Delivered';
import { removeTemp } from '@/device/files';
import type { Job } from '@/helpers/job';
import { stopIfCancelled } from '@/helpers/job';
import { useJob } from '@/hooks/useJob';

export type Destination = 'photos' | 'share';

export type Outcome =
  | { state: Delivered; destination: Destination; count: number }
  | { state: 'interrupted' }
  | { state: 'failed'; message: string };

export interface Delivery {
  /** From 0 to 1 while files are made and handed over, otherwise null. */
  progress: number | null;
  /** The files are with the system, and it is too late to cancel. */
  saving: boolean;
  outcome: Outcome | null;
  /** `make` gives temporary files, which are this hook's to remove from then on. */
  send: (
    destination: Destination,
    make: (job: Job) => Promise<string[]>,
  ) => void;
  cancel: () => void;
  dismiss: () => void;
}

const HAND_OVER = { photos: saveToPhotos, share: shareFiles };

/** Makes files, then saves or shares them. Leaving the app cancels the making. */
export const useDelivery = (): Delivery => {
  const { progress, error, run, cancel, clearError } = useJob();
  const [saving, setSaving] = useState(false);
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  const makeInForeground = (
    make: (job: Job) => Promise<string[]>,
    job: Job,
  ): Promise<string[]> => {
    // Android reports a share sheet or a permission prompt as background too, so the
    // watch ends before either opens. On iOS, passing interruptions are only "inactive".
    const watch = AppState.addEventListener('change', (state) => {
      if (state !== 'background' || job.signal.aborted) return;
      cancel();
      setOutcome({ state: 'interrupted' });
    });
    return make(job).finally(() => watch.remove());
  };

  const send: Delivery['send'] = (destination, make) => {
    void run(async (job) => {
      setOutcome(null);
      const uris = await makeInForeground(make, job);
      const handOver = async (): Promise<void> => {
        stopIfCancelled(job);
        setSaving(true);
        const state = await HAND_OVER[destination](uris).finally(() =>
          setSaving(false),
        );
        setOutcome({ state, destination, count: uris.length });
      };
      await handOver().catch(async (thrown: unknown) => {
        await Promise.allSettled(uris.map(removeTemp));
        throw thrown;
      });
    });
  };

  return {
    progress,
    saving,
    outcome: error === null ? outcome : { state: 'failed', message: error },
    send,
    cancel,
    dismiss: () => {
      clearError();
      setOutcome(null);
    },
  };
};
