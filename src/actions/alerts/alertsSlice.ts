import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { storedDataLoaded } from '../events';

const initialState = { isPermissionDenied: false };

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertPermissionRead(state, action: PayloadAction<{ isGranted: boolean }>) {
      state.isPermissionDenied = !action.payload.isGranted;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(storedDataLoaded, () => initialState);
  },
  selectors: { selectIsAlertPermissionDenied: (state) => state.isPermissionDenied },
});

export const { alertPermissionRead } = alertsSlice.actions;
export const { selectIsAlertPermissionDenied } = alertsSlice.selectors;
