import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { newId } from '@/helpers/newId';

/** A refused wake lock (low battery, a hidden tab) is no reason to stop the work. */
export const keepAwakeDuring = async <Result>(
  work: () => Promise<Result>,
): Promise<Result> => {
  const tag = newId();
  const held = activateKeepAwakeAsync(tag);
  held.catch(() => undefined);
  try {
    return await work();
  } finally {
    held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  }
};
