import type { UsageByComboId } from '../domain/usage';
import type { KeyValueStorage } from '../services';
import { getUsageKey } from './storageKeys';
import { readValuesById, writeValue } from './storedValues';
import { type Validated, validateUsage } from './validators';

export function readUsage(
  storage: KeyValueStorage,
  comboIds: readonly string[],
): Promise<Validated<UsageByComboId>> {
  return readValuesById(storage, comboIds, getUsageKey, validateUsage);
}

export async function writeUsage(storage: KeyValueStorage, usage: UsageByComboId): Promise<void> {
  for (const [comboId, entries] of Object.entries(usage)) {
    await writeValue(storage, getUsageKey(comboId), entries);
  }
}
