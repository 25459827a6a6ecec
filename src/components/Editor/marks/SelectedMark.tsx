import type { ReactElement, ReactNode } from 'react';
import { Box } from '@/components/Box';
import { DoneButton } from '@/components/Editor/DoneButton';
import { MARK_TYPES } from '@/components/Editor/marks/markTypes';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { useEdits } from '@/hooks/useEdits';
import { removeMark } from '@/project/edits/annotate';
import type { Annotation } from '@/project/schema';

/** The row that takes the tools' place while an annotation is selected. */
export const SelectedMark = ({
  mark,
  children,
}: {
  mark: Annotation;
  children?: ReactNode;
}): ReactElement => {
  const { apply } = useEdits();
  return (
    <Box row gap="xs">
      <Box fill>
        <Label kind="strong">{MARK_TYPES[mark.type].label}</Label>
        <Label kind="caption" tone="muted">
          Drag to move or resize
        </Label>
      </Box>
      {children}
      <IconButton
        label="Delete"
        icon="trash-outline"
        tone="danger"
        onPress={() => apply(removeMark(mark.id))}
      />
      <DoneButton />
    </Box>
  );
};
