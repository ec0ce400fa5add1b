import { createDefaultSettings } from '../../utils/domain/settings';
import { COMBOS_KEY, SETTINGS_KEY, WEATHER_KEY } from '../../utils/storage/storageKeys';
import { readValue } from '../../utils/storage/storedValues';
import {
  validateCombos,
  validateSettings,
  validateWeatherCache,
} from '../../utils/storage/validators';
import { selectLocale } from '../device/deviceSlice';
import { storedDataLoaded } from '../events';
import type { AsyncAppThunk } from '../storeTypes';

/** Loads combos, settings and cached weather into the store. Call it inside a storage task. */
export function loadStoredData(): AsyncAppThunk {
  return async (dispatch, getState, { storage }) => {
    const [combos, settings, weatherCache] = await Promise.all([
      readValue(storage, COMBOS_KEY, validateCombos),
      readValue(storage, SETTINGS_KEY, validateSettings),
      readValue(storage, WEATHER_KEY, validateWeatherCache),
    ]);
    const defaultSettings = createDefaultSettings(selectLocale(getState()).temperatureUnit);
    dispatch(
      storedDataLoaded({
        combos: combos?.value ?? [],
        settings: { ...defaultSettings, ...settings?.value },
        weatherCache: weatherCache?.value,
        hasCorruptCombos: combos?.isCorrupt ?? false,
        hasCorruptSettings: settings?.isCorrupt ?? false,
      }),
    );
  };
}
