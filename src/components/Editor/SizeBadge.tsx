import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { draftLayoutAtom } from '@/atoms/editor';
import { mapLive } from '@/atoms/live';
import { Label } from '@/components/Label';
import { LiveText } from '@/components/LiveText';
import { RADIUS, SPACE, TEXT_GROWTH } from '@/constants';
import { formatSize } from '@/helpers/formatSize';
import type { Size } from '@/helpers/geometry';
import { usePalette } from '@/hooks/usePalette';

const liveSize = mapLive(draftLayoutAtom, formatSize);

export const SizeBadge = ({ size }: { size: Size }): ReactElement => {
  const palette = usePalette();
  return (
    <Label
      kind="caption"
      maxFontSizeMultiplier={TEXT_GROWTH.bar}
      testID="canvas-size"
      style={[
        styles.badge,
        { backgroundColor: palette.ground, borderColor: palette.line },
      ]}
    >
      <LiveText value={formatSize(size)} live={liveSize} />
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
