import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { projectStore } from '@/device/projectStore';
import { messageOf } from '@/helpers/messageOf';
import type { DamagedProject } from '@/project/ProjectStore';
import type { Project } from '@/project/schema';

export interface ProjectList {
  /** Null until first read. */
  projects: (Project | DamagedProject)[] | null;
  /** When they were read, in milliseconds. */
  readAt: number;
  problem: string | null;
}

/** The saved projects, kept fresh while the screen has focus. The Editor's last save lands after it closes. */
export const useProjects = (): ProjectList => {
  const [list, setList] = useState<ProjectList>({
    projects: null,
    readAt: 0,
    problem: null,
  });
  useFocusEffect(
    useCallback(() => {
      const refresh = (): void => {
        projectStore.list().then(
          (projects) =>
            setList({ projects, readAt: Date.now(), problem: null }),
          (error: unknown) =>
            setList((old) => ({ ...old, problem: messageOf(error) })),
        );
      };
      refresh();
      return projectStore.watch(refresh);
    }, []),
  );
  return list;
};
