import { render, screen } from '@testing-library/react-native';

import type { Seed } from '../../dev/seedServices';
import { createOpenMeteoSource } from '../../src/utils/adapters/createOpenMeteoSource';
import { buildCombo } from '../helpers/buildCombo';
import { createSeededServices } from '../helpers/createTestServices';
import { buildAppElement, getControl } from '../helpers/renderApp';
import {
  buildForecastReply,
  FAILURE_REPLIES,
  type Reply,
  startWeatherServer,
  type WeatherServer,
} from '../helpers/startWeatherServer';

// The presets resolve axios to its browser build, which has no adapter for Node's HTTP client.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

const NO_REPLY_TIMEOUT_MS = 200;
const REPLY_TIMEOUT_MS = 40_000;
const WAIT_OPTIONS = { timeout: REPLY_TIMEOUT_MS };

let server: WeatherServer;

beforeEach(async () => {
  jest.useRealTimers();
  // Real timers and sockets update the tree at times that act() cannot enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  server = await startWeatherServer();
});

afterEach(() => server.stop());

async function launchWithReply(reply: Reply, seed: Seed) {
  server.setForecastReply(reply);
  const services = await createSeededServices({ ...seed, combos: [buildCombo()] });
  const cacheBeforeLaunch = services.storage.values.get('inkvane:weather');
  const timeoutMs = reply === 'noReply' ? NO_REPLY_TIMEOUT_MS : REPLY_TIMEOUT_MS;
  Object.assign(services, { weatherSource: createOpenMeteoSource({ ...server.urls, timeoutMs }) });
  render(buildAppElement(services));
  return { storage: services.storage, cacheBeforeLaunch };
}

it('shows the score from a good reply after one HTTP request', async () => {
  const current = { temperature_2m: 22, relative_humidity_2m: 90, dew_point_2m: 20.3 };
  const reply = buildForecastReply({ firstDate: '2027-06-15', current });

  await launchWithReply(reply, { hasWeatherCache: false });

  expect(await screen.findByLabelText(/scores 47, Risky/, {}, WAIT_OPTIONS)).toBeOnTheScreen();
  expect(server.requests).toMatchObject([
    { path: '/v1/forecast', params: { latitude: '53.8', longitude: '-1.55' } },
  ]);
});

it.each(FAILURE_REPLIES)('keeps the cache and shows Retry after $name', async ({ reply }) => {
  const { storage, cacheBeforeLaunch } = await launchWithReply(reply, { weatherAgeMinutes: 60 });

  expect(await screen.findByRole('button', { name: 'Retry' }, WAIT_OPTIONS)).toBeOnTheScreen();
  expect(getControl(/scores 53, Risky/)).toBeOnTheScreen();
  expect(screen.getByText('Last updated 06:28')).toBeOnTheScreen();
  expect(storage.values.get('inkvane:weather')).toBe(cacheBeforeLaunch);
});
