import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { ScrollDrawing } from '@/components/Recording/ScrollDrawing';
import type { RecordingChooser } from '@/hooks/useRecordingFile';

const TIPS: { icon: IconName; text: string }[] = [
  {
    icon: 'radio-button-on-outline',
    text: 'Start recording, then open the chat or page.',
  },
  {
    icon: 'swap-vertical-outline',
    text: 'Scroll steadily, up or down. Pauses are fine.',
  },
  {
    icon: 'hourglass-outline',
    text: 'Let pictures load as you go.',
  },
];

export const RecordingIntro = ({
  chooser: { opening, error, choose, trySample },
}: {
  chooser: RecordingChooser;
}): ReactElement => (
  <Page
    footer={
      <>
        {error !== null && <Notice kind="error" message={error} />}
        <Button
          kind="primary"
          icon="videocam-outline"
          label={opening ? 'Opening…' : 'Choose a recording'}
          disabled={opening}
          onPress={choose}
        />
        <Button label="Try a sample" disabled={opening} onPress={trySample} />
      </>
    }
  >
    <ScrollDrawing />
    <Label kind="title">Scroll once, get one long image</Label>
    <Box gap="md">
      {TIPS.map(({ icon, text }) => (
        <Box key={icon} row gap="md">
          <Icon name={icon} />
          <Label style={styles.tip}>{text}</Label>
        </Box>
      ))}
    </Box>
  </Page>
);

const styles = StyleSheet.create({ tip: { flex: 1 } });
