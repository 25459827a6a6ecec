import type { Live } from '@/atoms/live';
import { useReadout } from '@/hooks/useReadout';

/** Text that changes at every step of a drag. `ref` goes on the `Text` or `TextInput` that shows it. */
export const useLiveText = (
  settled: string,
  live?: Live<string>,
): [text: string, ref?: (element: unknown) => void] => [
  useReadout(settled, live),
];
