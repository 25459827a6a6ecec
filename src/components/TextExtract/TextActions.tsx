import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { TextExtract } from '@/hooks/useTextExtract';

export const TextActions = ({
  extract: { text, outcome, copy, share },
}: {
  extract: TextExtract;
}): ReactElement => {
  const shared = { disabled: !text?.trim(), style: styles.button };
  const copied = outcome === 'copied';
  useAnnouncement(copied ? 'Copied' : null);
  return (
    <Box row gap="sm">
      <Button label="Share" icon="share-outline" onPress={share} {...shared} />
      <Button
        label={copied ? 'Copied' : 'Copy'}
        icon={copied ? 'checkmark-outline' : 'copy-outline'}
        kind="primary"
        onPress={copy}
        {...shared}
      />
    </Box>
  );
};

const styles = StyleSheet.create({ button: { flex: 1 } });
