import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/components/Icon';
import { Icon } from '@/components/Icon';
import type { Tone } from '@/components/Label';
import { Tappable } from '@/components/Tappable';

export const IconButton = ({
  label,
  icon,
  tone,
  ...props
}: {
  label: string;
  icon: IconName;
  tone?: Tone;
  disabled?: boolean;
  onPress: () => void;
}): ReactElement => (
  <Tappable aria-label={label} style={styles.button} {...props}>
    <Icon name={icon} size={24} tone={tone} />
  </Tappable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
