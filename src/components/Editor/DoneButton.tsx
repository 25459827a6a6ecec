import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { selectionAtom } from '@/atoms/editor';
import { Button } from '@/components/Button';
import { useBackButton } from '@/hooks/useBackButton';

/** Leaves the selected item or seam, as does Android's back button. */
export const DoneButton = (): ReactElement => {
  const select = useSetAtom(selectionAtom);
  const leave = (): void => select(null);
  useBackButton(leave);
  return <Button label="Done" onPress={leave} />;
};
