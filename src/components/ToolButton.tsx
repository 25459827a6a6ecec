import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/components/Icon';
import { Icon } from '@/components/Icon';
import type { Tone } from '@/components/Label';
import { Label } from '@/components/Label';
import { Tappable } from '@/components/Tappable';
import { RADIUS, SPACE, TEXT_GROWTH } from '@/constants';

/** An icon over its name, sharing a row equally with others. */
export const ToolButton = ({
  label,
  icon,
  tone = 'accent',
  fill,
  ...props
}: Omit<PressableProps, 'style'> & {
  label: string;
  icon: IconName;
  tone?: Tone;
  fill?: string;
}): ReactElement => (
  <Tappable
    aria-label={label}
    style={[styles.button, { backgroundColor: fill }]}
    {...props}
  >
    <Icon name={icon} tone={tone} />
    <Label
      kind="caption"
      tone={tone}
      numberOfLines={1}
      maxFontSizeMultiplier={TEXT_GROWTH.bar}
    >
      {label}
    </Label>
  </Tappable>
);

const styles = StyleSheet.create({
  button: {
    flex: 1,
    borderRadius: RADIUS.md,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.xs,
  },
});
