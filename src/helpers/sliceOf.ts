import type { Axis, Rect, Size } from '@/helpers/geometry';
import { breadthOf, onAxis } from '@/helpers/geometry';

/** The full breadth of something of `size`, from `start` to `end` along its axis. */
export const sliceOf = (
  size: Size & { axis: Axis },
  start: number,
  end: number,
): Rect =>
  onAxis(
    { x: 0, y: start, width: breadthOf(size, size.axis), height: end - start },
    size.axis,
  );
