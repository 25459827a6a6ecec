import type { ReactElement } from 'react';
import { useState } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { Box } from '@/components/Box';
import { Label } from '@/components/Label';
import { Tappable } from '@/components/Tappable';
import { FONT, RADIUS, SPACE, TOUCH_SIZE, TYPE_SIZE } from '@/constants';
import { usePalette } from '@/hooks/usePalette';

const COLOURS = [
  { label: 'White', hex: '#ffffff' },
  { label: 'Black', hex: '#111111' },
  { label: 'Red', hex: '#e5484d' },
  { label: 'Yellow', hex: '#ffc53d' },
  { label: 'Green', hex: '#30a46c' },
  { label: 'Blue', hex: '#0f7ae5' },
  { label: 'Teal', hex: '#1c4b4f' },
  { label: 'Grey', hex: '#d9dede' },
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
        <Box row role="radiogroup" aria-label={label}>
          {COLOURS.map((colour) => (
            <Tappable
              key={colour.hex}
              role="radio"
              aria-label={colour.label}
              aria-checked={colour.hex === value}
              onPress={() => onChange(colour.hex)}
              style={[
                styles.ring,
                colour.hex === value && { borderColor: palette.accent },
              ]}
            >
              <View
                style={[
                  styles.swatch,
                  { backgroundColor: colour.hex, borderColor: palette.muted },
                ]}
              />
            </Tappable>
          ))}
        </Box>
        <TextInput
          aria-label={`${label} as a hex code`}
          value={typed ?? value}
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          onChangeText={type}
          onBlur={() => setTyped(null)}
          style={[
            styles.field,
            { color: palette.text, backgroundColor: palette.raised },
          ]}
        />
      </ScrollView>
    </Box>
  );
};

const styles = StyleSheet.create({
  name: { minWidth: 64 },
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
  field: {
    width: 104,
    minHeight: TOUCH_SIZE,
    marginLeft: SPACE.xs,
    borderRadius: RADIUS.sm,
    fontFamily: FONT.body,
    fontSize: TYPE_SIZE.body,
    textAlign: 'center',
  },
});
