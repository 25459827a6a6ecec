import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH } from '@/constants';
import { usePalette } from '@/hooks/usePalette';

/** Controls fixed to the foot of a screen, clear of the home bar. */
export const Dock = ({ children }: { children: ReactNode }): ReactElement => {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.dock,
        {
          paddingBottom: bottom,
          borderColor: palette.line,
          backgroundColor: palette.ground,
        },
      ]}
    >
      <View style={styles.column}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  dock: { alignItems: 'center', borderTopWidth: StyleSheet.hairlineWidth },
  column: { width: '100%', maxWidth: COLUMN_WIDTH },
});
