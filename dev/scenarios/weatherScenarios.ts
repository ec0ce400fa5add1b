import { waitIndefinitely, waitMs } from '../fakes/delays';
import { HUMID_CONDITIONS, MILD_CONDITIONS, WINTER_CONDITIONS } from '../samples/sampleWeather';
import { createScenario, PRO_SEED, type Scenario } from './createScenario';

const DAY_MINUTES = 24 * 60;

export const WEATHER_SCENARIOS: Record<string, Scenario> = {
  dry: createScenario({}),
  mild: createScenario({ conditions: MILD_CONDITIONS }),
  humid: createScenario({ conditions: HUMID_CONDITIONS }),
  cold: createScenario({ conditions: WINTER_CONDITIONS }),
  indoors: createScenario({ conditions: WINTER_CONDITIONS, settings: { environment: 'indoors' } }),
  offline: createScenario({ isOffline: true, weatherAgeMinutes: DAY_MINUTES }),
  'no-weather': createScenario({
    ...PRO_SEED,
    hasHistory: false,
    isOffline: true,
    hasWeatherCache: false,
  }),
  'old-forecast': createScenario({
    ...PRO_SEED,
    isOffline: true,
    weatherAgeMinutes: 5 * DAY_MINUTES,
  }),
  timeout: createScenario({ weatherAgeMinutes: 90 }, ({ weatherSource }) => {
    weatherSource.waitForResponse = () => waitMs(10_000);
    weatherSource.isFailing = true;
  }),
  'weather-pending': createScenario({ hasWeatherCache: false }, ({ weatherSource }) => {
    weatherSource.waitForResponse = waitIndefinitely;
  }),
};
