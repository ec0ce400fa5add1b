import { nanoid } from '@reduxjs/toolkit';

import type { KeyValueStorage, Services } from '../../src/utils/services';
import { createFakeBilling, type FakeBilling } from '../../test/createFakeBilling';
import { COMPANION_CSV } from '../samples/sampleFiles';
import { createFakeAlertScheduler, type FakeAlertScheduler } from './createFakeAlertScheduler';
import { createFakeFileTransfer, type FakeFileTransfer } from './createFakeFileTransfer';
import { createFakeLocationSource, type FakeLocationSource } from './createFakeLocationSource';
import { createFakeWeatherSource, type FakeWeatherSource } from './createFakeWeatherSource';

export interface FakeServices extends Services {
  weatherSource: FakeWeatherSource;
  billing: FakeBilling;
  locationSource: FakeLocationSource;
  alertScheduler: FakeAlertScheduler;
  fileTransfer: FakeFileTransfer;
  /** Affects the network monitor, the weather source and the store. */
  setOffline(isOffline: boolean): void;
}

interface BaseServices extends Pick<Services, 'storage' | 'clock' | 'device' | 'logError'> {
  /** Holds the fake store's entitlement. */
  billingStorage: KeyValueStorage;
}

/** The length of a UUID, so that stored sizes match the real app's. */
const ID_LENGTH = 36;

export function createFakeServices({
  billingStorage,
  ...baseServices
}: BaseServices): FakeServices {
  const services: FakeServices = {
    ...baseServices,
    weatherSource: createFakeWeatherSource(baseServices.clock),
    billing: createFakeBilling(billingStorage),
    locationSource: createFakeLocationSource(),
    networkMonitor: { isOffline: async () => false },
    alertScheduler: createFakeAlertScheduler(),
    fileTransfer: createFakeFileTransfer(COMPANION_CSV),
    generateId: () => nanoid(ID_LENGTH),
    setOffline(isOffline) {
      services.networkMonitor.isOffline = async () => isOffline;
      services.weatherSource.isFailing = isOffline;
      services.billing.isAvailable = !isOffline;
    },
  };
  return services;
}
