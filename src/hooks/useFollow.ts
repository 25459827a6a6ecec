import type { Atom } from 'jotai';
import { useStore } from 'jotai';
import { useLayoutEffect, useReducer } from 'react';
import type { Live } from '@/atoms/live';

/**
 * Calls `follow` at each step of a drag, without a render, and with null once React has rendered
 * the result. It is also called whenever it is replaced, or `trigger` changes.
 */
export const useFollow = <Value>(
  live: Live<Value> | undefined,
  follow: (value: Value | null) => void,
  trigger?: Atom<unknown>,
): void => {
  const store = useStore();
  // Until the render, `follow` knows only what was settled before the drag, and would flash back to it.
  const [drags, endDrag] = useReducer((count: number) => count + 1, 0);
  useLayoutEffect(() => {
    let value = live ? store.get(live) : null;
    const stops = [
      live &&
        store.sub(live, () => {
          const next = store.get(live);
          if (next === null) endDrag();
          else follow((value = next));
        }),
      trigger && store.sub(trigger, () => follow(value)),
    ];
    follow(value);
    return () => stops.forEach((stop) => stop?.());
  }, [store, live, follow, trigger, drags]);
};
