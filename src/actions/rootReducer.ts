import { combineSlices } from '@reduxjs/toolkit';

import { alertsSlice } from './alerts/alertsSlice';
import { combosSlice } from './combos/combosSlice';
import { deviceSlice } from './device/deviceSlice';
import { launchSlice } from './launch/launchSlice';
import { proSlice } from './pro/proSlice';
import { settingsSlice } from './settings/settingsSlice';
import { importPreviewSlice } from './transfer/importPreviewSlice';
import { usageSlice } from './usage/usageSlice';
import { weatherSlice } from './weather/weatherSlice';

export const rootReducer = combineSlices(
  alertsSlice,
  combosSlice,
  deviceSlice,
  importPreviewSlice,
  launchSlice,
  proSlice,
  settingsSlice,
  usageSlice,
  weatherSlice,
);
