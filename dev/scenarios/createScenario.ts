import { getDeviceDate } from '../../src/utils/domain/localDate';
import type { FakeServices } from '../fakes/createFakeServices';
import {
  buildSampleCombos,
  type ComboSample,
  FREE_SAMPLES,
  PRO_SAMPLES,
} from '../samples/sampleCombos';
import { buildPastDays, buildSampleHistory, buildSampleUsage } from '../samples/sampleHistory';
import { type Seed, seedServices } from '../seedServices';

/** Configures the fake services before the app launches. */
export type Scenario = (services: FakeServices) => Promise<void> | void;

export interface ScenarioSeed extends Seed {
  samples?: readonly ComboSample[];
  /** Adds 30 days of scores, uses and notes, with a few days missing. */
  hasHistory?: boolean;
}

export const PRO_SEED: ScenarioSeed = {
  samples: PRO_SAMPLES,
  hasHistory: true,
  settings: { isPro: true, alertOn: true },
};

const MISSING_DAY_INDEXES = [9, 10, 11, 21];

/** Returns a scenario of an onboarded user, by default a free one with two combos. */
export function createScenario(
  { samples = FREE_SAMPLES.slice(0, 2), hasHistory = false, ...seed }: ScenarioSeed,
  configureServices?: Scenario,
): Scenario {
  return async (services) => {
    const today = getDeviceDate(services.clock.getTimeMs());
    const combos = buildSampleCombos(samples, today);
    const days = buildPastDays(today, hasHistory ? 30 : 0).filter(
      (_day, index) => !MISSING_DAY_INDEXES.includes(index),
    );
    await seedServices(services, {
      combos,
      history: buildSampleHistory(combos, days),
      usage: buildSampleUsage(combos, days),
      ...seed,
    });
    await configureServices?.(services);
  };
}
