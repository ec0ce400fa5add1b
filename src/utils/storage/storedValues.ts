import type { KeyValueStorage } from '../services';
import { decodeEnvelope, encodeEnvelope } from './envelope';
import { writeRecoveryCopy } from './recoveryCopies';
import type { Validated, Validator } from './validators';

/**
 * Reads and validates `keys`. A missing key has no entry in the result. A corrupt value yields its
 * valid part, after the raw value has been copied to a recovery key.
 *
 * Rejects if storage is unreadable or the copy fails, and with `NewerVersionError` if a later
 * release wrote a value. Callers must not write to `keys` after a rejection.
 */
async function readValues<T>(
  storage: KeyValueStorage,
  keys: readonly string[],
  validateData: Validator<T>,
): Promise<Map<string, Validated<T>>> {
  const results = new Map<string, Validated<T>>();
  for (const [key, rawValue] of await storage.multiGet(keys)) {
    if (typeof rawValue !== 'string') continue;
    const result = validateData(decodeEnvelope(key, rawValue));
    if (result.isCorrupt) await writeRecoveryCopy(storage, key, rawValue);
    results.set(key, result);
  }
  return results;
}

/** Reads one key as `readValues` does. Resolves to `undefined` if `key` is missing. */
export async function readValue<T>(
  storage: KeyValueStorage,
  key: string,
  validateData: Validator<T>,
): Promise<Validated<T> | undefined> {
  const results = await readValues(storage, [key], validateData);
  return results.get(key);
}

/** Reads the key of each of `ids` as `readValues` does, and returns the existing values by ID. */
export async function readValuesById<T>(
  storage: KeyValueStorage,
  ids: readonly string[],
  getKey: (id: string) => string,
  validateData: Validator<T>,
): Promise<Validated<Record<string, T>>> {
  const results = await readValues(storage, ids.map(getKey), validateData);
  const valuesById: Record<string, T> = {};
  for (const id of ids) {
    const result = results.get(getKey(id));
    if (result) valuesById[id] = result.value;
  }
  return { value: valuesById, isCorrupt: [...results.values()].some((result) => result.isCorrupt) };
}

export function writeValue(storage: KeyValueStorage, key: string, data: unknown): Promise<void> {
  return storage.setItem(key, encodeEnvelope(data));
}
