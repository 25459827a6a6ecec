import { router, Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { ExportForm } from '@/components/Export/ExportForm';
import { FullMessage } from '@/components/FullMessage';
import { useOpenProject } from '@/hooks/useOpenProject';

export const ExportScreen = (): ReactElement => {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { project, problem } = useOpenProject(id);
  return (
    <>
      <Stack.Screen options={{ title: 'Export' }} />
      {project && <ExportForm project={project} />}
      {problem !== null && (
        <FullMessage
          icon="alert-circle-outline"
          title="Nothing to export"
          message={problem}
        >
          <Button
            kind="primary"
            label="Back to projects"
            onPress={() => router.dismissTo('/')}
          />
        </FullMessage>
      )}
    </>
  );
};
