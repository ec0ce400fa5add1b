import { screen } from '@testing-library/react-native';

import { buildCombo } from '../helpers/buildCombo';
import type { TestServices } from '../helpers/createTestServices';
import {
  fillField,
  getAlert,
  getControl,
  getHeading,
  pressControls,
  queryControl,
  renderSeededApp,
  runInteraction,
} from '../helpers/renderApp';

const ALERT_SWITCH = /^Best combo each morning/;
const EXACT_ALARM_ROW = /^Deliver on the minute/;
const PRO_SEED = { combos: [buildCombo()], settings: { isPro: true } };
const ALERT_ON_SEED = { ...PRO_SEED, settings: { isPro: true, alertOn: true } };

it('schedules the best combo for 07:30 when turned on', async () => {
  const { alertScheduler } = await renderSeededApp(PRO_SEED);

  await pressControls('Settings', ALERT_SWITCH);

  expect(screen.getByText('Next: today at 07:30')).toBeOnTheScreen();
  expect(alertScheduler.alerts[0]).toMatchObject({
    fireAtMs: Date.parse('2027-06-15T07:30'),
    body: 'Best combo: Lamy Safari with Diamine Oxblood, score 53.',
  });
});

it('schedules 30 mornings at launch when it is on', async () => {
  const { alertScheduler } = await renderSeededApp(ALERT_ON_SEED);

  expect(alertScheduler.alerts).toHaveLength(30);
});

it('cancels the alerts when turned off', async () => {
  const { alertScheduler } = await renderSeededApp(ALERT_ON_SEED);

  await pressControls('Settings', ALERT_SWITCH);

  expect(getControl(ALERT_SWITCH)).not.toBeChecked();
  expect(alertScheduler.alerts).toEqual([]);
});

it('starts tomorrow when the chosen time has passed', async () => {
  await renderSeededApp(ALERT_ON_SEED);
  await pressControls('Settings', 'Time, 07:30');

  await fillField('Alert time picker', '2027-06-15T06:15');

  expect(screen.getByText('Next: tomorrow at 06:15')).toBeOnTheScreen();
});

describe('when the notification permission is denied', () => {
  let services: TestServices;

  beforeEach(async () => {
    services = await renderSeededApp(PRO_SEED);
    services.alertScheduler.isPermissionGranted = false;
    await pressControls('Settings', ALERT_SWITCH);
  });

  it('stays off and says why', () => {
    expect(getControl(ALERT_SWITCH)).not.toBeChecked();
    expect(getAlert('Notifications are turned off for Inkvane.')).toBeOnTheScreen();
    expect(services.alertScheduler.alerts).toEqual([]);
  });

  it('offers the system settings', async () => {
    await pressControls('Open settings');

    expect(services.device.openAppSettings).toHaveBeenCalledTimes(1);
  });

  it('clears the banner once the permission is granted in the system settings', async () => {
    services.alertScheduler.isPermissionGranted = true;

    await runInteraction(services.device.enterForeground);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

it('shows as off after the permission is revoked in the system settings', async () => {
  const { alertScheduler, device } = await renderSeededApp(ALERT_ON_SEED);
  await pressControls('Settings');
  alertScheduler.isPermissionGranted = false;

  await runInteraction(device.enterForeground);

  expect(getControl(ALERT_SWITCH)).not.toBeChecked();
});

it('links to the exact-alarm setting on a system that has one', async () => {
  const { alertScheduler } = await renderSeededApp(ALERT_ON_SEED, (services) => {
    services.alertScheduler.openExactAlarmSettings = jest.fn(async () => {});
  });

  await pressControls('Settings', EXACT_ALARM_ROW);

  expect(alertScheduler.openExactAlarmSettings).toHaveBeenCalledTimes(1);
});

it('has no exact-alarm link on other systems', async () => {
  await renderSeededApp(ALERT_ON_SEED);

  await pressControls('Settings');

  expect(queryControl(EXACT_ALARM_ROW)).not.toBeOnTheScreen();
});

describe('a tap on the alert', () => {
  it('opens Today from a nested screen', async () => {
    const { alertScheduler } = await renderSeededApp(ALERT_ON_SEED);
    await pressControls('Settings', 'About the scores');

    await runInteraction(alertScheduler.tapAlert);

    expect(getHeading('Today')).toBeOnTheScreen();
  });

  it('opens Today from a search that was left open', async () => {
    const combos = [...'ABCDEFGHI'].map((pen) => buildCombo({ pen }));
    const { alertScheduler } = await renderSeededApp({ ...ALERT_ON_SEED, combos });
    await pressControls('Search');
    await fillField('Pen, ink or paper', 'montblanc');

    await runInteraction(alertScheduler.tapAlert);

    expect(getControl(/^Use today:/)).toBeOnTheScreen();
  });

  it('asks before discarding a half-filled form', async () => {
    const { alertScheduler } = await renderSeededApp(ALERT_ON_SEED);
    await pressControls('Add combo');
    await fillField('Pen', 'Parker 51');

    await runInteraction(alertScheduler.tapAlert);

    expect(getHeading('Discard changes?')).toBeOnTheScreen();
  });
});
