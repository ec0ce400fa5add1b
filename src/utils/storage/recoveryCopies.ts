import type { KeyValueStorage } from '../services';
import { listKeys } from './listKeys';
import { getRecoveryKeyPrefix } from './storageKeys';

async function readRawValues(storage: KeyValueStorage, keyPrefix: string): Promise<string[]> {
  const entries = await storage.multiGet(await listKeys(storage, keyPrefix));
  return entries.flatMap(([, rawValue]) => rawValue ?? []);
}

/** Keeps the corrupt `rawValue` of `key` under a new recovery key, unless a copy of it exists. */
export async function writeRecoveryCopy(
  storage: KeyValueStorage,
  key: string,
  rawValue: string,
): Promise<void> {
  const keyPrefix = getRecoveryKeyPrefix(key);
  const copies = await readRawValues(storage, keyPrefix);
  if (!copies.includes(rawValue)) await storage.setItem(`${keyPrefix}${copies.length}`, rawValue);
}

export function readRecoveryCopies(storage: KeyValueStorage, key: string): Promise<string[]> {
  return readRawValues(storage, getRecoveryKeyPrefix(key));
}
