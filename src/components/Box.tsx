import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { StyleSheet, View } from 'react-native';
import type { Space } from '@/constants';
import { SPACE } from '@/constants';

/** A column, or a row whose children are centred across it. */
export const Box = ({
  row,
  wrap,
  fill,
  gap,
  pad,
  style,
  ...props
}: ViewProps & {
  row?: boolean;
  wrap?: boolean;
  fill?: boolean;
  gap?: Space;
  pad?: Space;
}): ReactElement => (
  <View
    style={[
      row && styles.row,
      wrap && styles.wrap,
      fill && styles.fill,
      gap && { gap: SPACE[gap] },
      pad && { padding: SPACE[pad] },
      style,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
