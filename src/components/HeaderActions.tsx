import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { SPACE, TEXT_GROWTH } from '@/constants';
import { TextGrowth } from '@/hooks/useTextScale';

/** Buttons at the end of the header, whose height is fixed. */
export const HeaderActions = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => (
  <Box row gap="xs" style={styles.actions}>
    <TextGrowth value={TEXT_GROWTH.bar}>{children}</TextGrowth>
  </Box>
);

const styles = StyleSheet.create({
  // Native headers bring their own inset.
  actions: { marginRight: Platform.select({ web: SPACE.sm, default: 0 }) },
});
