import { createAction } from '@reduxjs/toolkit';

import type { Combo } from '../utils/domain/combo';
import type { Settings } from '../utils/domain/settings';
import type { WeatherCache } from '../utils/domain/weather';

interface StoredData {
  combos: Combo[];
  settings: Settings;
  weatherCache?: WeatherCache;
  hasCorruptCombos: boolean;
  hasCorruptSettings: boolean;
}

/** Replaces the state of every slice that mirrors storage. */
export const storedDataLoaded = createAction<StoredData>('app/storedDataLoaded');

export const appResumed = createAction('app/resumed');
