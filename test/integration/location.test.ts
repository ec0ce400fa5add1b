import { HUMID_CONDITIONS } from '../../dev/samples/sampleWeather';
import type { AppStore } from '../../src/actions/createStore';
import { chooseCity, chooseDeviceLocation } from '../../src/actions/location/locationThunks';
import { selectSettings } from '../../src/actions/settings/settingsSlice';
import { selectSnapshot, selectWeatherFailure } from '../../src/actions/weather/weatherSlice';
import { refreshWeather } from '../../src/actions/weather/weatherThunks';
import { createDeferred } from '../helpers/createDeferred';
import { createSeededServices, type TestServices } from '../helpers/createTestServices';
import { flushPromises, launchStore } from '../helpers/launchStore';

const TOKYO = { name: 'Tokyo', region: 'Japan', lat: 35.6895, lon: 139.69171 };

let services: TestServices;
let store: AppStore;

describe('manual mode', () => {
  beforeEach(async () => {
    services = await createSeededServices();
    store = await launchStore(services);
  });

  async function chooseTokyo() {
    services.weatherSource.conditions = HUMID_CONDITIONS;
    await store.dispatch(chooseCity(TOKYO));
    await flushPromises();
  }

  it('rounds the coordinates of a city to 2 decimals', async () => {
    await chooseTokyo();

    expect(services.weatherSource.requests.at(-1)).toEqual({ lat: 35.69, lon: 139.69 });
  });

  it('keeps the previous name with the previous weather when the request fails', async () => {
    services.weatherSource.isFailing = true;

    await chooseTokyo();

    expect(selectSnapshot(store.getState())).toMatchObject({ cityName: 'Leeds', rhPct: 30 });
  });

  it('discards a late response for the previous city', async () => {
    const leedsResponse = createDeferred();
    jest
      .spyOn(services.weatherSource, 'waitForResponse')
      .mockReturnValueOnce(leedsResponse.promise);
    const leedsRefresh = store.dispatch(refreshWeather('user'));
    await flushPromises();
    await chooseTokyo();

    leedsResponse.resolve();
    await leedsRefresh;

    expect(selectSnapshot(store.getState())).toMatchObject({ cityName: 'Tokyo', rhPct: 90 });
  });

  it('removes the city name after switching to the device position', async () => {
    await store.dispatch(chooseDeviceLocation());
    await flushPromises();

    const { lat, cityName } = selectSnapshot(store.getState());
    expect({ lat, cityName }).toEqual({ lat: 51.51, cityName: undefined });
  });

  it('does not use the cached city as the device position', async () => {
    services.locationSource.position = undefined;

    await store.dispatch(chooseDeviceLocation());
    await flushPromises();

    expect(selectWeatherFailure(store.getState())).toBe('locationUnavailable');
  });

  it('stays in manual mode when location access is denied', async () => {
    services.locationSource.access = 'denied';

    await store.dispatch(chooseDeviceLocation());

    expect(selectSettings(store.getState()).locationMode).toBe('manual');
  });
});

describe('device mode', () => {
  beforeEach(async () => {
    services = await createSeededServices({ settings: { locationMode: 'device' } });
    store = await launchStore(services);
    services.weatherSource.requests = [];
  });

  it.each([
    ['rounds the position', { lat: -33.86785, lon: 151.20732 }, { lat: -33.87, lon: 151.21 }],
    ['falls back to the cached position', undefined, { lat: 51.51, lon: -0.13 }],
  ])('%s', async (_, position, expected) => {
    services.locationSource.position = position;

    await store.dispatch(refreshWeather('user'));

    expect(services.weatherSource.requests).toEqual([expected]);
  });

  it.each(['denied', 'blocked', 'servicesOff'] as const)(
    'reports a failure instead of sending a position when access is %s',
    async (access) => {
      services.locationSource.access = access;

      await store.dispatch(refreshWeather('user'));

      expect(selectWeatherFailure(store.getState())).toBe('locationUnavailable');
      expect(services.weatherSource.requests).toEqual([]);
    },
  );

  it('does not prompt for permission during an automatic refresh', async () => {
    const requestAccess = jest.spyOn(services.locationSource, 'requestAccess');

    await store.dispatch(refreshWeather('automatic'));

    expect(requestAccess).not.toHaveBeenCalled();
  });
});
