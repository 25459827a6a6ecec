import { useState } from 'react';
import { LIMITS } from '@/constants';
import { useAddPhotos } from '@/hooks/useAddPhotos';
import { useEdits } from '@/hooks/useEdits';
import { addItems } from '@/project/edits/arrange';

export interface AddToProject {
  progress: number | null;
  /** The files that did not come in, and why. */
  problem: string | null;
  add: () => void;
  cancel: () => void;
  dismiss: () => void;
}

/** Picks more images for the open project, which has `count` now. */
export const useAddToProject = (count: number): AddToProject => {
  const photos = useAddPhotos();
  const { apply } = useEdits();
  const [failures, setFailures] = useState<string[]>([]);

  const add = async (): Promise<void> => {
    const result = await photos.add(
      Math.min(LIMITS.maxPhotos, LIMITS.maxItems - count),
    );
    if (!result) return;
    setFailures(result.failures);
    apply(addItems(result.assets));
  };

  return {
    progress: photos.progress,
    problem: photos.error ?? (failures.length > 0 ? failures.join('\n') : null),
    add: () => void add(),
    cancel: photos.cancel,
    dismiss: () => {
      photos.clearError();
      setFailures([]);
    },
  };
};
