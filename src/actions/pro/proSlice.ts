import { createSlice } from '@reduxjs/toolkit';

export const proSlice = createSlice({
  name: 'pro',
  initialState: { purchaseCount: 0 },
  reducers: {
    purchaseSucceeded(state) {
      state.purchaseCount += 1;
    },
  },
  selectors: { selectPurchaseCount: (state) => state.purchaseCount },
});

export const { purchaseSucceeded } = proSlice.actions;
export const { selectPurchaseCount } = proSlice.selectors;
