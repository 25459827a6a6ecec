import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { settingsAtom } from '@/atoms/settings';
import { LIMITS } from '@/constants';
import { isLibraryDenied } from '@/device/pickers';
import type { JobRunner } from '@/hooks/useJob';
import { useJob } from '@/hooks/useJob';
import { stageOf } from '@/helpers/job';
import { deleteProject } from '@/imaging/manageProjects';
import { pickAndImport } from '@/imaging/pickAndImport';
import { projectFromPhotos } from '@/imaging/projectFromPhotos';

export interface NewFromPhotos extends JobRunner {
  /** Whether to explain that library access is off. */
  denied: boolean;
  dismissDenied: () => void;
  start: () => Promise<void>;
  /** Opens the picker whatever the permission, since it needs none. */
  pick: () => Promise<void>;
}

export const useNewFromPhotos = (): NewFromPhotos => {
  const runner = useJob();
  const { defaultSpacing } = useAtomValue(settingsAtom);
  const [denied, setDenied] = useState(false);

  const pick = async (): Promise<void> => {
    setDenied(false);
    await runner.run(async (job) => {
      const imported = await pickAndImport(
        LIMITS.maxPhotos,
        stageOf(job, 0, 0.9),
      );
      if (!imported) return;
      const { id } = await projectFromPhotos(imported, defaultSpacing);
      if (job.signal.aborted) return deleteProject(id);
      const notice = imported.failures.join('\n');
      router.push({
        pathname: '/project/[id]',
        params: notice ? { id, notice } : { id },
      });
    });
  };

  return {
    ...runner,
    denied,
    dismissDenied: () => setDenied(false),
    start: async () => ((await isLibraryDenied()) ? setDenied(true) : pick()),
    pick,
  };
};
