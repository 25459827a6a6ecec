import type {
  BottomSheetBackdropProps,
  BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '@/components/Box';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { COLUMN_WIDTH, RADIUS, SPACE } from '@/constants';
import { usePalette } from '@/hooks/usePalette';

const Backdrop = (props: BottomSheetBackdropProps): ReactElement => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    accessible={false}
  />
);

// The library's own background and grip announce themselves as sliders, with nothing to adjust.
const Background = ({ style }: BottomSheetBackgroundProps): ReactElement => {
  const palette = usePalette();
  return (
    <View
      style={[
        style,
        styles.background,
        { backgroundColor: palette.dark ? palette.raised : palette.ground },
      ]}
    />
  );
};

const Grip = (): ReactElement => (
  <View style={[styles.grip, { backgroundColor: usePalette().line }]} />
);

/**
 * A menu or a question, open for as long as it is mounted. The modal around it covers the native
 * header, holds screen readers inside, and takes Android's back button.
 */
export const Sheet = ({
  title,
  children,
  onClose,
}: {
  title: string;
  children: ReactNode;
  onClose: () => void;
}): ReactElement => {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <BottomSheet
          accessible={false}
          enablePanDownToClose
          topInset={top}
          keyboardBlurBehavior="restore"
          backdropComponent={Backdrop}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={Background}
          handleComponent={Grip}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <Box
              gap="sm"
              style={[styles.column, { paddingBottom: bottom + SPACE.md }]}
            >
              <Box row>
                <Label kind="title" numberOfLines={2} style={styles.title}>
                  {title}
                </Label>
                <IconButton
                  label="Close"
                  icon="close-outline"
                  tone="muted"
                  onPress={onClose}
                />
              </Box>
              {children}
            </Box>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.md,
  },
  background: { borderRadius: RADIUS.md, pointerEvents: 'none' },
  grip: {
    alignSelf: 'center',
    width: 32,
    height: 4,
    margin: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  title: { flex: 1 },
});
