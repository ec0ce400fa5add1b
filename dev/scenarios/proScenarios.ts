import { waitIndefinitely } from '../fakes/delays';
import { FREE_SAMPLES } from '../samples/sampleCombos';
import { createScenario, PRO_SEED, type Scenario } from './createScenario';

const AT_FREE_LIMIT = { samples: FREE_SAMPLES };

export const PRO_SCENARIOS: Record<string, Scenario> = {
  'pro-lapsed': createScenario(PRO_SEED, ({ billing }) => billing.setEntitlement(false)),
  'purchase-cancelled': createScenario(AT_FREE_LIMIT, ({ billing }) => {
    billing.purchaseOutcome = 'cancelled';
  }),
  'purchase-failed': createScenario(AT_FREE_LIMIT, ({ billing }) => {
    billing.purchaseOutcome = 'failed';
  }),
  'purchase-pending': createScenario(AT_FREE_LIMIT, ({ billing }) => {
    billing.waitForPurchase = waitIndefinitely;
  }),
  'price-pending': createScenario(AT_FREE_LIMIT, ({ billing }) => {
    billing.waitForPrice = waitIndefinitely;
  }),
  'store-unavailable': createScenario(AT_FREE_LIMIT, ({ billing }) => {
    billing.isAvailable = false;
  }),
  'notifications-denied': createScenario({ settings: { isPro: true } }, ({ alertScheduler }) => {
    alertScheduler.isPermissionGranted = false;
  }),
};
