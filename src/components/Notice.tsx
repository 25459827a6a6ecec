import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Box } from '@/components/Box';
import type { IconName } from '@/components/Icon';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { RADIUS, SPACE, TOUCH_SIZE } from '@/constants';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/usePalette';
import { useTextScale } from '@/hooks/useTextScale';

const LOOKS = {
  info: {
    fill: 'accentWash',
    tone: 'accent',
    icon: 'information-circle-outline',
  },
  done: {
    fill: 'accentWash',
    tone: 'accent',
    icon: 'checkmark-circle-outline',
  },
  warning: { fill: 'warningWash', tone: 'warning', icon: 'warning-outline' },
  error: { fill: 'dangerWash', tone: 'danger', icon: 'alert-circle-outline' },
} as const;

/** Under this width, a message between an icon and two buttons gets a word a line. */
const NARROW = 360;

export type NoticeKind = keyof typeof LOOKS;

/** An inline message, beside the action that caused it. `children` are its buttons. */
export const Notice = ({
  kind = 'info',
  icon,
  title,
  message,
  children,
  onDismiss,
}: {
  kind?: NoticeKind;
  icon?: IconName;
  title?: string;
  message?: string;
  children?: ReactNode;
  onDismiss?: () => void;
}): ReactElement => {
  const palette = usePalette();
  const textScale = useTextScale();
  const look = LOOKS[kind];
  useAnnouncement([title, message].filter(Boolean).join('. '));
  const cramped =
    useWindowDimensions().width < NARROW && Boolean(children && onDismiss);
  return (
    <Box
      row
      role="alert"
      style={[
        styles.notice,
        cramped && styles.cramped,
        { backgroundColor: palette[look.fill] },
      ]}
    >
      {!cramped && <Icon name={icon ?? look.icon} size={20} tone={look.tone} />}
      <Box row wrap fill style={styles.body}>
        <Box style={[styles.text, { flexBasis: 80 * textScale }]}>
          {title !== undefined && (
            <Label kind="strong" tone={look.tone}>
              {title}
            </Label>
          )}
          {message !== undefined && <Label kind="caption">{message}</Label>}
        </Box>
        {children}
      </Box>
      {onDismiss && (
        <IconButton
          label="Dismiss"
          icon="close-outline"
          tone="muted"
          onPress={onDismiss}
        />
      )}
    </Box>
  );
};

const styles = StyleSheet.create({
  notice: {
    minHeight: TOUCH_SIZE,
    paddingLeft: SPACE.sm + SPACE.xs,
    borderRadius: RADIUS.md,
  },
  cramped: { paddingLeft: SPACE.xs },
  body: { justifyContent: 'flex-end' },
  text: { flexGrow: 1, flexShrink: 1, padding: SPACE.sm },
});
