import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import type { IconName } from '@/components/Icon';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { RADIUS } from '@/constants';
import { usePalette } from '@/hooks/usePalette';

/** An empty state, or a fault after which nothing can go on. `children` say what to do next. */
export const FullMessage = ({
  icon,
  title,
  message,
  children,
}: {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}): ReactElement => {
  const palette = usePalette();
  return (
    <Box gap="md" pad="lg" style={styles.message}>
      <Box
        pad="md"
        style={[styles.badge, { backgroundColor: palette.accentWash }]}
      >
        <Icon name={icon} size={32} />
      </Box>
      <Box gap="xs" style={styles.text}>
        <Label kind="title" centred>
          {title}
        </Label>
        <Label tone="muted" centred>
          {message}
        </Label>
      </Box>
      {children}
    </Box>
  );
};

const styles = StyleSheet.create({
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  badge: { borderRadius: RADIUS.pill },
  text: { maxWidth: 340 },
});
