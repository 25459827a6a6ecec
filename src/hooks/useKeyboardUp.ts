import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

const subscribe = (changed: () => void): (() => void) => {
  const listeners = (['keyboardDidShow', 'keyboardDidHide'] as const).map(
    (event) => Keyboard.addListener(event, changed),
  );
  return () => listeners.forEach((listener) => listener.remove());
};

export const useKeyboardUp = (): boolean =>
  useSyncExternalStore(subscribe, () => Keyboard.isVisible());
