import { useMemo } from 'react';

import { putAwayCombo, refillCombo, updateCombo } from '../../actions/combos/comboThunks';
import { selectToday } from '../../actions/device/deviceSlice';
import type { AsyncAppThunk } from '../../actions/storeTypes';
import { logUse, removeTodaysUse, restoreUsage } from '../../actions/usage/usageThunks';
import { useShowToast } from '../../components/feedback/ToastProvider';
import { type Combo, getComboTitle, isInked } from '../../utils/domain/combo';
import { useAppSelector } from './storeHooks';
import { useRunAction } from './useRunAction';

type CareActions = Record<
  'toggleUse' | 'refillPen' | 'putAwayPen',
  (combo: Combo) => Promise<void>
>;

/** Returns the one-tap care actions, with stable references. Each offers Undo. */
export function useCareActions(): CareActions {
  const runAction = useRunAction();
  const showToast = useShowToast();
  const today = useAppSelector(selectToday);

  return useMemo(() => {
    function showUndoToast(message: string, undoThunk: AsyncAppThunk<unknown>): void {
      showToast(message, { label: 'Undo', onPress: () => runAction(undoThunk) });
    }

    async function changeFill(combo: Combo, thunk: AsyncAppThunk, status: string): Promise<void> {
      if (!(await runAction(thunk))) return;
      const { id, inkedOn, putAwayOn } = combo;
      showUndoToast(
        `${getComboTitle(combo)} is ${status}`,
        updateCombo(id, { inkedOn, putAwayOn }),
      );
    }

    return {
      async toggleUse(combo) {
        const wasUsedToday = combo.lastUsedOn === today;
        const result = await runAction(wasUsedToday ? removeTodaysUse(combo.id) : logUse(combo.id));
        if (!result) return;
        const title = getComboTitle(combo);
        const hadNote = result.value.some((entry) => entry.date === today && entry.note);
        showUndoToast(
          wasUsedToday
            ? `Removed today’s ${hadNote ? 'note and use' : 'use'} of ${title}`
            : `Wrote with ${title} today`,
          restoreUsage(combo.id, result.value),
        );
      },
      async refillPen(combo) {
        // A repeated tap must not replace the Undo that holds the previous date.
        if (isInked(combo) && combo.inkedOn === today) return;
        await changeFill(combo, refillCombo(combo.id), 'freshly inked');
      },
      putAwayPen: (combo) => changeFill(combo, putAwayCombo(combo.id), 'put away'),
    };
  }, [runAction, showToast, today]);
}
