import type { ReactElement } from 'react';
import { Panel } from '@/components/Editor/Panel';
import { Pills } from '@/components/Pills';
import type { Choice } from '@/components/RadioGroup';
import { useEdits } from '@/hooks/useEdits';
import { setLook } from '@/project/edits/arrange';
import type { Project } from '@/project/schema';

const FRAMES: Choice<Project['frameStyle']>[] = [
  { label: 'None', value: 'none' },
  { label: 'Light phone', value: 'light' },
  { label: 'Dark phone', value: 'dark' },
];

export const FramePanel = ({
  value,
}: {
  value: Project['frameStyle'];
}): ReactElement => {
  const { apply } = useEdits();
  return (
    <Panel>
      <Pills
        label="Phone frame"
        choices={FRAMES}
        value={value}
        onChange={(frameStyle) => apply(setLook({ frameStyle }))}
      />
    </Panel>
  );
};
