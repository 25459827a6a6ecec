import { useFocusEffect } from 'expo-router';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's back button while the caller is mounted and its screen is in front. */
export const useBackButton = (onBack: () => void): void =>
  useFocusEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  });
