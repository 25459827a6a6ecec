import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { MARK_TYPES } from '@/components/Editor/marks/markTypes';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { RADIUS } from '@/constants';
import { usePalette } from '@/hooks/usePalette';
import type { Annotation } from '@/project/schema';

const PENS = [
  'doodle',
  'text',
  'arrow',
  'rect',
  'circle',
  'highlight',
] as const;

export const PenRow = ({
  value,
  onChange,
}: {
  value: Annotation['type'];
  onChange: (type: Annotation['type']) => void;
}): ReactElement => {
  const palette = usePalette();
  return (
    <Box row role="radiogroup" aria-label="Tool">
      {PENS.map((type) => (
        <Tappable
          key={type}
          role="radio"
          aria-label={MARK_TYPES[type].label}
          aria-checked={type === value}
          onPress={() => onChange(type)}
          style={[
            styles.pen,
            type === value && {
              borderColor: palette.accent,
              backgroundColor: palette.accentWash,
            },
          ]}
        >
          <Icon
            name={MARK_TYPES[type].icon}
            tone={type === value ? 'accent' : 'text'}
          />
        </Tappable>
      ))}
    </Box>
  );
};

const styles = StyleSheet.create({
  pen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.pill,
  },
});
