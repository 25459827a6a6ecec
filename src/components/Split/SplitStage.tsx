import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Label } from '@/components/Label';
import { Guide } from '@/components/Split/Guide';
import { ImageStage } from '@/components/Tool/ImageStage';
import { RADIUS, SPACE, TOUCH_SIZE } from '@/constants';
import { contains } from '@/helpers/geometry';
import { usePalette } from '@/hooks/usePalette';
import type { Split } from '@/hooks/useSplit';
import type { Viewport } from '@/hooks/useViewport';
import { fillRect } from '@/imaging/paints';
import type { ToolImage } from '@/toolbox/toolImage';

/** The image with its guides. While they are too close for a thumb, they are plain lines. */
export const SplitStage = ({
  split,
  ...stage
}: {
  image: ToolImage;
  split: Split;
  busy: boolean;
  onChoose: () => void;
}): ReactElement => {
  const palette = usePalette();
  const { cuts, homes } = split;
  const { width } = stage.image;
  const isCrowded = ({ sight }: Viewport): boolean =>
    homes.length > 2 && homes[1] * sight.zoom < TOUCH_SIZE;
  return (
    <ImageStage
      {...stage}
      drawOver={(canvas, viewport) => {
        if (!isCrowded(viewport)) return;
        const height = 1 / viewport.sight.zoom;
        for (const y of cuts)
          fillRect(canvas, { x: 0, y, width, height }, palette.accent);
      }}
    >
      {(viewport) =>
        isCrowded(viewport) ? (
          <Label
            kind="caption"
            style={[styles.hint, { backgroundColor: palette.ground }]}
          >
            Zoom in to move guides
          </Label>
        ) : (
          cuts.map(
            (y, index) =>
              contains(viewport.sight.rect, {
                x: viewport.sight.rect.x,
                y,
              }) && (
                <Guide
                  key={index}
                  index={index}
                  split={split}
                  viewport={viewport}
                />
              ),
          )
        )
      }
    </ImageStage>
  );
};

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    bottom: SPACE.sm,
    left: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sm,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
