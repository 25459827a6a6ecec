import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MARK_TYPES } from '@/components/Editor/marks/markTypes';
import { Icon } from '@/components/Icon';
import { RadioGroup } from '@/components/RadioGroup';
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
const CHOICES = PENS.map((value) => ({
  value,
  label: MARK_TYPES[value].label,
}));

export const PenRow = ({
  value,
  onChange,
}: {
  value: Annotation['type'];
  onChange: (type: Annotation['type']) => void;
}): ReactElement => {
  const palette = usePalette();
  return (
    <RadioGroup
      label="Tool"
      choices={CHOICES}
      value={value}
      onChange={onChange}
      choiceStyle={(chosen) => [
        styles.pen,
        chosen && {
          borderColor: palette.accent,
          backgroundColor: palette.accentWash,
        },
      ]}
    >
      {({ value: type }, chosen) => (
        <Icon name={MARK_TYPES[type].icon} tone={chosen ? 'accent' : 'text'} />
      )}
    </RadioGroup>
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
