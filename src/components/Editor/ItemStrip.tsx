import { atom, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { selectionAtom } from '@/atoms/editor';
import { noteMoveAtom } from '@/atoms/live';
import { Box } from '@/components/Box';
import {
  ItemThumbnail,
  THUMBNAIL_SIZE,
} from '@/components/Editor/ItemThumbnail';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { LIMITS, RADIUS, SPACE } from '@/constants';
import { useEdits } from '@/hooks/useEdits';
import { usePalette } from '@/hooks/usePalette';
import { moveItem } from '@/project/edits/arrange';
import type { Item } from '@/project/schema';

const PITCH = THUMBNAIL_SIZE + SPACE.sm;

/** The images in order. Tap one to edit it; hold and drag to move it. */
export const ItemStrip = ({
  items,
  onAdd,
}: {
  items: Item[];
  onAdd: () => void;
}): ReactElement => {
  const palette = usePalette();
  const { apply } = useEdits();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  // Only pictures near the window are loaded, however long the strip.
  const [first] = useState(() => atom(0));
  const setFirst = useSetAtom(first);
  const noteMove = useSetAtom(noteMoveAtom);
  const inWindow = Math.ceil(useWindowDimensions().width / PITCH);

  return (
    <Box row>
      <Animated.ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        contentContainerStyle={styles.strip}
        onScroll={({ nativeEvent }) =>
          setFirst(Math.floor(nativeEvent.contentOffset.x / PITCH))
        }
      >
        <Sortable.Grid
          data={items}
          rows={1}
          rowHeight={THUMBNAIL_SIZE}
          columnGap={SPACE.sm}
          scrollableRef={scroller}
          autoScrollDirection="horizontal"
          itemEntering={null}
          itemExiting={null}
          onDragStart={noteMove}
          onOrderChange={noteMove}
          onDragEnd={({ key, toIndex }) => apply(moveItem(key, toIndex))}
          // Captures nothing that an edit changes, or the grid would render every thumbnail again.
          renderItem={({ item }) => (
            <ItemThumbnail
              item={item}
              isSelected={atom((get) => {
                const selection = get(selectionAtom);
                return selection?.kind === 'item' && selection.id === item.id;
              })}
              isNearWindow={atom(
                (get) =>
                  item.order >= get(first) - 2 &&
                  item.order <= get(first) + inWindow,
              )}
            />
          )}
        />
      </Animated.ScrollView>
      <Tappable
        aria-label="Add images"
        disabled={items.length >= LIMITS.maxItems}
        onPress={onAdd}
        style={[styles.add, { backgroundColor: palette.accentWash }]}
      >
        <Icon name="add-outline" size={26} />
      </Tappable>
    </Box>
  );
};

const styles = StyleSheet.create({
  strip: { paddingVertical: SPACE.sm, paddingLeft: SPACE.md },
  add: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    marginLeft: SPACE.sm,
    marginRight: SPACE.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
});
