import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { mapLive } from '@/atoms/live';
import { Icon } from '@/components/Icon';
import { FrameImage } from '@/components/Recording/FrameImage';
import { RADIUS, SPACE } from '@/constants';
import { formatTime } from '@/helpers/formatTime';
import type { Size } from '@/helpers/geometry';
import type { FramePictures } from '@/hooks/useFramePictures';
import { usePalette } from '@/hooks/usePalette';
import { useReadout } from '@/hooks/useReadout';
import type { Timeline } from '@/hooks/useTimeline';

const Picture = ({
  pictures: { large, liveLarge },
}: {
  pictures: FramePictures;
}): ReactElement => <FrameImage uri={useReadout(large, liveLarge)} />;

const PickMark = ({
  timeline: { live, picks, picked: settled },
}: {
  timeline: Timeline;
}): ReactElement => {
  const picked = useReadout(
    settled,
    mapLive(live, ({ playhead }) => picks.includes(playhead)),
  );
  const palette = usePalette();
  return (
    <>
      {picked && (
        <View style={[styles.ring, { borderColor: palette.accent }]} />
      )}
      <View
        style={[
          styles.badge,
          { backgroundColor: picked ? palette.accent : palette.accentWash },
        ]}
      >
        <Icon
          name={picked ? 'checkmark-outline' : 'add-outline'}
          tone={picked ? 'onAccent' : 'accent'}
        />
      </View>
    </>
  );
};

/** The frame under the playhead. While picking, a tap adds or removes it. */
export const LargeFrame = ({
  size,
  pictures,
  timeline,
  picking,
}: {
  size: Size;
  pictures: FramePictures;
  timeline: Timeline;
  picking: boolean;
}): ReactElement => {
  const palette = usePalette();
  const { playhead, picked, togglePick } = timeline;
  return (
    <Pressable
      role={picking ? 'checkbox' : 'img'}
      aria-label={`Frame at ${formatTime(playhead, 2)}`}
      aria-checked={picking ? picked : undefined}
      aria-busy={!pictures.settled}
      testID="large-frame"
      onPress={picking ? togglePick : undefined}
      style={({ pressed }) => [
        styles.frame,
        size,
        { backgroundColor: palette.raised },
        picking && pressed && styles.pressed,
      ]}
    >
      <Picture pictures={pictures} />
      {picking && <PickMark timeline={timeline} />}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: RADIUS.sm },
  pressed: { opacity: 0.8 },
  ring: {
    position: 'absolute',
    inset: 0,
    borderWidth: 3,
    borderRadius: RADIUS.sm,
  },
  badge: {
    position: 'absolute',
    top: SPACE.sm,
    right: SPACE.sm,
    padding: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
});
