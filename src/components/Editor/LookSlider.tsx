import type { ReactElement } from 'react';
import { Slider } from '@/components/Slider';
import { LIMITS } from '@/constants';
import { useEdits } from '@/hooks/useEdits';
import { setLook } from '@/project/edits/arrange';
import type { Project } from '@/project/schema';

const LABELS = {
  spacing: 'Spacing',
  borderWidth: 'Width',
  cornerRadius: 'Corners',
};

export const LookSlider = ({
  project,
  name,
}: {
  project: Project;
  name: keyof typeof LABELS;
}): ReactElement => (
  <Slider
    label={LABELS[name]}
    value={project[name]}
    max={LIMITS[name]}
    {...useEdits().sliding((value) => setLook({ [name]: value }))}
  />
);
