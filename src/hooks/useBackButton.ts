import { useFocusEffect } from 'expo-router';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's back button while the caller is mounted and its screen is in front, unless given null. */
export const useBackButton = (onBack: (() => void) | null): void =>
  useFocusEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return undefined;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  });
