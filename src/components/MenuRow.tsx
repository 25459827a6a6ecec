import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/components/Icon';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Tappable } from '@/components/Tappable';
import { SPACE } from '@/constants';

/** One action in a `Sheet`. */
export const MenuRow = ({
  label,
  icon,
  danger = false,
  ...props
}: {
  label: string;
  icon: IconName;
  danger?: boolean;
  disabled?: boolean;
  onPress: () => void;
}): ReactElement => (
  <Tappable aria-label={label} style={styles.row} {...props}>
    <Icon name={icon} tone={danger ? 'danger' : 'accent'} />
    <Label tone={danger ? 'danger' : 'text'}>{label}</Label>
  </Tappable>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
