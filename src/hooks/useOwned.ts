import { useEffect, useState } from 'react';

/** State that stands for files. `remove`, which must not change, gets each value as it is replaced or the screen closes. */
export const useOwned = <Value>(
  remove: (value: Value) => Promise<void>,
): [Value | null, (value: Value | null) => void] => {
  const [value, setValue] = useState<Value | null>(null);
  useEffect(
    () => (value === null ? undefined : () => void remove(value)),
    [value, remove],
  );
  return [value, setValue];
};
