import { createUnavailableBilling } from '../../../src/utils/adapters/createUnavailableBilling';

describe('createUnavailableBilling', () => {
  it.each(['getPrice', 'restore'] as const)('rejects %s', async (method) => {
    await expect(createUnavailableBilling()[method]()).rejects.toThrow('Billing is unavailable');
  });

  it('fails a purchase', async () => {
    await expect(createUnavailableBilling().buy()).resolves.toBe('failed');
  });
});
