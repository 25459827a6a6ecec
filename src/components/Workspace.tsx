import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { Dock } from '@/components/Dock';
import { KeyboardRoom } from '@/components/KeyboardRoom';
import { useSideBySide } from '@/hooks/useSideBySide';

/** A screen that is an image with its controls: under it or, in landscape, beside it. */
export const Workspace = ({
  stage,
  children,
}: {
  stage: ReactNode;
  children: ReactNode;
}): ReactElement => {
  const beside = useSideBySide();
  return (
    <KeyboardRoom>
      <Box fill style={beside && styles.row}>
        <Box fill>{stage}</Box>
        <Dock style={beside && styles.side}>{children}</Dock>
      </Box>
    </KeyboardRoom>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  side: { width: 360, justifyContent: 'flex-end', borderTopWidth: 0 },
});
