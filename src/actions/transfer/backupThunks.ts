import { readComboRecords } from '../../utils/storage/readComboRecords';
import { listHistoryDates, mergeHistory } from '../../utils/storage/scoreHistoryStorage';
import { assertStorageCapacity } from '../../utils/storage/storageCapacity';
import { writeUsage } from '../../utils/storage/usageStorage';
import type { Validated } from '../../utils/storage/validators';
import { assignNewComboIds } from '../../utils/transfer/assignNewComboIds';
import type { Backup } from '../../utils/transfer/backup';
import { formatBackup } from '../../utils/transfer/formatBackup';
import { parseBackup } from '../../utils/transfer/parseBackup';
import { readPickedFile } from '../../utils/transfer/readPickedFile';
import { checkAlertPermission } from '../alerts/alertThunks';
import { commitCombos } from '../combos/comboCommits';
import { selectCombos } from '../combos/combosSlice';
import { removeOrphanedRecords } from '../combos/comboThunks';
import { selectToday } from '../device/deviceSlice';
import { readClock } from '../device/deviceThunks';
import { selectSettings } from '../settings/settingsSlice';
import { updateSettings } from '../settings/settingsThunks';
import type { AsyncAppThunk } from '../storeTypes';

function readBackup(): AsyncAppThunk<Validated<Backup>> {
  return (dispatch, getState, { enqueueStorageTask, storage }) =>
    enqueueStorageTask(async () => {
      const combos = selectCombos(getState());
      const dates = await listHistoryDates(storage);
      const { history, usage, isCorrupt } = await readComboRecords(storage, combos, dates);
      return {
        value: {
          createdAt: dispatch(readClock()).timestamp,
          combos,
          history,
          usage,
          preferences: selectSettings(getState()),
        },
        isCorrupt,
      };
    });
}

/** `isComplete` is false when the backup omits corrupt records. */
export function shareBackup(): AsyncAppThunk<{ isComplete: boolean }> {
  return async (dispatch, getState, { fileTransfer }) => {
    const { value: backup, isCorrupt } = await dispatch(readBackup());
    await fileTransfer.shareFile({
      name: `inkvane-backup-${selectToday(getState())}.json`,
      mimeType: 'application/json',
      text: formatBackup(backup),
    });
    return { isComplete: !isCorrupt };
  };
}

/** Reads and validates a picked file without changing any data. `undefined` if the user cancels. */
export function pickBackup(): AsyncAppThunk<Backup | undefined> {
  return async (_dispatch, _getState, { fileTransfer }) => {
    const file = await fileTransfer.pickFile();
    if (!file) return undefined;
    const backup = parseBackup(await readPickedFile(file, 'backup'));
    assertStorageCapacity(backup.combos.length);
    return backup;
  };
}

/**
 * Storage has no transactions. The backup's records are therefore written under new combo IDs,
 * where they are ignored, until the single write of the combos switches over to them.
 */
function replaceCollection(backup: Backup): AsyncAppThunk {
  return async (dispatch, getState, { enqueueStorageTask, generateId, storage }) => {
    const { combos, history, usage } = assignNewComboIds(backup, generateId);
    let discardedCombos = combos;
    try {
      await enqueueStorageTask(async () => {
        const previousCombos = selectCombos(getState());
        await writeUsage(storage, usage);
        await mergeHistory(storage, history);
        await dispatch(commitCombos(combos));
        discardedCombos = previousCombos;
      });
    } finally {
      await dispatch(removeOrphanedRecords(discardedCombos.map((combo) => combo.id)));
    }
  };
}

/** If it rejects, the current data is unchanged. */
export function restoreBackup(backup: Backup): AsyncAppThunk<{ hasRestoredPreferences: boolean }> {
  return async (dispatch, _getState, { logError }) => {
    await dispatch(replaceCollection(backup));
    try {
      await dispatch(updateSettings(backup.preferences));
    } catch (error) {
      logError('Restoring preferences failed', error);
      return { hasRestoredPreferences: false };
    }
    // The backup can turn the alert on, on a phone that has not allowed notifications.
    await dispatch(checkAlertPermission());
    return { hasRestoredPreferences: true };
  };
}
