import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { FONT, LIMITS, RADIUS, SPACE, TYPE_SIZE } from '@/constants';
import { usePalette } from '@/hooks/usePalette';
import { projectNameSchema } from '@/project/schema';

// The sheet's own field lifts it above the keyboard, but throws on blur in a browser.
const Field = Platform.OS === 'web' ? TextInput : BottomSheetTextInput;

export const RenameForm = ({
  name,
  busy,
  onSave,
}: {
  name: string;
  busy: boolean;
  onSave: (name: string) => void;
}): ReactElement => {
  const palette = usePalette();
  const [typed, setTyped] = useState(name);
  const { data, error } = projectNameSchema.safeParse(typed);
  const save = (): void => {
    if (data !== undefined) onSave(data);
  };
  return (
    <Box gap="sm">
      <Field
        aria-label="Name"
        placeholder="Name"
        placeholderTextColor={palette.muted}
        value={typed}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={setTyped}
        onSubmitEditing={save}
        style={[
          styles.field,
          {
            color: palette.text,
            borderColor: error ? palette.danger : palette.accent,
          },
        ]}
      />
      <Label
        kind="caption"
        tone={error ? 'danger' : 'muted'}
        role={error ? 'alert' : undefined}
      >
        {error?.issues[0].message ??
          `${typed.trim().length} of ${LIMITS.nameLength} characters`}
      </Label>
      <Button
        kind="primary"
        label="Save"
        disabled={busy || Boolean(error)}
        onPress={save}
      />
    </Box>
  );
};

const styles = StyleSheet.create({
  field: {
    padding: SPACE.md,
    borderWidth: 2,
    borderRadius: RADIUS.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONT.body,
    fontSize: TYPE_SIZE.body,
  },
});
