import { planMorningAlerts } from '../../utils/domain/planMorningAlerts';
import { assertPro } from '../../utils/domain/proRules';
import type { Unsubscribe } from '../../utils/services';
import { selectInkedCombos } from '../combos/comboSelectors';
import { selectIsPro, selectSettings } from '../settings/settingsSlice';
import { updateSettings } from '../settings/settingsThunks';
import type { AppThunk, AsyncAppThunk } from '../storeTypes';
import { selectForecastDays } from '../weather/weatherSelectors';
import { selectSnapshot } from '../weather/weatherSlice';
import { selectIsAlertActive } from './alertSelectors';
import { alertPermissionRead, selectIsAlertPermissionDenied } from './alertsSlice';

/** The alert stays off if the user denies the notification permission. */
export function enableMorningAlert(): AsyncAppThunk {
  return async (dispatch, getState, { alertScheduler }) => {
    assertPro(selectIsPro(getState()), 'morningAlert');
    const isGranted = await alertScheduler.requestPermission();
    dispatch(alertPermissionRead({ isGranted }));
    if (isGranted) await dispatch(updateSettings({ alertOn: true }));
  };
}

/** Detects a permission that was revoked or granted in the system settings. Never prompts. */
export function checkAlertPermission(): AsyncAppThunk {
  return async (dispatch, getState, { alertScheduler, logError }) => {
    if (!selectSettings(getState()).alertOn && !selectIsAlertPermissionDenied(getState())) return;
    try {
      dispatch(alertPermissionRead({ isGranted: await alertScheduler.hasPermission() }));
    } catch (error) {
      logError('alertScheduler.hasPermission failed', error);
    }
  };
}

export function scheduleMorningAlerts(): AsyncAppThunk {
  return (_dispatch, getState, { alertScheduler, clock }) => {
    const state = getState();
    if (!selectIsAlertActive(state)) return alertScheduler.replaceAlerts([]);
    return alertScheduler.replaceAlerts(
      planMorningAlerts({
        timeMs: clock.getTimeMs(),
        alertTime: selectSettings(state).alertTime,
        inkedCombos: selectInkedCombos(state),
        forecastDays: selectForecastDays(state),
        utcOffsetSeconds: selectSnapshot(state)?.utcOffsetSeconds ?? 0,
      }),
    );
  };
}

export function subscribeToAlertTaps(listener: () => void): AppThunk<Unsubscribe> {
  return (_dispatch, _getState, { alertScheduler }) =>
    alertScheduler.subscribeToAlertTaps(listener);
}

export function hasExactAlarmSettings(): AppThunk<boolean> {
  return (_dispatch, _getState, { alertScheduler }) =>
    alertScheduler.openExactAlarmSettings !== undefined;
}

export function openExactAlarmSettings(): AsyncAppThunk {
  return async (_dispatch, _getState, { alertScheduler }) =>
    alertScheduler.openExactAlarmSettings?.();
}
