import { COLLECTION_SCENARIOS } from './collectionScenarios';
import type { Scenario } from './createScenario';
import { DATA_SCENARIOS } from './dataScenarios';
import { LOCATION_SCENARIOS } from './locationScenarios';
import { PRO_SCENARIOS } from './proScenarios';
import { WEATHER_SCENARIOS } from './weatherScenarios';

export const SCENARIOS: Record<string, Scenario> = {
  ...COLLECTION_SCENARIOS,
  ...WEATHER_SCENARIOS,
  ...LOCATION_SCENARIOS,
  ...PRO_SCENARIOS,
  ...DATA_SCENARIOS,
};
