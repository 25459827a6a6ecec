/** What every piece of long work takes. Cancelled work leaves no files behind. */
export interface Job {
  signal: AbortSignal;
  /** Called with the share done, from 0 to 1. */
  onProgress: (share: number) => void;
}

export class Cancelled extends Error {
  constructor() {
    super('Cancelled');
  }
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export const stopIfCancelled = ({ signal }: Pick<Job, 'signal'>): void => {
  if (signal.aborted) throw new Cancelled();
};

/** Lets the screen draw and take taps, then goes on unless the work was cancelled. */
export const breathe = async (job: Pick<Job, 'signal'>): Promise<void> => {
  await new Promise((resolve) => setTimeout(resolve, 0));
  stopIfCancelled(job);
};

/** A stage of a job, whose own 0 to 1 is reported as `from` to `to`. */
export const stageOf = (job: Job, from: number, to: number): Job => ({
  signal: job.signal,
  onProgress: (share) => job.onProgress(from + share * (to - from)),
});

/** For work that nobody watches or cancels. */
export const unattended: Job = {
  signal: new AbortController().signal,
  onProgress: () => undefined,
};
