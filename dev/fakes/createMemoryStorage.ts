import type { KeyValueStorage } from '../../src/utils/services';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
}

export function createMemoryStorage(values = new Map<string, string>()): MemoryStorage {
  return {
    values,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    getAllKeys: async () => [...values.keys()],
    async setItem(key, value) {
      values.set(key, value);
    },
    async multiRemove(keys) {
      keys.forEach((key) => values.delete(key));
    },
  };
}
