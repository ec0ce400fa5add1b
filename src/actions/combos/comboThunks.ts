import type { ComboDraft } from '../../utils/domain/combo';
import { assertPro, ProRequiredError } from '../../utils/domain/proRules';
import { removeComboRecords } from '../../utils/storage/removeComboRecords';
import { assertStorageCapacity } from '../../utils/storage/storageCapacity';
import { readClock } from '../device/deviceThunks';
import { selectIsPro } from '../settings/settingsSlice';
import type { AsyncAppThunk } from '../storeTypes';
import { assertValidCombo, commitComboChanges, commitCombos } from './comboCommits';
import { selectAvailableSlotCount } from './comboSelectors';
import { selectComboCount, selectCombos } from './combosSlice';

/** Adds all of `drafts` in one write, or none of them. */
export function addCombos(drafts: readonly ComboDraft[]): AsyncAppThunk {
  return (dispatch, getState, { device, enqueueStorageTask, generateId }) =>
    enqueueStorageTask(async () => {
      const state = getState();
      if (drafts.length > selectAvailableSlotCount(state)) {
        throw new ProRequiredError('unlimitedCombos');
      }
      if (drafts.some((draft) => draft.paperBrandId)) assertPro(selectIsPro(state), 'brandPapers');
      assertStorageCapacity(selectComboCount(state) + drafts.length);

      const { timestamp } = dispatch(readClock());
      const addedCombos = drafts.map((draft) => ({
        ...draft,
        id: generateId(),
        createdAt: timestamp,
        updatedAt: timestamp,
      }));
      addedCombos.forEach(assertValidCombo);
      await dispatch(commitCombos([...selectCombos(state), ...addedCombos]));
      device.playConfirmationHaptic();
    });
}

export function updateCombo(comboId: string, changes: Partial<ComboDraft>): AsyncAppThunk {
  return async (dispatch, _getState, { device, enqueueStorageTask }) => {
    await enqueueStorageTask(() => dispatch(commitComboChanges(comboId, changes)));
    device.playConfirmationHaptic();
  };
}

/** Records a fresh fill, of an inked pen or of one that was put away. */
export function refillCombo(comboId: string): AsyncAppThunk {
  return (dispatch) => {
    const { today } = dispatch(readClock());
    return dispatch(updateCombo(comboId, { inkedOn: today, putAwayOn: undefined }));
  };
}

export function putAwayCombo(comboId: string): AsyncAppThunk {
  return (dispatch) => {
    const { today } = dispatch(readClock());
    return dispatch(updateCombo(comboId, { putAwayOn: today }));
  };
}

/** Never rejects: records of an unknown combo ID are ignored, so a failure only wastes space. */
export function removeOrphanedRecords(comboIds: readonly string[]): AsyncAppThunk {
  return (_dispatch, _getState, { enqueueStorageTask, logError, storage }) =>
    enqueueStorageTask(() => removeComboRecords(storage, comboIds)).catch((error: unknown) =>
      logError(`Removing the records of ${comboIds.length} combos failed`, error),
    );
}

export function deleteCombo(comboId: string): AsyncAppThunk {
  return async (dispatch, getState, { enqueueStorageTask }) => {
    await enqueueStorageTask(() => {
      const remainingCombos = selectCombos(getState()).filter((combo) => combo.id !== comboId);
      return dispatch(commitCombos(remainingCombos));
    });
    await dispatch(removeOrphanedRecords([comboId]));
  };
}
