import type { Billing, KeyValueStorage, PurchaseOutcome } from '../src/utils/services';

export interface FakeBilling extends Billing {
  purchaseOutcome: PurchaseOutcome;
  isAvailable: boolean;
  /** Awaited by `getPrice` and `buy`, to make the store slow. */
  waitForPrice: () => Promise<void>;
  waitForPurchase: () => Promise<void>;
  setEntitlement(isEntitled: boolean): Promise<void>;
}

/** Outside the app's key prefix, so that a purchase survives "Delete all data" as a real one does. */
const ENTITLEMENT_KEY = 'fakeBilling:isEntitled';

export function createFakeBilling(storage: KeyValueStorage): FakeBilling {
  function assertAvailable(): void {
    if (!billing.isAvailable) throw new Error('FakeBilling.isAvailable is false');
  }

  const billing: FakeBilling = {
    purchaseOutcome: 'success',
    isAvailable: true,
    waitForPrice: () => Promise.resolve(),
    waitForPurchase: () => Promise.resolve(),
    setEntitlement: (isEntitled) => storage.setItem(ENTITLEMENT_KEY, String(isEntitled)),
    async getPrice() {
      await billing.waitForPrice();
      assertAvailable();
      return '£4.99';
    },
    async buy() {
      await billing.waitForPurchase();
      if (billing.purchaseOutcome === 'success') await billing.setEntitlement(true);
      return billing.purchaseOutcome;
    },
    async restore() {
      assertAvailable();
      const [entry] = await storage.multiGet([ENTITLEMENT_KEY]);
      return entry?.[1] === 'true' ? 'entitled' : 'notEntitled';
    },
  };
  return billing;
}
