import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { draftLayoutAtom, selectionAtom } from '@/atoms/editor';
import type { Live } from '@/atoms/live';
import { mapLive } from '@/atoms/live';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { DoneButton } from '@/components/Editor/DoneButton';
import { Panel } from '@/components/Editor/Panel';
import { SEAM_LOOKS } from '@/components/Editor/seamLooks';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { Slider } from '@/components/Slider';
import { TOUCH_SIZE } from '@/constants';
import { useEdits } from '@/hooks/useEdits';
import { useReadout } from '@/hooks/useReadout';
import type { SeamControl } from '@/hooks/useSeamControl';
import { setLook } from '@/project/edits/arrange';
import { acceptSeam, matchSeam } from '@/project/edits/seams';
import type { Placed } from '@/project/layoutProject';
import type { Item, Project } from '@/project/schema';

/** How near the match the slider snaps to it, as a share of its travel. */
const SNAP_SHARE = 0.04;

const SeamState = ({
  settled,
  live,
}: {
  settled: Item['seam'];
  live: Live<Item['seam']>;
}): ReactElement => {
  const { tone, label } = SEAM_LOOKS[useReadout(settled, live)];
  return (
    <Label kind="caption" tone={tone}>
      {label}
    </Label>
  );
};

export const SeamPanel = ({
  project: { items, spacing },
  placed: { item, overlap, maxOverlap },
  control,
}: {
  project: Project;
  placed: Placed;
  control: SeamControl;
}): ReactElement => {
  const select = useSetAtom(selectionAtom);
  const { apply } = useEdits();
  const { order: index, seam } = item;
  const { match } = control;
  const live = mapLive(draftLayoutAtom, (draft) => draft.placed.at(index));
  const goTo = (to: number): void => select({ kind: 'seam', id: items[to].id });

  const advice = (): string => {
    if (spacing > 0) return 'Overlap is off while there is spacing.';
    if (seam === 'matched') return 'Drag the image or the slider to adjust it.';
    if (match === undefined) return 'Looking for a match…';
    return match
      ? 'These two images overlap.'
      : 'No sure match. Drag the image to line it up.';
  };

  return (
    <Panel>
      <Box row>
        <Box fill>
          <Label kind="strong">{`Seam ${index} of ${items.length - 1}`}</Label>
          <SeamState
            settled={seam}
            live={mapLive(live, (draft) => draft.item.seam)}
          />
        </Box>
        <IconButton
          label="Previous seam"
          icon="chevron-back-outline"
          disabled={index === 1}
          onPress={() => goTo(index - 1)}
        />
        <IconButton
          label="Next seam"
          icon="chevron-forward-outline"
          disabled={index === items.length - 1}
          onPress={() => goTo(index + 1)}
        />
        <DoneButton />
      </Box>
      <Slider
        nudge
        label="Overlap"
        value={overlap}
        live={mapLive(live, (draft) => draft.overlap)}
        max={maxOverlap}
        disabled={spacing > 0}
        snap={(value) => control.snap(index, value, SNAP_SHARE * maxOverlap)}
        onSlide={(value) => control.slide(index, value)}
        onChange={(value) => control.set(index, value)}
      />
      <Box row gap="sm" style={styles.advice}>
        <Label kind="caption" tone="muted" style={styles.text}>
          {advice()}
        </Label>
        {spacing > 0 && (
          <Button
            label="Remove spacing"
            onPress={() => apply(setLook({ spacing: 0 }))}
          />
        )}
        {spacing === 0 && match && seam !== 'matched' && (
          <Button
            label="Line up"
            icon="sparkles-outline"
            onPress={() => apply(matchSeam(index, match))}
          />
        )}
        {spacing === 0 && !match && seam === 'doubtful' && (
          <Button
            label="Looks right"
            onPress={() => apply(acceptSeam(index))}
          />
        )}
      </Box>
    </Panel>
  );
};

const styles = StyleSheet.create({
  advice: { minHeight: TOUCH_SIZE },
  text: { flex: 1 },
});
