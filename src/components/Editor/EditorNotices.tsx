import { useLocalSearchParams } from 'expo-router';
import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { selectionAtom } from '@/atoms/editor';
import { AwayWhileTyping } from '@/components/AwayWhileTyping';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Progress } from '@/components/Progress';
import { COLUMN_WIDTH, SPACE, TEXT_GROWTH } from '@/constants';
import { countOf } from '@/helpers/countOf';
import type { AddToProject } from '@/hooks/useAddToProject';
import { useAutosave } from '@/hooks/useAutosave';
import type { LineUp } from '@/hooks/useLineUp';
import { useLossGuard } from '@/hooks/useLossGuard';
import { TextGrowth } from '@/hooks/useTextScale';
import type { Project } from '@/project/schema';

/** What the Editor has to say, above the image: one thing at a time, the most pressing first. */
export const EditorNotices = ({
  project,
  seam,
  lineUp,
  adding,
  previewError,
}: {
  project: Project;
  seam: number | null;
  lineUp: LineUp;
  adding: AddToProject;
  previewError: string | null;
}): ReactElement | null => {
  const [selection, select] = useAtom(selectionAtom);
  const saving = useAutosave(project.id);
  const loss = useLossGuard(saving.error !== null);
  const [greeting, setGreeting] = useState(
    useLocalSearchParams<{ notice?: string }>().notice,
  );
  const doubtful = project.items.filter((item) => item.seam === 'doubtful');
  const nextDoubtful =
    doubtful.find(({ order }) => order > (seam ?? 0)) ?? doubtful.at(0);
  const { job, offer, outcome } = lineUp;

  const pick = (): ReactElement | null => {
    if (saving.error !== null) {
      return (
        <Notice
          kind="error"
          title="Your last change isn't saved"
          message={saving.error}
        >
          {loss.asking && (
            <Button kind="plain" label="Leave anyway" onPress={loss.discard} />
          )}
          <Button kind="plain" label="Try again" onPress={saving.retry} />
        </Notice>
      );
    }
    if (adding.progress !== null)
      return (
        <Progress
          label="Adding images"
          share={adding.progress}
          onCancel={adding.cancel}
        />
      );
    if (job.progress !== null)
      return (
        <Progress
          label="Lining up seams"
          share={job.progress}
          onCancel={job.cancel}
        />
      );
    if (adding.problem !== null)
      return (
        <Notice
          kind="error"
          message={adding.problem}
          onDismiss={adding.dismiss}
        />
      );
    if (job.error !== null)
      return (
        <Notice kind="error" message={job.error} onDismiss={job.clearError} />
      );
    if (previewError !== null)
      return <Notice kind="error" message={previewError} />;
    if (greeting)
      return (
        <Notice
          kind="warning"
          message={greeting}
          onDismiss={() => setGreeting(undefined)}
        />
      );
    if (offer && !selection) {
      return (
        <Notice
          icon="sparkles-outline"
          message={offer.message}
          onDismiss={lineUp.dismiss}
        >
          <Button kind="plain" label={offer.action} onPress={offer.accept} />
        </Notice>
      );
    }
    if (nextDoubtful) {
      return (
        <Notice
          kind="warning"
          title={`${countOf(doubtful.length, 'seam')} to check`}
          message={outcome ?? undefined}
        >
          <Button
            kind="plain"
            label={seam === null ? 'Show' : 'Next'}
            onPress={() => select({ kind: 'seam', id: nextDoubtful.id })}
          />
        </Notice>
      );
    }
    return outcome && !selection ? (
      <Notice kind="done" message={outcome} onDismiss={lineUp.dismiss} />
    ) : null;
  };

  const notice = pick();
  return (
    notice && (
      <AwayWhileTyping>
        <Box style={styles.notices}>
          <TextGrowth value={TEXT_GROWTH.dock}>{notice}</TextGrowth>
        </Box>
      </AwayWhileTyping>
    )
  );
};

const styles = StyleSheet.create({
  notices: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.sm,
    paddingBottom: SPACE.sm,
  },
});
