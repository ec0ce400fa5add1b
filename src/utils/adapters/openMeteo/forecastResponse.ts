import { array, mixed, number, object, type ObjectSchema, string } from 'yup';

import { isLocalDate } from '../../domain/localDate';
import type { CurrentWeather, DailyForecast } from '../../domain/weather';
import { validateResponse } from './validateResponse';

const temperatureSchema = number().min(-100).max(100).required();
const humiditySchema = number().min(0).max(100).required();
const utcOffsetSchema = number().integer().min(-86_400).max(86_400).required();
const dailyColumnSchema = array(mixed().nullable());

const currentResponseSchema = object({
  utc_offset_seconds: utcOffsetSchema,
  current: object({
    temperature_2m: temperatureSchema,
    relative_humidity_2m: humiditySchema,
    dew_point_2m: temperatureSchema,
  }).required(),
}).required();

const dailyResponseSchema = object({
  daily: object({
    time: dailyColumnSchema.required(),
    temperature_2m_min: dailyColumnSchema,
    temperature_2m_max: dailyColumnSchema,
    relative_humidity_2m_mean: dailyColumnSchema,
    dew_point_2m_mean: dailyColumnSchema,
  }).notRequired(),
}).required();

const dailyForecastSchema: ObjectSchema<DailyForecast> = object({
  date: string().required().test(isLocalDate),
  tempMinC: temperatureSchema,
  tempMaxC: temperatureSchema,
  rhMeanPct: humiditySchema,
  dewPointMeanC: temperatureSchema,
});

export function parseCurrentWeather(body: unknown): CurrentWeather {
  const response = validateResponse(currentResponseSchema, body);
  return {
    tempC: response.current.temperature_2m,
    rhPct: response.current.relative_humidity_2m,
    dewPointC: response.current.dew_point_2m,
    source: 'Open-Meteo',
    utcOffsetSeconds: response.utc_offset_seconds,
  };
}

/** Omits each day that has a null, missing or out-of-range value. */
export function parseDailyForecast(body: unknown): DailyForecast[] {
  const { daily } = validateResponse(dailyResponseSchema, body);
  if (!daily) {
    return [];
  }
  return daily.time
    .map((date, index): unknown => ({
      date,
      tempMinC: daily.temperature_2m_min?.[index],
      tempMaxC: daily.temperature_2m_max?.[index],
      rhMeanPct: daily.relative_humidity_2m_mean?.[index],
      dewPointMeanC: daily.dew_point_2m_mean?.[index],
    }))
    .filter((day) => dailyForecastSchema.isValidSync(day, { strict: true }));
}
