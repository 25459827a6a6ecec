import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Box } from '@/components/Box';
import { ChatShot } from '@/components/Home/ChatShot';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { usePalette } from '@/hooks/usePalette';

const SHOTS = [
  { bubbles: [70, -55, 45], rotate: '-7deg', left: -6 },
  { bubbles: [-75, 60, -40], rotate: '5deg', left: 8 },
  { bubbles: [80, 50, -65], rotate: '-4deg', left: -4 },
];

/** Under this height the drawing would push the words off the screen. */
const SHORT_WINDOW = 700;

/** The empty list, under a drawing of three screenshots that become one. */
export const NoProjects = (): ReactElement => {
  const palette = usePalette();
  const short = useWindowDimensions().height < SHORT_WINDOW;
  return (
    <Box gap="lg" pad="xl" style={styles.empty}>
      <Box row gap="md" aria-hidden style={short && styles.hidden}>
        <Box>
          {SHOTS.map(({ bubbles, rotate, left }) => (
            <ChatShot
              key={rotate}
              bubbles={bubbles}
              style={{ left, transform: [{ rotate }] }}
            />
          ))}
        </Box>
        <Icon name="arrow-forward-outline" tone="muted" />
        <ChatShot
          bubbles={SHOTS.flatMap(({ bubbles }) => bubbles)}
          style={[styles.joined, { borderColor: palette.accent }]}
        />
      </Box>
      <Box gap="xs" style={styles.text}>
        <Label kind="title" centred>
          No projects yet
        </Label>
        <Label tone="muted" centred>
          Turn a chat, a page or a set of photos into one long image. It all
          stays on this device.
        </Label>
      </Box>
    </Box>
  );
};

const styles = StyleSheet.create({
  empty: { alignItems: 'center' },
  hidden: { display: 'none' },
  joined: { width: 64, gap: 7, paddingVertical: 9, borderWidth: 2 },
  text: { maxWidth: 300 },
});
