import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getDeviceDate, type LocalDate } from '../../utils/domain/localDate';
import type { DeviceLocale } from '../../utils/services';

interface DeviceState {
  /** Updated once a minute, and before each change that records a date. */
  timeMs: number;
  today: LocalDate;
  locale: DeviceLocale;
}

/** `launchApp` replaces these values before any screen renders. */
const initialState: DeviceState = {
  timeMs: 0,
  today: '1970-01-01',
  locale: { temperatureUnit: 'C', isMonthFirst: false, has24HourClock: true },
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    clockRead(state, action: PayloadAction<number>) {
      state.timeMs = action.payload;
      state.today = getDeviceDate(action.payload);
    },
    localeRead(state, action: PayloadAction<DeviceLocale>) {
      Object.assign(state.locale, action.payload);
    },
  },
  selectors: {
    selectTimeMs: (state) => state.timeMs,
    selectToday: (state) => state.today,
    selectLocale: (state) => state.locale,
  },
});

export const { clockRead, localeRead } = deviceSlice.actions;
export const { selectTimeMs, selectToday, selectLocale } = deviceSlice.selectors;
