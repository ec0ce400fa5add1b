import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '../services';
import { createExpoAlertScheduler } from './createExpoAlertScheduler';
import { createExpoDevice } from './createExpoDevice';
import { createExpoFileTransfer } from './createExpoFileTransfer';
import { createExpoLocationSource } from './createExpoLocationSource';
import { createExpoNetworkMonitor } from './createExpoNetworkMonitor';
import { createOpenMeteoSource } from './createOpenMeteoSource';
import { createSystemClock } from './createSystemClock';
import { createUnavailableBilling } from './createUnavailableBilling';
import { getOpenMeteoConfig } from './getOpenMeteoConfig';
import { logError } from './logError';
import { deleteExpiredTransfers } from './transferCache';

export function createDeviceServices(): Services {
  // Otherwise the copy from the latest import or export would remain until the next one.
  deleteExpiredTransfers().catch((error) => logError('Failed to delete expired transfers', error));

  const openMeteoConfig = getOpenMeteoConfig(process.env.EXPO_PUBLIC_OPEN_METEO_API_KEY);
  return {
    weatherSource: createOpenMeteoSource(openMeteoConfig),
    billing: createUnavailableBilling(),
    locationSource: createExpoLocationSource(),
    networkMonitor: createExpoNetworkMonitor(),
    alertScheduler: createExpoAlertScheduler(),
    storage: AsyncStorage,
    fileTransfer: createExpoFileTransfer(),
    clock: createSystemClock(),
    device: createExpoDevice(),
    generateId: randomUUID,
    logError,
  };
}
