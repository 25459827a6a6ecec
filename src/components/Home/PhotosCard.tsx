import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Box } from '@/components/Box';
import { ChatShot } from '@/components/Home/ChatShot';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Tappable } from '@/components/Tappable';
import { LIMITS, RADIUS, SPACE } from '@/constants';
import { usePalette } from '@/hooks/usePalette';

const LABEL = 'New from photos';
const SHOTS = [
  [60, -70, 45, -55],
  [75, -50, -70, 55],
  [-60, 80, 45, -65],
];

/** Home's main button. */
export const PhotosCard = (props: {
  disabled: boolean;
  onPress: () => void;
}): ReactElement => {
  const palette = usePalette();
  return (
    <Tappable
      aria-label={LABEL}
      style={[styles.card, { backgroundColor: palette.accent }]}
      {...props}
    >
      <Icon name="images-outline" size={26} tone="onAccent" />
      <Box>
        <Label kind="title" role="none" tone="onAccent">
          {LABEL}
        </Label>
        <Label kind="caption" tone="onAccent">
          Join {LIMITS.minPhotos} to {LIMITS.maxPhotos} screenshots or photos
        </Label>
      </Box>
      <View aria-hidden style={styles.strip}>
        {SHOTS.map((bubbles, index) => (
          <ChatShot key={index} bubbles={bubbles} style={styles.shot} />
        ))}
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: SPACE.md,
    padding: SPACE.md,
    paddingRight: 112,
    borderRadius: RADIUS.md,
    overflow: 'hidden',
  },
  strip: {
    position: 'absolute',
    top: -SPACE.xl,
    right: SPACE.md,
    gap: 2,
    transform: [{ rotate: '10deg' }],
  },
  shot: { width: 68, borderWidth: 0 },
});
