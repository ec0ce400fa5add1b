import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Combo } from '../../utils/domain/combo';
import { storedDataLoaded } from '../events';

/** In the order in which they were added. */
const initialState: Combo[] = [];

export const combosSlice = createSlice({
  name: 'combos',
  initialState,
  reducers: {
    combosStored: (_state, action: PayloadAction<Combo[]>) => action.payload,
  },
  extraReducers: (builder) => {
    builder.addCase(storedDataLoaded, (_state, action) => action.payload.combos);
  },
  selectors: {
    selectCombos: (combos) => combos,
    selectComboCount: (combos) => combos.length,
    selectComboById: (combos, comboId: string | undefined) =>
      combos.find((combo) => combo.id === comboId),
  },
});

export const { combosStored } = combosSlice.actions;
export const { selectCombos, selectComboCount, selectComboById } = combosSlice.selectors;
