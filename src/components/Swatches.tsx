import type { ReactElement } from 'react';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Box } from '@/components/Box';
import { Field } from '@/components/Field';
import { Label } from '@/components/Label';
import { RadioGroup } from '@/components/RadioGroup';
import { RADIUS, SPACE } from '@/constants';
import { usePalette } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';

const COLOURS = [
  { label: 'White', value: '#ffffff' },
  { label: 'Black', value: '#111111' },
  { label: 'Red', value: '#e5484d' },
  { label: 'Yellow', value: '#ffc53d' },
  { label: 'Green', value: '#30a46c' },
  { label: 'Blue', value: '#0f7ae5' },
  { label: 'Teal', value: '#1c4b4f' },
  { label: 'Grey', value: '#d9dede' },
];

/** A few colours, and a field for any other. */
export const Swatches = ({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange: (colour: string) => void;
}): ReactElement => {
  const palette = usePalette();
  const textScale = useTextScale();
  const [typed, setTyped] = useState<string | null>(null);
  const type = (text: string): void => {
    setTyped(text);
    const digits = /^\s*#?([0-9a-f]{6})\s*$/i.exec(text)?.[1];
    if (digits) onChange(`#${digits.toLowerCase()}`);
  };

  return (
    <Box row gap="sm">
      <Label style={styles.name}>{label}</Label>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <RadioGroup
          label={label}
          choices={COLOURS}
          value={value}
          onChange={onChange}
          choiceStyle={(chosen) => [
            styles.ring,
            chosen && { borderColor: palette.accent },
          ]}
        >
          {({ value: hex }) => (
            <View
              style={[
                styles.swatch,
                { backgroundColor: hex, borderColor: palette.muted },
              ]}
            />
          )}
        </RadioGroup>
        <Field
          aria-label={`${label} as a hex code`}
          value={typed ?? value}
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          onChangeText={type}
          onBlur={() => setTyped(null)}
          style={[styles.field, { width: 104 * textScale }]}
        />
      </ScrollView>
    </Box>
  );
};

const styles = StyleSheet.create({
  name: { minWidth: 64, flexShrink: 0 },
  ring: {
    padding: 4,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.pill,
  },
  swatch: {
    flex: 1,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.pill,
  },
  field: { marginLeft: SPACE.xs, textAlign: 'center' },
});
