import { useEffect, useState } from 'react';

import { subscribeToAlertTaps } from '../../actions/alerts/alertThunks';
import { selectComboCount } from '../../actions/combos/combosSlice';
import { useAppDispatch, useAppSelector } from '../common/storeHooks';

type Query = string | undefined;

/**
 * The query is `undefined` while the search is closed. The search closes whenever it could hide the
 * combo that the user expects: one that was just added, or the one that a tapped alert names.
 */
export function useSearchQuery(): [query: Query, setQuery: (query: Query) => void] {
  const dispatch = useAppDispatch();
  const comboCount = useAppSelector(selectComboCount);
  const [query, setQuery] = useState<Query>();
  const [previousComboCount, setPreviousComboCount] = useState(comboCount);

  if (comboCount !== previousComboCount) {
    setPreviousComboCount(comboCount);
    if (comboCount > previousComboCount) setQuery(undefined);
  }
  useEffect(() => dispatch(subscribeToAlertTaps(() => setQuery(undefined))), [dispatch]);

  return [query, setQuery];
}
