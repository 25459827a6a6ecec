import type { ImageProps } from 'expo-image';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** A picture of a frame, filling its parent. Never cached, so no copy of a private chat stays on disk. */
export const FrameImage = ({
  uri,
  ...props
}: ImageProps & { uri: string | undefined }): ReactElement | null =>
  uri === undefined ? null : (
    <Image
      accessibilityLabel=""
      source={{ uri }}
      cachePolicy="none"
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
