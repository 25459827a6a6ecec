import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardUp } from '@/hooks/useKeyboardUp';

/** Gives its room to the image while the keyboard is up. */
export const AwayWhileTyping = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => (
  <View style={useKeyboardUp() && styles.away}>{children}</View>
);

const styles = StyleSheet.create({ away: { display: 'none' } });
