import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ExportForm } from '@/components/Export/ExportForm';
import { ProjectProblem } from '@/components/ProjectProblem';
import { useOpenProject } from '@/hooks/useOpenProject';

export const ExportScreen = (): ReactElement => {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { project, problem } = useOpenProject(id);
  return (
    <>
      <Stack.Screen options={{ title: 'Export' }} />
      {project && <ExportForm project={project} />}
      {problem !== null && <ProjectProblem message={problem} />}
    </>
  );
};
