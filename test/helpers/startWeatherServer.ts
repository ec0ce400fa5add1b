import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { listDates } from '../../src/utils/domain/localDate';

/** A string `body` is sent as HTML, any other as JSON. `noReply` leaves the request open. */
export type Reply = { status: number; body: unknown } | 'noReply';

export interface RecordedRequest {
  path: string;
  params: Record<string, string>;
}

export interface WeatherServer {
  urls: { forecastUrl: string; geocodingUrl: string };
  requests: RecordedRequest[];
  setForecastReply(reply: Reply): void;
  setGeocodingReply(reply: Reply): void;
  stop(): Promise<void>;
}

const FORECAST_PATH = '/v1/forecast';
const GEOCODING_PATH = '/v1/search';

export const LEEDS_RESULT = {
  name: 'Leeds',
  latitude: 53.79648,
  longitude: -1.54785,
  country: 'United Kingdom',
  admin1: 'England',
  admin2: 'West Yorkshire',
};

/** `current` and `daily` override single variables, by their Open-Meteo names. */
export function buildForecastBody({
  firstDate = '2026-10-03',
  dayCount = 10,
  utcOffsetSeconds = 3600,
  current = {},
  daily = {},
} = {}) {
  const dates = listDates(firstDate, dayCount);
  return {
    latitude: 53.8,
    longitude: -1.55,
    utc_offset_seconds: utcOffsetSeconds,
    current: { temperature_2m: 28, relative_humidity_2m: 30, dew_point_2m: 8.8, ...current },
    daily: {
      time: dates,
      temperature_2m_max: dates.map(() => 29.5),
      temperature_2m_min: dates.map(() => 16.5),
      relative_humidity_2m_mean: dates.map(() => 42),
      dew_point_2m_mean: dates.map(() => 9.4),
      ...daily,
    },
  };
}

export function buildForecastReply(options?: Parameters<typeof buildForecastBody>[0]): Reply {
  return { status: 200, body: buildForecastBody(options) };
}

/** Forecast replies that must fail a refresh. */
export const FAILURE_REPLIES: { name: string; reply: Reply }[] = [
  {
    name: 'a null humidity',
    reply: buildForecastReply({ current: { relative_humidity_2m: null } }),
  },
  { name: 'a 429', reply: { status: 429, body: { error: true, reason: 'Rate limit exceeded' } } },
  { name: 'a 502 page', reply: { status: 502, body: '<h1>502 Bad Gateway</h1>' } },
  { name: 'a 200 that is not JSON', reply: { status: 200, body: '<h1>Sign in to Wi-Fi</h1>' } },
  { name: 'no reply', reply: 'noReply' },
];

/** Starts a loopback HTTP server with Open-Meteo's two endpoints. Both succeed by default. */
export async function startWeatherServer(): Promise<WeatherServer> {
  const requests: RecordedRequest[] = [];
  const replies = new Map<string, Reply>([
    [FORECAST_PATH, buildForecastReply()],
    [GEOCODING_PATH, { status: 200, body: { results: [LEEDS_RESULT] } }],
  ]);

  const server = createServer((request, response) => {
    const url = new URL(`http://127.0.0.1${request.url}`);
    requests.push({ path: url.pathname, params: Object.fromEntries(url.searchParams) });
    const reply = replies.get(url.pathname) ?? { status: 404, body: 'Not found' };
    if (reply === 'noReply') {
      return;
    }
    const isHtml = typeof reply.body === 'string';
    response.writeHead(reply.status, { 'Content-Type': isHtml ? 'text/html' : 'application/json' });
    response.end(isHtml ? reply.body : JSON.stringify(reply.body));
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    urls: { forecastUrl: origin + FORECAST_PATH, geocodingUrl: origin + GEOCODING_PATH },
    requests,
    setForecastReply: (reply) => replies.set(FORECAST_PATH, reply),
    setGeocodingReply: (reply) => replies.set(GEOCODING_PATH, reply),
    stop: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
