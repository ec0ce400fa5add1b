import { selectCombos } from '../combos/combosSlice';
import { selectToday } from '../device/deviceSlice';
import { appResumed } from '../events';
import { selectLaunchState } from '../launch/launchSlice';
import { selectSettings } from '../settings/settingsSlice';
import type { RootState, StartAppListening } from '../storeTypes';
import { selectWeatherCache } from '../weather/weatherSlice';
import { selectIsAlertActive } from './alertSelectors';
import { scheduleMorningAlerts } from './alertThunks';

const ALERT_INPUT_SELECTORS: ((state: RootState) => unknown)[] = [
  selectCombos,
  selectIsAlertActive,
  selectSettings,
  selectToday,
  selectWeatherCache,
];

export function startAlertListener(startListening: StartAppListening): void {
  startListening({
    predicate: (action, state, previousState) => {
      // Until stored data has loaded, the default settings would cancel valid alerts.
      if (selectLaunchState(state).status !== 'ready') return false;
      // An alert is an absolute instant, and the time zone can change in the background.
      if (appResumed.match(action)) return true;
      return ALERT_INPUT_SELECTORS.some(
        (selectInput) => selectInput(state) !== selectInput(previousState),
      );
    },
    effect: (_action, { dispatch }) => dispatch(scheduleMorningAlerts()),
  });
}
