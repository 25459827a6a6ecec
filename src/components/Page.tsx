import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { Dock } from '@/components/Dock';
import { KeyboardRoom } from '@/components/KeyboardRoom';
import { COLUMN_WIDTH, SPACE } from '@/constants';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A scrolling screen. `footer` holds its main action, under the thumb. */
export const Page = ({
  children,
  footer,
}: {
  children: ReactNode;
  footer?: ReactNode;
}): ReactElement => {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardRoom>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: footer ? 0 : bottom },
        ]}
      >
        <Box gap="lg" pad="md" style={styles.column}>
          {children}
        </Box>
      </ScrollView>
      {footer ? (
        <Dock>
          <Box gap="sm" style={styles.footer}>
            {footer}
          </Box>
        </Dock>
      ) : null}
    </KeyboardRoom>
  );
};

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center' },
  column: { flexGrow: 1, width: '100%', maxWidth: COLUMN_WIDTH },
  footer: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm + SPACE.xs },
});
