import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Label } from '@/components/Label';
import { RADIUS, SPACE } from '@/constants';
import { formatSize } from '@/helpers/formatSize';
import type { Size } from '@/helpers/geometry';
import { usePalette } from '@/hooks/usePalette';

export const SizeBadge = ({ size }: { size: Size }): ReactElement => {
  const palette = usePalette();
  return (
    <Label
      kind="caption"
      testID="canvas-size"
      style={[
        styles.badge,
        { backgroundColor: palette.ground, borderColor: palette.line },
      ]}
    >
      {formatSize(size)}
    </Label>
  );
};

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    left: SPACE.sm,
    bottom: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.sm,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
