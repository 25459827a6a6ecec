import { useEffect, useRef, useState } from 'react';
import { keepAwakeDuring } from '@/device/keepAwake';
import type { Job } from '@/helpers/job';
import { messageOf } from '@/helpers/messageOf';

export interface JobRunner {
  /** From 0 to 1 while work runs, otherwise null. */
  progress: number | null;
  /** Why the last run failed. */
  error: string | null;
  /** Resolves to undefined if the work failed, was cancelled, or other work was running. */
  run: <Result>(
    work: (job: Job) => Promise<Result>,
  ) => Promise<Result | undefined>;
  cancel: () => void;
  clearError: () => void;
}

/** Runs one piece of long work at a time with the screen awake, and cancels it when the screen goes. */
export const useJob = (): JobRunner => {
  const [progress, setProgress] = useState<number | null>(null);
  const [error, setError] = useState<string | null>(null);
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  const cancel = (): void => {
    running.current?.abort();
    running.current = null;
    setProgress(null);
  };

  const run: JobRunner['run'] = async (work) => {
    if (running.current) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    running.current = controller;
    setError(null);
    setProgress(0);
    const onProgress = (share: number): void => {
      // Whole percents, so that fine-grained work does not redraw the screen for nothing.
      if (running.current === controller)
        setProgress(Math.floor(share * 100) / 100);
    };
    const result = await keepAwakeDuring(() =>
      work({ signal, onProgress }),
    ).catch((thrown: unknown) => {
      if (!signal.aborted) setError(messageOf(thrown));
      return undefined;
    });
    if (signal.aborted) return undefined;
    running.current = null;
    setProgress(null);
    return result;
  };

  return { progress, error, run, cancel, clearError: () => setError(null) };
};
