import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { createDefaultSettings, type Settings } from '../../utils/domain/settings';
import { storedDataLoaded } from '../events';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: createDefaultSettings('C'),
  reducers: {
    settingsChanged(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(storedDataLoaded, (_state, action) => action.payload.settings);
  },
  selectors: {
    selectSettings: (state) => state,
    selectIsPro: (state) => state.isPro,
    selectUnit: (state) => state.unit,
    selectEnvironment: (state) => state.environment,
    selectRoomTempC: (state) => state.roomTempC,
    selectHasAirConditioning: (state) => state.hasAirConditioning,
    selectIsOnboardingDone: (state) => state.onboardingDone,
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const {
  selectSettings,
  selectIsPro,
  selectUnit,
  selectEnvironment,
  selectRoomTempC,
  selectHasAirConditioning,
  selectIsOnboardingDone,
} = settingsSlice.selectors;
