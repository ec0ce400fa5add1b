import { getDateAtOffset } from '../../src/utils/domain/localDate';
import type { Conditions, Coordinates } from '../../src/utils/domain/weather';
import { getSearchKey } from '../../src/utils/search/textMatching';
import type { Clock, WeatherSource } from '../../src/utils/services';
import { buildSampleForecast, DRY_CONDITIONS, SAMPLE_CITIES } from '../samples/sampleWeather';

export interface FakeWeatherSource extends WeatherSource {
  conditions: Conditions;
  utcOffsetSeconds: number;
  isFailing: boolean;
  waitForResponse: () => Promise<void>;
  /** The coordinates of each `current` call. */
  requests: Coordinates[];
}

export function createFakeWeatherSource(clock: Clock): FakeWeatherSource {
  async function sendResponse<T>(response: T): Promise<T> {
    await source.waitForResponse();
    if (source.isFailing) throw new Error('FakeWeatherSource.isFailing is true');
    return response;
  }

  const source: FakeWeatherSource = {
    conditions: DRY_CONDITIONS,
    utcOffsetSeconds: -60 * new Date(clock.getTimeMs()).getTimezoneOffset(),
    isFailing: false,
    waitForResponse: () => Promise.resolve(),
    requests: [],
    current(lat, lon) {
      source.requests.push({ lat, lon });
      return sendResponse({
        ...source.conditions,
        source: 'fake',
        utcOffsetSeconds: source.utcOffsetSeconds,
      });
    },
    daily() {
      const firstDate = getDateAtOffset(clock.getTimeMs(), source.utcOffsetSeconds);
      return sendResponse(buildSampleForecast(source.conditions, firstDate));
    },
    searchCity: (name) =>
      sendResponse(
        SAMPLE_CITIES.filter((city) => getSearchKey(city.name).startsWith(getSearchKey(name))),
      ),
  };
  return source;
}
