import { FREE_SAMPLES, LONG_NAME_SAMPLES, PRO_SAMPLES } from '../samples/sampleCombos';
import { FREEZING_CONDITIONS, HUMID_CONDITIONS } from '../samples/sampleWeather';
import { createScenario, PRO_SEED, type Scenario } from './createScenario';

const IDLE_SAMPLES = FREE_SAMPLES.map((sample) => ({
  ...sample,
  inkedDaysAgo: 16,
  usedDaysAgo: 5,
}));
const LONG_NAME_SEED = {
  samples: LONG_NAME_SAMPLES,
  hasHistory: true,
  conditions: FREEZING_CONDITIONS,
};

export const COLLECTION_SCENARIOS: Record<string, Scenario> = {
  empty: createScenario({ samples: [] }),
  filled: createScenario({ samples: FREE_SAMPLES }),
  pro: createScenario(PRO_SEED),
  'pro-empty': createScenario({ samples: [], settings: { isPro: true } }),
  'pro-first-day': createScenario({ settings: { isPro: true } }),
  'needs-attention': createScenario({ samples: IDLE_SAMPLES }),
  crowded: createScenario({ samples: IDLE_SAMPLES, isOffline: true, settings: { isPro: true } }),
  'put-away': createScenario({
    samples: PRO_SAMPLES.slice(0, 2).map((sample) => ({
      ...sample,
      inkedOn: '2026-12-01',
      lastUsedOn: undefined,
      putAwayOn: '2026-12-20',
    })),
  }),
  notes: createScenario({ hasHistory: true, conditions: HUMID_CONDITIONS }),
  'long-names': createScenario({ ...LONG_NAME_SEED, settings: { isPro: true } }),
  fahrenheit: createScenario({ ...LONG_NAME_SEED, settings: { isPro: true, unit: 'F' } }),
};
