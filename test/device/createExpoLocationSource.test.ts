import { createExpoLocationSource } from '../../src/utils/adapters/createExpoLocationSource';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const Location = jest.requireMock('expo-location');
const source = createExpoLocationSource();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 53.8, longitude: -1.55 },
  });
  Location.getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: 51.5, longitude: 0 },
  });
});

afterEach(() => jest.useRealTimers());

describe.each([
  ['getAccess', 'getForegroundPermissionsAsync'],
  ['requestAccess', 'requestForegroundPermissionsAsync'],
] as const)('%s', (method, libraryMethod) => {
  it.each([
    { granted: true, canAskAgain: true, isEnabled: true, expected: 'granted' },
    { granted: false, canAskAgain: true, isEnabled: true, expected: 'denied' },
    { granted: false, canAskAgain: false, isEnabled: true, expected: 'blocked' },
    { granted: true, canAskAgain: true, isEnabled: false, expected: 'servicesOff' },
    { granted: false, canAskAgain: false, isEnabled: false, expected: 'servicesOff' },
  ])(
    'returns $expected for granted $granted, canAskAgain $canAskAgain, services $isEnabled',
    async ({ granted, canAskAgain, isEnabled, expected }) => {
      Location[libraryMethod].mockResolvedValue({ granted, canAskAgain });
      Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);

      await expect(source[method]()).resolves.toBe(expected);
    },
  );
});

describe('getPosition', () => {
  it('returns the current position', async () => {
    await expect(source.getPosition()).resolves.toEqual({ lat: 53.8, lon: -1.55 });
  });

  it('asks for low accuracy without a system dialog', async () => {
    await source.getPosition();

    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
      accuracy: Location.Accuracy.Low,
      mayShowUserSettingsDialog: false,
    });
  });

  it('returns the last known position after an error', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('Unavailable'));

    await expect(source.getPosition()).resolves.toEqual({ lat: 51.5, lon: 0 });
  });

  it('returns the last known position after a timeout of 5 seconds', async () => {
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const position = source.getPosition();
    await jest.advanceTimersByTimeAsync(5_000);

    await expect(position).resolves.toEqual({ lat: 51.5, lon: 0 });
  });

  it('returns undefined without a current or a last known position', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('Unavailable'));
    Location.getLastKnownPositionAsync.mockResolvedValue(null);

    await expect(source.getPosition()).resolves.toBeUndefined();
  });
});
