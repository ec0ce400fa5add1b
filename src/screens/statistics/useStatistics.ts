import { useCallback, useEffect, useState } from 'react';

import { selectCombos } from '../../actions/combos/combosSlice';
import { selectToday } from '../../actions/device/deviceSlice';
import { loadStatistics } from '../../actions/history/historyThunks';
import { selectSnapshot } from '../../actions/weather/weatherSlice';
import type { Statistics } from '../../utils/domain/computeStatistics';
import { useAppDispatch, useAppSelector } from '../common/storeHooks';

type StatisticsState =
  | { status: 'loading' }
  | { status: 'failed' }
  | { status: 'loaded'; statistics: Statistics; isCorrupt: boolean };

/** Reads the stored records, and reads them again after each event that can change them. */
export function useStatistics(): [state: StatisticsState, reloadStatistics: () => void] {
  const dispatch = useAppDispatch();
  const combos = useAppSelector(selectCombos);
  const snapshot = useAppSelector(selectSnapshot);
  const today = useAppSelector(selectToday);
  const [state, setState] = useState<StatisticsState>({ status: 'loading' });

  // Storage tasks finish in order, so an older result cannot replace a newer one.
  const reloadStatistics = useCallback(() => {
    dispatch(loadStatistics()).then(
      ({ value, isCorrupt }) => setState({ status: 'loaded', statistics: value, isCorrupt }),
      () => setState({ status: 'failed' }),
    );
  }, [dispatch]);

  useEffect(reloadStatistics, [reloadStatistics, combos, snapshot, today]);

  return [state, reloadStatistics];
}
