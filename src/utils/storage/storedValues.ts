import type { KeyValueStorage } from '../services';
import { decodeEnvelope, encodeEnvelope } from './envelope';
import { writeRecoveryCopy } from './recoveryCopies';
import type { Validated, Validator } from './validators';

interface StoredEntry {
  key: string;
  rawValue: string;
  data: unknown;
}

/**
 * Resolves to one entry for each of `keys`, `undefined` where the key is missing. Rejects if
 * storage is unreadable, and with `NewerVersionError` if a later release wrote a value. Callers
 * must not write after a rejection.
 */
export async function readEntries(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<(StoredEntry | undefined)[]> {
  const rawValues = new Map(await storage.multiGet(keys));
  return keys.map((key) => {
    const rawValue = rawValues.get(key);
    return typeof rawValue === 'string'
      ? { key, rawValue, data: decodeEnvelope(key, rawValue) }
      : undefined;
  });
}

/** Resolves to the valid part of `entry`, after copying a corrupt value to a recovery key. */
export async function validateEntry<T>(
  storage: KeyValueStorage,
  entry: StoredEntry | undefined,
  validateData: Validator<T>,
): Promise<Validated<T> | undefined> {
  if (!entry) return undefined;
  const result = validateData(entry.data);
  if (result.isCorrupt) await writeRecoveryCopy(storage, entry.key, entry.rawValue);
  return result;
}

/** Reads and validates the key of each of `ids`, and returns the existing values by ID. */
export async function readValuesById<T>(
  storage: KeyValueStorage,
  ids: readonly string[],
  getKey: (id: string) => string,
  validateData: Validator<T>,
): Promise<Validated<Record<string, T>>> {
  const entries = await readEntries(storage, ids.map(getKey));
  const valuesById: Record<string, T> = {};
  let isCorrupt = false;
  for (const [index, id] of ids.entries()) {
    const result = await validateEntry(storage, entries[index], validateData);
    if (!result) continue;
    valuesById[id] = result.value;
    isCorrupt ||= result.isCorrupt;
  }
  return { value: valuesById, isCorrupt };
}

export function writeValue(storage: KeyValueStorage, key: string, data: unknown): Promise<void> {
  return storage.setItem(key, encodeEnvelope(data));
}
