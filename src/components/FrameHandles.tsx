import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Live } from '@/atoms/live';
import { RADIUS, TOUCH_SIZE } from '@/constants';
import type { Point, Rect } from '@/helpers/geometry';
import { resizeRect } from '@/helpers/resizeRect';
import { useDrag } from '@/hooks/useDrag';
import { usePalette } from '@/hooks/usePalette';
import { useShared } from '@/hooks/useShared';
import type { Viewport } from '@/hooks/useViewport';

/** Where each handle sits, as shares of the frame. */
const EDGES = [
  { name: 'top', x: 0.5, y: 0 },
  { name: 'bottom', x: 0.5, y: 1 },
  { name: 'left', x: 0, y: 0.5 },
  { name: 'right', x: 1, y: 0.5 },
];
const CORNERS = [
  { name: 'top-left', x: 0, y: 0 },
  { name: 'top-right', x: 1, y: 0 },
  { name: 'bottom-left', x: 0, y: 1 },
  { name: 'bottom-right', x: 1, y: 1 },
];

const GRIPS = { edges: EDGES, corners: CORNERS, all: [...EDGES, ...CORNERS] };

interface Frame {
  /** In points: holds the handles off the frame, so that a small one can still be grabbed. */
  outset?: number;
  rect: Rect;
  bounds: Rect;
  viewport: Viewport;
  onChange: (rect: Rect, released: boolean) => void;
}

const Handle = ({
  grip,
  outset = 0,
  place,
  rect: current,
  bounds,
  viewport,
  onChange,
}: Frame & {
  grip: Point & { name: string };
  place: SharedValue<Rect>;
}): ReactElement => {
  const palette = usePalette();
  const { camera } = viewport;
  const drag = useDrag(
    viewport,
    () => current,
    (start, moved, released) =>
      onChange(resizeRect(start, grip, moved, bounds), released),
  );
  const position = useAnimatedStyle(() => {
    const { x, y, zoom } = camera.get();
    const rect = place.get();
    return {
      transform: [
        {
          translateX:
            (rect.x + grip.x * rect.width) * zoom +
            x -
            TOUCH_SIZE / 2 +
            (2 * grip.x - 1) * outset,
        },
        {
          translateY:
            (rect.y + grip.y * rect.height) * zoom +
            y -
            TOUCH_SIZE / 2 +
            (2 * grip.y - 1) * outset,
        },
      ],
    };
  });
  const corner = grip.x !== 0.5 && grip.y !== 0.5;
  const edge = grip.x === 0.5 ? styles.lying : styles.standing;
  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        testID={`handle-${grip.name}`}
        style={[styles.target, position]}
      >
        <View
          style={[
            styles.grip,
            corner ? styles.corner : edge,
            { backgroundColor: palette.accent, borderColor: palette.ground },
          ]}
        />
      </Animated.View>
    </GestureDetector>
  );
};

/** A rectangle on the stage whose edges or corners can be dragged within `bounds`. */
export const FrameHandles = ({
  grips,
  live,
  ...frame
}: Frame & { grips: keyof typeof GRIPS; live: Live<Rect> }): ReactElement => {
  const palette = usePalette();
  const { outset = 0 } = frame;
  const place = useShared(frame.rect, live);
  const { camera } = frame.viewport;
  const outline = useAnimatedStyle(() => {
    const { x, y, zoom } = camera.get();
    const rect = place.get();
    return {
      left: rect.x * zoom + x - outset,
      top: rect.y * zoom + y - outset,
      width: rect.width * zoom + 2 * outset,
      height: rect.height * zoom + 2 * outset,
    };
  });
  return (
    <>
      <Animated.View
        style={[styles.outline, { borderColor: palette.accent }, outline]}
      />
      {GRIPS[grips].map((grip) => (
        <Handle key={grip.name} grip={grip} place={place} {...frame} />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  outline: { position: 'absolute', borderWidth: 1, pointerEvents: 'none' },
  target: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: { borderWidth: 2, borderRadius: RADIUS.pill },
  corner: { width: 18, height: 18 },
  lying: { width: 36, height: 11 },
  standing: { width: 11, height: 36 },
});
