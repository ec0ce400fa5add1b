import { addDays, type LocalDate } from '../../src/utils/domain/localDate';
import type { City, Conditions, DailyForecast } from '../../src/utils/domain/weather';
import { computeDewPoint } from '../../src/utils/scoring/estimateIndoorConditions';

export const DRY_CONDITIONS: Conditions = { tempC: 28, rhPct: 30, dewPointC: 8.8 };
export const MILD_CONDITIONS: Conditions = { tempC: 18, rhPct: 55, dewPointC: 8.8 };
export const HUMID_CONDITIONS: Conditions = { tempC: 22, rhPct: 90, dewPointC: 20.3 };
export const WINTER_CONDITIONS: Conditions = { tempC: 5, rhPct: 85, dewPointC: 2.7 };
export const FREEZING_CONDITIONS: Conditions = { tempC: -20, rhPct: 68, dewPointC: -24.4 };

export const LEEDS: City = {
  name: 'Leeds',
  region: 'England, United Kingdom',
  country: 'United Kingdom',
  lat: 53.79648,
  lon: -1.54785,
};

export const SAMPLE_CITIES: City[] = [
  LEEDS,
  {
    name: 'Portland',
    region: 'Oregon, United States',
    country: 'United States',
    lat: 45.52,
    lon: -122.68,
  },
  {
    name: 'Portland',
    region: 'Maine, United States',
    country: 'United States',
    lat: 43.66,
    lon: -70.26,
  },
  {
    name: 'Portland',
    region: 'Victoria, Australia',
    country: 'Australia',
    lat: -38.35,
    lon: 141.6,
  },
  {
    name: 'London',
    region: 'England, United Kingdom',
    country: 'United Kingdom',
    lat: 51.51,
    lon: -0.13,
  },
  { name: 'Tokyo', region: 'Japan', country: 'Japan', lat: 35.69, lon: 139.69 },
];

/** For each day, a change in °C and how far humidity has moved towards its opposite, 0 to 1. */
const DAILY_CHANGES = [
  [0, 0],
  [-1, 0.1],
  [-5, 0.45],
  [-9, 0.9],
  [-10, 1],
  [-7, 0.6],
  [-2, 0.15],
  [1, 0],
  [-1, 0.2],
  [-3, 0.3],
] as const;

/** Returns ten days. The first has the averages `conditions`. */
export function buildSampleForecast(conditions: Conditions, firstDate: LocalDate): DailyForecast[] {
  const oppositeRhPct = conditions.rhPct < 60 ? 90 : 35;
  return DAILY_CHANGES.map(([tempChangeC, humidityChange], index) => {
    const tempC = conditions.tempC + tempChangeC;
    const rhMeanPct = Math.round(
      conditions.rhPct + humidityChange * (oppositeRhPct - conditions.rhPct),
    );
    return {
      date: addDays(firstDate, index),
      tempMinC: tempC - 4,
      tempMaxC: tempC + 4,
      rhMeanPct,
      dewPointMeanC: Number(computeDewPoint(tempC, rhMeanPct).toFixed(1)),
    };
  });
}
