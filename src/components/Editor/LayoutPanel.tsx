import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { selectionAtom } from '@/atoms/editor';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { LookSlider } from '@/components/Editor/LookSlider';
import { Panel } from '@/components/Editor/Panel';
import { Label } from '@/components/Label';
import { Pills } from '@/components/Pills';
import type { Choice } from '@/components/RadioGroup';
import { Segments } from '@/components/Segments';
import { Swatches } from '@/components/Swatches';
import { Toggle } from '@/components/Toggle';
import type { Axis } from '@/helpers/geometry';
import { useEdits } from '@/hooks/useEdits';
import { setDirection, setLook } from '@/project/edits/arrange';
import { dropBars } from '@/project/edits/reshape';
import type { Project } from '@/project/schema';

/** Less than other panels, since the strip and the tabs show as well. */
const MOST_OF_WINDOW = 0.27;

type Group = 'direction' | 'seams' | 'spacing' | 'border';

const GROUPS: Choice<Group>[] = [
  { label: 'Direction', value: 'direction' },
  { label: 'Seams', value: 'seams' },
  { label: 'Spacing', value: 'spacing' },
  { label: 'Border', value: 'border' },
];

const DIRECTIONS: Choice<Axis>[] = [
  { label: 'Vertical', value: 'vertical', icon: 'arrow-down-outline' },
  { label: 'Horizontal', value: 'horizontal', icon: 'arrow-forward-outline' },
];

export const LayoutPanel = ({
  project,
  onLineUp,
}: {
  project: Project;
  onLineUp: () => void;
}): ReactElement => {
  const { apply } = useEdits();
  const select = useSetAtom(selectionAtom);
  const { bars, items } = project;
  const [group, setGroup] = useState<Group>(bars ? 'seams' : 'direction');
  const repeats =
    project.spacing > 0 &&
    items.some(({ overlapWithPrev }) => overlapWithPrev > 0);

  return (
    <Panel most={MOST_OF_WINDOW}>
      <Segments
        label="Layout options"
        choices={GROUPS}
        value={group}
        onChange={setGroup}
      />
      {group === 'direction' && (
        <Pills
          label="Direction"
          choices={DIRECTIONS}
          value={project.layout}
          onChange={(axis) => apply(setDirection(axis))}
        />
      )}
      {group === 'seams' && (
        <>
          {bars && (
            <Toggle
              label="Drop the fixed bars"
              value={bars.dropped}
              onChange={(dropped) => apply(dropBars(dropped))}
            />
          )}
          <Box row wrap gap="sm">
            <Button
              label="Line up all"
              icon="sparkles-outline"
              disabled={items.length < 2}
              style={styles.action}
              onPress={onLineUp}
            />
            <Button
              label="Adjust by hand"
              disabled={items.length < 2}
              style={styles.action}
              onPress={() => select({ kind: 'seam', id: items[1].id })}
            />
          </Box>
        </>
      )}
      {group === 'spacing' && (
        <>
          <LookSlider project={project} name="spacing" />
          <Swatches
            label="Background"
            value={project.background}
            onChange={(background) => apply(setLook({ background }))}
          />
          {repeats && (
            <Label kind="caption" tone="warning">
              With spacing, overlapped content will show twice.
            </Label>
          )}
        </>
      )}
      {group === 'border' && (
        <>
          <LookSlider project={project} name="borderWidth" />
          <LookSlider project={project} name="cornerRadius" />
          <Swatches
            label="Colour"
            value={project.borderColor}
            onChange={(borderColor) => apply(setLook({ borderColor }))}
          />
        </>
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
