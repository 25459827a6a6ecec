import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { Label } from '@/components/Label';
import { Pills } from '@/components/Pills';
import type { Mode } from '@/components/Recording/modes';
import { MODES } from '@/components/Recording/modes';
import { PickTray } from '@/components/Recording/PickTray';
import { Slider } from '@/components/Slider';
import { LIMITS, TOUCH_SIZE } from '@/constants';
import type { FramePictures } from '@/hooks/useFramePictures';
import type { Timeline } from '@/hooks/useTimeline';

/** The three ways to choose frames, and the controls of the one in use. */
export const ModePanel = ({
  mode,
  interval,
  timeline,
  pictures,
  onMode,
  onInterval,
}: {
  mode: Mode;
  interval: number;
  timeline: Timeline;
  pictures: FramePictures;
  onMode: (mode: Mode) => void;
  onInterval: (seconds: number) => void;
}): ReactElement => (
  <>
    <Pills label="Frames" choices={MODES} value={mode} onChange={onMode} />
    <Box style={styles.controls}>
      {mode === 'auto' && (
        <Label kind="caption" tone="muted" centred>
          Follows the scroll and joins the page by itself. Drag the handles to
          use only a part.
        </Label>
      )}
      {mode === 'every' && (
        <Slider
          asTyped
          label="Interval"
          unit="s"
          value={interval}
          min={LIMITS.minInterval}
          max={LIMITS.maxInterval}
          step={0.1}
          onSlide={onInterval}
          onChange={onInterval}
        />
      )}
      {mode === 'pick' && <PickTray timeline={timeline} pictures={pictures} />}
    </Box>
  </>
);

const styles = StyleSheet.create({
  // One height for every mode, so that the frame above stays still.
  controls: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
});
