import { useAtomValue } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Label } from '@/components/Label';
import { Guide } from '@/components/Split/Guide';
import { ImageStage } from '@/components/Tool/ImageStage';
import { RADIUS, SPACE, TOUCH_SIZE } from '@/constants';
import { contains } from '@/helpers/geometry';
import { usePalette } from '@/hooks/usePalette';
import type { Split } from '@/hooks/useSplit';
import type { Sight, Viewport } from '@/hooks/useViewport';
import { fillRect } from '@/imaging/paints';
import type { ToolImage } from '@/toolbox/toolImage';

const isCrowded = ({ homes }: Split, { zoom }: Sight): boolean =>
  homes.length > 2 && homes[1] * zoom < TOUCH_SIZE;

const Guides = ({
  split,
  viewport,
}: {
  split: Split;
  viewport: Viewport;
}): ReactNode => {
  const palette = usePalette();
  const sight = useAtomValue(viewport.sight);
  if (isCrowded(split, sight))
    return (
      <Label
        kind="caption"
        style={[styles.hint, { backgroundColor: palette.ground }]}
      >
        Zoom in to move guides
      </Label>
    );
  return split.cuts.map(
    (y, index) =>
      contains(sight.rect, { x: sight.rect.x, y }) && (
        <Guide key={index} index={index} split={split} viewport={viewport} />
      ),
  );
};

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
  const { width } = stage.image;
  return (
    <ImageStage
      {...stage}
      drawOver={(canvas, sight) => {
        if (!isCrowded(split, sight)) return;
        const height = 1 / sight.zoom;
        for (const y of split.cuts)
          fillRect(canvas, { x: 0, y, width, height }, palette.accent);
      }}
    >
      {(viewport) => <Guides split={split} viewport={viewport} />}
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
