import pLimit from 'p-limit';
import { rethrowWriteError } from '@/helpers/NotEnoughSpace';
import { mapPaced } from '@/project/mapPaced';
import { parseRecord } from '@/project/parseRecord';
import type { DamagedProject, ProjectStore } from '@/project/ProjectStore';
import type { Project } from '@/project/schema';
import {
  DEFAULT_SETTINGS,
  projectSchema,
  settingsSchema,
} from '@/project/schema';

/** The part of AsyncStorage that the store needs. */
export interface TextStorage {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface WatchedStore extends ProjectStore {
  /** Calls `listener` after each save or removal, until the returned function is called. */
  watch: (listener: () => void) => () => void;
}

type Entry = Project | DamagedProject;

const PROJECT_PREFIX = 'project:';
const SETTINGS_KEY = 'settings';
/** In characters. Android writes a record of over 2 MB, and can then never read it. */
const LONGEST_RECORD = 1_800_000;

// Damaged records have no date, and come last.
const timeOf = (entry: Entry): number =>
  'damaged' in entry ? 0 : Date.parse(entry.updatedAt);

export const createProjectStore = (storage: TextStorage): WatchedStore => {
  const listeners = new Set<() => void>();
  // Calls run in the order asked, so a read sees every earlier write.
  const inTurn = pLimit(1);

  const change = async (write: () => Promise<void>): Promise<void> => {
    await inTurn(write).catch(rethrowWriteError);
    listeners.forEach((listener) => listener());
  };

  const read = async (id: string): Promise<Entry | null> => {
    try {
      // Android throws on reading an oversized record.
      const text = await storage.getItem(PROJECT_PREFIX + id);
      if (text === null) return null;
      const project = parseRecord(id, text);
      return project.id === id ? project : { id, damaged: true };
    } catch {
      return { id, damaged: true };
    }
  };

  /** After a failed write iOS goes on serving the new text from memory, so the old is put back. */
  const replace = async (
    key: string,
    text: string,
    old: Project | null,
  ): Promise<void> => {
    try {
      await storage.setItem(key, text);
    } catch (error) {
      await Promise.allSettled([
        old
          ? storage.setItem(key, JSON.stringify(old))
          : storage.removeItem(key),
      ]);
      throw error;
    }
  };

  return {
    list: () =>
      inTurn(async () => {
        const entries = await mapPaced(
          (await storage.getAllKeys()).filter((key) =>
            key.startsWith(PROJECT_PREFIX),
          ),
          (key) => read(key.slice(PROJECT_PREFIX.length)),
        );
        return entries
          .filter((entry) => entry !== null)
          .sort((a, b) => timeOf(b) - timeOf(a));
      }),
    get: (id) => inTurn(() => read(id)),
    save: (project) =>
      change(async () => {
        const checked = projectSchema.safeParse(project);
        if (!checked.success) {
          const [{ path, message }] = checked.error.issues;
          throw new Error(`Can't save (${path.join('.')}): ${message}`);
        }
        const stored = await read(project.id);
        if (stored && 'damaged' in stored)
          throw new Error("Can't save over a damaged project.");
        const text = JSON.stringify(checked.data);
        if (text.length > LONGEST_RECORD)
          throw new Error('This project has too many annotations to save.');
        await replace(PROJECT_PREFIX + project.id, text, stored);
      }),
    remove: (id) => change(() => storage.removeItem(PROJECT_PREFIX + id)),
    getSettings: () =>
      inTurn(() => storage.getItem(SETTINGS_KEY))
        .then((text) => settingsSchema.parse(JSON.parse(text ?? 'null')))
        .catch(() => DEFAULT_SETTINGS),
    setSettings: (settings) =>
      change(() =>
        storage.setItem(
          SETTINGS_KEY,
          JSON.stringify(settingsSchema.parse(settings)),
        ),
      ),
    watch: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
