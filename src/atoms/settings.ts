import { atom } from 'jotai';
import { projectStore } from '@/device/projectStore';
import type { Settings } from '@/project/schema';
import { DEFAULT_SETTINGS } from '@/project/schema';

const currentAtom = atom(DEFAULT_SETTINGS);

/** Loaded before the first screen. A change shows at once, and is taken back if it can't be saved. */
export const settingsAtom = atom(
  (get) => get(currentAtom),
  async (get, set, changes: Partial<Settings>): Promise<void> => {
    const settings = { ...get(currentAtom), ...changes };
    set(currentAtom, settings);
    try {
      await projectStore.setSettings(settings);
    } catch (error) {
      await set(loadSettingsAtom);
      throw error;
    }
  },
);

export const loadSettingsAtom = atom(null, async (_get, set): Promise<void> => {
  set(currentAtom, await projectStore.getSettings());
});
