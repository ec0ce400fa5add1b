import type { Combo } from '../domain/combo';
import { isCombo, isTimestamp } from '../domain/comboRules';
import { createObjectGuard, createOptionalGuard, isObject } from '../domain/guards';
import { isLocalDate } from '../domain/localDate';
import { type DailyScores, isScoreRecord } from '../domain/scoreHistory';
import { type Settings, settingsSchema } from '../domain/settings';
import { isUsageEntry, type UsageEntry } from '../domain/usage';
import type { DailyForecast, WeatherCache, WeatherSnapshot } from '../domain/weather';

export interface Validated<T> {
  /** The valid part of the data. */
  value: T;
  /** True when any part of the data was invalid. */
  isCorrupt: boolean;
}

export type Validator<T> = (data: unknown) => Validated<T>;

function isString(value: unknown): boolean {
  return typeof value === 'string';
}

const isWeatherSnapshot = createObjectGuard<WeatherSnapshot>({
  fetchedAt: isTimestamp,
  tempC: Number.isFinite,
  rhPct: Number.isFinite,
  dewPointC: Number.isFinite,
  lat: Number.isFinite,
  lon: Number.isFinite,
  utcOffsetSeconds: Number.isFinite,
  source: isString,
  cityName: createOptionalGuard(isString),
});

const isDailyForecast = createObjectGuard<DailyForecast>({
  date: isLocalDate,
  tempMinC: Number.isFinite,
  tempMaxC: Number.isFinite,
  rhMeanPct: Number.isFinite,
  dewPointMeanC: Number.isFinite,
});

const isWeatherCache = createObjectGuard<WeatherCache>({
  snapshot: isWeatherSnapshot,
  forecast: (value) => Array.isArray(value) && value.every(isDailyForecast),
});

function validateList<T>(data: unknown, isItem: (item: unknown) => item is T): Validated<T[]> {
  if (!Array.isArray(data)) return { value: [], isCorrupt: true };
  const value = data.filter(isItem);
  return { value, isCorrupt: value.length < data.length };
}

export function validateCombos(data: unknown): Validated<Combo[]> {
  const seenIds = new Set<string>();
  return validateList(data, (item): item is Combo => {
    if (!isCombo(item) || seenIds.has(item.id)) return false;
    seenIds.add(item.id);
    return true;
  });
}

export function validateUsage(data: unknown): Validated<UsageEntry[]> {
  let previousDate = '';
  return validateList(data, (item): item is UsageEntry => {
    if (!isUsageEntry(item) || item.date <= previousDate) return false;
    previousDate = item.date;
    return true;
  });
}

export function validateWeatherCache(data: unknown): Validated<WeatherCache | undefined> {
  return isWeatherCache(data)
    ? { value: data, isCorrupt: false }
    : { value: undefined, isCorrupt: true };
}

export function validateDailyScores(data: unknown): Validated<DailyScores> {
  if (!isObject(data)) return { value: {}, isCorrupt: true };
  const result: Validated<DailyScores> = { value: {}, isCorrupt: false };
  for (const comboId of Object.keys(data)) {
    const record = data[comboId];
    if (isScoreRecord(record)) result.value[comboId] = record;
    else result.isCorrupt = true;
  }
  return result;
}

/** Validates field by field, so that one invalid setting does not reset the others. */
export function validateSettings(data: unknown): Validated<Partial<Settings>> {
  if (!isObject(data)) return { value: {}, isCorrupt: true };
  const fieldNames = Object.keys(settingsSchema.fields) as (keyof Settings)[];
  const validNames = fieldNames.filter((name) =>
    settingsSchema.pick([name]).isValidSync(data, { strict: true }),
  );
  return {
    value: Object.fromEntries(validNames.map((name) => [name, data[name]])),
    isCorrupt: validNames.length < fieldNames.length,
  };
}
