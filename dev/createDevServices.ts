import AsyncStorage from '@react-native-async-storage/async-storage';

import { createExpoDevice } from '../src/utils/adapters/createExpoDevice';
import { createSystemClock } from '../src/utils/adapters/createSystemClock';
import type { Services } from '../src/utils/services';
import { createFakeServices } from './fakes/createFakeServices';
import { createMemoryStorage } from './fakes/createMemoryStorage';
import { waitMs } from './fakes/delays';
import { SCENARIOS } from './scenarios';

/** A scenario runs on its own in-memory storage. Without one, data persists across reloads. */
export async function createDevServices(scenarioName?: string): Promise<Services> {
  const storage = scenarioName === undefined ? AsyncStorage : createMemoryStorage();
  const services = createFakeServices({
    storage,
    billingStorage: storage,
    clock: createSystemClock(),
    device: createExpoDevice(),
    // console.warn would draw a LogBox notification over the app.
    logError: console.info,
  });
  services.weatherSource.waitForResponse = () => waitMs(400);
  services.billing.waitForPurchase = () => waitMs(1200);

  if (scenarioName !== undefined) {
    const applyScenario = SCENARIOS[scenarioName];
    if (!applyScenario) {
      throw new Error(
        `Unknown scenario "${scenarioName}". Valid names: ${Object.keys(SCENARIOS).join(', ')}`,
      );
    }
    await applyScenario(services);
  }
  return services;
}
