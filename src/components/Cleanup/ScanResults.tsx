import { Stack } from 'expo-router';
import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { DeleteButton } from '@/components/Cleanup/DeleteButton';
import { GroupList } from '@/components/Cleanup/GroupList';
import { SCAN_WORDS } from '@/components/Cleanup/scans';
import { ScanSummary } from '@/components/Cleanup/ScanSummary';
import { Dock } from '@/components/Dock';
import { FullMessage } from '@/components/FullMessage';
import type { NoticeKind } from '@/components/Notice';
import { Notice } from '@/components/Notice';
import { TOOLS } from '@/components/Tool/tools';
import { SPACE } from '@/constants';
import { shareMorePhotos } from '@/device/album/openAlbum';
import { countOf } from '@/helpers/countOf';
import type { Found } from '@/hooks/useCleanup';
import { useJob } from '@/hooks/useJob';
import type { Deletion } from '@/toolbox/cleanup/deleteChosen';
import { deleteChosen } from '@/toolbox/cleanup/deleteChosen';
import type { Chosen } from '@/toolbox/cleanup/groups';
import { bytesOf } from '@/toolbox/cleanup/groups';

const noticeOf = ({
  deleted,
  problem,
}: Deletion): { kind: NoticeKind; message: string } => {
  if (problem !== undefined) return { kind: 'error', message: problem };
  if (deleted.length === 0)
    return { kind: 'info', message: 'Nothing was deleted.' };
  const amount = prettyBytes(bytesOf(deleted));
  const message = `Deleted ${countOf(deleted.length, 'item')} (${amount}).`;
  return { kind: 'done', message };
};

export const ScanResults = ({
  found: { album, scan: first },
  onDone,
}: {
  found: Found;
  onDone: () => void;
}): ReactElement => {
  const { run, progress, error, clearError } = useJob();
  const [scan, setScan] = useState(first);
  const [chosen, setChosen] = useState<Chosen>(new Set());
  const [deletion, setDeletion] = useState<Deletion>();
  const busy = progress !== null;

  const toggle = (id: string): void => {
    const next = new Set(chosen);
    if (!next.delete(id)) next.add(id);
    setChosen(next);
    setDeletion(undefined);
  };
  const remove = async (): Promise<void> => {
    const result = await run(() => deleteChosen(album, scan, chosen));
    setDeletion(result);
    if (result) setScan(result.scan);
  };
  const shareMore = (): void => void run(() => shareMorePhotos().then(onDone));

  return (
    <Box fill>
      <Stack.Screen options={{ title: TOOLS.cleanup.label }} />
      <GroupList
        scan={scan}
        chosen={chosen}
        onToggle={toggle}
        header={
          <ScanSummary
            scan={scan}
            onShareMore={album.limited ? shareMore : undefined}
          />
        }
        empty={
          <FullMessage
            icon="checkmark-outline"
            title={scan === first ? SCAN_WORDS[scan.kind].none : 'All tidy'}
            message="Another kind of scan may find more."
          />
        }
      />
      <Dock>
        <Box gap="xs" style={styles.footer}>
          {error !== null && (
            <Notice kind="error" message={error} onDismiss={clearError} />
          )}
          {deletion && <Notice {...noticeOf(deletion)} />}
          {scan.groups.length > 0 && (
            <DeleteButton
              found={{ album, scan }}
              chosen={chosen}
              disabled={busy}
              onDelete={() => void remove()}
            />
          )}
          <Button
            kind={scan.groups.length > 0 ? 'plain' : 'primary'}
            label="New scan"
            disabled={busy}
            onPress={onDone}
          />
        </Box>
      </Dock>
    </Box>
  );
};

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
