import type { ReactElement } from 'react';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { mapLive } from '@/atoms/live';
import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { LiveText } from '@/components/LiveText';
import { RADIUS, SPACE, TOUCH_SIZE, TEXT_GROWTH } from '@/constants';
import { tick } from '@/device/haptics';
import { useDrag } from '@/hooks/useDrag';
import { useLive } from '@/hooks/useLive';
import { usePalette } from '@/hooks/usePalette';
import { useShared } from '@/hooks/useShared';
import type { Split } from '@/hooks/useSplit';
import type { Viewport } from '@/hooks/useViewport';
import type { Landing } from '@/toolbox/splitRules';
import { landGuide } from '@/toolbox/splitRules';

const SNAP_POINTS = 4;
/** How far a screen reader's swipe moves a guide. */
const STEP = 10;
const ADJUST = [{ name: 'increment' }, { name: 'decrement' }];

/** A line across the image, dragged by its knob. The rest of it lets a scroll through. */
export const Guide = ({
  index,
  split: { cuts, homes, move },
  viewport,
}: {
  index: number;
  split: Split;
  viewport: Viewport;
}): ReactElement => {
  const palette = usePalette();
  const { camera } = viewport;
  const { height } = viewport.scene.picture;
  const cut = cuts[index];
  const [held, setHeld] = useLive<number>();
  const place = useShared(cut, held);
  const last = useRef(cut);

  const land = (to: number, reach: number): Landing =>
    landGuide({ cuts, height }, index, { row: to, home: homes[index], reach });
  const drag = useDrag(
    viewport,
    () => (last.current = cut),
    (start, moved, released) => {
      const landing = land(
        start + moved.y,
        moved.y === 0 ? 0 : SNAP_POINTS / camera.get().zoom,
      );
      if (landing.snapped && landing.row !== last.current) tick();
      last.current = landing.row;
      setHeld(released ? null : landing.row);
      if (released) move(index, landing.row);
    },
  );
  const position = useAnimatedStyle(() => {
    const { y, zoom } = camera.get();
    return {
      transform: [{ translateY: place.get() * zoom + y - TOUCH_SIZE / 2 }],
    };
  });

  return (
    // Knobs take turns at the two sides, so that neighbours never cover each other.
    <Animated.View
      style={[styles.guide, index % 2 === 1 && styles.left, position]}
    >
      <View
        style={[
          styles.line,
          { backgroundColor: palette.accent, borderColor: palette.ground },
        ]}
      />
      <GestureDetector gesture={drag.withTestId(`guide-${index + 1}`)}>
        <View
          accessible
          collapsable={false}
          role="slider"
          aria-label={`Guide ${index + 1}`}
          aria-valuemin={0}
          aria-valuemax={height}
          aria-valuenow={cut}
          aria-valuetext={`${cut} px`}
          accessibilityActions={ADJUST}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            move(
              index,
              land(cut + (actionName === 'increment' ? STEP : -STEP), 0).row,
            )
          }
          style={styles.target}
        >
          <Box
            row
            gap="xs"
            style={[styles.knob, { backgroundColor: palette.accent }]}
          >
            <Icon name="swap-vertical-outline" size={14} tone="onAccent" />
            <Label
              kind="caption"
              tone="onAccent"
              selectable={false}
              maxFontSizeMultiplier={TEXT_GROWTH.bar}
            >
              <LiveText value={String(cut)} live={mapLive(held, String)} />
            </Label>
          </Box>
        </View>
      </GestureDetector>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  guide: {
    position: 'absolute',
    top: 0,
    left: SPACE.sm,
    right: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  left: { flexDirection: 'row-reverse' },
  // Edged in the ground's colour, so that it shows on any image.
  line: {
    flex: 1,
    height: 4,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    pointerEvents: 'none',
  },
  target: {
    height: TOUCH_SIZE,
    justifyContent: 'center',
  },
  knob: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
});
