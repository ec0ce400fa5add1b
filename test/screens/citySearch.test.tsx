import { screen } from '@testing-library/react-native';

import { waitIndefinitely } from '../../dev/fakes/delays';
import { HUMID_CONDITIONS } from '../../dev/samples/sampleWeather';
import { createDeferred } from '../helpers/createDeferred';
import type { TestServices } from '../helpers/createTestServices';
import {
  doubleTapControl,
  fillField,
  getAlert,
  getControl,
  getHeading,
  pressControls,
  queryControl,
  renderSeededApp,
  runInteraction,
} from '../helpers/renderApp';

async function openCitySearch() {
  const services = await renderSeededApp();
  await pressControls('Settings', /^Location,/);
  return services;
}

function searchCity(name: string) {
  return fillField('Search for a city', name);
}

it('stays idle for a single character', async () => {
  await openCitySearch();

  await searchCity('L');

  expect(getControl(/^Use my current location/)).toBeOnTheScreen();
  expect(screen.queryByText('City not found')).not.toBeOnTheScreen();
});

it('shows progress while the search is pending', async () => {
  const { weatherSource } = await openCitySearch();
  weatherSource.waitForResponse = waitIndefinitely;

  await searchCity('Tokyo');

  expect(screen.getByText('Searching…')).toBeOnTheScreen();
});

it('distinguishes namesakes by region', async () => {
  await openCitySearch();

  await searchCity('Portland');

  expect(getControl('Portland, Oregon, United States')).toBeOnTheScreen();
  expect(getControl('Portland, Maine, United States')).toBeOnTheScreen();
});

it('shows "City not found" when nothing matches', async () => {
  await openCitySearch();

  await searchCity('Portland Oregon');

  expect(getHeading('City not found')).toBeOnTheScreen();
  expect(screen.getByText(/try the name alone/)).toBeOnTheScreen();
});

it('ignores the response to a superseded search', async () => {
  const { weatherSource } = await openCitySearch();
  const firstResponse = createDeferred();
  jest.spyOn(weatherSource, 'waitForResponse').mockReturnValueOnce(firstResponse.promise);
  await searchCity('London');
  await searchCity('Tokyo');

  await runInteraction(firstResponse.resolve);

  expect(getControl('Tokyo, Japan')).toBeOnTheScreen();
  expect(queryControl(/^London/)).not.toBeOnTheScreen();
});

describe('offline', () => {
  async function searchOffline() {
    const services = await openCitySearch();
    services.setOffline(true);
    await searchCity('Tokyo');
    return services;
  }

  it('says that the search needs a connection', async () => {
    await searchOffline();

    expect(screen.getByText('Finding a city needs an internet connection.')).toBeOnTheScreen();
  });

  it('finds the city on Retry once the connection is back', async () => {
    const services = await searchOffline();
    services.setOffline(false);

    await pressControls('Retry');

    expect(getControl('Tokyo, Japan')).toBeOnTheScreen();
  });
});

describe('choosing a city', () => {
  let services: TestServices;

  beforeEach(async () => {
    services = await openCitySearch();
    await searchCity('Tokyo');
  });

  it('shows its weather on Today', async () => {
    services.weatherSource.conditions = HUMID_CONDITIONS;

    await pressControls('Tokyo, Japan', 'Back');

    expect(services.weatherSource.requests.at(-1)).toEqual({ lat: 35.69, lon: 139.69 });
    expect(screen.getByText('Tokyo')).toBeOnTheScreen();
    expect(screen.getByLabelText('Humidity 90%')).toBeOnTheScreen();
  });

  it('keeps the previous name on the cached weather when the request fails', async () => {
    services.weatherSource.isFailing = true;

    await pressControls('Tokyo, Japan', 'Back');

    expect(screen.getByText('Leeds')).toBeOnTheScreen();
    expect(getControl('Retry')).toBeOnTheScreen();
  });

  it('returns to Settings and no further on a double tap', async () => {
    await doubleTapControl('Tokyo, Japan');

    expect(getControl('Location, Manual city · Tokyo, Japan')).toBeOnTheScreen();
  });
});

it('switches to the device location', async () => {
  await openCitySearch();

  await pressControls(/^Use my current location/);

  expect(getControl('Location, Current location')).toBeOnTheScreen();
});

it('stays open with an explanation when the device location is denied', async () => {
  const { locationSource } = await openCitySearch();
  locationSource.access = 'denied';

  await pressControls(/^Use my current location/);

  expect(getAlert(/isn’t allowed to use your location/)).toBeOnTheScreen();
});
