import { useMemo } from 'react';

import {
  selectPutAwayCombos,
  selectTodayCombos,
  type TodayCombo,
} from '../../actions/combos/comboSelectors';
import { isComboMatch } from '../../utils/search/isComboMatch';
import { splitSearchWords } from '../../utils/search/textMatching';
import { useAppSelector } from '../common/storeHooks';

/** Returns the combos that match `query`: the inked ones, then those that are put away. */
export function useTodayItems(query = ''): TodayCombo[] {
  const inkedItems = useAppSelector(selectTodayCombos);
  const putAwayCombos = useAppSelector(selectPutAwayCombos);
  return useMemo(() => {
    const items = [...inkedItems, ...putAwayCombos.map((combo) => ({ combo }))];
    const words = splitSearchWords(query);
    return words.length === 0 ? items : items.filter(({ combo }) => isComboMatch(combo, words));
  }, [inkedItems, putAwayCombos, query]);
}
