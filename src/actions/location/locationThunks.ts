import type { Settings } from '../../utils/domain/settings';
import { type City, roundCoordinate } from '../../utils/domain/weather';
import type { LocationAccess } from '../../utils/services';
import { restorePurchases } from '../pro/proThunks';
import { selectIsOnboardingDone } from '../settings/settingsSlice';
import { updateSettings } from '../settings/settingsThunks';
import type { AsyncAppThunk } from '../storeTypes';
import { refreshWeather } from '../weather/weatherThunks';

/** Choosing a location completes onboarding. Resolves without waiting for the weather. */
function saveLocation(location: Partial<Settings>): AsyncAppThunk {
  return async (dispatch, getState) => {
    const wasOnboardingDone = selectIsOnboardingDone(getState());
    await dispatch(updateSettings({ ...location, onboardingDone: true }));
    void dispatch(refreshWeather('user'));
    // "Delete all data" clears isPro, but the purchase remains valid.
    if (!wasOnboardingDone) void dispatch(restorePurchases());
  };
}

/** Switches to the device's position if the resulting access is `granted`. */
export function chooseDeviceLocation(): AsyncAppThunk<LocationAccess> {
  return async (dispatch, _getState, { locationSource }) => {
    const access = await locationSource.requestAccess();
    if (access === 'granted') await dispatch(saveLocation({ locationMode: 'device' }));
    return access;
  };
}

export function chooseCity(city: City): AsyncAppThunk {
  return saveLocation({
    locationMode: 'manual',
    manualCity: city.name,
    manualCountry: city.country,
    manualLat: roundCoordinate(city.lat),
    manualLon: roundCoordinate(city.lon),
  });
}

export function searchCities(name: string): AsyncAppThunk<City[]> {
  return (_dispatch, _getState, { weatherSource }) => weatherSource.searchCity(name);
}
