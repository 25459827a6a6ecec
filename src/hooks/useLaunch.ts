import { useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';
import { loadSettingsAtom } from '@/atoms/settings';
import { clearCache } from '@/device/files';
import { keepImagesOutOfBackups } from '@/device/imageExtras';
import { forgetBrowsing } from '@/device/forgetBrowsing';
import { strayCandidates } from '@/device/strayCandidates';
import { removeUnused } from '@/imaging/removeUnused';

let tidying: Promise<unknown> | undefined;

// Once a process: Android can mount the app again while a share or an import is under way.
const tidyOnce = (): Promise<unknown> =>
  (tidying ??= Promise.allSettled([
    clearCache({ keepScans: true }),
    forgetBrowsing(),
    keepImagesOutOfBackups(),
    // Screens wait for the listing alone, so that nothing they write is on it.
    strayCandidates().then((paths) => {
      removeUnused(paths).catch(() => undefined);
    }),
  ]));

/** Loads the settings and clears what the last run left behind. True once screens may start. */
export const useLaunch = (): boolean => {
  const loadSettings = useSetAtom(loadSettingsAtom);
  const [ready, setReady] = useState(false);
  useEffect(() => {
    void Promise.all([loadSettings(), tidyOnce()]).then(() => setReady(true));
  }, [loadSettings]);
  return ready;
};
