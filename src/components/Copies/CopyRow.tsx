import { Image } from 'expo-image';
import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { RADIUS } from '@/constants';
import type { Media } from '@/hooks/useBatch';
import { usePalette } from '@/hooks/usePalette';
import { useSmallPicture } from '@/hooks/useSmallPicture';
import type { Copy, Original } from '@/toolbox/makeCopies';

export const beforeAndAfter = (before: number, after: number): string =>
  `${prettyBytes(before)} to ${prettyBytes(after)}`;

const remarkOn = (copy: Copy): string | undefined => {
  if (copy.state === 'made') return copy.note;
  return copy.state === 'failed'
    ? copy.reason
    : 'A copy would be no smaller, so none is saved.';
};

export const CopyRow = ({
  original: { uri, name, bytes },
  copy,
  media,
}: {
  original: Original;
  copy: Copy | undefined;
  media: Media;
}): ReactElement => {
  const palette = usePalette();
  const [shown, setShown] = useState(false);
  const picture = useSmallPicture(media === 'photos' ? uri : null);
  const remark = copy && remarkOn(copy);
  return (
    <Box row gap="md" testID="copy-row">
      <View style={[styles.thumbnail, { backgroundColor: palette.stage }]}>
        {!shown && (
          <Icon
            name={media === 'videos' ? 'videocam-outline' : 'image-outline'}
            tone="muted"
          />
        )}
        {picture !== null && (
          // No cache, which would keep the photo after its file is gone.
          <Image
            accessibilityLabel=""
            source={{ uri: picture }}
            cachePolicy="none"
            onLoad={() => setShown(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <Box fill>
        <Label numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Label>
        <Label
          kind="caption"
          tone={copy?.state === 'made' ? 'accent' : 'muted'}
        >
          {copy?.state === 'made'
            ? `${beforeAndAfter(bytes, copy.bytes)}, as .${copy.extension}`
            : prettyBytes(bytes)}
        </Label>
        {remark !== undefined && (
          <Label
            kind="caption"
            tone={copy?.state === 'failed' ? 'danger' : 'warning'}
          >
            {remark}
          </Label>
        )}
      </Box>
    </Box>
  );
};

const styles = StyleSheet.create({
  thumbnail: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    overflow: 'hidden',
  },
});
