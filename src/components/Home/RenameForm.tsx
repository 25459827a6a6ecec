import type { ReactElement } from 'react';
import { useState } from 'react';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { FieldNote } from '@/components/FieldNote';
import { SheetField } from '@/components/SheetField';
import { LIMITS } from '@/constants';
import { projectNameSchema } from '@/project/schema';

export const RenameForm = ({
  name,
  busy,
  onSave,
}: {
  name: string;
  busy: boolean;
  onSave: (name: string) => void;
}): ReactElement => {
  const [typed, setTyped] = useState(name);
  const { data, error } = projectNameSchema.safeParse(typed);
  const save = (): void => {
    if (data !== undefined) onSave(data);
  };
  return (
    <Box gap="sm">
      <SheetField
        aria-label="Name"
        placeholder="Name"
        value={typed}
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={setTyped}
        onSubmitEditing={save}
        invalid={Boolean(error)}
      />
      <FieldNote
        problem={error?.issues[0].message}
        hint={`${typed.trim().length} of ${LIMITS.nameLength} characters`}
      />
      <Button
        kind="primary"
        label="Save"
        disabled={busy || Boolean(error)}
        onPress={save}
      />
    </Box>
  );
};
