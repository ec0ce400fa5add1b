import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createListenerSet } from '../../dev/fakes/createListenerSet';
import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { type Seed, seedServices } from '../../dev/seedServices';

/** A Tuesday, in the device's time zone. */
export const TEST_START_TIME = '2027-06-15T07:28:00';

function createFakeClock() {
  const minuteListeners = createListenerSet();
  let timeMs = Date.parse(TEST_START_TIME);
  return {
    getTimeMs: () => timeMs,
    subscribeToMinutes: minuteListeners.addListener,
    /** A `time` without an offset is in the device's time zone. */
    setTime(time: string | number) {
      timeMs = new Date(time).getTime();
      minuteListeners.notifyListeners();
    },
  };
}

function createFakeDevice() {
  const foregroundListeners = createListenerSet();
  return {
    getLocale: () => ({ temperatureUnit: 'C', isMonthFirst: false, has24HourClock: true }),
    subscribeToForeground: foregroundListeners.addListener,
    enterForeground: foregroundListeners.notifyListeners,
    openUrl: jest.fn(async () => {}),
    openAppSettings: jest.fn(async () => {}),
    playConfirmationHaptic: jest.fn(),
    hideSplashScreen: jest.fn(),
  };
}

/** Returns the fake services of a fresh install. */
export function createTestServices() {
  const baseServices = {
    storage: createMemoryStorage(),
    clock: createFakeClock(),
    device: createFakeDevice(),
    logError: jest.fn(),
  };
  const services = createFakeServices({ ...baseServices, billingStorage: createMemoryStorage() });
  return services as typeof baseServices & typeof services;
}

export type TestServices = ReturnType<typeof createTestServices>;

/** Returns the fake services of an onboarded user in Leeds, by default at 28 °C and 30%. */
export async function createSeededServices(seed?: Seed) {
  const services = createTestServices();
  await seedServices(services, seed);
  return services;
}
