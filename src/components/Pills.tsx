import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import type { IconName } from '@/components/Icon';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Tappable } from '@/components/Tappable';
import { RADIUS, SPACE } from '@/constants';
import { usePalette } from '@/hooks/usePalette';

export interface Choice<Value> {
  label: string;
  value: Value;
  icon?: IconName;
  disabled?: boolean;
}

/** One choice among a few. */
export const Pills = <Value extends string | number>({
  label,
  choices,
  value,
  onChange,
}: {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}): ReactElement => {
  const palette = usePalette();
  return (
    <Box row wrap gap="sm" role="radiogroup" aria-label={label}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        const tone = chosen ? 'accent' : 'text';
        return (
          <Tappable
            key={choice.value}
            role="radio"
            aria-label={choice.label}
            aria-checked={chosen}
            disabled={choice.disabled}
            onPress={() => onChange(choice.value)}
            style={[
              styles.pill,
              chosen
                ? {
                    borderColor: palette.accent,
                    backgroundColor: palette.accentWash,
                  }
                : { borderColor: palette.line },
            ]}
          >
            {choice.icon && <Icon name={choice.icon} size={18} tone={tone} />}
            <Label kind={chosen ? 'strong' : 'body'} tone={tone}>
              {choice.label}
            </Label>
          </Tappable>
        );
      })}
    </Box>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs + 2,
    paddingHorizontal: SPACE.sm + SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
