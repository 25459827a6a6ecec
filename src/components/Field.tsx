import type { ComponentPropsWithRef, ComponentType, ReactElement } from 'react';
import { use } from 'react';
import type { TextInputProps } from 'react-native';
import { StyleSheet, TextInput } from 'react-native';
import { FONT, RADIUS, TOUCH_SIZE, TYPE_SIZE } from '@/constants';
import { usePalette } from '@/hooks/usePalette';
import { TextGrowth } from '@/hooks/useTextScale';

/** A text input in the app's type and colours. */
export const Field = ({
  as: Input = TextInput,
  style,
  ...props
}: ComponentPropsWithRef<typeof TextInput> & {
  as?: ComponentType<TextInputProps>;
}): ReactElement => {
  const palette = usePalette();
  return (
    <Input
      maxFontSizeMultiplier={use(TextGrowth)}
      placeholderTextColor={palette.muted}
      style={[
        styles.field,
        { color: palette.text, backgroundColor: palette.raised },
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  field: {
    minHeight: TOUCH_SIZE,
    borderRadius: RADIUS.sm,
    fontFamily: FONT.body,
    fontSize: TYPE_SIZE.body,
  },
});
