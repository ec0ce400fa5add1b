import { HUMID_CONDITIONS, WINTER_CONDITIONS } from '../../dev/samples/sampleWeather';
import { type Seed, seedServices } from '../../dev/seedServices';
import { enableMorningAlert } from '../../src/actions/alerts/alertThunks';
import { deleteCombo, putAwayCombo } from '../../src/actions/combos/comboThunks';
import type { AppStore } from '../../src/actions/createStore';
import { deleteAllData } from '../../src/actions/launch/deleteAllData';
import { subscribeToDeviceEvents } from '../../src/actions/launch/launchThunks';
import { restorePurchases } from '../../src/actions/pro/proThunks';
import { selectSettings } from '../../src/actions/settings/settingsSlice';
import { updateSettings } from '../../src/actions/settings/settingsThunks';
import type { AsyncAppThunk } from '../../src/actions/storeTypes';
import { logUse } from '../../src/actions/usage/usageThunks';
import { refreshWeather } from '../../src/actions/weather/weatherThunks';
import { buildCombo } from '../helpers/buildCombo';
import { createTestServices, type TestServices } from '../helpers/createTestServices';
import { flushPromises, launchStore } from '../helpers/launchStore';

const SAFARI = buildCombo({ pen: 'Safari', ink: 'Oxblood' });
const PREPPY = buildCombo({ pen: 'Preppy', nib: 'EF', wetness: 'dry', paperGrade: 'heavy' });

let services: TestServices;
let store: AppStore;

beforeEach(() => {
  services = createTestServices();
});

/** Launches as a Pro user whose alert is on at 07:30. The clock starts at 07:28. */
async function launchWithAlert(seed: Seed = {}) {
  const settings = { isPro: true, alertOn: true, ...seed.settings };
  await seedServices(services, { combos: [SAFARI], ...seed, settings });
  store = await launchStore(services);
  store.dispatch(subscribeToDeviceEvents());
}

async function dispatchAction(thunk: AsyncAppThunk<unknown>) {
  await store.dispatch(thunk);
  await flushPromises();
}

function listAlertTimes(): string[] {
  return services.alertScheduler.alerts.map(({ fireAtMs }) => new Date(fireAtMs).toISOString());
}

function listAlertBodies(): string[] {
  return services.alertScheduler.alerts.map(({ body }) => body);
}

describe('enabling the alert', () => {
  it('schedules 30 mornings', async () => {
    await launchWithAlert({ settings: { alertOn: false } });

    await dispatchAction(enableMorningAlert());

    expect(listAlertTimes()).toHaveLength(30);
  });

  it('leaves the alert off when permission is denied', async () => {
    await launchWithAlert({ settings: { alertOn: false } });
    services.alertScheduler.isPermissionGranted = false;

    await dispatchAction(enableMorningAlert());

    expect(selectSettings(store.getState()).alertOn).toBe(false);
    expect(listAlertTimes()).toEqual([]);
  });
});

describe('alert times', () => {
  it.each([
    ['today when its time is ahead', '07:29', '2027-06-15T14:29:00.000Z'],
    ['tomorrow when its time has passed', '07:27', '2027-06-16T14:27:00.000Z'],
  ])('starts %s', async (_, alertTime, expected) => {
    await launchWithAlert();

    await dispatchAction(updateSettings({ alertTime }));

    expect(listAlertTimes()[0]).toBe(expected);
  });

  it('extends the schedule at midnight with the app open', async () => {
    await launchWithAlert();

    services.clock.setTime('2027-06-16T00:00:00');
    await flushPromises();

    expect(listAlertTimes().at(-1)).toBe('2027-07-15T14:30:00.000Z');
  });

  it.each([
    ['starts', '2027-03-13T06:00:00', ['2027-03-13T15:30:00.000Z', '2027-03-14T14:30:00.000Z']],
    ['ends', '2027-11-06T06:00:00', ['2027-11-06T14:30:00.000Z', '2027-11-07T15:30:00.000Z']],
  ])('stays at 07:30 local time when daylight saving %s', async (_, time, expected) => {
    services.clock.setTime(time);

    await launchWithAlert();

    expect(listAlertTimes().slice(0, 2)).toEqual(expected);
  });

  it('reschedules on return to the foreground while the weather is fresh', async () => {
    await launchWithAlert();
    services.clock.setTime('2027-06-15T07:40:00');

    services.device.enterForeground();
    await flushPromises();

    expect(listAlertTimes()[0]).toBe('2027-06-16T14:30:00.000Z');
  });
});

describe('alert text', () => {
  it('uses the forecast of the city’s own date at the device’s alert time', async () => {
    services.weatherSource.utcOffsetSeconds = 9 * 3600;

    await launchWithAlert({ settings: { alertTime: '09:00' } });

    // This instant is on 17 June in Tokyo. The forecast for 16 June scores 53.
    expect(listAlertTimes()[1]).toBe('2027-06-16T16:00:00.000Z');
    expect(listAlertBodies()[1]).toBe('Best combo: Safari with Oxblood, score 50.');
  });

  it.each([
    [0, 'score 48.'],
    [6, 'score 50.'],
    [7, "Open the app to check today's flow"],
  ])('with a three-day-old forecast, alert %i contains "%s"', async (index, expected) => {
    await launchWithAlert({ isOffline: true, weatherAgeMinutes: 3 * 24 * 60 });

    expect(listAlertBodies()[index]).toContain(expected);
  });

  it('is the fallback when no forecast is cached', async () => {
    await launchWithAlert({ isOffline: true, hasWeatherCache: false });

    expect(listAlertBodies()[0]).toBe("Open the app to check today's flow");
  });

  it('follows a new forecast', async () => {
    await launchWithAlert();
    services.weatherSource.conditions = HUMID_CONDITIONS;

    await dispatchAction(refreshWeather('user'));

    expect(listAlertBodies()[0]).toContain('score 47.');
  });

  it('follows the switch to Indoors', async () => {
    await launchWithAlert({ conditions: WINTER_CONDITIONS });

    await dispatchAction(updateSettings({ environment: 'indoors' }));

    expect(listAlertBodies()[0]).toContain('score 54.');
  });

  it('names the best combo', async () => {
    await launchWithAlert({ combos: [SAFARI, PREPPY] });

    expect(listAlertBodies()[0]).toBe('Best combo: Preppy with Diamine Oxblood, score 61.');
  });

  it.each([
    ['deleted', deleteCombo('Preppy')],
    ['put away', putAwayCombo('Preppy')],
  ])('replaces a combo that was %s with the next best', async (_, thunk) => {
    await launchWithAlert({ combos: [SAFARI, PREPPY] });

    await dispatchAction(thunk);

    expect(listAlertBodies()[0]).toBe('Best combo: Safari with Oxblood, score 53.');
    expect(listAlertBodies().join()).not.toContain('Preppy');
  });

  it('adds an attention line after the best combo', async () => {
    await launchWithAlert({ combos: [{ ...SAFARI, inkedOn: '2027-06-10' }, PREPPY] });

    expect(listAlertBodies()[0].split('\n')).toEqual([
      'Best combo: Preppy with Diamine Oxblood, score 61.',
      'Safari: Unused for 5 days in dry air. Write a few lines.',
    ]);
  });

  it('omits the attention line once the pen is used', async () => {
    await launchWithAlert({ combos: [{ ...SAFARI, inkedOn: '2027-06-10' }] });

    await dispatchAction(logUse('Safari'));

    expect(listAlertBodies()[0]).toBe('Best combo: Safari with Oxblood, score 53.');
  });
});

describe('cancellation', () => {
  beforeEach(() => launchWithAlert());

  it.each([
    ['turning the alert off', updateSettings({ alertOn: false })],
    ['Delete all data', deleteAllData()],
  ])('cancels every alert after %s', async (_, thunk) => {
    await dispatchAction(thunk);

    expect(listAlertTimes()).toEqual([]);
  });

  it('cancels every alert after a lapse', async () => {
    await services.billing.setEntitlement(false);

    await dispatchAction(restorePurchases());

    expect(listAlertTimes()).toEqual([]);
  });

  it('cancels every alert after permission was revoked in the background', async () => {
    services.alertScheduler.isPermissionGranted = false;

    services.device.enterForeground();
    await flushPromises();

    expect(listAlertTimes()).toEqual([]);
  });

  it('keeps the alerts when Restore fails offline', async () => {
    services.setOffline(true);

    await dispatchAction(restorePurchases());

    expect(listAlertTimes()).toHaveLength(30);
  });
});
