import type { Combo, ComboDraft } from '../../utils/domain/combo';
import { isCombo } from '../../utils/domain/comboRules';
import { assertPro } from '../../utils/domain/proRules';
import { COMBOS_KEY } from '../../utils/storage/storageKeys';
import { writeValue } from '../../utils/storage/storedValues';
import { readClock } from '../device/deviceThunks';
import { selectIsPro } from '../settings/settingsSlice';
import type { AsyncAppThunk, RootState } from '../storeTypes';
import { combosStored, selectComboById, selectCombos } from './combosSlice';

/** Prevents a write that the next launch would reject as corrupt. */
export function assertValidCombo(combo: Combo): void {
  const { id } = combo;
  if (!isCombo(combo)) throw new Error(`Combo ${id} has an invalid field`);
}

export function getExistingCombo(state: RootState, comboId: string): Combo {
  const combo = selectComboById(state, comboId);
  if (!combo) throw new Error(`Unknown comboId ${comboId}`);
  return combo;
}

/** Writes `combos`, then updates the store. Call it inside a storage task. */
export function commitCombos(combos: Combo[]): AsyncAppThunk {
  return async (dispatch, _getState, { storage }) => {
    await writeValue(storage, COMBOS_KEY, combos);
    dispatch(combosStored(combos));
  };
}

/** Applies `changes` to one combo and commits the result. Call it inside a storage task. */
export function commitComboChanges(comboId: string, changes: Partial<ComboDraft>): AsyncAppThunk {
  return async (dispatch, getState) => {
    const original = getExistingCombo(getState(), comboId);
    if (changes.paperBrandId && changes.paperBrandId !== original.paperBrandId) {
      assertPro(selectIsPro(getState()), 'brandPapers');
    }
    const updated = { ...original, ...changes, updatedAt: dispatch(readClock()).timestamp };
    assertValidCombo(updated);
    const combos = selectCombos(getState()).map((combo) => (combo === original ? updated : combo));
    await dispatch(commitCombos(combos));
  };
}
