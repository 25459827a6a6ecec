import type { SkCanvas } from '@shopify/react-native-skia';
import { useAtomValue } from 'jotai';
import { useEffect, useEffectEvent, useState } from 'react';
import { draggingAtom } from '@/atoms/editor';
import type { Rect } from '@/helpers/geometry';
import { intersect } from '@/helpers/geometry';
import { drawPatches } from '@/imaging/marks/drawPatch';
import type { Tint } from '@/imaging/marks/patchTint';
import { patchTint } from '@/imaging/marks/patchTint';
import { withSource } from '@/imaging/tiles';
import type { Layout, Placed } from '@/project/layoutProject';
import type { Patches } from '@/project/marks/patchesOf';

/** For one source: the tint of each redaction, and the patches that they were measured for. */
interface Measured {
  key: string;
  tints: Partial<Record<string, Tint>>;
}

/** Draws redactions as Export will. Their tints need the source, so they follow, one source at a time. */
export const usePreviewPatches = (
  patches: Patches,
  layout: Layout,
  sight: Rect,
): ((canvas: SkCanvas, placed: Placed) => void) => {
  const dragging = useAtomValue(draggingAtom);
  const [measured, setMeasured] = useState<Partial<Record<string, Measured>>>(
    {},
  );
  const keyOf = ({ item }: Placed): string =>
    JSON.stringify(
      patches.get(item.assetPath)?.map(({ id, rect }) => [id, rect]),
    );
  const inSight = layout.placed.filter(
    ({ item, rect }) => patches.has(item.assetPath) && intersect(rect, sight),
  );
  const due = dragging
    ? undefined
    : inSight.find(
        (placed) => measured[placed.item.assetPath]?.key !== keyOf(placed),
      );

  const measure = useEffectEvent(() => {
    if (!due) return;
    const { item } = due;
    const own = patches.get(item.assetPath) ?? [];
    void withSource(item, 1, async (source) =>
      Object.fromEntries(own.map(({ id }) => [id, patchTint(source, id, own)])),
    )
      // The tiles report an unreadable source; its patches stay grey.
      .catch(() => ({}))
      .then((tints) =>
        setMeasured((last) => ({
          ...last,
          [item.assetPath]: { key: keyOf(due), tints },
        })),
      );
  });
  const dueKey = due && due.item.assetPath + keyOf(due);
  useEffect(() => measure(), [dueKey]);

  return (canvas, placed) => {
    const { assetPath } = placed.item;
    drawPatches(
      canvas,
      placed,
      patches.get(assetPath) ?? [],
      measured[assetPath]?.tints ?? {},
    );
  };
};
