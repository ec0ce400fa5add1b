import { nanoid } from '@reduxjs/toolkit';

import { roundCoordinate, type WeatherSnapshot } from '../../utils/domain/weather';
import { WEATHER_KEY } from '../../utils/storage/storageKeys';
import { writeValue } from '../../utils/storage/storedValues';
import { readClock } from '../device/deviceThunks';
import { selectIsOnboardingDone, selectSettings } from '../settings/settingsSlice';
import type { AsyncAppThunk } from '../storeTypes';
import {
  selectIsWeatherLoading,
  selectSnapshot,
  selectWeatherCache,
  selectWeatherRequestId,
  weatherFailed,
  type WeatherFailure,
  weatherFetched,
  weatherRequested,
} from './weatherSlice';

type RefreshTrigger = 'automatic' | 'user';
type WeatherLocation = Pick<WeatherSnapshot, 'lat' | 'lon' | 'cityName'>;

function resolveLocation(trigger: RefreshTrigger): AsyncAppThunk<WeatherLocation | undefined> {
  return async (_dispatch, getState, { locationSource }) => {
    const { locationMode, manualCity, manualLat, manualLon } = selectSettings(getState());
    if (locationMode === 'manual') {
      if (!manualCity || manualLat === undefined || manualLon === undefined) return undefined;
      return { lat: manualLat, lon: manualLon, cityName: manualCity };
    }

    // A one-time permission expires, so a refresh that the user started asks again.
    const access = await (trigger === 'user'
      ? locationSource.requestAccess()
      : locationSource.getAccess());
    if (access !== 'granted') return undefined;

    const snapshot = selectSnapshot(getState());
    const cachedPosition = snapshot?.cityName === undefined ? snapshot : undefined;
    const position = (await locationSource.getPosition()) ?? cachedPosition;
    return position && { lat: roundCoordinate(position.lat), lon: roundCoordinate(position.lon) };
  };
}

/** Fresh weather is shown even if this write fails, because the next launch fetches it again. */
function storeWeatherCache(): AsyncAppThunk {
  return (_dispatch, getState, { enqueueStorageTask, logError, storage }) =>
    enqueueStorageTask(async () => {
      const cache = selectWeatherCache(getState());
      if (cache) await writeValue(storage, WEATHER_KEY, cache);
    }).catch((error: unknown) => logError('Writing the weather cache failed', error));
}

/** Never rejects: a failure keeps the cache and is recorded in the store. */
export function refreshWeather(trigger: RefreshTrigger): AsyncAppThunk {
  return async (dispatch, getState, { logError, networkMonitor, weatherSource }) => {
    if (!selectIsOnboardingDone(getState())) return;
    if (trigger === 'automatic' && selectIsWeatherLoading(getState())) return;
    const requestId = nanoid();
    dispatch(weatherRequested(requestId));

    function isSuperseded(): boolean {
      return selectWeatherRequestId(getState()) !== requestId;
    }

    function reportFailure(failure: WeatherFailure): void {
      if (!isSuperseded()) dispatch(weatherFailed(failure));
    }

    // The network check can be wrong, so it never blocks a refresh that the user started.
    if (trigger === 'automatic' && (await networkMonitor.isOffline())) {
      return reportFailure('offline');
    }

    try {
      const location = await dispatch(resolveLocation(trigger));
      if (!location) return reportFailure('locationUnavailable');
      if (isSuperseded()) return;

      const [current, forecast] = await Promise.all([
        weatherSource.current(location.lat, location.lon),
        weatherSource.daily(location.lat, location.lon),
      ]);
      if (isSuperseded()) return;

      const snapshot = { ...current, ...location, fetchedAt: dispatch(readClock()).timestamp };
      dispatch(weatherFetched({ snapshot, forecast }));
      await dispatch(storeWeatherCache());
    } catch (error) {
      logError('Refreshing the weather failed', error);
      reportFailure((await networkMonitor.isOffline()) ? 'offline' : 'requestFailed');
    }
  };
}
