import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { Field } from '@/components/Field';
import { RADIUS, SPACE } from '@/constants';
import { usePalette } from '@/hooks/usePalette';

// The sheet's own field lifts it above the keyboard, but throws on blur in a browser.
const Input = Platform.OS === 'web' ? TextInput : BottomSheetTextInput;

// A browser would scroll the page to a field that is still sliding in.
const FOCUS = Platform.select<object>({
  web: {
    ref: (field: HTMLElement | null) => field?.focus({ preventScroll: true }),
  },
  default: { autoFocus: true },
});

/** The one text field of a sheet, focused as it opens. */
export const SheetField = ({
  invalid,
  ...props
}: Omit<TextInputProps, 'style'> & { invalid?: boolean }): ReactElement => {
  const palette = usePalette();
  return (
    <Field
      as={Input}
      style={[
        styles.field,
        props.multiline && styles.lines,
        { borderColor: invalid ? palette.danger : palette.accent },
      ]}
      {...props}
      {...FOCUS}
    />
  );
};

const styles = StyleSheet.create({
  field: {
    padding: SPACE.md,
    borderWidth: 2,
    borderRadius: RADIUS.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  lines: { minHeight: 96, maxHeight: 160, textAlignVertical: 'top' },
});
