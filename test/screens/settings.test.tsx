import { screen } from '@testing-library/react-native';

import { HUMID_CONDITIONS, WINTER_CONDITIONS } from '../../dev/samples/sampleWeather';
import type { Seed } from '../../dev/seedServices';
import { buildCombo } from '../helpers/buildCombo';
import type { TestServices } from '../helpers/createTestServices';
import {
  doubleTapControl,
  getControl,
  getHeading,
  pressControls,
  renderSeededApp,
} from '../helpers/renderApp';
import { failStorage, readStoredCombos } from './storageHelpers';

async function openSettings(seed?: Seed) {
  const services = await renderSeededApp(seed);
  await pressControls('Settings');
  return services;
}

it('shows the disclaimer', async () => {
  await openSettings();

  expect(screen.getByText(/^Scores are estimates/)).toBeOnTheScreen();
});

it('converts the readings on Today to °F without changing the score', async () => {
  await openSettings({ combos: [buildCombo()] });

  await pressControls('°F', 'Back');

  expect(screen.getByLabelText('Temperature 82°F')).toBeOnTheScreen();
  expect(screen.getByLabelText('Dew point 48°F')).toBeOnTheScreen();
  expect(getControl(/scores 53,/)).toBeOnTheScreen();
});

it('keeps the previous value and reports a failed write', async () => {
  failStorage(await openSettings(), 'setItem');

  await pressControls('°F');

  expect(getControl('°C')).toBeChecked();
  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
});

describe('the indoor estimate', () => {
  it.each([
    ['Raise room temperature', 'C', 'Est. room 22°C'],
    ['Lower room temperature', 'F', 'Est. room 69°F'],
  ] as const)('follows "%s" by 1 °%s', async (controlName, unit, expectedLabel) => {
    await openSettings({
      conditions: WINTER_CONDITIONS,
      settings: { environment: 'indoors', unit },
    });

    await pressControls(controlName, 'Back');

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('is capped at 60% humidity with air conditioning', async () => {
    await openSettings({ conditions: HUMID_CONDITIONS, settings: { environment: 'indoors' } });

    await pressControls('Air conditioning', 'Back');

    expect(screen.getByLabelText('Est. humidity 60%')).toBeOnTheScreen();
  });
});

describe('"Restore purchases"', () => {
  it('activates Pro when the store has a purchase', async () => {
    const { billing } = await openSettings();
    await billing.setEntitlement(true);

    await pressControls('Restore purchases');

    expect(screen.getByText('Your Pro purchase is restored.')).toBeOnTheScreen();
    expect(getControl('Pro, Active')).toBeOnTheScreen();
  });

  it('clears Pro after a refund', async () => {
    const { billing } = await openSettings({ settings: { isPro: true } });
    await billing.setEntitlement(false);

    await pressControls('Restore purchases');

    expect(screen.getByText(/^No Pro purchase was found/)).toBeOnTheScreen();
    expect(getControl(/^Get Pro/)).toBeOnTheScreen();
  });

  it('keeps Pro when the store is unreachable', async () => {
    await openSettings({ settings: { isPro: true }, isOffline: true });

    await pressControls('Restore purchases');

    expect(screen.getByText(/^Couldn’t reach the store/)).toBeOnTheScreen();
    expect(getControl('Pro, Active')).toBeOnTheScreen();
  });
});

describe('"About the scores"', () => {
  beforeEach(async () => {
    await openSettings();
    await pressControls('About the scores');
  });

  it('says what range to expect', () => {
    expect(getHeading('Expect scores from the low 30s to the mid 60s.')).toBeOnTheScreen();
  });

  it('credits GeoNames and the licence', () => {
    expect(getControl(/GeoNames/)).toBeOnTheScreen();
    expect(getControl(/CC BY 4\.0/)).toBeOnTheScreen();
  });

  it('returns to Settings and no further on a double tap on Back', async () => {
    await doubleTapControl('Back');

    expect(getHeading('Settings')).toBeOnTheScreen();
  });
});

describe('"Delete all data"', () => {
  let services: TestServices;

  beforeEach(async () => {
    services = await openSettings({
      combos: [buildCombo()],
      usage: { 'Lamy Safari': [{ date: '2027-06-14' }] },
      settings: { isPro: true, alertOn: true },
    });
    await pressControls('Delete all data');
  });

  it('deletes nothing on Cancel', async () => {
    await pressControls('Cancel');

    expect(readStoredCombos(services)).toHaveLength(1);
  });

  it('empties the storage and returns to Onboarding', async () => {
    await pressControls('Delete everything');

    expect([...services.storage.values.keys()]).toEqual([]);
    expect(getControl('Allow')).toBeOnTheScreen();
  });

  it('cancels the scheduled alerts', async () => {
    await pressControls('Delete everything');

    expect(services.alertScheduler.alerts).toEqual([]);
  });

  it('leaves an empty collection with Pro after the next onboarding', async () => {
    await pressControls('Delete everything');

    await pressControls('Allow');

    expect(getControl('Add your first combo')).toBeOnTheScreen();
    expect(getControl('Statistics')).toBeOnTheScreen();
  });

  it('reports a failed deletion', async () => {
    failStorage(services, 'multiRemove');

    await pressControls('Delete everything');

    expect(screen.getByText(/^Couldn’t delete everything/)).toBeOnTheScreen();
  });
});

it('hides the rows behind a dialog from screen readers', async () => {
  await renderSeededApp();

  await pressControls('Settings', 'Delete all data');

  expect(screen.queryByRole('button', { name: 'Restore purchases' })).not.toBeOnTheScreen();
});
