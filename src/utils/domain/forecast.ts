import type { LocalDate } from './localDate';
import type { Conditions, DailyForecast } from './weather';

export const FORECAST_DAY_COUNT = 7;

/** Converts outdoor conditions to those in which the user writes. */
export type ConditionsAdjuster = (outdoor: Conditions) => Conditions;

export interface ForecastDay {
  date: LocalDate;
  /** The daily average. */
  conditions: Conditions;
  tempMinC: number;
  tempMaxC: number;
}

export function buildForecastDay(
  day: DailyForecast,
  adjustConditions: ConditionsAdjuster,
): ForecastDay {
  const outdoor = {
    tempC: (day.tempMinC + day.tempMaxC) / 2,
    rhPct: day.rhMeanPct,
    dewPointC: day.dewPointMeanC,
  };
  return {
    date: day.date,
    conditions: adjustConditions(outdoor),
    tempMinC: adjustConditions({ ...outdoor, tempC: day.tempMinC }).tempC,
    tempMaxC: adjustConditions({ ...outdoor, tempC: day.tempMaxC }).tempC,
  };
}
