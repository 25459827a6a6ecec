import type { ReactElement } from 'react';
import { Slider } from '@/components/Slider';
import { Swatches } from '@/components/Swatches';
import { LIMITS } from '@/constants';
import { useEdits } from '@/hooks/useEdits';
import { setLook } from '@/project/edits/arrange';
import type { Project } from '@/project/schema';

export const BorderControls = ({
  project,
}: {
  project: Project;
}): ReactElement => {
  const { apply, sliding } = useEdits();
  return (
    <>
      <Slider
        label="Width"
        value={project.borderWidth}
        max={LIMITS.borderWidth}
        {...sliding((borderWidth) => setLook({ borderWidth }))}
      />
      <Slider
        label="Corners"
        value={project.cornerRadius}
        max={LIMITS.cornerRadius}
        {...sliding((cornerRadius) => setLook({ cornerRadius }))}
      />
      <Swatches
        label="Colour"
        value={project.borderColor}
        onChange={(borderColor) => apply(setLook({ borderColor }))}
      />
    </>
  );
};
