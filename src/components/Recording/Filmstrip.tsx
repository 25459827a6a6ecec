import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { mapLive } from '@/atoms/live';
import { FrameImage } from '@/components/Recording/FrameImage';
import { HANDLE, StripMarker } from '@/components/Recording/StripMarker';
import { RADIUS, SPACE } from '@/constants';
import { usePalette } from '@/hooks/usePalette';
import { useScrub } from '@/hooks/useScrub';
import { useShared } from '@/hooks/useShared';
import type { Marker, Markers, Timeline } from '@/hooks/useTimeline';

const STRIP = 52;
export const FILMSTRIP_HEIGHT = STRIP + SPACE.sm + SPACE.xs;
const INSET = SPACE.md + HANDLE;
const PICK = 14;

/** The whole video from end to end: with handles while `trimming`, otherwise with its picked frames. */
export const Filmstrip = ({
  width,
  tiles,
  timeline,
  trimming,
}: {
  width: number;
  tiles: (string | undefined)[];
  timeline: Timeline;
  trimming: boolean;
}): ReactElement => {
  const palette = usePalette();
  const length = width - 2 * INSET;
  const scrub = useScrub(timeline, { inset: INSET, length }, trimming);
  const leftOf = (seconds: number): number =>
    (seconds / timeline.duration) * length;
  const leftsOf = ({ playhead, from, to }: Markers): Markers => ({
    playhead: leftOf(playhead),
    from: leftOf(from),
    to: leftOf(to),
  });
  const lefts = useShared(leftsOf(timeline), mapLive(timeline.live, leftsOf));
  const before = useAnimatedStyle(() => ({ left: 0, width: lefts.get().from }));
  const after = useAnimatedStyle(() => ({ left: lefts.get().to, right: 0 }));
  const between = useAnimatedStyle(() => {
    const { from, to } = lefts.get();
    return { left: from, width: to - from };
  });
  const markers: Marker[] = trimming
    ? ['from', 'to', 'playhead']
    : ['playhead'];
  const veil = [styles.over, styles.veil, { backgroundColor: palette.ground }];

  return (
    <GestureDetector gesture={scrub}>
      <View collapsable={false} testID="filmstrip" style={styles.target}>
        <View style={styles.strip}>
          {tiles.map((uri, index) => (
            <View
              key={index}
              style={[
                styles.tile,
                { backgroundColor: palette.raised, borderColor: palette.line },
              ]}
            >
              <FrameImage uri={uri} transition={150} />
            </View>
          ))}
          {trimming ? (
            <>
              <Animated.View style={[veil, before]} />
              <Animated.View style={[veil, after]} />
              <Animated.View
                style={[
                  styles.over,
                  styles.range,
                  { borderColor: palette.accent },
                  between,
                ]}
              />
            </>
          ) : (
            timeline.picks.map((seconds) => (
              <View
                key={seconds}
                testID="picked-mark"
                style={[
                  styles.pick,
                  { left: leftOf(seconds) - PICK / 2 },
                  {
                    backgroundColor: palette.accent,
                    borderColor: palette.ground,
                  },
                ]}
              />
            ))
          )}
          {markers.map((marker) => (
            <StripMarker
              key={marker}
              marker={marker}
              lefts={lefts}
              timeline={timeline}
            />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  target: {
    paddingHorizontal: INSET,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
  },
  strip: { flexDirection: 'row', height: STRIP },
  tile: { flex: 1, borderWidth: StyleSheet.hairlineWidth },
  over: { position: 'absolute', top: 0, bottom: 0 },
  veil: { opacity: 0.7 },
  range: { borderTopWidth: 2, borderBottomWidth: 2 },
  pick: {
    position: 'absolute',
    top: -SPACE.sm,
    width: PICK,
    height: PICK,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
