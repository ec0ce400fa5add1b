import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { storedDataLoaded } from '../events';

export type LaunchFailure = 'unreadable' | 'newerVersion';

interface LaunchState {
  status: 'loading' | 'ready' | LaunchFailure;
  hasCorruptCombos: boolean;
  hasCorruptSettings: boolean;
}

const initialState: LaunchState = {
  status: 'loading',
  hasCorruptCombos: false,
  hasCorruptSettings: false,
};

export const launchSlice = createSlice({
  name: 'launch',
  initialState,
  reducers: {
    launchFailed(state, action: PayloadAction<LaunchFailure>) {
      state.status = action.payload;
    },
    recoveryAcknowledged(state) {
      state.hasCorruptCombos = false;
      state.hasCorruptSettings = false;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(storedDataLoaded, (state, { payload }) => {
      state.status = 'ready';
      state.hasCorruptCombos = payload.hasCorruptCombos;
      state.hasCorruptSettings = payload.hasCorruptSettings;
    });
  },
  selectors: { selectLaunchState: (state) => state },
});

export const { launchFailed, recoveryAcknowledged } = launchSlice.actions;
export const { selectLaunchState } = launchSlice.selectors;
