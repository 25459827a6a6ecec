import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, SPACE, TEXT_GROWTH } from '@/constants';
import { useKeyboardUp } from '@/hooks/useKeyboardUp';
import { usePalette } from '@/hooks/usePalette';
import { TextGrowth } from '@/hooks/useTextScale';

/** Controls fixed to the foot of a screen, clear of the home bar. */
export const Dock = ({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactElement => {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const typing = useKeyboardUp();
  return (
    <View
      style={[
        styles.dock,
        {
          paddingTop: typing ? SPACE.xs : 0,
          paddingBottom: typing ? 0 : bottom,
          borderColor: palette.line,
          backgroundColor: palette.ground,
        },
        style,
      ]}
    >
      <View style={styles.column}>
        <TextGrowth value={TEXT_GROWTH.dock}>{children}</TextGrowth>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // Above a keyboard it shrinks, so that what scrolls in it stays in reach.
  dock: {
    flexShrink: 1,
    alignItems: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  column: { flexShrink: 1, width: '100%', maxWidth: COLUMN_WIDTH },
});
