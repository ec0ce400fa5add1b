import { inspect } from 'node:util';

import { createOpenMeteoSource } from '../../../src/utils/adapters/createOpenMeteoSource';
import type { WeatherSource } from '../../../src/utils/services';
import {
  buildForecastBody,
  buildForecastReply,
  FAILURE_REPLIES,
  LEEDS_RESULT,
  startWeatherServer,
  type WeatherServer,
} from '../../helpers/startWeatherServer';

const SHORT_TIMEOUT_MS = 300;

let server: WeatherServer;
let source: WeatherSource;

beforeEach(async () => {
  server = await startWeatherServer();
  source = createOpenMeteoSource(server.urls);
});

afterEach(() => server.stop());

describe('requests', () => {
  it('asks for ten days at coordinates rounded to 2 decimals', async () => {
    await source.current(51.50853, -0.12574);

    expect(server.requests).toEqual([
      {
        path: '/v1/forecast',
        params: {
          latitude: '51.51',
          longitude: '-0.13',
          current: 'temperature_2m,relative_humidity_2m,dew_point_2m',
          daily:
            'temperature_2m_max,temperature_2m_min,relative_humidity_2m_mean,dew_point_2m_mean',
          timezone: 'auto',
          forecast_days: '10',
        },
      },
    ]);
  });

  it.each(['Portland, Oregon', '東京', 'Brighton & Hove'])(
    'asks for ten matches of %s',
    async (name) => {
      await source.searchCity(name);

      expect(server.requests).toEqual([{ path: '/v1/search', params: { name, count: '10' } }]);
    },
  );

  it('sends apiKey to both endpoints', async () => {
    source = createOpenMeteoSource({ ...server.urls, apiKey: 'test-key' });

    await Promise.all([source.current(53.8, -1.55), source.searchCity('Leeds')]);

    expect(server.requests.map(({ params }) => params.apikey)).toEqual(['test-key', 'test-key']);
  });

  it('shares one request between concurrent current and daily calls', async () => {
    await Promise.all([source.current(53.8, -1.55), source.daily(53.8, -1.55)]);

    expect(server.requests).toHaveLength(1);
  });

  it('sends separate requests for different coordinates', async () => {
    await Promise.all([source.current(53.8, -1.55), source.current(51.51, -0.13)]);

    expect(server.requests).toHaveLength(2);
  });

  it('sends a new request after a successful one', async () => {
    await source.current(53.8, -1.55);

    await source.current(53.8, -1.55);

    expect(server.requests).toHaveLength(2);
  });

  it('sends a new request after a failed one', async () => {
    server.setForecastReply({ status: 503, body: '' });
    await Promise.allSettled([source.current(53.8, -1.55)]);
    server.setForecastReply(buildForecastReply());

    await expect(source.current(53.8, -1.55)).resolves.toMatchObject({ tempC: 28 });
  });

  it('does not retry a failed request', async () => {
    server.setForecastReply({ status: 429, body: '' });

    await Promise.allSettled([source.current(53.8, -1.55), source.daily(53.8, -1.55)]);

    expect(server.requests).toHaveLength(1);
  });
});

describe('current', () => {
  it('returns the conditions and the UTC offset', async () => {
    await expect(source.current(53.8, -1.55)).resolves.toEqual({
      tempC: 28,
      rhPct: 30,
      dewPointC: 8.8,
      source: 'Open-Meteo',
      utcOffsetSeconds: 3600,
    });
  });

  it('accepts values equal to 0', async () => {
    const current = { temperature_2m: 0, relative_humidity_2m: 0, dew_point_2m: 0 };
    server.setForecastReply(buildForecastReply({ current, utcOffsetSeconds: 0 }));

    const weather = await source.current(0, 0);

    expect(weather).toMatchObject({ tempC: 0, rhPct: 0, dewPointC: 0, utcOffsetSeconds: 0 });
  });

  it.each(FAILURE_REPLIES)('rejects on $name', async ({ reply }) => {
    source = createOpenMeteoSource({ ...server.urls, timeoutMs: SHORT_TIMEOUT_MS });
    server.setForecastReply(reply);

    await expect(source.current(53.8, -1.55)).rejects.toThrow('Open-Meteo');
  });

  it.each(FAILURE_REPLIES)(
    'omits coordinates and apiKey from the error for $name',
    async ({ reply }) => {
      source = createOpenMeteoSource({
        ...server.urls,
        apiKey: 'test-key',
        timeoutMs: SHORT_TIMEOUT_MS,
      });
      server.setForecastReply(reply);

      const error = await source.current(53.8, -1.55).catch((reason) => reason);

      expect(inspect(error, { depth: null, showHidden: true })).not.toMatch(/53\.8|1\.55|test-key/);
    },
  );

  it('names the HTTP status in the error', async () => {
    server.setForecastReply({ status: 503, body: '' });

    await expect(source.current(53.8, -1.55)).rejects.toThrow('failed with status 503');
  });

  it.each([
    ['temperature_2m', null],
    ['temperature_2m', '21'],
    ['relative_humidity_2m', -1],
    ['relative_humidity_2m', 101],
    ['dew_point_2m', undefined],
  ])('rejects when %s is %p', async (variable, value) => {
    server.setForecastReply(buildForecastReply({ current: { [variable]: value } }));

    await expect(source.current(53.8, -1.55)).rejects.toThrow(`Invalid current.${variable}`);
  });

  it.each(['current', 'utc_offset_seconds'])('rejects when %s is missing', async (field) => {
    server.setForecastReply({ status: 200, body: { ...buildForecastBody(), [field]: undefined } });

    await expect(source.current(53.8, -1.55)).rejects.toThrow(`Invalid ${field}`);
  });
});

describe('daily', () => {
  it('returns one record for each date', async () => {
    const daily = { temperature_2m_max: [29.5, 24], relative_humidity_2m_mean: [42, 67] };
    server.setForecastReply(buildForecastReply({ dayCount: 2, daily }));

    await expect(source.daily(53.8, -1.55)).resolves.toEqual([
      { date: '2026-10-03', tempMinC: 16.5, tempMaxC: 29.5, rhMeanPct: 42, dewPointMeanC: 9.4 },
      { date: '2026-10-04', tempMinC: 16.5, tempMaxC: 24, rhMeanPct: 67, dewPointMeanC: 9.4 },
    ]);
  });

  it.each([
    ['temperature_2m_min', [10, null, 12]],
    ['temperature_2m_max', [20, '21', 22]],
    ['relative_humidity_2m_mean', [50, 101, 52]],
    ['dew_point_2m_mean', [5, null, 7]],
    ['time', ['2026-10-03', '2026-10-32', '2026-10-05']],
  ])('omits only the invalid day when %s is %j', async (variable, values) => {
    server.setForecastReply(buildForecastReply({ dayCount: 3, daily: { [variable]: values } }));

    const forecast = await source.daily(53.8, -1.55);

    expect(forecast.map(({ date }) => date)).toEqual(['2026-10-03', '2026-10-05']);
  });

  it.each([undefined, null, { time: ['2026-10-03'] }])(
    'returns no days when daily is %j',
    async (daily) => {
      server.setForecastReply({ status: 200, body: { ...buildForecastBody(), daily } });

      await expect(source.daily(53.8, -1.55)).resolves.toEqual([]);
    },
  );

  it.each(['', 'Unexpected error', null])('rejects a 200 whose body is %p', async (body) => {
    server.setForecastReply({ status: 200, body });

    await expect(source.daily(53.8, -1.55)).rejects.toThrow('Invalid body');
  });
});

describe('searchCity', () => {
  function setResults(...overrides: object[]): void {
    const results = overrides.map((fields) => ({ ...LEEDS_RESULT, ...fields }));
    server.setGeocodingReply({ status: 200, body: { results } });
  }

  it('returns each match with its region and coordinates', async () => {
    await expect(source.searchCity('Leeds')).resolves.toEqual([
      {
        name: 'Leeds',
        region: 'England, United Kingdom',
        country: 'United Kingdom',
        lat: 53.79648,
        lon: -1.54785,
      },
    ]);
  });

  it('returns no cities when results is omitted', async () => {
    server.setGeocodingReply({ status: 200, body: { generationtime_ms: 0.4 } });

    await expect(source.searchCity('Leedz')).resolves.toEqual([]);
  });

  it('reads an omitted coordinate as 0', async () => {
    setResults({ latitude: undefined, longitude: undefined });

    await expect(source.searchCity('Leeds')).resolves.toMatchObject([{ lat: 0, lon: 0 }]);
  });

  it.each([
    {
      name: 'skips omitted fields',
      results: [{ admin1: undefined }, { admin1: undefined, country: undefined }],
      expected: ['United Kingdom', ''],
    },
    {
      name: 'gains admin2 only for namesakes in the same admin1',
      results: [{}, { admin2: 'Kent' }, { name: 'Leeds Castle' }, { admin1: 'Wales' }],
      expected: [
        'West Yorkshire, England, United Kingdom',
        'Kent, England, United Kingdom',
        'England, United Kingdom',
        'Wales, United Kingdom',
      ],
    },
    {
      name: 'gains admin3 only for namesakes in the same admin2',
      results: [
        { admin3: 'Aire' },
        { admin2: 'Kent', admin3: 'Maidstone' },
        { admin2: 'Kent', admin3: 'Dover' },
      ],
      expected: [
        'West Yorkshire, England, United Kingdom',
        'Maidstone, Kent, England, United Kingdom',
        'Dover, Kent, England, United Kingdom',
      ],
    },
    {
      name: 'gains nothing when no field distinguishes the namesakes',
      results: [{}, {}],
      expected: ['England, United Kingdom', 'England, United Kingdom'],
    },
  ])('region $name', async ({ results, expected }) => {
    setResults(...results);

    const cities = await source.searchCity('Leeds');

    expect(cities.map(({ region }) => region)).toEqual(expected);
  });

  it.each([
    { status: 500, body: { error: true, reason: 'Internal error' } },
    { status: 200, body: '<h1>Sign in to Wi-Fi</h1>' },
    { status: 200, body: { results: [{ name: 'Leeds', latitude: 91 }] } },
  ])('rejects on %j', async (reply) => {
    server.setGeocodingReply(reply);

    await expect(source.searchCity('Leeds')).rejects.toThrow('Open-Meteo');
  });
});
