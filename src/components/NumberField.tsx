import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';
import type { Live } from '@/atoms/live';
import { mapLive } from '@/atoms/live';
import { FONT, RADIUS, TOUCH_SIZE, TYPE_SIZE } from '@/constants';
import { useLiveText } from '@/hooks/useLiveText';
import { usePalette } from '@/hooks/usePalette';

/** Shows a number, and reports a typed one when the field is left. */
export const NumberField = ({
  label,
  value,
  live,
  decimal = false,
  disabled = false,
  onChange,
}: {
  label: string;
  value: number;
  live?: Live<number>;
  decimal?: boolean;
  disabled?: boolean;
  onChange: (value: number) => void;
}): ReactElement => {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const [typed, setTyped] = useState<string | null>(null);
  const [text, ref] = useLiveText(
    typed ?? String(value),
    live && mapLive(live, String),
  );

  const finish = (): void => {
    // Many keypads have a decimal comma.
    const number = Number.parseFloat(typed?.replace(',', '.') ?? '');
    if (Number.isFinite(number)) onChange(number);
    setTyped(null);
  };

  return (
    <TextInput
      aria-label={label}
      ref={ref}
      value={text}
      editable={!disabled}
      inputMode={decimal ? 'decimal' : 'numeric'}
      enterKeyHint="done"
      selectTextOnFocus
      onChangeText={setTyped}
      onBlur={finish}
      style={[
        styles.field,
        {
          width: 54 * fontScale,
          color: palette.text,
          backgroundColor: palette.raised,
        },
      ]}
    />
  );
};

const styles = StyleSheet.create({
  field: {
    minHeight: TOUCH_SIZE,
    padding: 0,
    borderRadius: RADIUS.sm,
    fontFamily: FONT.strong,
    fontSize: TYPE_SIZE.body,
    textAlign: 'center',
  },
});
