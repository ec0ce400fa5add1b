import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { UsageEntry } from '../../utils/domain/usage';
import { storedDataLoaded } from '../events';

interface LoadedUsage {
  comboId: string;
  entries: UsageEntry[];
  /** False when some or all stored entries could not be read. */
  isComplete: boolean;
}

/** Holds only the combos whose usage has been shown or changed since launch. */
const initialState: Record<string, LoadedUsage> = {};

export const usageSlice = createSlice({
  name: 'usage',
  initialState,
  reducers: {
    usageLoaded(state, action: PayloadAction<LoadedUsage>) {
      state[action.payload.comboId] = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(storedDataLoaded, () => initialState);
  },
  selectors: { selectUsage: (state, comboId: string) => state[comboId] },
});

export const { usageLoaded } = usageSlice.actions;
export const { selectUsage } = usageSlice.selectors;
