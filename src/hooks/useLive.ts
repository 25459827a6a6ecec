import { atom, useSetAtom } from 'jotai';
import { useState } from 'react';
import type { Live } from '@/atoms/live';

/** Like state, but setting it renders nothing. A drag sets it at each step, and to null at the end. */
export const useLive = <Value>(): [
  Live<Value>,
  (value: Value | null) => void,
] => {
  const [live] = useState(() => atom<Value | null>(null));
  return [live, useSetAtom(live)];
};
