import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { FrameImage } from '@/components/Recording/FrameImage';
import type { Size } from '@/helpers/geometry';
import { breadthOf, lengthOf, onAxis } from '@/helpers/geometry';
import type { Growth } from '@/hooks/useGrowth';

/** The view draws back until the image is this much of its first size, then follows the growing end. */
const FURTHEST = 0.5;

/** The pieces end to end, in points, with the first that was recorded at 0 so that none ever moves. */
const piecesOf = (
  { cuts }: Growth,
  frameLength: number,
  scale: number,
): { seconds: number; start: number; length: number; hidden: number }[] => {
  let end = 0;
  const pieces = cuts.map(({ seconds, trimStart, trimEnd, overlap }) => {
    const start = end - overlap * scale;
    const length = (frameLength - trimStart - trimEnd) * scale;
    end = start + length;
    return { seconds, start, length, hidden: trimStart * scale };
  });
  const first = pieces.reduce((a, b) => (b.seconds < a.seconds ? b : a));
  const origin = first.start - first.hidden;
  return pieces.map((piece) => ({ ...piece, start: piece.start - origin }));
};

/** The long image as far as it has got. It starts where the large frame was, of size `shown`. */
export const GrowingImage = ({
  growth,
  frame,
  shown,
  room,
}: {
  growth: Growth;
  frame: Size;
  shown: Size;
  room: Size;
}): ReactElement => {
  const { axis, pictures } = growth;
  const screen = lengthOf(shown, axis);
  const pieces = piecesOf(
    growth,
    lengthOf(frame, axis),
    shown.width / frame.width,
  );
  const [head, tail] = [pieces[0], pieces[pieces.length - 1]];
  const [start, end] = [head.start, tail.start + tail.length];
  const zoom = Math.max(
    FURTHEST,
    Math.min(1, lengthOf(room, axis) / (end - start)),
  );
  const reach = Math.min(end - start, lengthOf(room, axis) / zoom) / 2;
  const centre = head.seconds > tail.seconds ? start + reach : end - reach;
  const shift = screen / 2 - centre;

  const camera = useAnimatedStyle(() => ({
    transform: [
      { scale: withTiming(zoom) },
      { translateX: withTiming(axis === 'horizontal' ? shift : 0) },
      { translateY: withTiming(axis === 'vertical' ? shift : 0) },
    ],
  }));
  const band = (y: number, height: number): ViewStyle => {
    const rect = onAxis(
      { x: 0, y, width: breadthOf(shown, axis), height },
      axis,
    );
    return {
      left: rect.x,
      top: rect.y,
      width: rect.width,
      height: rect.height,
    };
  };

  return (
    <Animated.View
      accessible
      role="img"
      aria-label="The long image so far"
      style={[shown, camera]}
    >
      {pieces
        .filter((piece) => Math.abs(piece.start - centre) < reach + 3 * screen)
        .map((piece) => (
          // A point longer than it is, so that rounding leaves no gap.
          <View
            key={piece.seconds}
            style={[styles.piece, band(piece.start, piece.length + 1)]}
          >
            <View style={[styles.piece, band(-piece.hidden, screen)]}>
              <FrameImage uri={pictures.get(piece.seconds)} />
            </View>
          </View>
        ))}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  piece: { position: 'absolute', overflow: 'hidden' },
});
