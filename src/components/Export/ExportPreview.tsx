import { Image } from 'expo-image';
import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Box } from '@/components/Box';
import { Label } from '@/components/Label';
import { RADIUS, SPACE } from '@/constants';
import { removeTemp, writeTemp } from '@/device/files';
import { formatSize } from '@/helpers/formatSize';
import type { Size } from '@/helpers/geometry';
import { breadthOf, lengthOf } from '@/helpers/geometry';
import type { Job } from '@/helpers/job';
import { stopIfCancelled } from '@/helpers/job';
import { useDerived } from '@/hooks/useDerived';
import { usePalette } from '@/hooks/usePalette';
import { drawThumbnail } from '@/imaging/drawThumbnail';
import type { Project } from '@/project/schema';

const SIDE = 720;
/** An image longer than this many breadths shows its start, running off the edge. */
const BREADTHS = 3;

const drawPreview = async (project: Project, job: Job): Promise<string> => {
  const bytes = await drawThumbnail(project, {
    side: SIDE,
    length: SIDE * BREADTHS,
  });
  stopIfCancelled(job);
  return writeTemp('preview', bytes);
};

const estimateText = (bytes: number | null | undefined): string => {
  if (bytes === undefined) return 'Estimating size…';
  return bytes === null
    ? 'Size unknown'
    : `About ${prettyBytes(Number(bytes.toPrecision(2)))}`;
};

/** The long image, over the size that it will have. */
export const ExportPreview = ({
  project,
  size,
  bytes,
}: {
  project: Project;
  size: Size;
  bytes: number | null | undefined;
}): ReactElement => {
  const palette = usePalette();
  const uri = useDerived(project, drawPreview);
  useEffect(() => (uri ? () => void removeTemp(uri) : undefined), [uri]);
  const axis = project.layout;
  const long = lengthOf(size, axis) > BREADTHS * breadthOf(size, axis);

  return (
    <Box style={[styles.card, { backgroundColor: palette.raised }]}>
      <View style={[styles.stage, { backgroundColor: palette.stage }]}>
        {uri === undefined && <ActivityIndicator color={palette.accent} />}
        {uri === null && (
          <Label tone="muted" centred>
            No preview
          </Label>
        )}
        {uri ? (
          <Image
            source={uri}
            accessibilityLabel={`Preview of ${project.name}`}
            cachePolicy="none"
            contentFit={long ? 'cover' : 'contain'}
            contentPosition={long ? 'top left' : 'center'}
            style={[styles.image, long && styles[axis]]}
          />
        ) : null}
      </View>
      <Box row wrap gap="sm" style={styles.facts}>
        <Label kind="strong" testID="export-size">
          {formatSize(size)}
        </Label>
        <Label tone="muted" testID="export-bytes">
          {estimateText(bytes)}
        </Label>
      </Box>
    </Box>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: RADIUS.md, overflow: 'hidden' },
  stage: { flexGrow: 1, minHeight: 140, justifyContent: 'center' },
  image: {
    position: 'absolute',
    top: SPACE.md,
    right: SPACE.md,
    bottom: SPACE.md,
    left: SPACE.md,
  },
  vertical: { right: '18%', bottom: 0, left: '18%' },
  horizontal: { right: 0 },
  facts: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm + SPACE.xs,
  },
});
