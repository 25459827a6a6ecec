import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useEffect, useEffectEvent, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AwayWhileTyping } from '@/components/AwayWhileTyping';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { HeaderActions } from '@/components/HeaderActions';
import { Measured } from '@/components/Measured';
import { Notice } from '@/components/Notice';
import { Progress } from '@/components/Progress';
import { Filmstrip, FILMSTRIP_HEIGHT } from '@/components/Recording/Filmstrip';
import { FrameStage } from '@/components/Recording/FrameStage';
import { GrowingImage } from '@/components/Recording/GrowingImage';
import { LargeFrame } from '@/components/Recording/LargeFrame';
import { ModePanel } from '@/components/Recording/ModePanel';
import type { Mode } from '@/components/Recording/modes';
import { OutcomeNotice } from '@/components/Recording/OutcomeNotice';
import { Stepper } from '@/components/Recording/Stepper';
import { StitchButton } from '@/components/Recording/StitchButton';
import { Workspace } from '@/components/Workspace';
import { SPACE } from '@/constants';
import { useControlsHeight } from '@/hooks/useControlsHeight';
import { useFramePictures } from '@/hooks/useFramePictures';
import type { RecordingChooser, RecordingFile } from '@/hooks/useRecordingFile';
import { useStitchRecording } from '@/hooks/useStitchRecording';
import { useTimeline } from '@/hooks/useTimeline';
import { FOLLOWING_SHARE } from '@/imaging/projectFromVideo';
import { timesEvery } from '@/stitch/timesEvery';

const TILES = 10;
/** With large text the controls scroll within this share of the window. */
const CONTROLS_SHARE = 0.5;

/** The Recording screen once a video is open. */
export const Workbench = ({
  file: { video, isSample },
  chooser,
}: {
  file: RecordingFile;
  chooser: RecordingChooser;
}): ReactElement => {
  const [mode, setMode] = useState<Mode>('auto');
  const [interval, setEvery] = useState(1);
  const timeline = useTimeline(video.duration);
  const { progress, error, growth, outcome, stitch, cancel, dismiss } =
    useStitchRecording(video, timeline);
  const working = progress !== null;
  const problem = error ?? chooser.error;
  const maxHeight = useControlsHeight(CONTROLS_SHARE);

  const { from, to, picks } = timeline;
  const tileTimes = Array.from(
    { length: TILES },
    (_, tile) => ((tile + 0.5) / TILES) * video.duration,
  );
  const pictures = useFramePictures(
    video,
    timeline,
    [...picks, ...tileTimes],
    working,
  );
  const times = {
    auto: null,
    every: timesEvery(interval, from, to),
    pick: picks,
  }[mode];

  const clearNotices = (): void => {
    dismiss();
    chooser.clearError();
  };
  const changeMode = (next: Mode): void => {
    clearNotices();
    setMode(next);
  };
  const start = (): void => {
    clearNotices();
    stitch(times);
  };
  // The sample is there to show the result, so it needs no second tap.
  const startSample = useEffectEvent(start);
  useEffect(() => {
    if (isSample) startSample();
  }, [isSample]);

  const change = (): ReactElement => (
    <HeaderActions>
      <Button
        kind="plain"
        label="Change"
        disabled={working || chooser.opening}
        onPress={chooser.choose}
      />
    </HeaderActions>
  );

  return (
    <Workspace
      stage={
        <>
          <Stack.Screen options={{ headerRight: change }} />
          <FrameStage frame={video}>
            {(shown, room) =>
              working && growth ? (
                <GrowingImage
                  growth={growth}
                  frame={video}
                  shown={shown}
                  room={room}
                />
              ) : (
                <LargeFrame
                  size={shown}
                  pictures={pictures}
                  timeline={timeline}
                  picking={mode === 'pick' && !working}
                />
              )
            }
          </FrameStage>
        </>
      }
    >
      {working ? (
        <Box pad="md">
          <Progress
            label={
              mode === 'auto' && progress < FOLLOWING_SHARE
                ? 'Following the scroll'
                : 'Saving frames'
            }
            share={progress}
            onCancel={cancel}
          />
        </Box>
      ) : (
        <>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            style={{ maxHeight }}
          >
            <AwayWhileTyping>
              <Box style={styles.stepper}>
                <Stepper timeline={timeline} />
              </Box>
              <Measured style={styles.filmstrip}>
                {({ width }) => (
                  <Filmstrip
                    width={width}
                    tiles={tileTimes.map(pictures.smallAt)}
                    timeline={timeline}
                    trimming={mode !== 'pick'}
                  />
                )}
              </Measured>
            </AwayWhileTyping>
            <Box gap="sm" style={styles.section}>
              {outcome ? (
                <OutcomeNotice outcome={outcome} onMode={changeMode} />
              ) : (
                <ModePanel
                  mode={mode}
                  interval={interval}
                  timeline={timeline}
                  pictures={pictures}
                  onMode={changeMode}
                  onInterval={setEvery}
                />
              )}
            </Box>
          </ScrollView>
          <Box gap="sm" style={[styles.section, styles.foot]}>
            {problem !== null && (
              <Notice kind="error" message={problem} onDismiss={clearNotices} />
            )}
            <StitchButton
              count={times?.length}
              resuming={outcome?.kind === 'full'}
              onPress={start}
            />
          </Box>
        </>
      )}
    </Workspace>
  );
};

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: SPACE.sm },
  filmstrip: { height: FILMSTRIP_HEIGHT },
  section: { paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
  foot: { paddingBottom: SPACE.sm + SPACE.xs },
});
