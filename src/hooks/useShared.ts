import type { SharedValue } from 'react-native-reanimated';
import { useSharedValue } from 'react-native-reanimated';
import type { Live } from '@/atoms/live';
import { useFollow } from '@/hooks/useFollow';

/**
 * Hands worklets a settled value or, during a drag, its `live` one. A worklet that captured the
 * value would be registered anew at each change, whereupon Reanimated sorts them all again.
 */
export const useShared = <Value>(
  settled: Value,
  live?: Live<Value>,
): SharedValue<Value> => {
  const shared = useSharedValue(settled);
  useFollow(live, (value) => shared.set(value ?? settled));
  return shared;
};
