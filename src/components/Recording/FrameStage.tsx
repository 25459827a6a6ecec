import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Measured } from '@/components/Measured';
import { SPACE } from '@/constants';
import type { Size } from '@/helpers/geometry';
import { usePalette } from '@/hooks/usePalette';

/** The room above the controls. `children` get the size at which one frame fits it. */
export const FrameStage = ({
  frame,
  children,
}: {
  frame: Size;
  children: (shown: Size, room: Size) => ReactNode;
}): ReactElement => {
  const palette = usePalette();
  return (
    <Measured
      testID="frame-stage"
      style={[styles.stage, { backgroundColor: palette.stage }]}
    >
      {(stage) => {
        const width = Math.max(1, stage.width - SPACE.lg);
        const height = Math.max(1, stage.height - SPACE.lg);
        const scale = Math.min(width / frame.width, height / frame.height);
        return children(
          { width: frame.width * scale, height: frame.height * scale },
          { width, height },
        );
      }}
    </Measured>
  );
};

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
