import {
  computeStatistics,
  listStatisticsDates,
  type Statistics,
} from '../../utils/domain/computeStatistics';
import { assertPro } from '../../utils/domain/proRules';
import { buildDailyScores } from '../../utils/domain/scoreHistory';
import { readComboRecords } from '../../utils/storage/readComboRecords';
import { mergeHistory, pruneHistory } from '../../utils/storage/scoreHistoryStorage';
import { getScoresKey } from '../../utils/storage/storageKeys';
import { writeValue } from '../../utils/storage/storedValues';
import type { Validated } from '../../utils/storage/validators';
import { selectScoredCombos } from '../combos/comboSelectors';
import { selectCombos } from '../combos/combosSlice';
import { selectToday } from '../device/deviceSlice';
import { selectIsPro } from '../settings/settingsSlice';
import type { AsyncAppThunk } from '../storeTypes';
import { selectIsWeatherFromToday } from '../weather/weatherSelectors';

export function recordTodaysScores(): AsyncAppThunk {
  return (_dispatch, getState, { enqueueStorageTask, storage }) =>
    enqueueStorageTask(async () => {
      const state = getState();
      if (!selectIsWeatherFromToday(state)) return;
      const today = selectToday(state);
      await pruneHistory(storage, today);

      const scoredCombos = selectScoredCombos(state) ?? [];
      if (scoredCombos.length === 0) return;
      const scores = buildDailyScores(scoredCombos);
      // Only a combo put away on or after `today` can have a record that `scores` lacks. Otherwise
      // `scores` supersedes the whole value without a read, which keeps history out of the launch.
      if (selectCombos(state).some((combo) => combo.putAwayOn && combo.putAwayOn >= today)) {
        await mergeHistory(storage, { [today]: scores });
      } else {
        await writeValue(storage, getScoresKey(today), scores);
      }
    });
}

export function loadStatistics(): AsyncAppThunk<Validated<Statistics>> {
  return (_dispatch, getState, { enqueueStorageTask, storage }) =>
    enqueueStorageTask(async () => {
      assertPro(selectIsPro(getState()), 'statistics');
      const combos = selectCombos(getState());
      const dates = listStatisticsDates(selectToday(getState()));
      const { history, usage, isCorrupt } = await readComboRecords(storage, combos, dates);
      return { value: computeStatistics(combos, history, usage, dates), isCorrupt };
    });
}
