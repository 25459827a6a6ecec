import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { StyleSheet, TextInput } from 'react-native';
import { FONT, RADIUS, SPACE, TYPE_SIZE } from '@/constants';
import { usePalette } from '@/hooks/usePalette';

/** Fills the room that is left, and scrolls within itself. */
export const TextField = (
  props: Pick<TextInputProps, 'value' | 'readOnly' | 'onChangeText'>,
): ReactElement => {
  const palette = usePalette();
  return (
    <TextInput
      multiline
      aria-label="Recognised text"
      autoCorrect={false}
      style={[
        styles.field,
        { color: palette.text, backgroundColor: palette.raised },
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    height: 120,
    padding: SPACE.md,
    borderRadius: RADIUS.md,
    fontFamily: FONT.body,
    fontSize: TYPE_SIZE.body,
    lineHeight: 24,
    textAlignVertical: 'top',
  },
});
