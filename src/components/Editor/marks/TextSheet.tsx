import type { ReactElement } from 'react';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { SheetField } from '@/components/SheetField';

/** However it is closed, what was typed is kept: undo is one tap, and typing again is not. */
export const TextSheet = ({
  text,
  onClose,
}: {
  text: string;
  onClose: (typed: string) => void;
}): ReactElement => {
  const [typed, setTyped] = useState(text);
  const close = (): void => onClose(typed.trim());
  return (
    <Sheet title={text ? 'Edit text' : 'Add text'} onClose={close}>
      <SheetField
        multiline
        aria-label="Text"
        maxLength={1000}
        value={typed}
        onChangeText={setTyped}
      />
      <Button
        kind="primary"
        label={text ? 'Save' : 'Add'}
        disabled={typed.trim() === ''}
        onPress={close}
      />
    </Sheet>
  );
};
