import type { TextStorage } from '@/project/createProjectStore';

/** Stands in for AsyncStorage in tests and in the headless app. */
export const memoryStorage = (): TextStorage => {
  const texts = new Map<string, string>();
  return {
    getAllKeys: async () => [...texts.keys()],
    getItem: async (key) => texts.get(key) ?? null,
    setItem: async (key, text) => void texts.set(key, text),
    removeItem: async (key) => void texts.delete(key),
  };
};
