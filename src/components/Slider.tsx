import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Live } from '@/atoms/live';
import { mapLive } from '@/atoms/live';
import { Box } from '@/components/Box';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { NumberField } from '@/components/NumberField';
import { SliderTrack } from '@/components/SliderTrack';
import { clamp } from '@/helpers/clamp';
import { useLive } from '@/hooks/useLive';

const ADJUST = [{ name: 'increment' }, { name: 'decrement' }];

const asSlid = (value: number): number => value;

/** A number that can be slid or typed. `onSlide` follows the finger; `onChange` gets the result. */
export const Slider = ({
  label,
  unit = 'px',
  value,
  live,
  min = 0,
  max,
  step = 1,
  disabled = false,
  nudge = false,
  asTyped = false,
  snap = asSlid,
  onSlide,
  onChange,
}: {
  label: string;
  unit?: string;
  value: number;
  /** For a value that other drags change too. It must then follow `onSlide`. */
  live?: Live<number>;
  min?: number;
  max: number;
  step?: number;
  disabled?: boolean;
  /** Puts buttons for one step at the track's ends, in place of the name. */
  nudge?: boolean;
  /** Takes a number at each key. On a phone, tapping the screen's main button leaves no field. */
  asTyped?: boolean;
  /** Adjusts values that come from a finger. Typed and nudged ones stay exact. */
  snap?: (value: number) => number;
  onSlide?: (value: number) => void;
  onChange: (value: number) => void;
}): ReactElement => {
  const [slid, setSlid] = useLive<number>();
  const shown = live ?? slid;
  // Dividing by the inverse keeps tenths free of floating-point tails.
  const legal = (raw: number): number =>
    clamp(Math.round(raw / step) / (1 / step), min, max);
  const slidTo = (share: number): number =>
    snap(legal(min + share * (max - min)));
  const slide = (share: number): void => {
    const to = slidTo(share);
    setSlid(to);
    onSlide?.(to);
  };
  const release = (share: number): void => {
    onChange(slidTo(share));
    setSlid(null);
  };
  const shareOf = (number: number): number =>
    max > min ? (number - min) / (max - min) : 0;
  const take = (typed: number): void => {
    if (legal(typed) !== value) onChange(legal(typed));
  };
  const stepBy = (steps: number): void => onChange(legal(value + steps * step));

  return (
    <Box row gap="sm">
      {nudge ? (
        <IconButton
          label={`Decrease ${label.toLowerCase()}`}
          icon="remove-circle-outline"
          disabled={disabled || value <= min}
          onPress={() => stepBy(-1)}
        />
      ) : (
        <Label style={styles.name}>{label}</Label>
      )}
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-disabled={disabled}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={Math.round(value)}
        aria-valuetext={`${value} ${unit}`}
        accessibilityActions={disabled ? [] : ADJUST}
        onAccessibilityAction={({ nativeEvent }) =>
          stepBy(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        style={[styles.track, disabled && styles.disabled]}
      >
        <SliderTrack
          share={shareOf(value)}
          live={mapLive(shown, shareOf)}
          disabled={disabled}
          onSlide={slide}
          onRelease={release}
        />
      </View>
      {nudge && (
        <IconButton
          label={`Increase ${label.toLowerCase()}`}
          icon="add-circle-outline"
          disabled={disabled || value >= max}
          onPress={() => stepBy(1)}
        />
      )}
      <NumberField
        label={`${label} in ${unit}`}
        value={value}
        live={shown}
        decimal={step < 1}
        disabled={disabled}
        onType={(typed) => asTyped && typed >= min && take(typed)}
        onChange={take}
      />
      <Label kind="caption" tone="muted">
        {unit}
      </Label>
    </Box>
  );
};

const styles = StyleSheet.create({
  name: { minWidth: 64 },
  track: { flex: 1 },
  disabled: { opacity: 0.38 },
});
