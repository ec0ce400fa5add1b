import type { Billing } from '../services';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new Error('Billing is unavailable: no store adapter is configured'));
}

/** For builds without a store adapter. It neither grants nor revokes Pro. */
export function createUnavailableBilling(): Billing {
  return { getPrice: rejectAsUnavailable, buy: async () => 'failed', restore: rejectAsUnavailable };
}
