import { useStore } from 'jotai';
import { useEffect, useState } from 'react';
import { draftAtom, historyAtom } from '@/atoms/editor';
import { movesAtom } from '@/atoms/live';
import { messageOf } from '@/helpers/messageOf';
import { refreshThumbnail, saveEdits } from '@/imaging/saveProject';
import type { Project } from '@/project/schema';

/** Drawing a thumbnail decodes images, so it waits for a pause in the editing. */
const THUMBNAIL_PAUSE_MS = 3000;

/** Saves each step of the open project as it is made. `error` stays until a save works. */
export const useAutosave = (
  id: string,
): { error: string | null; retry: () => void } => {
  const store = useStore();
  const [error, setError] = useState<string | null>(null);

  useEffect(() => {
    let saved = store.get(historyAtom)?.present;
    let undrawn: Project | null = saved?.thumbnailPath === '' ? saved : null;
    let pause: ReturnType<typeof setTimeout> | undefined;

    const drawNow = (): void => {
      // The edits are safe by now, and the next one tries again.
      if (undrawn) refreshThumbnail(undrawn).catch(() => undefined);
      undrawn = null;
    };
    const drawSoon = (): void => {
      const moves = store.get(movesAtom);
      const isBusy = (): boolean =>
        store.get(draftAtom) !== null || store.get(movesAtom) !== moves;
      clearTimeout(pause);
      pause = setTimeout(
        () => (isBusy() ? drawSoon() : drawNow()),
        THUMBNAIL_PAUSE_MS,
      );
    };
    const stop = store.sub(historyAtom, () => {
      const project = store.get(historyAtom)?.present;
      if (project?.id !== id || project === saved) return;
      saved = undrawn = project;
      void save(project, setError);
      drawSoon();
    });
    return () => {
      stop();
      clearTimeout(pause);
      drawNow();
    };
  }, [id, store]);

  const retry = (): void => {
    const project = store.get(historyAtom)?.present;
    if (project) void save(project, setError);
  };
  return { error, retry };
};

const save = (
  project: Project,
  report: (error: string | null) => void,
): Promise<void> =>
  saveEdits(project).then(
    () => report(null),
    (error: unknown) => report(messageOf(error)),
  );
