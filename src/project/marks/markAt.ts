import type { Point, Rect } from '@/helpers/geometry';
import { contains, grow } from '@/helpers/geometry';
import type { Layout } from '@/project/layoutProject';
import { shownParts } from '@/project/marks/followRedaction';
import type { Annotation } from '@/project/schema';

const areaOf = ({ width, height }: Rect): number => width * height;

/** The annotation within `reach` of a point. The smallest wins, so that none is out of reach under another. */
export const markAt = (
  marks: Annotation[],
  layout: Layout,
  point: Point,
  reach: number,
): Annotation | undefined =>
  marks
    .filter(
      ({ hidden, geometry, covers }) =>
        !hidden &&
        [geometry.rect, ...shownParts(covers, layout)].some((rect) =>
          contains(grow(rect, reach), point),
        ),
    )
    .sort((a, b) => areaOf(a.geometry.rect) - areaOf(b.geometry.rect))
    .at(0);
