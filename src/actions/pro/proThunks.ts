import type { Entitlement, PurchaseOutcome } from '../../utils/services';
import { selectIsOnboardingDone, selectIsPro, settingsChanged } from '../settings/settingsSlice';
import { updateSettings } from '../settings/settingsThunks';
import type { AsyncAppThunk } from '../storeTypes';
import { purchaseSucceeded, selectPurchaseCount } from './proSlice';

export type RestoreOutcome = Entitlement | 'failed';

/** Applies `isPro` even if the write fails, because the next launch reads the entitlement again. */
function applyEntitlement(isPro: boolean): AsyncAppThunk {
  return async (dispatch, getState, { logError }) => {
    dispatch(settingsChanged({ isPro }));
    // Storage stays empty after "Delete all data". Completing onboarding writes the settings.
    if (!selectIsOnboardingDone(getState())) return;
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
      if (outcome === 'success') {
        dispatch(purchaseSucceeded());
        await dispatch(applyEntitlement(true));
      }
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
    const purchaseCount = selectPurchaseCount(getState());
    const outcome = await billing.restore().catch((): RestoreOutcome => 'failed');
    if (outcome === 'failed') return outcome;
    // A purchase that succeeded during the request is more recent than `outcome`.
    if (selectPurchaseCount(getState()) > purchaseCount) return 'entitled';

    const isPro = outcome === 'entitled';
    if (isPro !== selectIsPro(getState())) await dispatch(applyEntitlement(isPro));
    return outcome;
  };
}
