import type { Combo } from '../src/utils/domain/combo';
import { getDateAtOffset } from '../src/utils/domain/localDate';
import type { ScoreHistory } from '../src/utils/domain/scoreHistory';
import { createDefaultSettings, type Settings } from '../src/utils/domain/settings';
import type { UsageByComboId } from '../src/utils/domain/usage';
import type { Conditions, WeatherCache } from '../src/utils/domain/weather';
import { mergeHistory } from '../src/utils/storage/scoreHistoryStorage';
import { COMBOS_KEY, SETTINGS_KEY, WEATHER_KEY } from '../src/utils/storage/storageKeys';
import { writeValue } from '../src/utils/storage/storedValues';
import { writeUsage } from '../src/utils/storage/usageStorage';
import type { FakeServices } from './fakes/createFakeServices';
import { buildSampleForecast, DRY_CONDITIONS } from './samples/sampleWeather';

export interface Seed {
  combos?: Combo[];
  settings?: Partial<Settings>;
  /** The weather of both the cache and the weather source. */
  conditions?: Conditions;
  hasWeatherCache?: boolean;
  weatherAgeMinutes?: number;
  history?: ScoreHistory;
  usage?: UsageByComboId;
  isOffline?: boolean;
}

const ONBOARDED_SETTINGS = {
  ...createDefaultSettings('C'),
  onboardingDone: true,
  locationMode: 'manual',
  manualCity: 'Leeds',
  manualCountry: 'United Kingdom',
  manualLat: 53.8,
  manualLon: -1.55,
} satisfies Settings;

function buildWeatherCache(
  services: FakeServices,
  settings: Settings,
  ageMinutes: number,
): WeatherCache {
  const { conditions, utcOffsetSeconds } = services.weatherSource;
  const fetchedAtMs = services.clock.getTimeMs() - ageMinutes * 60_000;
  return {
    snapshot: {
      ...conditions,
      source: 'fake',
      utcOffsetSeconds,
      fetchedAt: new Date(fetchedAtMs).toISOString(),
      lat: ONBOARDED_SETTINGS.manualLat,
      lon: ONBOARDED_SETTINGS.manualLon,
      cityName: settings.locationMode === 'manual' ? settings.manualCity : undefined,
    },
    forecast: buildSampleForecast(conditions, getDateAtOffset(fetchedAtMs, utcOffsetSeconds)),
  };
}

/** Puts `services` in the state of a phone on which a user in Leeds has completed onboarding. */
export async function seedServices(services: FakeServices, seed: Seed = {}): Promise<void> {
  const { storage } = services;
  const settings = { ...ONBOARDED_SETTINGS, ...seed.settings };
  services.weatherSource.conditions = seed.conditions ?? DRY_CONDITIONS;
  services.setOffline(seed.isOffline ?? false);
  await services.billing.setEntitlement(settings.isPro);

  await writeValue(storage, SETTINGS_KEY, settings);
  await writeValue(storage, COMBOS_KEY, seed.combos ?? []);
  await mergeHistory(storage, seed.history ?? {});
  await writeUsage(storage, seed.usage ?? {});
  if (seed.hasWeatherCache ?? true) {
    await writeValue(
      storage,
      WEATHER_KEY,
      buildWeatherCache(services, settings, seed.weatherAgeMinutes ?? 0),
    );
  }
}
