import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { Thumbnail } from '@/components/Home/Thumbnail';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { Tappable } from '@/components/Tappable';
import { SPACE } from '@/constants';
import { countOf } from '@/helpers/countOf';
import { formatUpdated } from '@/helpers/formatUpdated';
import type { DamagedProject } from '@/project/ProjectStore';
import type { Project } from '@/project/schema';

export const ProjectRow = ({
  entry,
  now,
  onMenu,
}: {
  entry: Project | DamagedProject;
  now: number;
  onMenu: () => void;
}): ReactElement => {
  const project = 'damaged' in entry ? null : entry;
  const name = project?.name ?? 'Damaged project';
  return (
    <Box row style={styles.row}>
      <Tappable
        testID="project-row"
        style={styles.body}
        onPress={
          project ? () => router.navigate(`/project/${entry.id}`) : onMenu
        }
        onLongPress={onMenu}
      >
        <Thumbnail project={project} />
        <Box fill gap="xs">
          <Label kind="strong" numberOfLines={2}>
            {name}
          </Label>
          <Label kind="caption" tone="muted">
            {project
              ? `${countOf(project.items.length, 'image')} · ${formatUpdated(project.updatedAt, now)}`
              : "Can't be opened by this version"}
          </Label>
        </Box>
      </Tappable>
      <IconButton
        label={`More for ${name}`}
        icon="ellipsis-horizontal"
        tone="muted"
        onPress={onMenu}
      />
    </Box>
  );
};

const styles = StyleSheet.create({
  row: { paddingRight: SPACE.xs },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SPACE.md,
    paddingVertical: SPACE.sm,
  },
});
