import { useEffect, useState } from 'react';
import type { Job } from '@/helpers/job';

/**
 * The result of slow `work` on `input`, redone when `input` is replaced. Undefined until it is
 * ready, and null if it failed. Work waits for `pauseMs`, and is cancelled when out of date or `held`.
 */
export const useDerived = <Input, Result>(
  input: Input,
  work: (input: Input, job: Job) => Promise<Result>,
  { pauseMs = 0, held = false } = {},
): Result | null | undefined => {
  const [done, setDone] = useState<{ input: Input; result: Result | null }>();
  const current = done?.input === input ? done : undefined;
  const due = !current && !held;

  useEffect(() => {
    if (!due) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const finish = (result: Result | null): void => {
      if (!signal.aborted) setDone({ input, result });
    };
    const pause = setTimeout(() => {
      work(input, { signal, onProgress: () => undefined }).then(finish, () =>
        finish(null),
      );
    }, pauseMs);
    return () => {
      clearTimeout(pause);
      controller.abort();
    };
  }, [due, input, work, pauseMs]);

  return current?.result;
};
