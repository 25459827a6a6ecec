import { useLayoutEffect } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { useSharedValue } from 'react-native-reanimated';

/**
 * Hands worklets a value that changes at each step of a drag. One that captured it would be
 * registered anew each time, whereupon Reanimated sorts all of the screen's worklets again.
 */
export const useShared = <Value>(value: Value): SharedValue<Value> => {
  const shared = useSharedValue(value);
  useLayoutEffect(() => shared.set(value), [shared, value]);
  return shared;
};
