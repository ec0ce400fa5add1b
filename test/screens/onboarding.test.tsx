import { screen } from '@testing-library/react-native';

import { waitIndefinitely } from '../../dev/fakes/delays';
import type { LocationAccess } from '../../src/utils/services';
import { createTestServices } from '../helpers/createTestServices';
import {
  getAlert,
  getControl,
  getHeading,
  pressControls,
  relaunchApp,
  renderApp,
} from '../helpers/renderApp';

function renderWithLocationAccess(access: LocationAccess) {
  const services = createTestServices();
  services.locationSource.access = access;
  return renderApp(services);
}

it('opens with an explanation and the disclaimer', async () => {
  await renderApp();

  expect(screen.getByText(/^See how today’s weather suits your pen/)).toBeOnTheScreen();
  expect(screen.getByText(/^Scores are estimates/)).toBeOnTheScreen();
});

it('requests neither permission nor weather before the user chooses', async () => {
  const services = createTestServices();
  const requestAccess = jest.spyOn(services.locationSource, 'requestAccess');

  await renderApp(services);

  expect(requestAccess).not.toHaveBeenCalled();
  expect(services.weatherSource.requests).toEqual([]);
});

it('shows progress while the permission request is pending', async () => {
  const { locationSource } = await renderApp();
  locationSource.requestAccess = waitIndefinitely;

  await pressControls('Allow');

  expect(getControl('Locating…')).toBeBusy();
});

it('loads the weather for the position rounded to 2 decimals', async () => {
  const { weatherSource } = await renderApp();

  await pressControls('Allow');

  expect(weatherSource.requests).toEqual([{ lat: 51.51, lon: -0.13 }]);
  expect(screen.getByText('Current location')).toBeOnTheScreen();
});

it.each([
  ['denied', /isn’t allowed to use your location/],
  ['blocked', /isn’t allowed to use your location/],
  ['servicesOff', /^Location is turned off/],
] as const)('prompts for a city when location access is %s', async (access, message) => {
  await renderWithLocationAccess(access);

  await pressControls('Allow');

  expect(getAlert(message)).toBeOnTheScreen();
  expect(getControl('Enter city manually')).toBeOnTheScreen();
});

it('opens the system settings when the permission is blocked', async () => {
  const { device } = await renderWithLocationAccess('blocked');
  await pressControls('Allow');

  await pressControls('Open settings');

  expect(device.openAppSettings).toHaveBeenCalledTimes(1);
});

it('opens Today when a second attempt is granted', async () => {
  const { locationSource } = await renderWithLocationAccess('servicesOff');
  await pressControls('Allow');
  locationSource.access = 'granted';

  await pressControls('Try location again');

  expect(getHeading('Today')).toBeOnTheScreen();
});

it('can be completed offline', async () => {
  const services = await renderApp();
  services.setOffline(true);

  await pressControls('Allow');

  expect(screen.getByText('No weather yet')).toBeOnTheScreen();
  expect(getControl('Add your first combo')).toBeOnTheScreen();
});

it('is shown on the first launch only', async () => {
  const services = await renderApp();
  await pressControls('Allow');

  await relaunchApp(services);

  expect(getHeading('Today')).toBeOnTheScreen();
});

it('returns when the user leaves the city search without a city', async () => {
  await renderApp();
  await pressControls('Enter city manually');

  await pressControls('Back');

  expect(getControl('Allow')).toBeOnTheScreen();
});

it('takes the unit, the date order and the clock format from the locale', async () => {
  const services = createTestServices();
  services.device.getLocale = () => ({
    temperatureUnit: 'F',
    isMonthFirst: true,
    has24HourClock: false,
  });
  await renderApp(services);

  await pressControls('Allow');

  expect(screen.getByLabelText('Temperature 82°F')).toBeOnTheScreen();
  expect(screen.getByText('Tuesday, June 15')).toBeOnTheScreen();
  expect(screen.getByText('Last updated 7:28 AM')).toBeOnTheScreen();
});
