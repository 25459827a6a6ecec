import { listStored } from '@/device/files';

const TAB_LOCK = 'long-image-stitcher-tab';

/**
 * Nothing, if another tab is open: its import or its undo history may need files that no record
 * names. Every tab holds a shared lock for as long as it lives.
 */
export const strayCandidates = async (): Promise<string[]> => {
  const paths = await navigator.locks.request(
    TAB_LOCK,
    { ifAvailable: true },
    (alone) => (alone ? listStored() : []),
  );
  await new Promise((held) => {
    void navigator.locks.request(TAB_LOCK, { mode: 'shared' }, () => {
      held(undefined);
      return new Promise(() => undefined);
    });
  });
  return paths;
};
