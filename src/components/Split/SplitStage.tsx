import type { ReactElement } from 'react';
import { Guide } from '@/components/Split/Guide';
import { ImageStage } from '@/components/Tool/ImageStage';
import { LIMITS } from '@/constants';
import { usePalette } from '@/hooks/usePalette';
import type { Split } from '@/hooks/useSplit';
import type { Viewport } from '@/hooks/useViewport';
import { fillRect } from '@/imaging/paints';
import type { ToolImage } from '@/toolbox/toolImage';

/** With more in sight, guides are plain lines until the image is zoomed. */
const MOST_KNOBS = LIMITS.maxPieces;

const knobsInSight = (
  cuts: number[],
  { sight: { rect } }: Viewport,
): number[] | null => {
  const indexes = [...cuts.keys()].filter(
    (index) => cuts[index] >= rect.y && cuts[index] <= rect.y + rect.height,
  );
  return indexes.length > MOST_KNOBS ? null : indexes;
};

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
      drawOver={(canvas, viewport) => {
        if (knobsInSight(split.cuts, viewport)) return;
        const height = 1 / viewport.sight.zoom;
        for (const y of split.cuts)
          fillRect(canvas, { x: 0, y, width, height }, palette.accent);
      }}
    >
      {(viewport) =>
        knobsInSight(split.cuts, viewport)?.map((index) => (
          <Guide key={index} index={index} split={split} viewport={viewport} />
        ))
      }
    </ImageStage>
  );
};
