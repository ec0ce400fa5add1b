import { selectForecastWeek } from '../../src/actions/weather/weatherSelectors';
import { buildCombo } from '../helpers/buildCombo';
import { createSeededServices, type TestServices } from '../helpers/createTestServices';
import { launchStore } from '../helpers/launchStore';

async function loadForecastWeek(services: TestServices) {
  const store = await launchStore(services);
  return selectForecastWeek(store.getState(), buildCombo());
}

describe('forecast week', () => {
  it.each([
    [0, [53, 53, 50, 48, 47, 49, 51]],
    [3, [48, 47, 49, 51, 53, 50, 50]],
    [4, [47, 49, 51, 53, 50, 50, undefined]],
  ])('scores seven rows from today with a cache aged %i days', async (ageDays, expected) => {
    const services = await createSeededServices({
      settings: { isPro: true },
      isOffline: true,
      weatherAgeMinutes: ageDays * 24 * 60,
    });

    const week = await loadForecastWeek(services);

    expect(week.map(({ day }) => day?.score.flow)).toEqual(expected);
  });

  it('starts on the date of a city in another time zone', async () => {
    const services = await createSeededServices({ settings: { isPro: true } });
    services.weatherSource.utcOffsetSeconds = 12 * 3600;

    const [firstEntry] = await loadForecastWeek(services);

    expect(firstEntry).toMatchObject({ date: '2027-06-16', day: { score: { flow: 53 } } });
  });
});
