import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { SelectedMark } from '@/components/Editor/marks/SelectedMark';
import { Panel } from '@/components/Editor/Panel';
import { Label } from '@/components/Label';
import { Pills } from '@/components/Pills';
import type { Choice } from '@/components/RadioGroup';
import { TOUCH_SIZE } from '@/constants';
import { useEdits } from '@/hooks/useEdits';
import type { Pens } from '@/hooks/usePens';
import { restyleMark } from '@/project/edits/annotate';
import type { Annotation, RedactMode } from '@/project/schema';

const MODES: Choice<RedactMode>[] = [
  { label: 'Blur', value: 'blur', icon: 'water-outline' },
  { label: 'Pixelate', value: 'pixelate', icon: 'grid-outline' },
];

export const RedactPanel = ({
  mark,
  pens,
}: {
  mark: Annotation | null;
  pens: Pens;
}): ReactElement => {
  const { apply } = useEdits();
  const setMode = (redactMode: RedactMode): void => {
    pens.change({ redactMode });
    if (mark) apply(restyleMark(mark.id, { redactMode }));
  };
  return (
    <Panel>
      {mark ? (
        <SelectedMark mark={mark} />
      ) : (
        <Box style={styles.hint}>
          <Label kind="caption" tone="muted" centred>
            Drag over what to hide; two fingers scroll. Nothing under it reaches
            the exported image.
          </Label>
        </Box>
      )}
      <Pills
        label="Redaction style"
        choices={MODES}
        value={(mark ?? pens.pen).redactMode}
        onChange={setMode}
      />
    </Panel>
  );
};

const styles = StyleSheet.create({
  hint: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
});
