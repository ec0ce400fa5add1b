import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { WeatherCache } from '../../utils/domain/weather';
import { storedDataLoaded } from '../events';

export type WeatherFailure = 'offline' | 'requestFailed' | 'locationUnavailable';

interface WeatherState {
  cache?: WeatherCache;
  status: 'idle' | 'loading';
  /** The only request whose result is accepted. */
  requestId?: string;
  /** Stays set during a retry, until a request succeeds. */
  failure?: WeatherFailure;
}

const initialState: WeatherState = { status: 'idle' };

export const weatherSlice = createSlice({
  name: 'weather',
  initialState,
  reducers: {
    weatherRequested(state, action: PayloadAction<string>) {
      state.status = 'loading';
      state.requestId = action.payload;
    },
    weatherFetched: (_state, action: PayloadAction<WeatherCache>) => ({
      ...initialState,
      cache: action.payload,
    }),
    weatherFailed: (state, action: PayloadAction<WeatherFailure>) => ({
      ...initialState,
      cache: state.cache,
      failure: action.payload,
    }),
    weatherRequestDiscarded: (state) => ({ ...initialState, cache: state.cache }),
  },
  extraReducers: (builder) => {
    builder.addCase(storedDataLoaded, (_state, action) => ({
      ...initialState,
      cache: action.payload.weatherCache,
    }));
  },
  selectors: {
    selectWeatherCache: (state) => state.cache,
    selectSnapshot: (state) => state.cache?.snapshot,
    selectIsWeatherLoading: (state) => state.status === 'loading',
    selectWeatherRequestId: (state) => state.requestId,
    selectWeatherFailure: (state) => state.failure,
  },
});

export const { weatherRequested, weatherFetched, weatherFailed, weatherRequestDiscarded } =
  weatherSlice.actions;
export const {
  selectWeatherCache,
  selectSnapshot,
  selectIsWeatherLoading,
  selectWeatherRequestId,
  selectWeatherFailure,
} = weatherSlice.selectors;
