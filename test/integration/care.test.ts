import { DRY_CONDITIONS, WINTER_CONDITIONS } from '../../dev/samples/sampleWeather';
import type { Seed } from '../../dev/seedServices';
import { selectAttentionItems, selectTodayCombos } from '../../src/actions/combos/comboSelectors';
import { selectComboById } from '../../src/actions/combos/combosSlice';
import { putAwayCombo, refillCombo, updateCombo } from '../../src/actions/combos/comboThunks';
import type { AppStore } from '../../src/actions/createStore';
import { loadStatistics } from '../../src/actions/history/historyThunks';
import { subscribeToDeviceEvents } from '../../src/actions/launch/launchThunks';
import { updateSettings } from '../../src/actions/settings/settingsThunks';
import { selectUsage } from '../../src/actions/usage/usageSlice';
import {
  loadUsage,
  logUse,
  removeTodaysUse,
  restoreUsage,
  saveNote,
} from '../../src/actions/usage/usageThunks';
import type { Combo } from '../../src/utils/domain/combo';
import { buildCombo } from '../helpers/buildCombo';
import { createSeededServices, type TestServices } from '../helpers/createTestServices';
import { launchStore } from '../helpers/launchStore';

const PRO_SEED: Seed = { settings: { isPro: true } };

/** Launches with two combos of equal score: Safari, which has `fields`, and Eco. */
async function launchWithCombos(fields: Partial<Combo> = {}, seed: Seed = {}) {
  const combos = [buildCombo({ pen: 'Safari', ...fields }), buildCombo({ pen: 'Eco' })];
  const services = await createSeededServices({ combos, ...seed });
  return { services, store: await launchStore(services) };
}

async function loadEntriesAfterRelaunch(services: TestServices) {
  const store = await launchStore(services);
  await store.dispatch(loadUsage('Safari'));
  return selectUsage(store.getState(), 'Safari')?.entries;
}

function listAttentionReasons(store: AppStore): string[] {
  return selectAttentionItems(store.getState()).map(({ reason }) => reason);
}

describe('logging a use', () => {
  it('stores one entry after a double tap', async () => {
    const { services, store } = await launchWithCombos();

    await Promise.all([store.dispatch(logUse('Safari')), store.dispatch(logUse('Safari'))]);

    expect(await loadEntriesAfterRelaunch(services)).toEqual([{ date: '2027-06-15' }]);
  });

  it.each([
    ['2027-06-15T23:59:59', '2027-06-15'],
    ['2027-06-16T00:00:00', '2027-06-16'],
  ])('at %s, sets lastUsedOn to %s', async (time, expected) => {
    const { services, store } = await launchWithCombos();
    services.clock.setTime(time);

    await store.dispatch(logUse('Safari'));

    expect(selectComboById(store.getState(), 'Safari')?.lastUsedOn).toBe(expected);
  });

  it.each([undefined, '2027-06-14'])('restores lastUsedOn %s on Undo', async (lastUsedOn) => {
    const { store } = await launchWithCombos({ lastUsedOn });
    const previousEntries = await store.dispatch(logUse('Safari'));

    await store.dispatch(restoreUsage('Safari', previousEntries));

    expect(selectComboById(store.getState(), 'Safari')?.lastUsedOn).toBe(lastUsedOn);
  });

  it('keeps earlier uses when today’s is removed', async () => {
    const usage = { Safari: [{ date: '2027-06-14' }, { date: '2027-06-15' }] };
    const { services, store } = await launchWithCombos({ lastUsedOn: '2027-06-15' }, { usage });

    await store.dispatch(removeTodaysUse('Safari'));

    expect(await loadEntriesAfterRelaunch(services)).toEqual([{ date: '2027-06-14' }]);
  });

  it('counts toward the most and least used combos', async () => {
    const { store } = await launchWithCombos({}, PRO_SEED);
    await store.dispatch(logUse('Eco'));

    const statistics = await store.dispatch(loadStatistics());

    expect(statistics.value).toMatchObject({
      mostUsed: { value: { pen: 'Eco' }, count: 1 },
      leastUsed: { value: { pen: 'Safari' }, count: 0 },
    });
  });
});

describe('ranking', () => {
  it.each([
    ['moves a used combo behind an equal score', {}, logUse('Safari'), ['Eco', 'Safari']],
    ['omits a combo that is put away', {}, putAwayCombo('Safari'), ['Eco']],
    [
      'includes a combo that is inked again',
      { putAwayOn: '2027-06-14' },
      refillCombo('Safari'),
      ['Safari', 'Eco'],
    ],
  ])('%s', async (_, fields, thunk, expected) => {
    const { store } = await launchWithCombos(fields, PRO_SEED);

    await store.dispatch(thunk);

    expect(selectTodayCombos(store.getState()).map(({ combo }) => combo.pen)).toEqual(expected);
  });
});

describe('Needs attention', () => {
  it.each([
    ['removes an idle pen after a use', '2027-06-01', logUse('Safari'), []],
    ['keeps a pen due for cleaning after a use', '2027-05-01', logUse('Safari'), ['cleaningDue']],
    ['removes a pen that is cleaned and refilled', '2027-05-01', refillCombo('Safari'), []],
    ['removes a pen that is cleaned and put away', '2027-05-01', putAwayCombo('Safari'), []],
    [
      'follows an edited inked date',
      '2027-06-14',
      updateCombo('Safari', { inkedOn: '2027-06-01' }),
      ['idle'],
    ],
    [
      'follows an edited cleaning interval',
      '2027-06-13',
      updateCombo('Safari', { cleaningIntervalDays: 2 }),
      ['cleaningDue'],
    ],
  ])('%s', async (_, inkedOn, thunk, expected) => {
    const { store } = await launchWithCombos({ inkedOn });

    await store.dispatch(thunk);

    expect(listAttentionReasons(store)).toEqual(expected);
  });

  it.each([
    ['2027-06-15T23:59:00', []],
    ['2027-06-16T00:00:00', ['idle']],
  ])('with the app open at %s, lists %j', async (time, expected) => {
    const { services, store } = await launchWithCombos({ inkedOn: '2027-06-12' });
    store.dispatch(subscribeToDeviceEvents());

    services.clock.setTime(time);

    expect(listAttentionReasons(store)).toEqual(expected);
  });

  it.each([
    ['outside', []],
    ['indoors', ['idle']],
  ] as const)('after 4 winter days %s, lists %j', async (environment, expected) => {
    const { store } = await launchWithCombos(
      { inkedOn: '2027-06-11' },
      { conditions: WINTER_CONDITIONS },
    );

    await store.dispatch(updateSettings({ environment }));

    expect(listAttentionReasons(store)).toEqual(expected);
  });

  it('lists an idle pen without any weather', async () => {
    const seed = { isOffline: true, hasWeatherCache: false };

    const { store } = await launchWithCombos({ inkedOn: '2027-06-08' }, seed);

    expect(listAttentionReasons(store)).toEqual(['idle']);
  });
});

describe('notes', () => {
  it.each<[string, Seed, unknown]>([
    ['today’s outdoor conditions', {}, DRY_CONDITIONS],
    [
      'the indoor estimate',
      { conditions: WINTER_CONDITIONS, settings: { environment: 'indoors' } },
      { tempC: 21, rhPct: expect.closeTo(29.9, 1), dewPointC: 2.7 },
    ],
    [
      'no conditions from yesterday’s weather',
      { isOffline: true, weatherAgeMinutes: 600 },
      undefined,
    ],
  ])('stores a note with %s', async (_, seed, conditions) => {
    const { services, store } = await launchWithCombos({}, seed);

    await store.dispatch(saveNote('Safari', 'hardStart'));

    expect(await loadEntriesAfterRelaunch(services)).toEqual([
      { date: '2027-06-15', note: { outcome: 'hardStart', conditions } },
    ]);
  });

  it('counts a note as a use', async () => {
    const { store } = await launchWithCombos();

    await store.dispatch(saveNote('Safari', 'smooth'));

    expect(selectComboById(store.getState(), 'Safari')?.lastUsedOn).toBe('2027-06-15');
  });

  it.each([
    ['replaces the note of the same day', saveNote('Safari', 'smooth'), 'smooth'],
    ['keeps the use when the note is cleared', saveNote('Safari', undefined), undefined],
    ['keeps the note when a use is logged again', logUse('Safari'), 'bled'],
    ['keeps the note when the pen is put away', putAwayCombo('Safari'), 'bled'],
  ])('%s', async (_, thunk, expected) => {
    const { services, store } = await launchWithCombos();
    await store.dispatch(saveNote('Safari', 'bled'));

    await store.dispatch(thunk);

    const entries = await loadEntriesAfterRelaunch(services);
    expect(entries?.map(({ note }) => note?.outcome)).toStrictEqual([expected]);
  });
});
