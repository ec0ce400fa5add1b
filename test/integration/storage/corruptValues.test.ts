import { selectCombos } from '../../../src/actions/combos/combosSlice';
import { addCombos } from '../../../src/actions/combos/comboThunks';
import { loadStatistics } from '../../../src/actions/history/historyThunks';
import { selectLaunchState } from '../../../src/actions/launch/launchSlice';
import {
  acknowledgeRecovery,
  shareCorruptCombos,
} from '../../../src/actions/launch/recoveryThunks';
import { selectSettings } from '../../../src/actions/settings/settingsSlice';
import { selectUsage } from '../../../src/actions/usage/usageSlice';
import { loadUsage } from '../../../src/actions/usage/usageThunks';
import { encodeEnvelope } from '../../../src/utils/storage/envelope';
import { buildCombo } from '../../helpers/buildCombo';
import { createSeededServices } from '../../helpers/createTestServices';
import { launchStore } from '../../helpers/launchStore';
import { readCollection } from './support/readCollection';
import { runWithWriteFault } from './support/runWithWriteFault';
import { createSampleServices } from './support/sampleCollection';
import { createBackupText, launchTestApp, restoreBackupText } from './support/testApp';

const TRUNCATED_VALUE = '{"schemaVersion":1,"data":[{"id":"saf';

const CORRUPTIONS = [
  ['truncated JSON', TRUNCATED_VALUE],
  ['an empty string', ''],
  ['null', 'null'],
  ['no schemaVersion', '{"data":[]}'],
  ['data of the wrong type', '{"schemaVersion":1,"data":42}'],
];

/** Launches offline, so that no fetch replaces a stored value. */
async function launchWithRawValue(key: string, rawValue: string) {
  const services = await createSampleServices({ isOffline: true });
  services.storage.values.set(key, rawValue);
  return launchTestApp(services);
}

describe.each([
  ['inkvane:combos', 'inkvane:recovery:combos:0'],
  ['inkvane:settings', 'inkvane:recovery:settings:0'],
  ['inkvane:weather', 'inkvane:recovery:weather:0'],
  ['inkvane:scores:2027-06-14', 'inkvane:recovery:scores:2027-06-14:0'],
  ['inkvane:usage:safari', 'inkvane:recovery:usage:safari:0'],
])('a corrupt %s', (key, recoveryKey) => {
  it.each(CORRUPTIONS)(
    'with %s adds a recovery copy and changes no other key',
    async (_name, rawValue) => {
      const { values: originalValues } = (await createSampleServices()).storage;
      const app = await launchWithRawValue(key, rawValue);

      // A backup reads the keys that the launch does not.
      await createBackupText(app);

      expect(app.services.storage.values).toEqual(
        new Map([...originalValues, [key, rawValue], [recoveryKey, rawValue]]),
      );
    },
  );
});

describe('the launch', () => {
  it.each([
    { key: 'inkvane:combos', hasCorruptCombos: true, hasCorruptSettings: false },
    { key: 'inkvane:settings', hasCorruptCombos: false, hasCorruptSettings: true },
    { key: 'inkvane:weather', hasCorruptCombos: false, hasCorruptSettings: false },
  ])('is ready and reports the damage when $key is corrupt', async ({ key, ...flags }) => {
    const { store } = await launchWithRawValue(key, TRUNCATED_VALUE);

    expect(selectLaunchState(store.getState())).toEqual({ status: 'ready', ...flags });
  });

  it.each([
    'inkvane:settings',
    'inkvane:weather',
    'inkvane:scores:2027-06-14',
    'inkvane:usage:safari',
  ])('loads every combo when %s is corrupt', async (key) => {
    const { store } = await launchWithRawValue(key, TRUNCATED_VALUE);

    expect(selectCombos(store.getState())).toMatchObject([{ id: 'safari' }, { id: 'prera' }]);
  });
});

describe('a partly corrupt value', () => {
  it.each([
    ['null', null],
    ['an unknown nib', { ...buildCombo(), nib: 'XXL' }],
    ['a missing ink', { ...buildCombo(), ink: undefined }],
    ['an impossible date', buildCombo({ inkedOn: '2027-13-01' })],
  ])('keeps the valid combos beside %s', async (_name, invalidCombo) => {
    const [first, last] = [buildCombo({ pen: 'Parker 51' }), buildCombo({ pen: 'TWSBI Eco' })];

    const { store } = await launchWithRawValue(
      'inkvane:combos',
      encodeEnvelope([first, invalidCombo, last]),
    );

    expect(selectCombos(store.getState())).toEqual([first, last]);
  });

  it.each([
    ['unit', 'K', 'C'],
    ['roomTempC', 99, 21],
    ['alertTime', '25:00', '07:30'],
    ['manualLat', '53.8', undefined],
    ['isPro', 'true', false],
  ])('resets only the setting %s when it is %p', async (name, invalidValue, defaultValue) => {
    const settings = {
      unit: 'F',
      environment: 'indoors',
      roomTempC: 25,
      hasAirConditioning: true,
      alertOn: true,
      alertTime: '06:45',
      locationMode: 'manual',
      manualCity: 'Leeds',
      manualLat: 53.8,
      manualLon: -1.55,
      isPro: true,
      onboardingDone: true,
    };
    const rawValue = encodeEnvelope({ ...settings, [name]: invalidValue });

    const { store } = await launchWithRawValue('inkvane:settings', rawValue);

    expect(selectSettings(store.getState())).toEqual({ ...settings, [name]: defaultValue });
  });

  it('keeps the valid usage entries and marks them as incomplete', async () => {
    const rawValue = encodeEnvelope([{ date: 'yesterday' }, { date: '2027-06-14' }]);
    const { store } = await launchWithRawValue('inkvane:usage:safari', rawValue);

    await store.dispatch(loadUsage('safari'));

    expect(selectUsage(store.getState(), 'safari')).toMatchObject({
      entries: [{ date: '2027-06-14' }],
      isComplete: false,
    });
  });

  it('keeps the valid score records of a date', async () => {
    const rawValue = encodeEnvelope({ safari: [56, 57], prera: [46, 47, 48, 49, 50] });
    const app = await launchWithRawValue('inkvane:scores:2027-06-14', rawValue);

    const collection = await readCollection(app);

    expect(collection.map(({ history }) => Object.keys(history))).toEqual([
      ['2027-06-13'],
      ['2027-06-13', '2027-06-14'],
    ]);
  });

  it.each(['inkvane:scores:2027-06-14', 'inkvane:usage:safari'])(
    'in %s is reported with the statistics',
    async (key) => {
      const { store } = await launchWithRawValue(key, TRUNCATED_VALUE);

      expect(await store.dispatch(loadStatistics())).toMatchObject({ isCorrupt: true });
    },
  );

  it.each([
    ['a repeated combo ID', 'inkvane:combos', [buildCombo(), buildCombo()]],
    [
      'a repeated usage date',
      'inkvane:usage:safari',
      [{ date: '2027-06-14' }, { date: '2027-06-14' }],
    ],
    [
      'unordered usage dates',
      'inkvane:usage:safari',
      [{ date: '2027-06-14' }, { date: '2027-06-10' }],
    ],
  ])('with %s still gives a backup that restores', async (_name, key, data) => {
    const app = await launchWithRawValue(key, encodeEnvelope(data));

    const text = await createBackupText(app);

    await expect(restoreBackupText(app, text)).resolves.toEqual({ hasRestoredPreferences: true });
  });
});

describe('recovery copies', () => {
  it('survive a save that replaces the corrupt value', async () => {
    const { services, store } = await launchWithRawValue('inkvane:combos', TRUNCATED_VALUE);

    await store.dispatch(addCombos([buildCombo()]));

    expect(services.storage.values.get('inkvane:recovery:combos:0')).toBe(TRUNCATED_VALUE);
  });

  it('are written before a fetch replaces corrupt scores that it cannot recompute', async () => {
    const services = await createSeededServices({
      combos: [buildCombo(), buildCombo({ pen: 'TWSBI Eco', putAwayOn: '2027-06-15' })],
    });
    services.storage.values.set('inkvane:scores:2027-06-15', TRUNCATED_VALUE);

    await launchStore(services);

    expect(services.storage.values.get('inkvane:recovery:scores:2027-06-15:0')).toBe(
      TRUNCATED_VALUE,
    );
  });

  it('hold each distinct corrupt value once', async () => {
    const { services } = await launchWithRawValue('inkvane:combos', 'first');
    await launchStore(services);
    services.storage.values.set('inkvane:combos', 'second');
    const store = await launchStore(services);

    await store.dispatch(shareCorruptCombos());

    expect(services.fileTransfer.sharedFiles).toMatchObject([{ text: 'first\n\nsecond' }]);
  });

  it('block the launch while the copy of corrupt combos cannot be written', async () => {
    const services = await createSampleServices();
    services.storage.values.set('inkvane:combos', TRUNCATED_VALUE);
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Storage is full'));

    const store = await launchStore(services);

    expect(selectLaunchState(store.getState()).status).toBe('unreadable');
  });

  it('are written by the next launch after an interruption', async () => {
    const services = await createSampleServices();
    services.storage.values.set('inkvane:combos', TRUNCATED_VALUE);
    await runWithWriteFault(services.storage, { kind: 'interruption', writeIndex: 0 }, () =>
      launchStore(services),
    );

    await launchStore(services);

    expect(services.storage.values.get('inkvane:recovery:combos:0')).toBe(TRUNCATED_VALUE);
  });

  it.each(['inkvane:combos', 'inkvane:settings'])(
    'of %s are not announced again once acknowledged',
    async (key) => {
      const { services, store } = await launchWithRawValue(key, TRUNCATED_VALUE);

      await store.dispatch(acknowledgeRecovery());

      const relaunchedStore = await launchStore(services);
      expect(selectLaunchState(relaunchedStore.getState())).toEqual({
        status: 'ready',
        hasCorruptCombos: false,
        hasCorruptSettings: false,
      });
    },
  );
});
