import type { Settings } from '../../utils/domain/settings';
import { SETTINGS_KEY } from '../../utils/storage/storageKeys';
import { writeValue } from '../../utils/storage/storedValues';
import type { AsyncAppThunk } from '../storeTypes';
import { selectSettings, settingsChanged } from './settingsSlice';

/** `isPro` is excluded, because only the result of a billing call changes it. */
export function updateSettings(changes: Partial<Omit<Settings, 'isPro'>>): AsyncAppThunk {
  return (dispatch, getState, { enqueueStorageTask, storage }) =>
    enqueueStorageTask(async () => {
      await writeValue(storage, SETTINGS_KEY, { ...selectSettings(getState()), ...changes });
      dispatch(settingsChanged(changes));
    });
}
