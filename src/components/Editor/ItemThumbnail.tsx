import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/Label';
import { Tappable } from '@/components/Tappable';
import { RADIUS, SPACE } from '@/constants';
import { usePalette } from '@/hooks/usePalette';
import { useStoredUri } from '@/hooks/useStoredUri';
import type { Item } from '@/project/schema';

export const THUMBNAIL_SIZE = 48;

const Picture = ({ item }: { item: Item }): ReactElement => (
  <Image
    source={useStoredUri(item.assetPath)}
    alt=""
    // The disk cache would keep a copy that outlives the project.
    cachePolicy="memory"
    style={[styles.picture, { transform: [{ rotate: `${item.rotation}deg` }] }]}
  />
);

export const ItemThumbnail = ({
  item,
  selected,
  loaded,
  onPress,
}: {
  item: Item;
  selected: boolean;
  loaded: boolean;
  onPress: () => void;
}): ReactElement => {
  const palette = usePalette();
  return (
    <Tappable
      aria-label={`Image ${item.order + 1}`}
      onPress={onPress}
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
        maxFontSizeMultiplier={1.2}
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
