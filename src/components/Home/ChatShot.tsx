import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants';
import { usePalette } from '@/hooks/usePalette';

/** A drawing of a chat's screenshot. Each bubble is a width in percent, negative for a reply. */
export const ChatShot = ({
  bubbles,
  style,
}: {
  bubbles: number[];
  style?: StyleProp<ViewStyle>;
}): ReactElement => {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.shot,
        { backgroundColor: palette.raised, borderColor: palette.line },
        style,
      ]}
    >
      {bubbles.map((share, index) => (
        <View
          key={index}
          style={[
            styles.bubble,
            { width: `${Math.abs(share)}%` },
            share < 0
              ? { alignSelf: 'flex-end', backgroundColor: palette.accent }
              : { backgroundColor: palette.line },
          ]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  shot: {
    width: 56,
    gap: 5,
    padding: 6,
    borderWidth: 1,
    borderRadius: RADIUS.sm,
  },
  bubble: { height: 8, borderRadius: RADIUS.pill },
});
