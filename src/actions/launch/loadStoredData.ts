import { createDefaultSettings } from '../../utils/domain/settings';
import { COMBOS_KEY, SETTINGS_KEY, WEATHER_KEY } from '../../utils/storage/storageKeys';
import { readEntries, validateEntry } from '../../utils/storage/storedValues';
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
    const keys = [COMBOS_KEY, SETTINGS_KEY, WEATHER_KEY];
    const [combosEntry, settingsEntry, weatherEntry] = await readEntries(storage, keys);
    const combos = await validateEntry(storage, combosEntry, validateCombos);
    const settings = await validateEntry(storage, settingsEntry, validateSettings);
    const weatherCache = await validateEntry(storage, weatherEntry, validateWeatherCache);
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
