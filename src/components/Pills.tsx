import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import type { Choosing } from '@/components/RadioGroup';
import { RadioGroup } from '@/components/RadioGroup';
import { RADIUS, SPACE } from '@/constants';
import { usePalette } from '@/hooks/usePalette';

/** One choice among a few. */
export const Pills = <Value extends string | number>(
  props: Choosing<Value>,
): ReactElement => {
  const { accent, accentWash, line } = usePalette();
  return (
    <RadioGroup
      {...props}
      style={styles.row}
      choiceStyle={(chosen) => [
        styles.pill,
        chosen
          ? { borderColor: accent, backgroundColor: accentWash }
          : { borderColor: line },
      ]}
    >
      {({ label, icon }, chosen) => {
        const tone = chosen ? 'accent' : 'text';
        return (
          <>
            {icon && <Icon name={icon} size={18} tone={tone} />}
            <Label kind={chosen ? 'strong' : 'body'} tone={tone}>
              {label}
            </Label>
          </>
        );
      }}
    </RadioGroup>
  );
};

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', gap: SPACE.sm },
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
