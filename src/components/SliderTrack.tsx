import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Live } from '@/atoms/live';
import { RADIUS, TOUCH_SIZE } from '@/constants';
import { clamp } from '@/helpers/clamp';
import { usePalette } from '@/hooks/usePalette';
import { useShared } from '@/hooks/useShared';

const THUMB = 24;

/** The thumb follows the finger on the UI thread, whatever JavaScript is busy with. */
export const SliderTrack = ({
  share,
  live,
  disabled,
  onSlide,
  onRelease,
}: {
  share: number;
  live: Live<number>;
  disabled: boolean;
  onSlide: (share: number) => void;
  onRelease: (share: number) => void;
}): ReactElement => {
  const palette = usePalette();
  const resting = useShared(share, live);
  const travel = useSharedValue(0);
  const held = useSharedValue<number | null>(null);

  const shareAt = (x: number): number => {
    'worklet';
    return clamp((x - THUMB / 2) / travel.get(), 0, 1);
  };
  const release = (at: number): void => {
    onRelease(at);
    held.set(null);
  };
  const drag = Gesture.Pan()
    .enabled(!disabled)
    // Upright drags belong to the panel that scrolls around the slider.
    .activeOffsetX([-2, 2])
    .failOffsetY([-12, 12])
    .onUpdate(({ x }) => {
      held.set(shareAt(x));
      scheduleOnRN(onSlide, shareAt(x));
    })
    .onEnd(({ x }) => scheduleOnRN(release, shareAt(x)));
  const tap = Gesture.Tap()
    .enabled(!disabled)
    .onEnd(({ x }) => scheduleOnRN(release, shareAt(x)));

  const filled = useAnimatedStyle(() => ({
    width: THUMB + (held.get() ?? resting.get()) * travel.get(),
  }));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        collapsable={false}
        style={styles.target}
        onLayout={({ nativeEvent }) =>
          travel.set(nativeEvent.layout.width - THUMB)
        }
      >
        <View style={[styles.rail, { backgroundColor: palette.line }]} />
        <Animated.View
          style={[
            styles.rail,
            styles.filled,
            { backgroundColor: palette.accent },
            filled,
          ]}
        >
          <View
            style={[
              styles.thumb,
              { backgroundColor: palette.accent, borderColor: palette.ground },
            ]}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  target: { height: TOUCH_SIZE, justifyContent: 'center' },
  rail: { height: 4, borderRadius: RADIUS.pill },
  filled: {
    position: 'absolute',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  thumb: {
    width: THUMB,
    height: THUMB,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
});
