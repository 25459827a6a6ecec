import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { countOf } from '@/helpers/countOf';
import type { Project } from '@/project/schema';

export const DoubtNotice = ({
  project: { id, items },
  disabled,
}: {
  project: Project;
  disabled: boolean;
}): ReactElement | null => {
  const count = items.slice(1).filter(({ seam }) => seam === 'doubtful').length;
  if (count === 0) return null;
  return (
    <Notice
      kind="warning"
      title={`${countOf(count, 'seam')} to check`}
      message="Lines may be missing or repeated there."
    >
      <Button
        kind="plain"
        label="Review"
        disabled={disabled}
        onPress={() => router.dismissTo(`/project/${id}`)}
      />
    </Notice>
  );
};
