import { useIsFocused } from 'expo-router';
import { useAtomValue, useStore } from 'jotai';
import { useEffect, useState } from 'react';
import { historyAtom, openProjectAtom } from '@/atoms/editor';
import { messageOf } from '@/helpers/messageOf';
import { loadProject } from '@/imaging/saveProject';
import { startHistory } from '@/project/history';
import type { Project } from '@/project/schema';

/** The live project, shared by every screen that shows it. Both fields are null while it loads. */
export const useOpenProject = (
  id: string,
): { project: Project | null; problem: string | null } => {
  const store = useStore();
  const project = useAtomValue(openProjectAtom);
  const [problem, setProblem] = useState<string | null>(null);
  // An import that ends can open its project over this one, which must then be loaded again.
  const focused = useIsFocused();

  useEffect(() => {
    if (!focused || store.get(historyAtom)?.present.id === id) return;
    let wanted = true;
    loadProject(id).then(
      (stored) => {
        if (!wanted) return;
        if (!stored) setProblem('This project is no longer on this device.');
        else if ('damaged' in stored)
          setProblem("This project is damaged and can't be opened.");
        else store.set(historyAtom, startHistory(stored));
      },
      (error: unknown) => setProblem(messageOf(error)),
    );
    return () => {
      wanted = false;
    };
  }, [id, store, focused]);

  return { project: project?.id === id ? project : null, problem };
};
