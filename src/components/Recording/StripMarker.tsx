import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { RADIUS, SPACE } from '@/constants';
import { formatTime } from '@/helpers/formatTime';
import { usePalette } from '@/hooks/usePalette';
import type { Marker, Markers, Timeline } from '@/hooks/useTimeline';

export const HANDLE = 16;
const PLAYHEAD = 6;

const ADJUST = [{ name: 'increment' }, { name: 'decrement' }];
const MARKERS = {
  playhead: { label: 'Position', shift: -PLAYHEAD / 2 },
  from: { label: 'Start', shift: -HANDLE },
  to: { label: 'End', shift: 0 },
};

/** The playhead or a handle. The strip takes the touches. */
export const StripMarker = ({
  marker,
  lefts,
  timeline,
}: {
  marker: Marker;
  /** In points along the filmstrip. */
  lefts: SharedValue<Markers>;
  timeline: Timeline;
}): ReactElement => {
  const palette = usePalette();
  const { label, shift } = MARKERS[marker];
  const seconds = timeline[marker];
  const step = Math.max(0.5, timeline.duration / 50);
  const position = useAnimatedStyle(() => ({
    left: lefts.get()[marker] + shift,
  }));
  return (
    <Animated.View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.ceil(timeline.duration)}
      aria-valuenow={Math.round(seconds)}
      aria-valuetext={formatTime(seconds, 2)}
      accessibilityActions={ADJUST}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        timeline.move(
          marker,
          seconds + (actionName === 'increment' ? step : -step),
        )
      }
      style={[
        styles.marker,
        styles[marker],
        position,
        { borderColor: palette.ground },
        {
          backgroundColor:
            marker === 'playhead' ? palette.text : palette.accent,
        },
      ]}
    >
      {marker !== 'playhead' && (
        <View style={[styles.grip, { backgroundColor: palette.onAccent }]} />
      )}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: HANDLE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  playhead: {
    top: -SPACE.xs,
    bottom: -SPACE.xs,
    width: PLAYHEAD,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  from: { borderTopLeftRadius: RADIUS.sm, borderBottomLeftRadius: RADIUS.sm },
  to: { borderTopRightRadius: RADIUS.sm, borderBottomRightRadius: RADIUS.sm },
  grip: { width: 2, height: SPACE.md, borderRadius: RADIUS.pill },
});
