import { createDeviceServices } from '../../src/utils/adapters/createDeviceServices';
import { createTransferDirectory } from '../../src/utils/adapters/transferCache';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('createDeviceServices', () => {
  it('provides a Billing that cannot grant Pro', async () => {
    await expect(createDeviceServices().billing.buy()).resolves.toBe('failed');
  });

  it('deletes transfers that are older than 24 hours', () => {
    const directory = createTransferDirectory();
    jest.advanceTimersByTime(86_400_001);

    createDeviceServices();

    expect(directory.exists).toBe(false);
  });
});
