import { type ReactNode, useState } from 'react';

import { buyPro, restorePurchases } from '../../actions/pro/proThunks';
import { Button } from '../../components/base/Button';
import { Banner } from '../../components/feedback/Banner';
import type { PurchaseOutcome } from '../../utils/services';
import { RESTORE_MESSAGES } from '../common/restoreMessages';
import { useAppDispatch } from '../common/storeHooks';
import { useExclusiveTask } from '../common/useExclusiveTask';
import { useProPrice } from './useProPrice';

const PURCHASE_MESSAGES: Record<PurchaseOutcome, string> = {
  success: 'Welcome to Inkvane Pro.',
  cancelled: 'Purchase cancelled. You haven’t been charged.',
  failed: 'The purchase didn’t go through. Try again, or tap Restore if you were charged.',
};

const STORE_UNAVAILABLE_MESSAGE = 'The store isn’t available, so Pro can’t be bought right now.';

export function PurchaseControls({
  onUnlocked,
}: {
  onUnlocked: (message: string) => void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const [price, reloadPrice] = useProPrice();
  const [isBuying, runPurchase] = useExclusiveTask();
  const [isRestoring, runRestore] = useExclusiveTask();
  const [outcomeMessage, setOutcomeMessage] = useState<string>();

  async function submitPurchase(): Promise<void> {
    setOutcomeMessage(undefined);
    const outcome = await dispatch(buyPro());
    if (outcome === 'success') onUnlocked(PURCHASE_MESSAGES.success);
    else setOutcomeMessage(PURCHASE_MESSAGES[outcome]);
  }

  async function submitRestore(): Promise<void> {
    setOutcomeMessage(undefined);
    const outcome = await dispatch(restorePurchases());
    if (outcome === 'entitled') onUnlocked(RESTORE_MESSAGES.entitled);
    else setOutcomeMessage(RESTORE_MESSAGES[outcome]);
  }

  const message =
    outcomeMessage ?? (price.status === 'unavailable' ? STORE_UNAVAILABLE_MESSAGE : undefined);
  return (
    <>
      {message !== undefined && <Banner icon="information-outline" message={message} />}
      {price.status === 'loaded' ? (
        <Button
          label={`Buy Pro for ${price.text}`}
          isBusy={isBuying}
          isDisabled={isRestoring}
          onPress={() => runPurchase(submitPurchase)}
        />
      ) : (
        <Button
          label={price.status === 'loading' ? 'Getting the price…' : 'Try again'}
          isBusy={price.status === 'loading'}
          onPress={reloadPrice}
        />
      )}
      <Button
        variant="text"
        label="Restore"
        isBusy={isRestoring}
        isDisabled={isBuying}
        onPress={() => runRestore(submitRestore)}
      />
    </>
  );
}
