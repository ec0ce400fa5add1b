import { createSelector } from '@reduxjs/toolkit';
import moment from 'moment';

import type { ComboSetup } from '../../utils/domain/combo';
import { buildForecastDay, type ConditionsAdjuster } from '../../utils/domain/forecast';
import { getDateAtOffset, getDeviceDate, type LocalDate } from '../../utils/domain/localDate';
import type { Conditions } from '../../utils/domain/weather';
import { estimateIndoorConditions } from '../../utils/scoring/estimateIndoorConditions';
import { scoreForecastWeek } from '../../utils/scoring/scoreForecastWeek';
import { selectTimeMs, selectToday } from '../device/deviceSlice';
import {
  selectEnvironment,
  selectHasAirConditioning,
  selectIsPro,
  selectRoomTempC,
} from '../settings/settingsSlice';
import type { RootState } from '../storeTypes';
import { selectSnapshot, selectWeatherCache, selectWeatherFailure } from './weatherSlice';

const WEATHER_MAX_AGE_MINUTES = 30;

/** Applies `environment` to the conditions of scores, tips, forecast, alerts, notes and records. */
const selectConditionsAdjuster = createSelector(
  [selectEnvironment, selectRoomTempC, selectHasAirConditioning],
  (environment, roomTempC, hasAirConditioning): ConditionsAdjuster =>
    (outdoor) =>
      environment === 'indoors'
        ? estimateIndoorConditions(outdoor, { roomTempC, hasAirConditioning })
        : outdoor,
);

/** Memoized on the three readings, so a fetch that returns the same values recomputes nothing. */
export const selectConditions = createSelector(
  [
    (state: RootState) => selectSnapshot(state)?.tempC,
    (state: RootState) => selectSnapshot(state)?.rhPct,
    (state: RootState) => selectSnapshot(state)?.dewPointC,
    selectConditionsAdjuster,
  ],
  (tempC, rhPct, dewPointC, adjustConditions): Conditions | undefined => {
    if (tempC === undefined || rhPct === undefined || dewPointC === undefined) return undefined;
    return adjustConditions({ tempC, rhPct, dewPointC });
  },
);

export const selectForecastDays = createSelector(
  [selectWeatherCache, selectConditionsAdjuster],
  (cache, adjustConditions) =>
    (cache?.forecast ?? []).map((day) => buildForecastDay(day, adjustConditions)),
);

/** Records and notes are stored only with weather from their own device-local date. */
export function selectIsWeatherFromToday(state: RootState): boolean {
  const snapshot = selectSnapshot(state);
  return (
    snapshot !== undefined && getDeviceDate(Date.parse(snapshot.fetchedAt)) === selectToday(state)
  );
}

/** Returns today's date at the weather's location, which can differ from the device's. */
export function selectLocationDate(state: RootState): LocalDate {
  const snapshot = selectSnapshot(state);
  return snapshot
    ? getDateAtOffset(selectTimeMs(state), snapshot.utcOffsetSeconds)
    : selectToday(state);
}

/** Empty without Pro. */
export const selectForecastWeek = createSelector(
  [
    selectForecastDays,
    selectLocationDate,
    selectIsPro,
    (_state: RootState, setup: ComboSetup) => setup,
  ],
  (days, firstDate, isPro, setup) => (isPro ? scoreForecastWeek(setup, days, firstDate) : []),
);

export function selectShouldRefreshOnResume(state: RootState): boolean {
  const snapshot = selectSnapshot(state);
  if (!snapshot || selectWeatherFailure(state)) return true;
  // The age is negative after the device's clock has been set back.
  const ageMinutes = moment(selectTimeMs(state)).diff(snapshot.fetchedAt, 'minutes', true);
  return Math.abs(ageMinutes) > WEATHER_MAX_AGE_MINUTES;
}
