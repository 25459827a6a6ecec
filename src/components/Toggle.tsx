import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/Label';
import { Tappable } from '@/components/Tappable';
import { RADIUS, SPACE } from '@/constants';
import { usePalette } from '@/hooks/usePalette';

/** A switch whose whole row can be tapped. */
export const Toggle = ({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}): ReactElement => {
  const palette = usePalette();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Label style={styles.label}>{label}</Label>
      <View
        style={[
          styles.track,
          value && styles.on,
          { backgroundColor: value ? palette.accent : palette.line },
        ]}
      >
        <View
          style={[
            styles.thumb,
            { backgroundColor: value ? palette.ground : palette.muted },
          ]}
        />
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  label: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill },
});
