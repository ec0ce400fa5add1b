import { selectLaunchState } from '../../../src/actions/launch/launchSlice';
import { launchApp, resumeApp } from '../../../src/actions/launch/launchThunks';
import { logUse } from '../../../src/actions/usage/usageThunks';
import type { TestServices } from '../../helpers/createTestServices';
import { flushPromises, launchStore } from '../../helpers/launchStore';
import { readCollection } from './support/readCollection';
import { createSampleServices, PRERA, SAFARI } from './support/sampleCollection';
import { createBackupText, launchTestApp } from './support/testApp';

type RemoveFault = () => void;

function failStorageReads({ storage }: TestServices, key: string): RemoveFault {
  const { multiGet } = storage;
  storage.multiGet = async (keys) => {
    if (keys.includes(key)) throw new Error(`Injected read failure for key ${key}`);
    return multiGet(keys);
  };
  return () => (storage.multiGet = multiGet);
}

function writeNewerVersion({ storage }: TestServices, key: string): RemoveFault {
  const originalValue = storage.values.get(key)!;
  storage.values.set(key, '{"schemaVersion":999,"data":{}}');
  return () => storage.values.set(key, originalValue);
}

describe.each([
  { status: 'unreadable', injectFault: failStorageReads },
  { status: 'newerVersion', injectFault: writeNewerVersion },
])('read result $status', ({ status, injectFault }) => {
  describe.each(['inkvane:combos', 'inkvane:settings', 'inkvane:weather'])('for %s', (key) => {
    it('stops the launch', async () => {
      const services = await createSampleServices();
      injectFault(services, key);

      const store = await launchStore(services);

      expect(selectLaunchState(store.getState()).status).toBe(status);
    });

    it('causes no write, also on return to the foreground', async () => {
      const services = await createSampleServices();
      injectFault(services, key);
      const write = jest.fn(async () => {});
      Object.assign(services.storage, { setItem: write, multiRemove: write });

      const store = await launchStore(services);
      await store.dispatch(resumeApp());
      await flushPromises();

      expect(write).not.toHaveBeenCalled();
    });

    it('cancels no alert, also on return to the foreground', async () => {
      const services = await createSampleServices();
      await launchStore(services);
      injectFault(services, key);

      const store = await launchStore(services);
      await store.dispatch(resumeApp());
      await flushPromises();

      expect(services.alertScheduler.alerts).toHaveLength(30);
    });

    it('lets Retry load the whole collection once the value is readable', async () => {
      const services = await createSampleServices();
      const removeFault = injectFault(services, key);
      const app = await launchTestApp(services);
      removeFault();

      await app.store.dispatch(launchApp());

      expect(selectLaunchState(app.store.getState()).status).toBe('ready');
      expect(await readCollection(app)).toEqual([SAFARI, PRERA]);
    });
  });

  it('for the combos causes no write when the settings are corrupt too', async () => {
    const services = await createSampleServices();
    injectFault(services, 'inkvane:combos');
    services.storage.values.set('inkvane:settings', 'corrupt');
    const originalValues = new Map(services.storage.values);

    await launchStore(services);

    expect(services.storage.values).toEqual(originalValues);
  });

  it('for a usage log rejects a new use instead of replacing the log', async () => {
    const { services, store } = await launchTestApp(await createSampleServices());
    injectFault(services, 'inkvane:usage:safari');
    const originalValues = new Map(services.storage.values);

    await expect(store.dispatch(logUse('safari'))).rejects.toThrow('inkvane:usage:safari');

    expect(services.storage.values).toEqual(originalValues);
  });

  it.each(['inkvane:usage:safari', 'inkvane:scores:2027-06-14'])(
    'for %s rejects a backup instead of omitting its data',
    async (key) => {
      const app = await launchTestApp(await createSampleServices());
      injectFault(app.services, key);

      await expect(createBackupText(app)).rejects.toThrow(key);
    },
  );
});
