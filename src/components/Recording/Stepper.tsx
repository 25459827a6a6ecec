import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { mapLive } from '@/atoms/live';
import { Box } from '@/components/Box';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { LiveText } from '@/components/LiveText';
import { formatTime } from '@/helpers/formatTime';
import type { Timeline } from '@/hooks/useTimeline';
import { STEPS_A_SECOND } from '@/hooks/useTimeline';

const STEPS: { label: string; icon: IconName; by: number }[] = [
  { label: 'Back one second', icon: 'play-back-outline', by: -1 },
  { label: 'Step back', icon: 'chevron-back-outline', by: -1 / STEPS_A_SECOND },
  {
    label: 'Step forward',
    icon: 'chevron-forward-outline',
    by: 1 / STEPS_A_SECOND,
  },
  { label: 'Forward one second', icon: 'play-forward-outline', by: 1 },
];

export const Stepper = ({
  timeline: { playhead, live, duration, move },
}: {
  timeline: Timeline;
}): ReactElement => {
  const buttons = STEPS.map(({ by, ...step }) => (
    <IconButton
      key={by}
      {...step}
      disabled={by < 0 ? playhead <= 0 : playhead >= duration}
      onPress={() => move('playhead', playhead + by)}
    />
  ));
  return (
    <Box row>
      {buttons.slice(0, 2)}
      <Label kind="strong" centred style={styles.time}>
        <LiveText
          value={formatTime(playhead, 2)}
          live={mapLive(live, (held) => formatTime(held.playhead, 2))}
        />
        <Label kind="caption" tone="muted">
          {` / ${formatTime(duration)}`}
        </Label>
      </Label>
      {buttons.slice(2)}
    </Box>
  );
};

const styles = StyleSheet.create({
  time: { flex: 1, fontVariant: ['tabular-nums'] },
});
