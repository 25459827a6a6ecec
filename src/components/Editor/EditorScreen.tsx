import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Editor } from '@/components/Editor/Editor';
import { EditorActions } from '@/components/Editor/EditorActions';
import { ProjectProblem } from '@/components/ProjectProblem';
import { useOpenProject } from '@/hooks/useOpenProject';

export const EditorScreen = (): ReactElement => {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { project, problem } = useOpenProject(id);
  return (
    <>
      <Options id={id} name={project?.name} />
      {project && <Editor key={id} project={project} />}
      {problem !== null && <ProjectProblem message={problem} />}
    </>
  );
};

/** Apart from the screen, so that the header is not set again at each edit. */
const Options = ({
  id,
  name,
}: {
  id: string;
  name: string | undefined;
}): ReactElement => (
  <Stack.Screen
    options={{
      title: name ?? '',
      // The name would only be cut short beside three buttons.
      headerTitle: '',
      // iOS 26 would take any rightward drag on the image for "back".
      fullScreenGestureEnabled: false,
      headerRight: () => name !== undefined && <EditorActions id={id} />,
    }}
  />
);
