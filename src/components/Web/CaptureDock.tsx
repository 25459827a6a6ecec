import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Dock } from '@/components/Dock';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Progress } from '@/components/Progress';
import { SPACE } from '@/constants';
import type { Browser } from '@/hooks/useBrowser';
import type { WebCapture } from '@/hooks/useWebCapture';

export const CaptureDock = ({
  browser,
  capture,
  onBack,
}: {
  browser: Browser;
  capture: WebCapture;
  onBack: () => void;
}): ReactElement => (
  <Dock>
    <Box gap="sm" style={styles.dock}>
      {capture.error !== null && (
        <Notice
          kind="error"
          message={capture.error}
          onDismiss={capture.clearError}
        />
      )}
      {capture.progress === null ? (
        <Box row gap="sm">
          <IconButton
            label="Previous page"
            icon="arrow-back-outline"
            disabled={!browser.canGoBack}
            onPress={onBack}
          />
          <Button
            kind="primary"
            label="Capture"
            icon="scan-outline"
            disabled={!browser.ready}
            style={styles.capture}
            onPress={capture.start}
          />
        </Box>
      ) : (
        <Progress
          label={capture.stopping ? 'Stopping' : 'Capturing'}
          share={capture.progress}
          cancelLabel="Stop"
          onCancel={capture.stop}
        />
      )}
    </Box>
  </Dock>
);

const styles = StyleSheet.create({
  dock: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  capture: { flex: 1 },
});
