import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { RADIUS } from '@/constants';
import { usePalette } from '@/hooks/usePalette';

export const Progress = ({
  label,
  share,
  cancelLabel = 'Cancel',
  onCancel,
}: {
  label: string;
  share: number;
  cancelLabel?: string;
  onCancel: () => void;
}): ReactElement => {
  const palette = usePalette();
  const percent = Math.round(share * 100);
  return (
    <Box row gap="md">
      <Box fill gap="sm">
        <Box row gap="sm">
          <Label kind="strong" style={styles.label}>
            {label}
          </Label>
          <Label kind="caption" tone="muted">
            {percent}%
          </Label>
        </Box>
        <View
          accessible
          role="progressbar"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.bar, { backgroundColor: palette.line }]}
        >
          <View
            style={[
              styles.bar,
              { width: `${percent}%`, backgroundColor: palette.accent },
            ]}
          />
        </View>
      </Box>
      <Button label={cancelLabel} onPress={onCancel} />
    </Box>
  );
};

const styles = StyleSheet.create({
  label: { flex: 1 },
  bar: { height: 6, borderRadius: RADIUS.pill },
});
