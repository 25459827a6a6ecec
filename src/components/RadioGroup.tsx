import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Box } from '@/components/Box';
import type { IconName } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';

export interface Choice<Value> {
  label: string;
  value: Value;
  icon?: IconName;
  disabled?: boolean;
}

export interface Choosing<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A row of choices, of which one is taken. The caller gives each its look. */
export const RadioGroup = <Value extends string | number>({
  label,
  choices,
  value,
  style,
  choiceStyle,
  children,
  onChange,
}: Choosing<Value> & {
  style?: StyleProp<ViewStyle>;
  choiceStyle: (chosen: boolean) => StyleProp<ViewStyle>;
  children: (choice: Choice<Value>, chosen: boolean) => ReactNode;
}): ReactElement => (
  <Box row role="radiogroup" aria-label={label} style={style}>
    {choices.map((choice) => {
      const chosen = choice.value === value;
      return (
        <Tappable
          key={choice.value}
          role="radio"
          aria-label={choice.label}
          aria-checked={chosen}
          disabled={choice.disabled}
          style={choiceStyle(chosen)}
          onPress={() => onChange(choice.value)}
        >
          {children(choice, chosen)}
        </Tappable>
      );
    })}
  </Box>
);
