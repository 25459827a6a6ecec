import { afterEach, describe, expect, it, vi } from 'vitest';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createProject } from './createProject';
import { createProjectStore } from './createProjectStore';
import { memoryStorage } from './memoryStorage';
import { DEFAULT_SETTINGS } from './schema';

const ASSET = { assetPath: 'a.png', width: 10, height: 20 };
const project = (changes = {}) => ({
  ...createProject('photos', [ASSET]),
  ...changes,
});

/** AsyncStorage's own browser code, over an empty localStorage. */
const asyncStorage = () => {
  const texts = new Map();
  vi.stubGlobal('window', {
    localStorage: {
      get length() {
        return texts.size;
      },
      key: (index) => [...texts.keys()][index],
      getItem: (key) => texts.get(key) ?? null,
      setItem: (key, text) => texts.set(key, text),
      removeItem: (key) => texts.delete(key),
    },
  });
  return { ...AsyncStorage };
};

afterEach(() => vi.unstubAllGlobals());

describe.each([
  ['memory', memoryStorage],
  ['AsyncStorage', asyncStorage],
])('a ProjectStore on %s', (_, makeStorage) => {
  const setUp = () => {
    const storage = makeStorage();
    return { storage, store: createProjectStore(storage) };
  };

  it('lists newest first, and forgets what is removed', async () => {
    const { store } = setUp();
    const [middle, old, recent] = [2025, 2024, 2026].map((year) =>
      project({ updatedAt: `${year}-01-01T00:00:00.000Z` }),
    );
    for (const each of [middle, old, recent]) await store.save(each);
    await store.setSettings(DEFAULT_SETTINGS);
    expect(await store.list()).toEqual([recent, middle, old]);
    await store.remove(middle.id);
    expect(await store.get(middle.id)).toBeNull();
    expect(await store.list()).toEqual([recent, old]);
  });

  it('reads its last write, and tells watchers of each', async () => {
    const { store } = setUp();
    const watcher = vi.fn();
    const stop = store.watch(watcher);
    const first = project();
    void store.save(first);
    void store.save({ ...first, name: 'Second' });
    expect((await store.list())[0].name).toBe('Second');
    stop();
    await store.remove(first.id);
    expect(watcher).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['cut short', '{"version":1,"id'],
    ['from a newer version', JSON.stringify(project({ id: 'x', version: 99 }))],
    ["another project's", JSON.stringify(project())],
  ])('lists a record that is %s as damaged, and keeps it', async (_, text) => {
    const { storage, store } = setUp();
    const good = project();
    await storage.setItem('project:x', text);
    await store.save(good);
    expect(await store.list()).toEqual([good, { id: 'x', damaged: true }]);
    await expect(store.save(project({ id: 'x' }))).rejects.toThrow('damaged');
    expect(await storage.getItem('project:x')).toBe(text);
  });

  it('keeps the old record when the new one is invalid or the disk is full', async () => {
    const { storage, store } = setUp();
    const saved = project();
    await store.save(saved);
    await expect(store.save({ ...saved, spacing: NaN })).rejects.toThrow(
      'spacing',
    );
    for (const error of [
      new Error('database or disk is full (code 13 SQLITE_FULL)'),
      new DOMException('', 'QuotaExceededError'),
    ]) {
      storage.setItem = () => Promise.reject(error);
      await expect(store.save({ ...saved, spacing: 1 })).rejects.toThrow(
        'Not enough space',
      );
    }
    expect(await store.get(saved.id)).toEqual(saved);
  });

  it('keeps settings, and falls back to the defaults', async () => {
    const { storage, store } = setUp();
    expect(await store.getSettings()).toEqual(DEFAULT_SETTINGS);
    await store.setSettings({ ...DEFAULT_SETTINGS, defaultSpacing: 8 });
    expect((await store.getSettings()).defaultSpacing).toBe(8);
    await storage.setItem('settings', '{');
    expect(await store.getSettings()).toEqual(DEFAULT_SETTINGS);
  });
});
