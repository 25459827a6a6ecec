import type { ReactElement } from 'react';
import { useState } from 'react';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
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
