import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { Label } from '@/components/Label';

/** A named group of controls, with a line beneath on what the choice does. */
export const OptionGroup = ({
  label,
  hint,
  disabled = false,
  children,
}: {
  label?: string;
  hint?: string;
  disabled?: boolean;
  children: ReactNode;
}): ReactElement => (
  <Box gap="sm" aria-hidden={disabled} style={disabled && styles.disabled}>
    {label !== undefined && <Label kind="strong">{label}</Label>}
    {children}
    {hint !== undefined && (
      <Label kind="caption" tone="muted">
        {hint}
      </Label>
    )}
  </Box>
);

const styles = StyleSheet.create({
  disabled: { opacity: 0.38, pointerEvents: 'none' },
});
