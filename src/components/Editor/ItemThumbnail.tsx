import { Image } from 'expo-image';
import type { Atom } from 'jotai';
import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openProjectAtom, selectionAtom } from '@/atoms/editor';
import { Label } from '@/components/Label';
import { Tappable } from '@/components/Tappable';
import { RADIUS, SPACE, TEXT_GROWTH } from '@/constants';
import { boundsOf, mapRect } from '@/helpers/geometry';
import { roundOut } from '@/helpers/roundRect';
import { usePalette } from '@/hooks/usePalette';
import { useStoredUri } from '@/hooks/useStoredUri';
import { sufficientCopy } from '@/imaging/workingCopies';
import { patchesOf } from '@/project/marks/patchesOf';
import type { Item } from '@/project/schema';

export const THUMBNAIL_SIZE = 48;
/** Pixels to a point. */
const DENSEST_SCREEN = 4;

const Picture = ({ item }: { item: Item }): ReactElement => {
  const palette = usePalette();
  const project = useAtomValue(openProjectAtom);
  const patches = (project && patchesOf(project).get(item.assetPath)) ?? [];
  const side = Math.min(item.width, item.height);
  const copy = sufficientCopy(item, (DENSEST_SCREEN * THUMBNAIL_SIZE) / side);
  const shown = {
    x: (item.width - side) / 2,
    y: (item.height - side) / 2,
    width: side,
    height: side,
  };
  const square = boundsOf({ width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE });
  return (
    <View
      style={[
        styles.picture,
        { transform: [{ rotate: `${item.rotation}deg` }] },
      ]}
    >
      {/* The disk cache would keep a copy that outlives the project. */}
      <Image
        source={useStoredUri(copy.assetPath)}
        accessibilityLabel=""
        cachePolicy="memory"
        style={styles.picture}
      />
      {patches.map(({ id, rect }) => {
        const {
          x: left,
          y: top,
          ...size
        } = roundOut(mapRect(rect, shown, square));
        return (
          <View
            key={`${id} ${rect.x} ${rect.y} ${rect.height}`}
            style={[
              styles.patch,
              { left, top, ...size, backgroundColor: palette.muted },
            ]}
          />
        );
      })}
    </View>
  );
};

/** It takes atoms, so that a scroll or a tap renders only the thumbnails that change. */
export const ItemThumbnail = ({
  item,
  isSelected,
  isNearWindow,
}: {
  item: Item;
  isSelected: Atom<boolean>;
  isNearWindow: Atom<boolean>;
}): ReactElement => {
  const palette = usePalette();
  const select = useSetAtom(selectionAtom);
  const selected = useAtomValue(isSelected);
  const loaded = useAtomValue(isNearWindow);
  return (
    <Tappable
      aria-label={`Image ${item.order + 1}`}
      onPress={() => select(selected ? null : { kind: 'item', id: item.id })}
      style={[styles.thumbnail, { backgroundColor: palette.raised }]}
    >
      {loaded && <Picture item={item} />}
      <View
        style={[
          styles.edge,
          selected
            ? { borderWidth: 3, borderColor: palette.accent }
            : { borderColor: palette.line },
        ]}
      />
      <Label
        kind="caption"
        tone={selected ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={TEXT_GROWTH.bar}
        style={[
          styles.number,
          { backgroundColor: selected ? palette.accent : palette.raised },
        ]}
      >
        {item.order + 1}
      </Label>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADIUS.sm,
    overflow: 'hidden',
  },
  picture: { flex: 1, pointerEvents: 'none' },
  patch: { position: 'absolute' },
  edge: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: RADIUS.sm,
  },
  number: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    paddingHorizontal: SPACE.xs + 1,
    borderTopRightRadius: RADIUS.sm,
  },
});
