import type { KeyValueStorage } from '@/services/app-services';

export function createMemoryStorage(initialEntries: [string, string][] = []): KeyValueStorage {
  const values = new Map(initialEntries);
  return {
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async multiSet(entries) {
      for (const [key, value] of entries) values.set(key, value);
    },
  };
}
