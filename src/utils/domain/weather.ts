import type { LocalDate } from './localDate';

export interface Conditions {
  tempC: number;
  rhPct: number;
  dewPointC: number;
}

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface City extends Coordinates {
  name: string;
  /** Administrative areas and country, detailed enough to distinguish namesakes. Can be empty. */
  region: string;
  country?: string;
}

export interface CurrentWeather extends Conditions {
  source: string;
  utcOffsetSeconds: number;
}

export interface WeatherSnapshot extends CurrentWeather, Coordinates {
  /** ISO 8601 timestamp in UTC. */
  fetchedAt: string;
  /** Absent when the coordinates are the device's position. */
  cityName?: string;
}

export interface DailyForecast {
  /** Local to the forecast's location, not to the device. */
  date: LocalDate;
  tempMinC: number;
  tempMaxC: number;
  rhMeanPct: number;
  dewPointMeanC: number;
}

export interface WeatherCache {
  snapshot: WeatherSnapshot;
  /** Omits the days for which the provider had no complete data. */
  forecast: DailyForecast[];
}

/** Rounds to 2 decimals, about 1 km. */
export function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(2));
}
