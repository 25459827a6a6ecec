import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { draftAtom, selectionAtom } from '@/atoms/editor';
import { mapLive } from '@/atoms/live';
import { Box } from '@/components/Box';
import { DoneButton } from '@/components/Editor/DoneButton';
import { Panel } from '@/components/Editor/Panel';
import { Label } from '@/components/Label';
import { LiveText } from '@/components/LiveText';
import { NumberField } from '@/components/NumberField';
import { Pills } from '@/components/Pills';
import type { Choice } from '@/components/RadioGroup';
import { ToolButton } from '@/components/ToolButton';
import { TEXT_GROWTH } from '@/constants';
import { formatSize } from '@/helpers/formatSize';
import { useEdits } from '@/hooks/useEdits';
import { TextGrowth } from '@/hooks/useTextScale';
import { moveItem, removeItem } from '@/project/edits/arrange';
import {
  rotateItem,
  trimAll,
  trimItem,
  uncropItem,
} from '@/project/edits/reshape';
import { cropRect } from '@/project/itemGeometry';
import type { Item, Side } from '@/project/schema';

export type ItemTool = 'trim' | 'crop';

const TOOLS: Choice<ItemTool>[] = [
  { label: 'Trim', value: 'trim', icon: 'cut-outline' },
  { label: 'Crop', value: 'crop', icon: 'crop-outline' },
];

const SIDES: Choice<Side>[] = [
  { label: 'Top', value: 'top' },
  { label: 'Bottom', value: 'bottom' },
  { label: 'Left', value: 'left' },
  { label: 'Right', value: 'right' },
];

const cropSize = (item: Item): string => formatSize(cropRect(item));

export const ItemPanel = ({
  item,
  count,
  tool,
  onTool,
}: {
  item: Item;
  count: number;
  tool: ItemTool;
  onTool: (tool: ItemTool) => void;
}): ReactElement => {
  const select = useSetAtom(selectionAtom);
  const { apply } = useEdits();
  const { id, order, trim } = item;
  const live = mapLive(draftAtom, ({ items }) =>
    items.find((one) => one.id === id),
  );
  const remove = (): void => {
    select(null);
    apply(removeItem(id));
  };

  return (
    <Panel>
      <Box row gap="sm">
        <Box fill>
          <Pills label="Tool" choices={TOOLS} value={tool} onChange={onTool} />
        </Box>
        <DoneButton />
      </Box>
      <TextGrowth value={TEXT_GROWTH.bar}>
        <Box row style={styles.detail}>
          {tool === 'trim' ? (
            <>
              {SIDES.map(({ label, value: side }) => (
                <Box key={side} fill style={styles.side}>
                  <Label kind="caption" tone="muted">
                    {label}
                  </Label>
                  <NumberField
                    label={`Trim ${side} in px`}
                    value={trim[side]}
                    live={mapLive(live, (draft) => draft.trim[side])}
                    onChange={(pixels) =>
                      apply(trimItem(id, { [side]: pixels }))
                    }
                  />
                </Box>
              ))}
              <ToolButton
                label="Use on all"
                icon="copy-outline"
                disabled={count < 2}
                onPress={() => apply(trimAll(trim))}
              />
            </>
          ) : (
            <Label kind="caption" tone="muted" centred style={styles.hint}>
              <LiveText value={cropSize(item)} live={mapLive(live, cropSize)} />
              . Drag a corner or an edge.
            </Label>
          )}
        </Box>
      </TextGrowth>
      <Box row>
        <ToolButton
          label="Rotate"
          icon="refresh-outline"
          onPress={() => apply(rotateItem(id))}
        />
        <ToolButton
          label="Reset"
          icon="scan-outline"
          onPress={() => apply(uncropItem(id))}
        />
        <ToolButton
          label="Earlier"
          icon="arrow-back-outline"
          disabled={order === 0}
          onPress={() => apply(moveItem(id, order - 1))}
        />
        <ToolButton
          label="Later"
          icon="arrow-forward-outline"
          disabled={order === count - 1}
          onPress={() => apply(moveItem(id, order + 1))}
        />
        <ToolButton
          label="Remove"
          icon="trash-outline"
          tone="danger"
          disabled={count < 2}
          onPress={remove}
        />
      </Box>
    </Panel>
  );
};

const styles = StyleSheet.create({
  // The same for both tools, so that the image above does not jump.
  detail: { minHeight: 64, alignItems: 'flex-end' },
  side: { alignItems: 'center' },
  hint: { flex: 1, alignSelf: 'center' },
});
