import dayjs from 'dayjs';
import { Image } from 'expo-image';
import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Tappable } from '@/components/Tappable';
import { RADIUS, SPACE } from '@/constants';
import type { AlbumItem } from '@/device/album/Album';
import { usePalette } from '@/hooks/usePalette';
import { useSmallPicture } from '@/hooks/useSmallPicture';

export const ItemRow = ({
  item: { id, name, bytes, video, taken },
  checked,
  onPress,
}: {
  item: AlbumItem;
  checked: boolean;
  onPress: () => void;
}): ReactElement => {
  const { stage, accentWash } = usePalette();
  const uri = useSmallPicture(id);
  const facts = [
    prettyBytes(bytes),
    video && 'Video',
    taken && dayjs(taken).format('D MMM YYYY'),
  ].filter(Boolean);
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      aria-label={[name, ...facts].join(', ')}
      style={[styles.row, checked && { backgroundColor: accentWash }]}
      onPress={onPress}
    >
      <Image
        source={uri === null ? null : { uri }}
        recyclingKey={id}
        // No copy on disk, which would outlive the deleted photo.
        cachePolicy="memory"
        accessibilityLabel=""
        style={[styles.picture, { backgroundColor: stage }]}
      />
      <Box fill>
        <Label numberOfLines={2} ellipsizeMode="middle">
          {name}
        </Label>
        <Label kind="caption" tone="muted">
          {facts.join(' · ')}
        </Label>
      </Box>
      <Icon
        name={checked ? 'checkmark-circle' : 'ellipse-outline'}
        tone={checked ? 'accent' : 'muted'}
        size={26}
      />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  picture: { width: 80, height: 80, borderRadius: RADIUS.sm },
});
