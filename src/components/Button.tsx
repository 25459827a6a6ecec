import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/components/Icon';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Tappable } from '@/components/Tappable';
import { RADIUS, SPACE } from '@/constants';
import { usePalette } from '@/hooks/usePalette';

const LOOKS = {
  primary: { fill: 'accent', tone: 'onAccent' },
  secondary: { fill: 'accentWash', tone: 'accent' },
  danger: { fill: 'dangerWash', tone: 'danger' },
  plain: { fill: null, tone: 'accent' },
} as const;

export const Button = ({
  label,
  icon,
  kind = 'secondary',
  style,
  ...props
}: {
  label: string;
  icon?: IconName;
  kind?: keyof typeof LOOKS;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}): ReactElement => {
  const palette = usePalette();
  const { fill, tone } = LOOKS[kind];
  return (
    <Tappable
      aria-label={label}
      style={[styles.button, fill && { backgroundColor: palette[fill] }, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <Label kind="strong" tone={tone} centred style={styles.label}>
        {label}
      </Label>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
