import { screen } from '@testing-library/react-native';

import { WINTER_CONDITIONS } from '../../dev/samples/sampleWeather';
import type { Seed } from '../../dev/seedServices';
import { getHeading, pressControls } from '../helpers/renderApp';
import { openComboDetail } from './openComboDetail';

const MINUTES_PER_DAY = 24 * 60;

async function openForecast(seed: Seed = {}) {
  const services = await openComboDetail({ ...seed, settings: { isPro: true, ...seed.settings } });
  await pressControls('7-day forecast');
  return services;
}

it.each([
  'Tuesday 15 June: score 53, humidity 30%, 24°C to 32°C, Nib drying out 69',
  'Thursday 17 June: score 50, humidity 57%, 19°C to 27°C',
  'Saturday 19 June: score 47, humidity 90%, 14°C to 22°C, Drying time 67',
])('shows the row "%s"', async (expectedLabel) => {
  await openForecast();

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('gives the chart a text alternative', async () => {
  await openForecast();

  expect(screen.getByLabelText(/^Daily scores: Tuesday 53, .*Saturday 47, /)).toBeOnTheScreen();
});

it('labels the scores as daily averages', async () => {
  await openForecast();

  expect(screen.getByText(/^Daily averages\./)).toBeOnTheScreen();
});

it('shows temperatures in the user’s unit', async () => {
  await openForecast({ settings: { unit: 'F' } });

  expect(screen.getByLabelText(/^Tuesday 15 June: .* 75°F to 90°F/)).toBeOnTheScreen();
});

it('scores the indoor estimate when Indoors is chosen', async () => {
  await openForecast({ conditions: WINTER_CONDITIONS, settings: { environment: 'indoors' } });

  expect(screen.getByLabelText(/^Tuesday 15 June: score 54, humidity 30%/)).toBeOnTheScreen();
  expect(screen.getByText(/estimated for indoors/)).toBeOnTheScreen();
});

it('keeps the rows of the days that an old cache lacks', async () => {
  await openForecast({ isOffline: true, weatherAgeMinutes: 5 * MINUTES_PER_DAY });

  expect(screen.getAllByLabelText(/: score \d+,/)).toHaveLength(5);
  expect(screen.getByLabelText('Sunday 20 June: no forecast')).toBeOnTheScreen();
  expect(screen.getByLabelText('Monday 21 June: no forecast')).toBeOnTheScreen();
});

it.each([
  ['no cache', { hasWeatherCache: false }],
  ['a cache that ended yesterday', { weatherAgeMinutes: 10 * MINUTES_PER_DAY }],
])('shows the empty state with %s', async (_description, seed) => {
  await openForecast({ ...seed, isOffline: true });

  expect(getHeading('No forecast yet')).toBeOnTheScreen();
});

it('loads the week on Retry', async () => {
  const services = await openForecast({ hasWeatherCache: false, isOffline: true });
  services.setOffline(false);

  await pressControls('Retry');

  expect(screen.getAllByLabelText(/: score \d+,/)).toHaveLength(7);
});
