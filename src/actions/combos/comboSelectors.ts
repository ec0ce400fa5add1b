import { createSelector } from '@reduxjs/toolkit';

import { listAttentionItems } from '../../utils/domain/attention';
import { type Combo, isInked } from '../../utils/domain/combo';
import { PAPER_BRANDS } from '../../utils/domain/paperBrands';
import { countAvailableSlots } from '../../utils/domain/proRules';
import type { FlowScore } from '../../utils/domain/score';
import { rankCombos, scoreCombos } from '../../utils/scoring/rankCombos';
import { selectToday } from '../device/deviceSlice';
import { selectIsPro } from '../settings/settingsSlice';
import type { RootState } from '../storeTypes';
import { selectConditions } from '../weather/weatherSelectors';
import { selectComboCount, selectCombos } from './combosSlice';

export interface TodayCombo {
  combo: Combo;
  /** Absent until there is weather. */
  score?: FlowScore;
}

export const selectInkedCombos = createSelector([selectCombos], (combos) => combos.filter(isInked));

export const selectPutAwayCombos = createSelector([selectCombos], (combos) =>
  combos.filter((combo) => !isInked(combo)),
);

export const selectScoredCombos = createSelector(
  [selectInkedCombos, selectConditions],
  (combos, conditions) => conditions && scoreCombos(combos, conditions),
);

/** `undefined` without Pro or without weather. */
const selectRankedCombos = createSelector(
  [selectScoredCombos, selectIsPro],
  (scoredCombos, isPro) => (scoredCombos && isPro ? rankCombos(scoredCombos) : undefined),
);

/** The inked combos in the order in which Today lists them. */
export const selectTodayCombos = createSelector(
  [selectRankedCombos, selectScoredCombos, selectInkedCombos],
  (rankedCombos, scoredCombos, combos): TodayCombo[] =>
    rankedCombos ?? scoredCombos ?? combos.map((combo) => ({ combo })),
);

export function selectRecommendedComboId(state: RootState): string | undefined {
  return selectRankedCombos(state)?.[0]?.combo.id;
}

export const selectAttentionItems = createSelector(
  [selectTodayCombos, selectToday],
  listAttentionItems,
);

export const selectOwnedPaperBrands = createSelector([selectCombos], (combos) => {
  const brandIds = new Set(combos.map((combo) => combo.paperBrandId));
  return PAPER_BRANDS.filter((brand) => brandIds.has(brand.id));
});

export function selectAvailableSlotCount(state: RootState): number {
  return countAvailableSlots(selectComboCount(state), selectIsPro(state));
}
