import type { AlertScheduler, ScheduledAlert } from '../../src/utils/services';
import { createListenerSet } from './createListenerSet';

export interface FakeAlertScheduler extends AlertScheduler {
  isPermissionGranted: boolean;
  alerts: readonly ScheduledAlert[];
  tapAlert(): void;
}

export function createFakeAlertScheduler(): FakeAlertScheduler {
  const tapListeners = createListenerSet();
  const scheduler: FakeAlertScheduler = {
    isPermissionGranted: true,
    alerts: [],
    hasPermission: async () => scheduler.isPermissionGranted,
    requestPermission: async () => scheduler.isPermissionGranted,
    async replaceAlerts(alerts) {
      scheduler.alerts = [...alerts];
    },
    subscribeToAlertTaps: tapListeners.addListener,
    tapAlert: tapListeners.notifyListeners,
  };
  return scheduler;
}
