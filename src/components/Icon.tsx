import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { Tone } from '@/components/Label';
import { usePalette } from '@/hooks/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration only: the control around it carries the label. */
export const Icon = ({
  name,
  size = 22,
  tone = 'accent',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}): ReactElement => {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={palette[tone]} />;
};
