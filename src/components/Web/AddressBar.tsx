import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { FieldNote } from '@/components/FieldNote';
import { RADIUS, SPACE } from '@/constants';
import type { Browser } from '@/hooks/useBrowser';
import { usePalette } from '@/hooks/usePalette';

export const AddressBar = ({
  browser,
  disabled,
}: {
  browser: Browser;
  disabled: boolean;
}): ReactElement => {
  const palette = usePalette();
  const { visit, loaded, failure, refusal } = browser;
  const loading = visit !== null && !failure && loaded < 1;
  return (
    <View>
      <Box gap="xs" style={styles.bar}>
        <Box row gap="sm">
          <Field
            aria-label="Web address"
            placeholder="Web address"
            value={browser.typed}
            readOnly={disabled}
            autoFocus
            selectTextOnFocus
            inputMode="url"
            enterKeyHint="go"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            onChangeText={browser.type}
            onFocus={() => browser.setEditing(true)}
            onBlur={() => browser.setEditing(false)}
            onSubmitEditing={browser.load}
            style={[
              styles.field,
              { borderColor: refusal ? palette.danger : palette.line },
            ]}
          />
          <Button
            label="Load"
            kind={visit ? 'secondary' : 'primary'}
            disabled={disabled}
            onPress={browser.load}
          />
        </Box>
        {refusal !== null && (
          <View style={styles.refusal}>
            <FieldNote problem={refusal} />
          </View>
        )}
      </Box>
      <View style={[styles.line, { backgroundColor: palette.line }]}>
        {loading && (
          <View
            accessible
            role="progressbar"
            aria-label="Loading the page"
            style={[
              styles.line,
              {
                width: `${10 + loaded * 90}%`,
                backgroundColor: palette.accent,
              },
            ]}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.sm,
    paddingTop: SPACE.xs,
  },
  field: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  refusal: { paddingHorizontal: SPACE.md },
  line: { height: 2 },
});
