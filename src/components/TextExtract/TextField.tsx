import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { StyleSheet } from 'react-native';
import { Field } from '@/components/Field';
import { RADIUS, SPACE } from '@/constants';

/** Fills the room that is left, and scrolls within itself. */
export const TextField = (
  props: Pick<TextInputProps, 'value' | 'readOnly' | 'onChangeText'>,
): ReactElement => (
  <Field
    multiline
    aria-label="Recognised text"
    autoCorrect={false}
    style={styles.field}
    {...props}
  />
);

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    height: 120,
    padding: SPACE.md,
    borderRadius: RADIUS.md,
    lineHeight: 24,
    textAlignVertical: 'top',
  },
});
