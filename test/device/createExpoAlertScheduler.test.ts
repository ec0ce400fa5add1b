import type { NotificationRequestInput } from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createExpoAlertScheduler } from '../../src/utils/adapters/createExpoAlertScheduler';
import type { AlertScheduler } from '../../src/utils/services';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const Notifications = jest.requireMock('expo-notifications');

const NOW_MS = 1_800_000_000_000;
const MONDAY = { id: 'monday', fireAtMs: 1_800_000_060_000, title: 'Safari', body: 'Score 58' };
const TUESDAY = { id: 'tuesday', fireAtMs: 1_800_086_460_000, title: 'Eco', body: 'Score 61' };

const pendingRequests = new Map<string, NotificationRequestInput>();
const channelIds = new Set<string>();
const tapListeners = new Set<() => void>();
let scheduler: AlertScheduler;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  pendingRequests.clear();
  channelIds.clear();
  tapListeners.clear();
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () =>
    pendingRequests.clear(),
  );
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    pendingRequests.set(request.identifier, request),
  );
  Notifications.setNotificationChannelAsync.mockImplementation(async (id) => channelIds.add(id));
  Notifications.addNotificationResponseReceivedListener.mockImplementation((listener) => {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  });
  scheduler = createExpoAlertScheduler();
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('permission', () => {
  it.each([
    { status: 'granted', granted: true, expected: true },
    { status: 'undetermined', granted: false, expected: false },
    { status: 'denied', granted: false, expected: false },
    { status: 'denied', granted: true, expected: false },
  ])('is $expected for status $status and granted $granted', async ({ expected, ...response }) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    await expect(scheduler.hasPermission()).resolves.toBe(expected);
  });

  it.each([
    { status: 'granted', expected: true },
    { status: 'denied', expected: false },
  ])('is $expected after a prompt with status $status', async ({ status, expected }) => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ status });

    await expect(scheduler.requestPermission()).resolves.toBe(expected);
  });

  it('is requested after the channel exists', async () => {
    Notifications.requestPermissionsAsync.mockImplementation(async () => ({
      status: channelIds.has('morning-alert') ? 'granted' : 'denied',
    }));

    await expect(scheduler.requestPermission()).resolves.toBe(true);
  });
});

describe('replaceAlerts', () => {
  it('schedules a date trigger under the ID of the alert', async () => {
    await scheduler.replaceAlerts([MONDAY]);

    expect([...pendingRequests.values()]).toEqual([
      {
        identifier: 'monday',
        content: { title: 'Safari', body: 'Score 58', sound: true },
        trigger: { type: 'date', date: 1_800_000_060_000, channelId: 'morning-alert' },
      },
    ]);
  });

  it('creates the channel when permission was never requested', async () => {
    await scheduler.replaceAlerts([MONDAY]);

    expect([...channelIds]).toEqual(['morning-alert']);
  });

  it('creates no channel for an empty list', async () => {
    await scheduler.replaceAlerts([]);

    expect([...channelIds]).toEqual([]);
  });

  it('cancels every pending alert for an empty list', async () => {
    await scheduler.replaceAlerts([MONDAY, TUESDAY]);

    await scheduler.replaceAlerts([]);

    expect([...pendingRequests.keys()]).toEqual([]);
  });

  it('skips an alert whose time has passed', async () => {
    await scheduler.replaceAlerts([{ ...MONDAY, fireAtMs: NOW_MS }, TUESDAY]);

    expect([...pendingRequests.keys()]).toEqual(['tuesday']);
  });

  it('keeps only the alerts of the last overlapping call', async () => {
    await Promise.all([scheduler.replaceAlerts([MONDAY]), scheduler.replaceAlerts([TUESDAY])]);

    expect([...pendingRequests.keys()]).toEqual(['tuesday']);
  });

  it('rejects when scheduling fails', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));

    await expect(scheduler.replaceAlerts([MONDAY])).rejects.toThrow('Failed to schedule');
  });

  it('runs the call that follows a failed one', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));

    await Promise.allSettled([
      scheduler.replaceAlerts([MONDAY]),
      scheduler.replaceAlerts([TUESDAY]),
    ]);

    expect([...pendingRequests.keys()]).toEqual(['tuesday']);
  });
});

describe('delivery', () => {
  it('shows an alert while the app is in the foreground', async () => {
    const [handler] = Notifications.setNotificationHandler.mock.lastCall;

    const behavior = await handler.handleNotification();

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
  });

  it('reports a tap', () => {
    const listener = jest.fn();
    scheduler.subscribeToAlertTaps(listener);

    tapListeners.forEach((emitTap) => emitTap());

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('removes the tap listener on unsubscribe', () => {
    const unsubscribe = scheduler.subscribeToAlertTaps(jest.fn());

    unsubscribe();

    expect(tapListeners.size).toBe(0);
  });
});

describe('openExactAlarmSettings', () => {
  function setPlatform(os: 'ios' | 'android', version: number | string): void {
    jest.replaceProperty(Platform, 'OS', os);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  }

  it.each([
    ['android', 30],
    ['ios', '31.0'],
  ] as const)('is absent on %s with Platform.Version %s', (os, version) => {
    setPlatform(os, version);

    expect(createExpoAlertScheduler().openExactAlarmSettings).toBeUndefined();
  });

  it('opens the system setting on Android 12', async () => {
    setPlatform('android', 31);

    await createExpoAlertScheduler().openExactAlarmSettings?.();

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    );
  });
});
