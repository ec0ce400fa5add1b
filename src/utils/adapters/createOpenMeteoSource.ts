import axios, { isAxiosError } from 'axios';

import { roundCoordinate } from '../domain/weather';
import type { WeatherSource } from '../services';
import { parseCurrentWeather, parseDailyForecast } from './openMeteo/forecastResponse';
import { parseCities } from './openMeteo/parseCities';

export interface OpenMeteoConfig {
  forecastUrl: string;
  geocodingUrl: string;
  apiKey?: string;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 10_000;
const CITY_RESULT_COUNT = 10;

const FORECAST_PARAMS = {
  current: 'temperature_2m,relative_humidity_2m,dew_point_2m',
  daily: 'temperature_2m_max,temperature_2m_min,relative_humidity_2m_mean,dew_point_2m_mean',
  timezone: 'auto',
  // A cache that is three days old still covers the seven days shown.
  forecast_days: 10,
};

export function createOpenMeteoSource({
  forecastUrl,
  geocodingUrl,
  apiKey,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: OpenMeteoConfig): WeatherSource {
  const pendingForecasts = new Map<string, Promise<unknown>>();

  async function fetchBody(url: string, params: Record<string, string | number>): Promise<unknown> {
    try {
      const response = await axios.get<unknown>(url, {
        params: { ...params, apikey: apiKey },
        timeout: timeoutMs,
      });
      return response.data;
    } catch (error) {
      if (!isAxiosError(error)) {
        throw error;
      }
      // An AxiosError holds the request, whose coordinates and API key must not reach the log.
      const reason = error.response ? `status ${error.response.status}` : error.code;
      throw new Error(`Open-Meteo request failed with ${reason}`);
    }
  }

  /** Concurrent calls for the same rounded coordinates share one request. */
  function fetchForecast(lat: number, lon: number): Promise<unknown> {
    const latitude = roundCoordinate(lat);
    const longitude = roundCoordinate(lon);
    const key = `${latitude},${longitude}`;
    let request = pendingForecasts.get(key);
    if (!request) {
      const params = { latitude, longitude, ...FORECAST_PARAMS };
      request = fetchBody(forecastUrl, params).finally(() => pendingForecasts.delete(key));
      pendingForecasts.set(key, request);
    }
    return request;
  }

  return {
    current: (lat, lon) => fetchForecast(lat, lon).then(parseCurrentWeather),
    daily: (lat, lon) => fetchForecast(lat, lon).then(parseDailyForecast),
    searchCity: (name) =>
      fetchBody(geocodingUrl, { name, count: CITY_RESULT_COUNT }).then(parseCities),
  };
}
