import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { Label } from '@/components/Label';
import type { Choice } from '@/components/Pills';
import { Tappable } from '@/components/Tappable';
import { SPACE } from '@/constants';
import { usePalette } from '@/hooks/usePalette';

/** Chooses which group of controls shows beneath; quieter than the pills among those controls. */
export const Segments = <Value extends string>({
  label,
  choices,
  value,
  onChange,
}: {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}): ReactElement => {
  const palette = usePalette();
  return (
    <Box row wrap role="radiogroup" aria-label={label} style={styles.row}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Tappable
            key={choice.value}
            role="radio"
            aria-label={choice.label}
            aria-checked={chosen}
            onPress={() => onChange(choice.value)}
            style={[
              styles.segment,
              { borderColor: chosen ? palette.accent : palette.line },
            ]}
          >
            <Label kind="strong" tone={chosen ? 'accent' : 'muted'}>
              {choice.label}
            </Label>
          </Tappable>
        );
      })}
    </Box>
  );
};

const styles = StyleSheet.create({
  row: { marginBottom: SPACE.xs },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
  },
});
