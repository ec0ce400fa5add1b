import { isAnyOf } from '@reduxjs/toolkit';

import { combosStored } from '../combos/combosSlice';
import { settingsChanged } from '../settings/settingsSlice';
import type { StartAppListening } from '../storeTypes';
import { selectConditions } from '../weather/weatherSelectors';
import { weatherFetched } from '../weather/weatherSlice';
import { recordTodaysScores } from './historyThunks';

const isFetchOrSave = isAnyOf(weatherFetched, combosStored);

export function startHistoryListener(startListening: StartAppListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      isFetchOrSave(action) ||
      (settingsChanged.match(action) &&
        selectConditions(state) !== selectConditions(previousState)),
    effect: (_action, { dispatch }) => dispatch(recordTodaysScores()),
  });
}
