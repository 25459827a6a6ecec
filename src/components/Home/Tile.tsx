import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import type { IconName } from '@/components/Icon';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Tappable } from '@/components/Tappable';
import { RADIUS, SPACE } from '@/constants';
import { usePalette } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';

/** A button in a wrapping row. Two fit across a phone, or one with large text. */
export const Tile = ({
  label,
  hint,
  icon,
  quiet = false,
  ...props
}: {
  label: string;
  hint: string;
  icon: IconName;
  /** Stands back from the tiles that start a project. */
  quiet?: boolean;
  disabled?: boolean;
  onPress: () => void;
}): ReactElement => {
  const palette = usePalette();
  const textScale = useTextScale();
  return (
    <Tappable
      aria-label={label}
      style={[
        styles.tile,
        {
          flexBasis: 136 * textScale,
          backgroundColor: quiet ? palette.raised : palette.accentWash,
        },
      ]}
      {...props}
    >
      <Icon name={icon} size={24} />
      <Box>
        <Label kind="strong">{label}</Label>
        <Label kind="caption" tone="muted">
          {hint}
        </Label>
      </Box>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    // At most three across, so that a tablet's rows are even.
    minWidth: '30%',
    alignSelf: 'stretch',
    gap: SPACE.sm,
    padding: SPACE.md,
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.md,
  },
});
