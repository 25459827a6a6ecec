import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { RADIUS } from '@/constants';
import { usePalette } from '@/hooks/usePalette';
import { useStoredUri } from '@/hooks/useStoredUri';
import type { Project } from '@/project/schema';

/** The start of a project's long image, or a warning in place of a damaged one. */
export const Thumbnail = ({
  project,
}: {
  project: Project | null;
}): ReactElement => {
  const palette = usePalette();
  const uri = useStoredUri(project?.thumbnailPath ?? '');
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        {
          borderColor: palette.line,
          backgroundColor: project ? palette.stage : palette.warningWash,
        },
      ]}
    >
      {!project && <Icon name="warning-outline" size={26} tone="warning" />}
      {uri !== null && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          recyclingKey={uri}
          // A disk cache would outlive the project.
          cachePolicy="memory"
          contentPosition={project?.layout === 'horizontal' ? 'left' : 'top'}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.sm,
    overflow: 'hidden',
  },
});
