import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { DeliveryNotice } from '@/components/DeliveryNotice';
import { Label } from '@/components/Label';
import { Progress } from '@/components/Progress';
import { TOUCH_SIZE } from '@/constants';
import type { Job } from '@/helpers/job';
import type { Delivery } from '@/hooks/useDelivery';
import { usePalette } from '@/hooks/usePalette';

/** A page's footer for results: Share and Save to Photos, then the progress, then how it ended. */
export const DeliveryActions = ({
  delivery,
  make,
  working = 'Exporting',
  quiet = false,
}: {
  delivery: Delivery;
  make: (job: Job) => Promise<string[]>;
  working?: string;
  /** Another button on the screen is the filled one. */
  quiet?: boolean;
}): ReactElement => {
  const palette = usePalette();
  const { progress, saving, outcome, send, cancel, dismiss } = delivery;

  if (saving)
    return (
      <Box row gap="sm" style={styles.saving}>
        <ActivityIndicator color={palette.accent} />
        <Label kind="strong">Finishing</Label>
      </Box>
    );
  if (progress !== null)
    return <Progress label={working} share={progress} onCancel={cancel} />;
  return (
    <>
      {outcome && <DeliveryNotice outcome={outcome} onDismiss={dismiss} />}
      <Box row wrap gap="sm">
        <Button
          label="Share"
          icon="share-outline"
          style={styles.share}
          onPress={() => send('share', make)}
        />
        <Button
          kind={quiet ? 'secondary' : 'primary'}
          label="Save to Photos"
          icon="download-outline"
          style={styles.save}
          onPress={() => send('photos', make)}
        />
      </Box>
    </>
  );
};

const styles = StyleSheet.create({
  saving: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
  share: { flexGrow: 1 },
  save: { flexGrow: 3 },
});
