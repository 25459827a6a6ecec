import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '@/constants';
import { useControlsHeight } from '@/hooks/useControlsHeight';

/** The image keeps most of the screen; with large text or on a small phone, the controls scroll. */
const MOST_OF_WINDOW = 0.38;

export const Panel = ({
  children,
  most = MOST_OF_WINDOW,
}: {
  children: ReactNode;
  most?: number;
}): ReactElement => {
  const maxHeight = useControlsHeight(most);
  return (
    <ScrollView
      // A tap first leaves the field, so that a typed number goes to what it was typed for.
      keyboardShouldPersistTaps="never"
      style={{ maxHeight }}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.sm,
  },
});
