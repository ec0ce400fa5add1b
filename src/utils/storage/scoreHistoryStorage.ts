import { addDays, type LocalDate } from '../domain/localDate';
import { HISTORY_RETENTION_DAYS, type ScoreHistory } from '../domain/scoreHistory';
import type { KeyValueStorage } from '../services';
import { listKeys } from './listKeys';
import { getScoresKey, SCORES_KEY_PREFIX } from './storageKeys';
import { readValuesById, writeValue } from './storedValues';
import { type Validated, validateDailyScores } from './validators';

export async function listHistoryDates(storage: KeyValueStorage): Promise<LocalDate[]> {
  const keys = await listKeys(storage, SCORES_KEY_PREFIX);
  return keys.map((key) => key.slice(SCORES_KEY_PREFIX.length));
}

export function readHistory(
  storage: KeyValueStorage,
  dates: readonly LocalDate[],
): Promise<Validated<ScoreHistory>> {
  return readValuesById(storage, dates, getScoresKey, validateDailyScores);
}

/** Writes the records of `history` and keeps the other combos' records on the same dates. */
export async function mergeHistory(storage: KeyValueStorage, history: ScoreHistory): Promise<void> {
  for (const [date, scores] of Object.entries(history)) {
    const stored = await readHistory(storage, [date]);
    await writeValue(storage, getScoresKey(date), { ...stored.value[date], ...scores });
  }
}

/** Processes one date at a time, so that a large history never blocks the JavaScript thread. */
export async function removeFromHistory(
  storage: KeyValueStorage,
  comboIds: readonly string[],
): Promise<void> {
  const removedIds = new Set(comboIds);
  for (const date of await listHistoryDates(storage)) {
    const stored = await readHistory(storage, [date]);
    const records = Object.entries(stored.value[date] ?? {});
    const remainingRecords = records.filter(([comboId]) => !removedIds.has(comboId));
    if (remainingRecords.length < records.length) {
      await writeValue(storage, getScoresKey(date), Object.fromEntries(remainingRecords));
    }
  }
}

export async function pruneHistory(storage: KeyValueStorage, today: LocalDate): Promise<void> {
  const oldestRetainedDate = addDays(today, -HISTORY_RETENTION_DAYS);
  const expiredDates = (await listHistoryDates(storage)).filter(
    (date) => date < oldestRetainedDate,
  );
  if (expiredDates.length > 0) await storage.multiRemove(expiredDates.map(getScoresKey));
}
