import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';

// Not a sheet: iOS can't present the picker while a modal is closing.
export const AccessDenied = ({
  onPick,
  onDismiss,
}: {
  onPick: () => void;
  onDismiss: () => void;
}): ReactElement => (
  <Box gap="sm">
    <Notice
      kind="warning"
      icon="lock-closed-outline"
      title="Photo access is off"
      message="Allow access to your photos in Settings. Or choose them anyway: the app then sees only the ones you pick."
      onDismiss={onDismiss}
    />
    <Button label="Open Settings" onPress={() => void openSettings()} />
    <Button kind="plain" label="Choose photos anyway" onPress={onPick} />
  </Box>
);
