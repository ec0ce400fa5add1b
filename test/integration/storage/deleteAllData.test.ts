import { addCombos } from '../../../src/actions/combos/comboThunks';
import { deleteAllData } from '../../../src/actions/launch/deleteAllData';
import { restorePurchases } from '../../../src/actions/pro/proThunks';
import { selectWeatherCache } from '../../../src/actions/weather/weatherSlice';
import { refreshWeather } from '../../../src/actions/weather/weatherThunks';
import type { Entitlement } from '../../../src/utils/services';
import { buildCombo } from '../../helpers/buildCombo';
import { createDeferred } from '../../helpers/createDeferred';
import { flushPromises } from '../../helpers/launchStore';
import { createSampleServices } from './support/sampleCollection';
import { createBackupText, launchTestApp, type TestApp } from './support/testApp';

let services: TestApp['services'];
let store: TestApp['store'];

async function listSettledKeys() {
  await flushPromises();
  return services.storage.getAllKeys();
}

beforeEach(async () => {
  ({ services, store } = await launchTestApp(await createSampleServices()));
});

it('removes every key of the app, including recovery copies', async () => {
  services.storage.values.set('inkvane:recovery:combos:0', 'corrupt');

  await store.dispatch(deleteAllData());

  expect(await listSettledKeys()).toEqual([]);
});

it('keeps the keys of other libraries', async () => {
  services.storage.values.set('library:state', 'value');

  await store.dispatch(deleteAllData());

  expect(await listSettledKeys()).toEqual(['library:state']);
});

it('cancels the alerts', async () => {
  await store.dispatch(deleteAllData());
  await flushPromises();

  expect(services.alertScheduler.alerts).toEqual([]);
});

it('deletes the cached copy of a shared backup', async () => {
  await createBackupText({ services, store });

  await store.dispatch(deleteAllData());

  expect(services.fileTransfer.sharedFiles).toEqual([]);
});

it('waits for a pending write', async () => {
  const { setItem } = services.storage;
  const write = createDeferred();
  services.storage.setItem = (key, value) => write.promise.then(() => setItem(key, value));
  const save = store.dispatch(addCombos([buildCombo()]));
  await flushPromises();

  const deletion = store.dispatch(deleteAllData());
  await flushPromises();
  write.resolve();
  await Promise.all([save, deletion]);

  expect(await listSettledKeys()).toEqual([]);
});

it('discards an in-flight weather request', async () => {
  const response = createDeferred();
  services.weatherSource.waitForResponse = () => response.promise;
  const refresh = store.dispatch(refreshWeather('user'));
  await flushPromises();

  await store.dispatch(deleteAllData());
  response.resolve();
  await refresh;

  expect(selectWeatherCache(store.getState())).toBeUndefined();
  expect(await listSettledKeys()).toEqual([]);
});

it('discards an in-flight entitlement request', async () => {
  const response = createDeferred<Entitlement>();
  services.billing.restore = () => response.promise;
  const request = store.dispatch(restorePurchases());

  await store.dispatch(deleteAllData());
  response.resolve('notEntitled');
  await request;

  expect(await listSettledKeys()).toEqual([]);
});
