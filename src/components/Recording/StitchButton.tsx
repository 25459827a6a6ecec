import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { LIMITS } from '@/constants';
import { countOf } from '@/helpers/countOf';

const labelFor = (count: number | undefined, resuming: boolean): string => {
  if (resuming) return 'Stitch the rest';
  if (count === undefined) return 'Stitch';
  if (count < LIMITS.minPhotos)
    return `Needs at least ${LIMITS.minPhotos} frames`;
  if (count > LIMITS.maxItems)
    return `Stitch the first ${LIMITS.maxItems} of ${count} frames`;
  return `Stitch ${countOf(count, 'frame')}`;
};

/** `count` is unknown when the frames are yet to be found. */
export const StitchButton = ({
  count,
  resuming,
  onPress,
}: {
  count: number | undefined;
  resuming: boolean;
  onPress: () => void;
}): ReactElement => (
  <Button
    kind="primary"
    label={labelFor(count, resuming)}
    disabled={count !== undefined && count < (resuming ? 1 : LIMITS.minPhotos)}
    onPress={onPress}
  />
);
