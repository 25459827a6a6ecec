import { useState } from 'react';
import type { Live } from '@/atoms/live';
import { useFollow } from '@/hooks/useFollow';

/** A settled value or, during a drag, its `live` one. Each change renders, so this is for the smallest components. */
export const useReadout = <Value extends string | boolean | undefined>(
  settled: Value,
  live?: Live<Value>,
): Value => {
  const [changed, setChanged] = useState<Value | null>(null);
  useFollow(live, (value) => setChanged(value === settled ? null : value));
  return changed ?? settled;
};
