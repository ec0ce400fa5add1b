import type { KeyValueStorage } from '../services';
import { removeFromHistory } from './scoreHistoryStorage';
import { getUsageKey } from './storageKeys';

/** Removes the uses, notes and score records of `comboIds`. */
export async function removeComboRecords(
  storage: KeyValueStorage,
  comboIds: readonly string[],
): Promise<void> {
  await storage.multiRemove(comboIds.map(getUsageKey));
  await removeFromHistory(storage, comboIds);
}
