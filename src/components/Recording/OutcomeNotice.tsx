import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { Mode } from '@/components/Recording/modes';
import { MODES } from '@/components/Recording/modes';
import { LIMITS } from '@/constants';
import { formatTime } from '@/helpers/formatTime';
import type { Outcome } from '@/hooks/useStitchRecording';

export const OutcomeNotice = ({
  outcome,
  onMode,
}: {
  outcome: Outcome;
  onMode: (mode: Mode) => void;
}): ReactElement =>
  outcome.kind === 'neverScrolls' ? (
    <Notice
      kind="warning"
      title="This video never scrolls"
      message="You can still join its frames, one after another."
    >
      <Box row wrap>
        {MODES.filter(({ value }) => value !== 'auto').map(
          ({ label, value }) => (
            <Button
              key={value}
              kind="plain"
              label={label}
              onPress={() => onMode(value)}
            />
          ),
        )}
      </Box>
    </Notice>
  ) : (
    <Notice
      kind="done"
      title={`Saved the first ${LIMITS.maxItems} frames`}
      message={`That is all that a project holds. A second can start at ${formatTime(outcome.resumeAt)}.`}
    >
      <Button
        kind="plain"
        label="Open"
        onPress={() => router.navigate(`/project/${outcome.projectId}`)}
      />
    </Notice>
  );
