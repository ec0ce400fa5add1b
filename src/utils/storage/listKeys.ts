import type { KeyValueStorage } from '../services';

export async function listKeys(storage: KeyValueStorage, keyPrefix: string): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(keyPrefix));
}
