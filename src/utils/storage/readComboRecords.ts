import type { Combo } from '../domain/combo';
import type { LocalDate } from '../domain/localDate';
import type { ScoreHistory } from '../domain/scoreHistory';
import type { UsageByComboId } from '../domain/usage';
import type { KeyValueStorage } from '../services';
import { readHistory } from './scoreHistoryStorage';
import { readUsage } from './usageStorage';

interface ComboRecords {
  history: ScoreHistory;
  usage: UsageByComboId;
  isCorrupt: boolean;
}

/** Reads the score records of `dates`, and all uses and notes of `combos`. */
export async function readComboRecords(
  storage: KeyValueStorage,
  combos: readonly Combo[],
  dates: readonly LocalDate[],
): Promise<ComboRecords> {
  const comboIds = combos.map((combo) => combo.id);
  const history = await readHistory(storage, dates);
  const usage = await readUsage(storage, comboIds);
  return {
    history: history.value,
    usage: usage.value,
    isCorrupt: history.isCorrupt || usage.isCorrupt,
  };
}
