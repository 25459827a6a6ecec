import type { JobRunner } from '@/hooks/useJob';
import { useJob } from '@/hooks/useJob';
import type { Imported } from '@/imaging/importImages';
import { pickAndImport } from '@/imaging/pickAndImport';

export interface PhotoAdder extends JobRunner {
  /** Undefined if nothing was picked, or the work failed or was cancelled. */
  add: (limit: number) => Promise<Imported | undefined>;
}

export const useAddPhotos = (): PhotoAdder => {
  const runner = useJob();
  return {
    ...runner,
    add: (limit) => runner.run((job) => pickAndImport(limit, job)),
  };
};
