import { useRef } from 'react';
import { tick } from '@/device/haptics';
import { useEdits } from '@/hooks/useEdits';
import type { SeamMatch } from '@/hooks/useSeamMatch';
import { useSeamMatch } from '@/hooks/useSeamMatch';
import { overlapForShift, setOverlap } from '@/project/edits/seams';
import type { Project } from '@/project/schema';

export interface SeamControl {
  match: SeamMatch | undefined;
  /** Pulls an overlap onto the match, with a haptic, if it is within `reach` pixels. */
  snap: (index: number, overlap: number, reach: number) => number;
  slide: (index: number, overlap: number) => void;
  set: (index: number, overlap: number) => void;
}

/** What the slider and the handle share. Only the selected seam, `selected`, snaps. */
export const useSeamControl = (
  project: Project,
  selected: number | null,
): SeamControl => {
  const { apply, preview } = useEdits();
  const match = useSeamMatch(project, selected);
  const wasSnapped = useRef(false);
  const target =
    match && selected !== null
      ? Math.round(overlapForShift(project, selected, match.shift))
      : null;
  const targetOf = (index: number): number | null =>
    index === selected ? target : null;

  return {
    match,
    snap: (index, overlap, reach) => {
      const at = targetOf(index);
      const snapped = at !== null && at >= 0 && Math.abs(overlap - at) <= reach;
      if (snapped && !wasSnapped.current) tick();
      wasSnapped.current = snapped;
      return snapped ? at : overlap;
    },
    slide: (index, overlap) =>
      preview(setOverlap(index, overlap, targetOf(index))),
    set: (index, overlap) => apply(setOverlap(index, overlap, targetOf(index))),
  };
};
