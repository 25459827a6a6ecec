import { router } from 'expo-router';
import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { redoAtom, undoAtom } from '@/atoms/editor';
import { Button } from '@/components/Button';
import { HeaderActions } from '@/components/HeaderActions';
import { IconButton } from '@/components/IconButton';

export const EditorActions = ({ id }: { id: string }): ReactElement => {
  const [canUndo, undo] = useAtom(undoAtom);
  const [canRedo, redo] = useAtom(redoAtom);
  return (
    <HeaderActions>
      <IconButton
        label="Undo"
        icon="arrow-undo-outline"
        disabled={!canUndo}
        onPress={undo}
      />
      <IconButton
        label="Redo"
        icon="arrow-redo-outline"
        disabled={!canRedo}
        onPress={redo}
      />
      <Button
        kind="primary"
        label="Export"
        icon="share-outline"
        onPress={() => router.navigate(`/project/${id}/export`)}
      />
    </HeaderActions>
  );
};
