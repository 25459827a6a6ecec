import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { LayoutPanel } from '@/components/Editor/LayoutPanel';
import type { Project } from '@/project/schema';

/** Stays mounted while an item or seam has the controls, so that it comes back as it was left. */
export const EditorTabs = ({
  project,
  hidden,
  onLineUp,
}: {
  project: Project;
  hidden: boolean;
  onLineUp: () => void;
}): ReactElement => (
  <Box style={hidden && styles.hidden}>
    <LayoutPanel project={project} onLineUp={onLineUp} />
  </Box>
);

const styles = StyleSheet.create({ hidden: { display: 'none' } });
