import type { ReactElement } from 'react';
import { Label } from '@/components/Label';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** Stands under a field: what is wrong with its text or, failing that, a hint. */
export const FieldNote = ({
  problem,
  hint,
}: {
  problem?: string | null;
  hint?: string;
}): ReactElement => {
  useAnnouncement(problem);
  return (
    <Label
      kind="caption"
      tone={problem ? 'danger' : 'muted'}
      role={problem ? 'alert' : undefined}
    >
      {problem ?? hint}
    </Label>
  );
};
