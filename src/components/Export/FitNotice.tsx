import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { SPACE } from '@/constants';
import { formatScale } from '@/helpers/formatScale';
import { FORMATS } from '@/imaging/formats';
import type { ImageFormat } from '@/project/schema';

export const FitNotice = ({
  format,
  fitScale,
  partCount,
  prominent,
  disabled,
  onSaveParts,
}: {
  format: ImageFormat;
  fitScale: number;
  partCount: number;
  prominent: boolean;
  disabled: boolean;
  onSaveParts: () => void;
}): ReactElement => (
  <Notice
    icon="contract-outline"
    title="Reduced to fit"
    message={`The most that fits in one ${FORMATS[format].label} is ${formatScale(fitScale)}.${partCount > 1 ? ' Parts keep the text sharp.' : ''}`}
  >
    {partCount > 1 && (
      <Button
        kind={prominent ? 'primary' : 'plain'}
        label={`Save as ${partCount} full-size parts`}
        icon="albums-outline"
        disabled={disabled}
        style={[styles.button, prominent && styles.prominent]}
        onPress={onSaveParts}
      />
    )}
  </Notice>
);

const styles = StyleSheet.create({
  button: { width: '100%', justifyContent: 'flex-start' },
  prominent: {
    width: 'auto',
    flexGrow: 1,
    flexBasis: 240,
    justifyContent: 'center',
    margin: SPACE.sm,
  },
});
