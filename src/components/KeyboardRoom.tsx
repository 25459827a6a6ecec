import { useHeaderHeight } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

/** Fills a screen and shrinks above the keyboard. Edge-to-edge Android no longer does that by itself. */
export const KeyboardRoom = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => (
  <KeyboardAvoidingView
    behavior="padding"
    keyboardVerticalOffset={useHeaderHeight()}
    style={styles.room}
  >
    {children}
  </KeyboardAvoidingView>
);

const styles = StyleSheet.create({ room: { flex: 1 } });
