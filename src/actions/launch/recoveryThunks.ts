import { readRecoveryCopies } from '../../utils/storage/recoveryCopies';
import { COMBOS_KEY } from '../../utils/storage/storageKeys';
import { commitCombos } from '../combos/comboCommits';
import { selectCombos } from '../combos/combosSlice';
import { updateSettings } from '../settings/settingsThunks';
import type { AsyncAppThunk } from '../storeTypes';
import { recoveryAcknowledged, selectLaunchState } from './launchSlice';

/** Stores the valid part of each corrupt value, so that the notice does not return at launch. */
export function acknowledgeRecovery(): AsyncAppThunk {
  return async (dispatch, getState, { enqueueStorageTask }) => {
    const { hasCorruptCombos, hasCorruptSettings } = selectLaunchState(getState());
    dispatch(recoveryAcknowledged());
    if (hasCorruptCombos) {
      await enqueueStorageTask(() => dispatch(commitCombos(selectCombos(getState()))));
    }
    if (hasCorruptSettings) await dispatch(updateSettings({}));
  };
}

export function shareCorruptCombos(): AsyncAppThunk {
  return async (_dispatch, _getState, { enqueueStorageTask, fileTransfer, storage }) => {
    const copies = await enqueueStorageTask(() => readRecoveryCopies(storage, COMBOS_KEY));
    await fileTransfer.shareFile({
      name: 'inkvane-damaged-combos.txt',
      mimeType: 'text/plain',
      text: copies.join('\n\n'),
    });
  };
}
