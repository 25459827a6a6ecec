import { router } from 'expo-router';
import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { redoAtom, undoAtom } from '@/atoms/editor';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { SPACE } from '@/constants';

export const EditorActions = ({ id }: { id: string }): ReactElement => {
  const [canUndo, undo] = useAtom(undoAtom);
  const [canRedo, redo] = useAtom(redoAtom);
  return (
    <Box row gap="xs" style={styles.actions}>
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
    </Box>
  );
};

const styles = StyleSheet.create({
  // Native headers bring their own inset.
  actions: { marginRight: Platform.select({ web: SPACE.md, default: 0 }) },
});
