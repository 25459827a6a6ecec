import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Label } from '@/components/Label';
import type { Choosing } from '@/components/RadioGroup';
import { RadioGroup } from '@/components/RadioGroup';
import { SPACE, TEXT_GROWTH } from '@/constants';
import { usePalette } from '@/hooks/usePalette';

/** Chooses which group of controls shows beneath; quieter than the pills among those controls. */
export const Segments = <Value extends string>(
  props: Choosing<Value>,
): ReactElement => {
  const { accent, line } = usePalette();
  return (
    <RadioGroup
      {...props}
      style={styles.row}
      choiceStyle={(chosen) => [
        styles.segment,
        { borderColor: chosen ? accent : line },
      ]}
    >
      {({ label }, chosen) => (
        <Label
          kind="strong"
          tone={chosen ? 'accent' : 'muted'}
          maxFontSizeMultiplier={TEXT_GROWTH.bar}
        >
          {label}
        </Label>
      )}
    </RadioGroup>
  );
};

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', marginBottom: SPACE.xs },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderBottomWidth: 2,
  },
});
