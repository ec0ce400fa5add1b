import { waitIndefinitely } from '../../dev/fakes/delays';
import { DRY_CONDITIONS, HUMID_CONDITIONS } from '../../dev/samples/sampleWeather';
import type { Seed } from '../../dev/seedServices';
import { selectTodayCombos } from '../../src/actions/combos/comboSelectors';
import { createStore } from '../../src/actions/createStore';
import { deleteAllData } from '../../src/actions/launch/deleteAllData';
import { launchApp, resumeApp } from '../../src/actions/launch/launchThunks';
import { selectSnapshot, selectWeatherFailure } from '../../src/actions/weather/weatherSlice';
import { refreshWeather } from '../../src/actions/weather/weatherThunks';
import { buildCombo } from '../helpers/buildCombo';
import { createDeferred } from '../helpers/createDeferred';
import { createSeededServices, createTestServices } from '../helpers/createTestServices';
import { flushPromises, launchStore } from '../helpers/launchStore';

/** Launches at rhPct 30. Later responses have rhPct 90. */
async function launchBeforeWeatherChange(seed?: Seed) {
  const services = await createSeededServices({ combos: [buildCombo()], ...seed });
  const store = await launchStore(services);
  services.weatherSource.conditions = HUMID_CONDITIONS;
  return { services, store };
}

/** Launches, then starts a user refresh whose response (rhPct 90) waits for `completeRequest`. */
async function launchWithPendingRequest() {
  const { services, store } = await launchBeforeWeatherChange();
  const response = createDeferred();
  jest.spyOn(services.weatherSource, 'waitForResponse').mockReturnValueOnce(response.promise);
  void store.dispatch(refreshWeather('user'));
  await flushPromises();

  function completeRequest() {
    response.resolve();
    return flushPromises();
  }
  return { services, store, completeRequest };
}

describe('launch', () => {
  it('sends one request even when the cache is fresh', async () => {
    const { services } = await launchBeforeWeatherChange({ weatherAgeMinutes: 1 });

    expect(services.weatherSource.requests).toEqual([{ lat: 53.8, lon: -1.55 }]);
  });

  it('sends no request before onboarding', async () => {
    const services = createTestServices();

    await launchStore(services);

    expect(services.weatherSource.requests).toEqual([]);
  });

  it('scores cached weather without waiting for the network', async () => {
    const services = await createSeededServices({ combos: [buildCombo()] });
    services.weatherSource.waitForResponse = waitIndefinitely;
    const store = createStore(services);

    void store.dispatch(launchApp());
    await flushPromises();

    expect(selectTodayCombos(store.getState())[0].score?.flow).toBe(53);
  });

  it('lists combos without scores when offline with no cache', async () => {
    const { store } = await launchBeforeWeatherChange({ isOffline: true, hasWeatherCache: false });

    expect(selectTodayCombos(store.getState())).toEqual([{ combo: buildCombo() }]);
  });

  it('skips the request and reports the failure when offline', async () => {
    const { services, store } = await launchBeforeWeatherChange({ isOffline: true });

    expect(services.weatherSource.requests).toEqual([]);
    expect(selectWeatherFailure(store.getState())).toBe('offline');
  });
});

describe('return to the foreground', () => {
  it.each([
    ['keeps weather that is exactly 30 minutes old', '2027-06-15T07:58:00', 30],
    ['refetches weather that is 30 minutes and 1 second old', '2027-06-15T07:58:01', 90],
    ['refetches after the clock was set back a day', '2027-06-14T07:28:00', 90],
  ])('%s', async (_, time, expectedRhPct) => {
    const { services, store } = await launchBeforeWeatherChange();
    services.clock.setTime(time);

    await store.dispatch(resumeApp());

    expect(selectSnapshot(store.getState())?.rhPct).toBe(expectedRhPct);
  });
});

describe('user refresh', () => {
  it('rescores the combos when the weather changed', async () => {
    const { store } = await launchBeforeWeatherChange();

    await store.dispatch(refreshWeather('user'));

    expect(selectTodayCombos(store.getState())[0].score?.flow).toBe(47);
  });

  it('succeeds while the network monitor wrongly reports offline', async () => {
    const { services, store } = await launchBeforeWeatherChange({ isOffline: true });
    services.weatherSource.isFailing = false;

    await store.dispatch(refreshWeather('user'));

    expect(selectSnapshot(store.getState())?.rhPct).toBe(90);
    expect(selectWeatherFailure(store.getState())).toBeUndefined();
  });

  it.each(['current', 'daily'] as const)('keeps the cache when %s fails', async (method) => {
    const { services, store } = await launchBeforeWeatherChange();
    jest.spyOn(services.weatherSource, method).mockRejectedValue(new Error('HTTP status 502'));
    services.clock.setTime('2027-06-15T09:00:00');

    await store.dispatch(refreshWeather('user'));

    expect(store.getState().weather).toMatchObject({
      failure: 'requestFailed',
      cache: { snapshot: { rhPct: 30, fetchedAt: '2027-06-15T14:28:00.000Z' } },
    });
  });

  it('caches the response for an offline relaunch', async () => {
    const { services, store } = await launchBeforeWeatherChange();
    await store.dispatch(refreshWeather('user'));
    services.setOffline(true);

    const relaunchedStore = await launchStore(services);

    expect(selectSnapshot(relaunchedStore.getState())?.rhPct).toBe(90);
  });
});

describe('unchanged weather', () => {
  it.each(['outside', 'indoors'] as const)('recomputes no score %s', async (environment) => {
    const settings = { environment, isPro: true };
    const store = await launchStore(
      await createSeededServices({ combos: [buildCombo()], settings }),
    );
    const previousCombos = selectTodayCombos(store.getState());

    await store.dispatch(refreshWeather('user'));

    expect(selectTodayCombos(store.getState())).toBe(previousCombos);
  });

  it('updates the timestamp', async () => {
    const services = await createSeededServices({ weatherAgeMinutes: 10 });

    const store = await launchStore(services);

    expect(selectSnapshot(store.getState())?.fetchedAt).toBe('2027-06-15T14:28:00.000Z');
  });
});

describe('concurrent requests', () => {
  it('discards the response to a superseded request', async () => {
    const { services, store, completeRequest } = await launchWithPendingRequest();
    services.weatherSource.conditions = { ...DRY_CONDITIONS, rhPct: 35 };
    await store.dispatch(refreshWeather('user'));

    await completeRequest();

    expect(selectSnapshot(store.getState())?.rhPct).toBe(35);
  });

  it('discards the failure of a superseded request', async () => {
    const { services, store, completeRequest } = await launchWithPendingRequest();
    await store.dispatch(refreshWeather('user'));
    services.weatherSource.isFailing = true;

    await completeRequest();

    expect(selectWeatherFailure(store.getState())).toBeUndefined();
  });

  it('accepts the response to Retry after an automatic refresh was skipped as offline', async () => {
    const { services, store, completeRequest } = await launchWithPendingRequest();
    services.networkMonitor.isOffline = async () => true;
    await store.dispatch(refreshWeather('automatic'));

    await completeRequest();

    expect(selectSnapshot(store.getState())?.rhPct).toBe(90);
  });

  it('stores nothing from a response that arrives after Delete all data', async () => {
    const { services, store, completeRequest } = await launchWithPendingRequest();
    await store.dispatch(deleteAllData());

    await completeRequest();

    expect([...services.storage.values.keys()]).toEqual([]);
  });
});
