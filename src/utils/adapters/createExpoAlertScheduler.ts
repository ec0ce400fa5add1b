import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createTaskQueue } from '../createTaskQueue';
import type { AlertScheduler, ScheduledAlert } from '../services';

const CHANNEL_ID = 'morning-alert';
const ANDROID_12_API_LEVEL = 31;

/** Has no effect on iOS, or when the channel exists. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Morning alert',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Reads `status` because `granted` ignores the app's notification switch on Android 13+. */
function isGranted({ status }: Notifications.NotificationPermissionsStatus): boolean {
  return status === 'granted';
}

async function replacePendingAlerts(alerts: Iterable<ScheduledAlert>): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  let hasChannel = false;
  for (const { id, fireAtMs, title, body } of alerts) {
    // iOS rejects a date in the past, which would leave the remaining alerts unscheduled.
    if (fireAtMs <= Date.now()) {
      continue;
    }
    // Permission can be granted without requestPermission, so the channel may not exist yet.
    if (!hasChannel) await createChannel();
    hasChannel = true;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAtMs,
        channelId: CHANNEL_ID,
      },
    });
  }
}

function openExactAlarmSettings(): Promise<void> {
  return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
}

export function createExpoAlertScheduler(): AlertScheduler {
  const enqueueTask = createTaskQueue();
  const hasExactAlarmSetting =
    Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;

  // Without a handler, an alert that fires while the app is in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    hasPermission: () => Notifications.getPermissionsAsync().then(isGranted),
    async requestPermission() {
      // Android 13+ shows the prompt only after a channel exists.
      await createChannel();
      return isGranted(
        await Notifications.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
        }),
      );
    },
    replaceAlerts: (alerts) => enqueueTask(() => replacePendingAlerts(alerts)),
    subscribeToAlertTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(() => listener());
      return () => subscription.remove();
    },
    openExactAlarmSettings: hasExactAlarmSetting ? openExactAlarmSettings : undefined,
  };
}
