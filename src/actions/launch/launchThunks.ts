import type { Unsubscribe } from '../../utils/services';
import { NewerVersionError } from '../../utils/storage/envelope';
import { checkAlertPermission } from '../alerts/alertThunks';
import { localeRead } from '../device/deviceSlice';
import { readClock } from '../device/deviceThunks';
import { appResumed } from '../events';
import { restorePurchases } from '../pro/proThunks';
import type { AppThunk, AsyncAppThunk } from '../storeTypes';
import { selectShouldRefreshOnResume } from '../weather/weatherSelectors';
import { refreshWeather } from '../weather/weatherThunks';
import { launchFailed, selectLaunchState } from './launchSlice';
import { loadStoredData } from './loadStoredData';

/** Screens render as soon as stored data has loaded, before the requests that follow it finish. */
export function launchApp(): AsyncAppThunk {
  return async (dispatch, _getState, { device, enqueueStorageTask, logError }) => {
    dispatch(readClock());
    dispatch(localeRead(device.getLocale()));
    try {
      await enqueueStorageTask(() => dispatch(loadStoredData()));
    } catch (error) {
      logError('Loading stored data failed', error);
      dispatch(launchFailed(error instanceof NewerVersionError ? 'newerVersion' : 'unreadable'));
      return;
    }
    await Promise.all([
      dispatch(refreshWeather('automatic')),
      dispatch(restorePurchases()),
      dispatch(checkAlertPermission()),
    ]);
  };
}

export function resumeApp(): AsyncAppThunk {
  return async (dispatch, getState, { device }) => {
    if (selectLaunchState(getState()).status !== 'ready') return;
    dispatch(readClock());
    dispatch(localeRead(device.getLocale()));
    dispatch(appResumed());
    await dispatch(checkAlertPermission());
    if (selectShouldRefreshOnResume(getState())) await dispatch(refreshWeather('automatic'));
  };
}

export function subscribeToDeviceEvents(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { clock, device }) => {
    const unsubscribeFromClock = clock.subscribeToMinutes(() => dispatch(readClock()));
    const unsubscribeFromForeground = device.subscribeToForeground(() => dispatch(resumeApp()));
    return () => {
      unsubscribeFromClock();
      unsubscribeFromForeground();
    };
  };
}
