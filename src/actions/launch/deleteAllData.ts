import { listKeys } from '../../utils/storage/listKeys';
import { APP_KEY_PREFIX, COMBOS_KEY } from '../../utils/storage/storageKeys';
import { combosStored } from '../combos/combosSlice';
import type { AsyncAppThunk } from '../storeTypes';
import { weatherRequestDiscarded } from '../weather/weatherSlice';
import { loadStoredData } from './loadStoredData';

/** Returns the app to a fresh install. The alert listener then cancels the alerts. */
export function deleteAllData(): AsyncAppThunk {
  return (dispatch, _getState, { enqueueStorageTask, fileTransfer, storage }) =>
    enqueueStorageTask(async () => {
      dispatch(weatherRequestDiscarded());
      await fileTransfer.deleteCachedFiles();
      // multiRemove is not atomic on iOS. Without the combos, any remaining records are ignored.
      await storage.multiRemove([COMBOS_KEY]);
      dispatch(combosStored([]));
      await storage.multiRemove(await listKeys(storage, APP_KEY_PREFIX));
      await dispatch(loadStoredData());
    });
}
