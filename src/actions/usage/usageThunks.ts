import type { LocalDate } from '../../utils/domain/localDate';
import type { UsageEntry, WritingOutcome } from '../../utils/domain/usage';
import { addUse, removeUse, setNote } from '../../utils/domain/usageLog';
import { readUsage, writeUsage } from '../../utils/storage/usageStorage';
import { commitComboChanges, getExistingCombo } from '../combos/comboCommits';
import { readClock } from '../device/deviceThunks';
import type { AsyncAppThunk } from '../storeTypes';
import { selectConditions, selectIsWeatherFromToday } from '../weather/weatherSelectors';
import { usageLoaded } from './usageSlice';

export function loadUsage(comboId: string): AsyncAppThunk {
  return (dispatch, _getState, { enqueueStorageTask, logError, storage }) =>
    enqueueStorageTask(async () => {
      try {
        const { value, isCorrupt } = await readUsage(storage, [comboId]);
        dispatch(usageLoaded({ comboId, entries: value[comboId] ?? [], isComplete: !isCorrupt }));
      } catch (error) {
        logError(`Reading the usage of comboId ${comboId} failed`, error);
        dispatch(usageLoaded({ comboId, entries: [], isComplete: false }));
      }
    });
}

/** Resolves to the entries before the change, which `restoreUsage` accepts. */
type UsageThunk = AsyncAppThunk<UsageEntry[]>;

/** Changes the usage log of a combo, then sets its `lastUsedOn` to the log's latest date. */
function updateUsage(
  comboId: string,
  updateEntries: (entries: UsageEntry[], today: LocalDate) => UsageEntry[],
): UsageThunk {
  return (dispatch, getState, { device, enqueueStorageTask, storage }) =>
    enqueueStorageTask(async () => {
      const { lastUsedOn } = getExistingCombo(getState(), comboId);
      const storedEntries = (await readUsage(storage, [comboId])).value[comboId] ?? [];
      // An imported lastUsedOn has no entry yet. Adding one lets an undo return to it.
      const previousEntries = lastUsedOn ? addUse(storedEntries, lastUsedOn) : storedEntries;
      const entries = updateEntries(previousEntries, dispatch(readClock()).today);

      await writeUsage(storage, { [comboId]: entries });
      dispatch(usageLoaded({ comboId, entries, isComplete: true }));
      await dispatch(commitComboChanges(comboId, { lastUsedOn: entries.at(-1)?.date }));
      device.playConfirmationHaptic();
      return previousEntries;
    });
}

export function logUse(comboId: string): UsageThunk {
  return updateUsage(comboId, addUse);
}

/** Also removes today's note. */
export function removeTodaysUse(comboId: string): UsageThunk {
  return updateUsage(comboId, removeUse);
}

export function restoreUsage(comboId: string, entries: UsageEntry[]): UsageThunk {
  return updateUsage(comboId, () => entries);
}

/** Sets today's note, or clears it when `outcome` is `undefined`. */
export function saveNote(comboId: string, outcome: WritingOutcome | undefined): UsageThunk {
  return (dispatch, getState) =>
    dispatch(
      updateUsage(comboId, (entries, today) => {
        const state = getState();
        const conditions = selectIsWeatherFromToday(state) ? selectConditions(state) : undefined;
        return setNote(entries, today, outcome && { outcome, conditions });
      }),
    );
}
