import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import type { TextSource } from '@/hooks/useTextExtract';

export const SourceButtons = ({
  cameraDenied,
  main,
  onChoose,
}: {
  cameraDenied: boolean;
  /** Whether choosing an image is the screen's main action. */
  main: boolean;
  onChoose: (source: TextSource) => void;
}): ReactElement => (
  <Box gap="sm">
    {cameraDenied && main && (
      <Label kind="caption" tone="muted" centred>
        Camera access is off. You can allow it in Settings.
      </Label>
    )}
    <Box row gap="sm">
      {!cameraDenied && (
        <Button
          label="Camera"
          icon="camera-outline"
          style={styles.button}
          onPress={() => onChoose('camera')}
        />
      )}
      <Button
        label="Library"
        icon="images-outline"
        kind={main ? 'primary' : 'secondary'}
        style={styles.button}
        onPress={() => onChoose('library')}
      />
    </Box>
  </Box>
);

const styles = StyleSheet.create({ button: { flex: 1 } });
