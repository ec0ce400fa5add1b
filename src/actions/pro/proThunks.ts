import type { Entitlement, PurchaseOutcome } from '../../utils/services';
import { selectIsPro, settingsChanged } from '../settings/settingsSlice';
import { updateSettings } from '../settings/settingsThunks';
import type { AsyncAppThunk } from '../storeTypes';

export type RestoreOutcome = Entitlement | 'failed';

/** Applies `isPro` even if the write fails, because the next launch reads the entitlement again. */
function applyEntitlement(isPro: boolean): AsyncAppThunk {
  return async (dispatch, _getState, { logError }) => {
    dispatch(settingsChanged({ isPro }));
    await dispatch(updateSettings({})).catch((error: unknown) =>
      logError(`Writing isPro ${isPro} failed`, error),
    );
  };
}

/** Rejects when the store is unavailable. */
export function loadProPrice(): AsyncAppThunk<string> {
  return (_dispatch, _getState, { billing }) => billing.getPrice();
}

export function buyPro(): AsyncAppThunk<PurchaseOutcome> {
  return async (dispatch, _getState, { billing, logError }) => {
    try {
      const outcome = await billing.buy();
      if (outcome === 'success') await dispatch(applyEntitlement(true));
      return outcome;
    } catch (error) {
      logError('billing.buy failed', error);
      return 'failed';
    }
  };
}

/** Only a definite `notEntitled` clears `isPro`. */
export function restorePurchases(): AsyncAppThunk<RestoreOutcome> {
  return async (dispatch, getState, { billing }) => {
    // Read first, so that a slow `notEntitled` cannot revoke a purchase made in the meantime.
    const wasPro = selectIsPro(getState());
    const outcome = await billing.restore().catch((): RestoreOutcome => 'failed');
    const isPro = outcome === 'entitled';
    if (outcome !== 'failed' && isPro !== wasPro) await dispatch(applyEntitlement(isPro));
    return outcome;
  };
}
