import type { ReactElement } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '@/constants';

/** Anything that can be tapped: big enough for a thumb, and dimmed while pressed. */
export const Tappable = ({
  style,
  disabled,
  ...props
}: Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
}): ReactElement => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.38 },
});
