import { useAtomValue } from 'jotai';
import type { ComponentProps, ReactElement } from 'react';
import { SeamHandle } from '@/components/Editor/SeamHandle';
import { TOUCH_SIZE } from '@/constants';
import { onAxis } from '@/helpers/geometry';
import type { Sight } from '@/hooks/useViewport';
import type { Layout, Placed } from '@/project/layoutProject';

/** The seams in sight, thinned out when zoomed so far out that their handles would pile up. */
const withHandles = (
  layout: Layout,
  sight: Sight,
  seam: number | null,
): Placed[] => {
  const { y: from, height } = onAxis(sight.rect, layout.axis);
  let last = -Infinity;
  return layout.placed.filter(({ item, rect }, index) => {
    const at = onAxis(rect, layout.axis).y;
    if (index === seam) return true;
    if (index === 0 || at < from || at > from + height) return false;
    if (item.seam !== 'doubtful' && (at - last) * sight.zoom < TOUCH_SIZE / 2)
      return false;
    last = at;
    return true;
  });
};

/** Apart from the stage, so that a scroll renders nothing else. */
export const SeamHandles = ({
  layout,
  seam,
  ...handle
}: { layout: Layout; seam: number | null } & Pick<
  ComponentProps<typeof SeamHandle>,
  'movable' | 'viewport' | 'control'
>): ReactElement[] =>
  withHandles(layout, useAtomValue(handle.viewport.sight), seam).map(
    (placed) => (
      <SeamHandle
        key={placed.item.id}
        placed={placed}
        axis={layout.axis}
        selected={placed.item.order === seam}
        {...handle}
      />
    ),
  );
