import { getNetworkStateAsync } from 'expo-network';

import { createExpoNetworkMonitor } from '../../src/utils/adapters/createExpoNetworkMonitor';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

describe('isOffline', () => {
  it.each([
    { isConnected: false, expected: true },
    { isConnected: true, expected: false },
    { isConnected: undefined, expected: false },
  ])('is $expected when isConnected is $isConnected', async ({ isConnected, expected }) => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected });

    await expect(createExpoNetworkMonitor().isOffline()).resolves.toBe(expected);
  });

  it('is false when the network state cannot be read', async () => {
    jest.mocked(getNetworkStateAsync).mockRejectedValue(new Error('Unavailable'));

    await expect(createExpoNetworkMonitor().isOffline()).resolves.toBe(false);
  });
});
