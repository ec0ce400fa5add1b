import { screen } from '@testing-library/react-native';

import { buildCombo } from '../helpers/buildCombo';
import { createTestServices } from '../helpers/createTestServices';
import {
  fillField,
  getControl,
  listCardLabels,
  pressControls,
  pullToRefresh,
  relaunchApp,
  renderApp,
  renderSeededApp,
  selectOption,
  setTime,
} from '../helpers/renderApp';

const PRO = { isPro: true };
const FOUR_COMBOS = [
  buildCombo({ pen: 'TWSBI Eco', nib: 'B', wetness: 'wet' }),
  buildCombo({ pen: 'Lamy Safari' }),
  buildCombo({ pen: 'Pilot Prera', wetness: 'dry', paperGrade: 'heavy' }),
  buildCombo({ pen: 'Kaweco Sport', paperGrade: 'thin' }),
];

it('check 1: allowing location opens Today with the weather and the empty state', async () => {
  await renderApp();

  await pressControls('Allow');

  expect(screen.getByLabelText('Temperature 28°C')).toBeOnTheScreen();
  expect(screen.getByLabelText('Humidity 30%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Dew point 9°C')).toBeOnTheScreen();
  expect(getControl('Add your first combo')).toBeOnTheScreen();
});

it('check 2: a saved combo appears as a card with a score and a badge', async () => {
  await renderSeededApp();
  await pressControls('Add your first combo');
  await fillField('Pen', 'Lamy Safari');
  await fillField('Ink', 'Diamine Oxblood');
  await selectOption('Nib', 'F');
  await selectOption('Ink type', 'Dye');
  await selectOption('Wetness', 'Medium');
  await selectOption('Paper', 'Standard paper');

  await pressControls('Save');

  expect(screen.getByText('53')).toBeOnTheScreen();
  expect(screen.getByText('Risky')).toBeOnTheScreen();
});

it('check 3: a blank pen name shows an inline error and saves nothing', async () => {
  const services = await renderSeededApp();
  await pressControls('Add your first combo');
  await fillField('Ink', 'Diamine Oxblood');

  await pressControls('Save');

  expect(screen.getByRole('alert', { name: 'Enter the pen’s name' })).toBeOnTheScreen();
  expect(services.storage.values.get('inkvane:combos')).toBe('{"schemaVersion":1,"data":[]}');
});

it('check 4: Add opens Upgrade for a free user with 3 combos', async () => {
  await renderSeededApp({ combos: FOUR_COMBOS.slice(0, 3) });

  await pressControls('Add combo');

  expect(screen.getByText('You’ve filled your 3 free combos.')).toBeOnTheScreen();
});

it('check 5: an EF, dry, pigment combo in dry air leads with capping and dryRisk', async () => {
  await renderSeededApp({
    settings: PRO,
    conditions: { tempC: 28, rhPct: 30, dewPointC: 8.8 },
    combos: [buildCombo({ nib: 'EF', wetness: 'dry', inkType: 'pigment' })],
  });

  await pressControls(/Lamy Safari with/);

  expect(screen.getByText('Cap the pen between sentences')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Nib drying out 85 /)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Feathering 29 /)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Drying time 19 /)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Bleed-through 30 /)).toBeOnTheScreen();
});

it('check 6: a B, wet, thin combo in humid air is Risky and shows a paper tip', async () => {
  await renderSeededApp({
    conditions: { tempC: 22, rhPct: 90, dewPointC: 20.3 },
    combos: [buildCombo({ nib: 'B', wetness: 'wet', paperGrade: 'thin' })],
  });

  expect(screen.getByText('Risky')).toBeOnTheScreen();
  expect(screen.getByText('Choose less absorbent paper')).toBeOnTheScreen();
});

it('check 7: refreshing offline keeps the cached weather and its time, and offers Retry', async () => {
  const services = await renderSeededApp();
  services.setOffline(true);
  await setTime(services, '2027-06-15T09:00');

  await pullToRefresh();

  expect(screen.getByLabelText('Humidity 30%')).toBeOnTheScreen();
  expect(screen.getByText('Last updated 07:28')).toBeOnTheScreen();
  expect(getControl('Retry')).toBeOnTheScreen();
});

describe('check 8: entering a city after denying location', () => {
  async function enterCity() {
    const services = createTestServices();
    services.locationSource.access = 'denied';
    await renderApp(services);
    await pressControls('Allow', 'Enter city manually');
    await fillField('Search for a city', 'Leeds');
    await pressControls('Leeds, England, United Kingdom');
    return services;
  }

  it('loads the weather for that city', async () => {
    const services = await enterCity();

    expect(services.weatherSource.requests).toEqual([{ lat: 53.8, lon: -1.55 }]);
    expect(screen.getByText('Leeds')).toBeOnTheScreen();
    expect(screen.getByLabelText('Humidity 30%')).toBeOnTheScreen();
  });

  it('shows manual mode in Settings', async () => {
    await enterCity();

    await pressControls('Settings');

    expect(screen.getByText('Manual city · Leeds, United Kingdom')).toBeOnTheScreen();
  });
});

it('check 9: Pro sorts cards by descending score and marks the first "Use today"', async () => {
  await renderSeededApp({ settings: PRO, combos: FOUR_COMBOS });

  expect(listCardLabels()).toEqual([
    expect.stringMatching(/^Use today: Pilot Prera .* scores 61,/),
    expect.stringMatching(/^Lamy Safari .* scores 53,/),
    expect.stringMatching(/^Kaweco Sport .* scores 51,/),
    expect.stringMatching(/^TWSBI Eco .* scores 47,/),
  ]);
  expect(screen.getByText('Use today')).toBeOnTheScreen();
});

it('check 10: Forecast shows 7 dated rows, each with a score', async () => {
  await renderSeededApp({ settings: PRO, combos: [buildCombo()] });

  await pressControls(/Lamy Safari with/, '7-day forecast');

  const rows = screen.getAllByLabelText(/: score \d+,/);
  expect(rows.map((row) => row.props['aria-label'].split(':')[0])).toEqual([
    'Tuesday 15 June',
    'Wednesday 16 June',
    'Thursday 17 June',
    'Friday 18 June',
    'Saturday 19 June',
    'Sunday 20 June',
    'Monday 21 June',
  ]);
});

it('check 11: an alert set one minute ahead is scheduled then and names the best combo', async () => {
  const services = await renderSeededApp({ settings: PRO, combos: FOUR_COMBOS });
  await pressControls('Settings', /^Best combo each morning/, /^Time,/);

  await fillField('Alert time picker', '2027-06-15T07:29');

  expect(services.alertScheduler.alerts[0]).toMatchObject({
    fireAtMs: Date.parse('2027-06-15T07:29'),
    body: 'Best combo: Pilot Prera with Diamine Oxblood, score 61.',
  });
});

describe('check 12: after a relaunch, a deleted combo', () => {
  async function deleteComboAndRelaunch() {
    const services = await renderSeededApp({ settings: PRO, combos: FOUR_COMBOS });
    await pressControls(/Pilot Prera with/, 'Delete combo', 'Delete');
    await relaunchApp(services);
  }

  it('is gone from Today', async () => {
    await deleteComboAndRelaunch();

    expect(listCardLabels()).toHaveLength(3);
    expect(screen.queryByText('Pilot Prera')).not.toBeOnTheScreen();
  });

  it('is gone from Statistics', async () => {
    await deleteComboAndRelaunch();

    await pressControls('Statistics');

    expect(screen.getByText('3 combos · last 30 days')).toBeOnTheScreen();
    expect(screen.queryByText('Pilot Prera')).not.toBeOnTheScreen();
  });
});
