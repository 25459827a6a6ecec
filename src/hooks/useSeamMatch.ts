import { useStore } from 'jotai';
import { useEffect, useState } from 'react';
import { openProjectAtom } from '@/atoms/editor';
import { unattended } from '@/helpers/job';
import { stillSource } from '@/imaging/stillSource';
import { matchingKey, uncut } from '@/project/applyPlan';
import type { Project } from '@/project/schema';
import { matchPair } from '@/stitch/matchPair';

export type SeamMatch = Awaited<ReturnType<typeof matchPair>>;

/** Where the two images at a seam match: undefined while looking, null if they don't. */
export const useSeamMatch = (
  project: Project,
  index: number | null,
): SeamMatch | undefined => {
  const store = useStore();
  const [found, setFound] = useState<{ key: string; match: SeamMatch } | null>(
    null,
  );
  const key =
    index === null
      ? null
      : matchingKey({
          layout: project.layout,
          items: project.items.slice(index - 1, index + 1),
        });

  useEffect(() => {
    const open = store.get(openProjectAtom);
    if (key === null || index === null || !open) return;
    const controller = new AbortController();
    const { signal } = controller;
    const [a, b] = open.items
      .slice(index - 1, index + 1)
      .map((item) => stillSource(uncut(item, open.layout)));
    void matchPair(a, b, open.layout, { ...unattended, signal })
      // The preview reports an unreadable image; here it only means no snapping.
      .catch(() => null)
      .then((match) => {
        if (!signal.aborted) setFound({ key, match });
      });
    return () => controller.abort();
  }, [key, index, store]);

  return found?.key === key ? found.match : undefined;
};
