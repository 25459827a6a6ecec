import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '@/components/Box';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { COLUMN_WIDTH, SPACE } from '@/constants';
import { usePalette } from '@/hooks/usePalette';

const Backdrop = (props: BottomSheetBackdropProps): ReactElement => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    accessible={false}
  />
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
  const palette = usePalette();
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
          backgroundStyle={{
            backgroundColor: palette.dark ? palette.raised : palette.ground,
          }}
          handleIndicatorStyle={{ backgroundColor: palette.line }}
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
  title: { flex: 1 },
});
