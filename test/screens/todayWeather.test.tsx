import { screen } from '@testing-library/react-native';

import { waitIndefinitely } from '../../dev/fakes/delays';
import { HUMID_CONDITIONS, WINTER_CONDITIONS } from '../../dev/samples/sampleWeather';
import { buildCombo } from '../helpers/buildCombo';
import type { TestServices } from '../helpers/createTestServices';
import {
  fillField,
  getAlert,
  getControl,
  getHeading,
  listCardLabels,
  pressControls,
  pullToRefresh,
  relaunchApp,
  renderApp,
  renderSeededApp,
  runInteraction,
  setTime,
} from '../helpers/renderApp';

const ONE_COMBO = { combos: [buildCombo()] };

function suspendWeatherResponses({ weatherSource }: TestServices) {
  weatherSource.waitForResponse = waitIndefinitely;
}

it('opens the weather card with a sentence about the air', async () => {
  await renderSeededApp({ conditions: HUMID_CONDITIONS });

  expect(screen.getByText(/^Damp air\. /)).toBeOnTheScreen();
});

it('links to Open-Meteo beside the weather', async () => {
  const { device } = await renderSeededApp();

  await pressControls(/Open-Meteo/);

  expect(device.openUrl).toHaveBeenCalledWith('https://open-meteo.com/');
});

describe('with cached weather', () => {
  it('shows scores while the request is pending', async () => {
    await renderSeededApp({ ...ONE_COMBO, weatherAgeMinutes: 60 }, suspendWeatherResponses);

    expect(getControl(/scores 53, Risky/)).toBeOnTheScreen();
    expect(getControl(/^Last updated 06:28/)).toBeBusy();
  });

  it('says that a request failed while online', async () => {
    const { weatherSource } = await renderSeededApp();
    weatherSource.isFailing = true;

    await pullToRefresh();

    expect(getAlert('Couldn’t get the weather. Showing saved weather.')).toBeOnTheScreen();
  });

  it('sends the request on Retry although the network check reports offline', async () => {
    const { weatherSource } = await renderSeededApp({ isOffline: true, weatherAgeMinutes: 60 });
    weatherSource.isFailing = false;

    await pressControls('Retry');

    expect(screen.getByText('Last updated 07:28')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

it('shows the first combo with its score and tip after a relaunch offline', async () => {
  const services = await renderApp();
  await pressControls('Allow', 'Add your first combo');
  await fillField('Pen', 'Parker 51');
  await fillField('Ink', 'Quink');
  await pressControls('Save');
  services.setOffline(true);

  await relaunchApp(services);

  expect(listCardLabels()).toEqual([
    'Parker 51 with Quink scores 53, Risky. Cap the pen between sentences',
  ]);
  expect(getAlert('You’re offline. Showing saved weather.')).toBeOnTheScreen();
});

describe('without cached weather', () => {
  const OFFLINE_SEED = { ...ONE_COMBO, hasWeatherCache: false, isOffline: true };

  it('shows progress during the first load', async () => {
    await renderSeededApp({ hasWeatherCache: false }, suspendWeatherResponses);

    expect(screen.getByText('Checking the air…')).toBeOnTheScreen();
  });

  it('shows cards without scores when offline', async () => {
    await renderSeededApp(OFFLINE_SEED);

    expect(screen.getByText('No weather yet')).toBeOnTheScreen();
    expect(screen.getByText('Waiting for weather')).toBeOnTheScreen();
    expect(listCardLabels()).toEqual([]);
  });

  it('shows scores once Retry succeeds', async () => {
    const services = await renderSeededApp(OFFLINE_SEED);
    services.setOffline(false);

    await pressControls('Retry');

    expect(getControl(/scores 53,/)).toBeOnTheScreen();
  });
});

describe('refreshing', () => {
  it.each([
    ['pull to refresh', pullToRefresh],
    ['a tap on "Last updated"', () => pressControls(/^Last updated/)],
  ])('rescores the cards on %s', async (_trigger, refreshWeather) => {
    const { weatherSource } = await renderSeededApp(ONE_COMBO);
    weatherSource.conditions = HUMID_CONDITIONS;

    await refreshWeather();

    expect(getControl(/scores 47, Risky\. Allow extra drying time/)).toBeOnTheScreen();
  });

  it('fetches stale weather on return to the foreground', async () => {
    const services = await renderSeededApp();
    await setTime(services, '2027-06-15T09:00');

    await runInteraction(services.device.enterForeground);

    expect(screen.getByText('Last updated 09:00')).toBeOnTheScreen();
  });
});

describe('after the location permission is revoked', () => {
  beforeEach(() =>
    renderSeededApp({ ...ONE_COMBO, settings: { locationMode: 'device' } }, (services) => {
      services.locationSource.access = 'blocked';
    }),
  );

  it('shows the cached scores under a banner', () => {
    expect(getAlert('Can’t get your location.')).toBeOnTheScreen();
    expect(getControl(/scores 53,/)).toBeOnTheScreen();
  });

  it('clears the banner once the user has entered a city', async () => {
    await pressControls('Enter city');
    await fillField('Search for a city', 'Tokyo');

    await pressControls('Tokyo, Japan');

    expect(getHeading('Today')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('the Outside / Indoors switch at 5 °C and 85%', () => {
  const WINTER_SEED = { ...ONE_COMBO, conditions: WINTER_CONDITIONS };

  it('defaults to Outside', async () => {
    await renderSeededApp(WINTER_SEED);

    expect(getControl('Outside')).toBeChecked();
    expect(getControl(/scores 49, Risky\. Allow extra drying time/)).toBeOnTheScreen();
  });

  it('labels the indoor values as estimates', async () => {
    await renderSeededApp(WINTER_SEED);

    await pressControls('Indoors');

    expect(screen.getByLabelText('Est. room 21°C')).toBeOnTheScreen();
    expect(screen.getByLabelText('Est. humidity 30%')).toBeOnTheScreen();
  });

  it('reverses the advice indoors', async () => {
    await renderSeededApp(WINTER_SEED);

    await pressControls('Indoors');

    expect(getControl(/scores 54, Risky\. Cap the pen between sentences/)).toBeOnTheScreen();
  });

  it('keeps its value after a relaunch', async () => {
    const services = await renderSeededApp(WINTER_SEED);
    await pressControls('Indoors');

    await relaunchApp(services);

    expect(getControl('Indoors')).toBeChecked();
  });
});

it('moves to the new day at midnight with the app open', async () => {
  const services = await renderSeededApp({ combos: [buildCombo({ lastUsedOn: '2027-06-15' })] });

  await setTime(services, '2027-06-16T00:00');

  expect(screen.getByText('Wednesday 16 June')).toBeOnTheScreen();
  expect(screen.getByText('Last updated yesterday 07:28')).toBeOnTheScreen();
  expect(getControl(/^Wrote with it today/)).not.toBeChecked();
});
