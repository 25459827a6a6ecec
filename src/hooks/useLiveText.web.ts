import { useRef } from 'react';
import type { Live } from '@/atoms/live';
import { useFollow } from '@/hooks/useFollow';

/** Here the picture is drawn on the same thread, which leaves no time for a render: the element is written to. */
export const useLiveText = (
  settled: string,
  live?: Live<string>,
): [text: string, ref?: (element: unknown) => void] => {
  const shown = useRef<unknown>(null);
  useFollow(live, (text) => {
    const { current: element } = shown;
    if (element instanceof HTMLInputElement) element.value = text ?? settled;
    else if (element instanceof Element) element.textContent = text ?? settled;
  });
  return [settled, (element) => void (shown.current = element)];
};
