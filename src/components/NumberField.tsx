import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Live } from '@/atoms/live';
import { mapLive } from '@/atoms/live';
import { Field } from '@/components/Field';
import { FONT } from '@/constants';
import { useLiveText } from '@/hooks/useLiveText';
import { useTextScale } from '@/hooks/useTextScale';

const report = (text: string, to?: (value: number) => void): void => {
  // Many keypads have a decimal comma.
  const number = Number.parseFloat(text.replace(',', '.'));
  if (Number.isFinite(number)) to?.(number);
};

/** Shows a number, and reports a typed one when the field is left. */
export const NumberField = ({
  label,
  value,
  live,
  decimal = false,
  disabled = false,
  onType,
  onChange,
}: {
  label: string;
  value: number;
  live?: Live<number>;
  decimal?: boolean;
  disabled?: boolean;
  onType?: (value: number) => void;
  onChange: (value: number) => void;
}): ReactElement => {
  const textScale = useTextScale();
  const [typed, setTyped] = useState<string | null>(null);
  const [text, ref] = useLiveText(
    typed ?? String(value),
    live && mapLive(live, String),
  );

  const type = (text: string): void => {
    setTyped(text);
    report(text, onType);
  };
  const finish = (): void => {
    report(typed ?? '', onChange);
    setTyped(null);
  };

  return (
    <Field
      aria-label={label}
      ref={ref}
      value={text}
      editable={!disabled}
      inputMode={decimal ? 'decimal' : 'numeric'}
      enterKeyHint="done"
      selectTextOnFocus
      onChangeText={type}
      onBlur={finish}
      style={[styles.field, { width: 54 * textScale }]}
    />
  );
};

const styles = StyleSheet.create({
  field: {
    maxWidth: '100%',
    padding: 0,
    fontFamily: FONT.strong,
    textAlign: 'center',
  },
});
