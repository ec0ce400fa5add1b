import { selectCombos } from '../../../../src/actions/combos/combosSlice';
import { selectToday } from '../../../../src/actions/device/deviceSlice';
import type { Combo } from '../../../../src/utils/domain/combo';
import type { LocalDate } from '../../../../src/utils/domain/localDate';
import type { ScoreRecord } from '../../../../src/utils/domain/scoreHistory';
import type { UsageEntry } from '../../../../src/utils/domain/usage';
import { listHistoryDates, readHistory } from '../../../../src/utils/storage/scoreHistoryStorage';
import { readUsage } from '../../../../src/utils/storage/usageStorage';
import type { Backup } from '../../../../src/utils/transfer/backup';
import type { TestApp } from './testApp';

/** A combo with its records. It has no ID, because a restore assigns new ones. */
export interface CollectionItem extends Omit<Combo, 'id'> {
  usage: UsageEntry[];
  history: Record<LocalDate, ScoreRecord>;
}

export type CollectionData = Pick<Backup, 'combos' | 'usage' | 'history'>;

export function buildCollection({ combos, usage, history }: CollectionData): CollectionItem[] {
  return combos.map(({ id, ...fields }) => ({
    ...fields,
    usage: usage[id] ?? [],
    history: Object.fromEntries(
      Object.entries(history).flatMap(([date, scores]) => (scores[id] ? [[date, scores[id]]] : [])),
    ),
  }));
}

async function readCollectionForDates({ services, store }: TestApp, dates: LocalDate[]) {
  const combos = selectCombos(store.getState());
  const comboIds = combos.map((combo) => combo.id);
  const usage = await readUsage(services.storage, comboIds);
  const history = await readHistory(services.storage, dates);
  return buildCollection({ combos, usage: usage.value, history: history.value });
}

export async function readCollectionWithTodaysScores(app: TestApp) {
  return readCollectionForDates(app, await listHistoryDates(app.services.storage));
}

/** Omits today's score records, which every fetch and save recomputes. */
export async function readCollection(app: TestApp) {
  const today = selectToday(app.store.getState());
  const dates = await listHistoryDates(app.services.storage);
  return readCollectionForDates(
    app,
    dates.filter((date) => date !== today),
  );
}
