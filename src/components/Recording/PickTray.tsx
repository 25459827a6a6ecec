import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { FrameImage } from '@/components/Recording/FrameImage';
import { Tappable } from '@/components/Tappable';
import { LIMITS, RADIUS, SPACE } from '@/constants';
import { formatTime } from '@/helpers/formatTime';
import type { FramePictures } from '@/hooks/useFramePictures';
import { usePalette } from '@/hooks/usePalette';
import type { Timeline } from '@/hooks/useTimeline';

/** The picked frames in time order. A tap on one goes to it. */
export const PickTray = ({
  timeline: { picks, picked, canPick, playhead, move, togglePick },
  pictures,
}: {
  timeline: Timeline;
  pictures: FramePictures;
}): ReactElement => {
  const palette = usePalette();
  const adding = canPick ? 'Add' : `${LIMITS.maxItems} at most`;
  return (
    <Box row gap="sm">
      <ScrollView horizontal contentContainerStyle={styles.tray}>
        {picks.map((seconds, index) => (
          <Tappable
            key={seconds}
            aria-label={`Frame ${index + 1}, at ${formatTime(seconds, 2)}`}
            onPress={() => move('playhead', seconds)}
            style={[
              styles.pick,
              {
                borderColor:
                  seconds === playhead ? palette.accent : palette.line,
              },
            ]}
          >
            <FrameImage uri={pictures.smallAt(seconds)} />
          </Tappable>
        ))}
        {picks.length === 0 && (
          <Label kind="caption" tone="muted">
            Tap the frame to add it.
          </Label>
        )}
      </ScrollView>
      <Button
        label={picked ? 'Remove' : adding}
        icon={picked ? 'remove-outline' : 'add-outline'}
        disabled={!canPick}
        onPress={togglePick}
      />
    </Box>
  );
};

const styles = StyleSheet.create({
  tray: { alignItems: 'center', gap: SPACE.xs },
  pick: { overflow: 'hidden', borderWidth: 2, borderRadius: RADIUS.sm },
});
