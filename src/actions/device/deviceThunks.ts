import type { LocalDate } from '../../utils/domain/localDate';
import type { AppThunk, AsyncAppThunk } from '../storeTypes';
import { clockRead, selectToday } from './deviceSlice';

/** Brings the store's time up to date and returns it. */
export function readClock(): AppThunk<{ today: LocalDate; timestamp: string }> {
  return (dispatch, getState, { clock }) => {
    const timeMs = clock.getTimeMs();
    dispatch(clockRead(timeMs));
    return { today: selectToday(getState()), timestamp: new Date(timeMs).toISOString() };
  };
}

export function openUrl(url: string): AsyncAppThunk {
  return (_dispatch, _getState, { device }) => device.openUrl(url);
}

export function openAppSettings(): AsyncAppThunk {
  return (_dispatch, _getState, { device }) => device.openAppSettings();
}

export function hideSplashScreen(): AppThunk {
  return (_dispatch, _getState, { device }) => device.hideSplashScreen();
}
