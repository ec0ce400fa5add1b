import { HUMID_CONDITIONS, WINTER_CONDITIONS } from '../../dev/samples/sampleWeather';
import type { Seed } from '../../dev/seedServices';
import {
  addCombos,
  deleteCombo,
  putAwayCombo,
  refillCombo,
  updateCombo,
} from '../../src/actions/combos/comboThunks';
import { loadStatistics } from '../../src/actions/history/historyThunks';
import { updateSettings } from '../../src/actions/settings/settingsThunks';
import { refreshWeather } from '../../src/actions/weather/weatherThunks';
import type { ScoreRecord } from '../../src/utils/domain/scoreHistory';
import { listHistoryDates, readHistory } from '../../src/utils/storage/scoreHistoryStorage';
import { buildCombo } from '../helpers/buildCombo';
import { createSeededServices, type TestServices } from '../helpers/createTestServices';
import { flushPromises, launchStore } from '../helpers/launchStore';

const SAFARI = buildCombo({ pen: 'Safari' });
const ECO = buildCombo({ pen: 'Eco' });
const DRY_RECORD: ScoreRecord = [53, 69, 40, 27, 44];
const HUMID_RECORD: ScoreRecord = [47, 37, 64, 65, 50];

async function launchWithSafari(seed?: Seed) {
  const services = await createSeededServices({ combos: [SAFARI], ...seed });
  services.generateId = () => 'generatedId';
  return { services, store: await launchStore(services) };
}

async function readStoredHistory({ storage }: TestServices) {
  await flushPromises();
  return (await readHistory(storage, await listHistoryDates(storage))).value;
}

describe('recording after a fetch', () => {
  it('records the scores of a free user', async () => {
    const { services } = await launchWithSafari({ settings: { isPro: false } });

    expect(await readStoredHistory(services)).toEqual({ '2027-06-15': { Safari: DRY_RECORD } });
  });

  it('keeps only the latest record of a device-local date', async () => {
    const { services, store } = await launchWithSafari();
    services.clock.setTime('2027-06-15T23:59:00');
    services.weatherSource.conditions = HUMID_CONDITIONS;
    services.weatherSource.utcOffsetSeconds = 9 * 3600;

    await store.dispatch(refreshWeather('user'));

    expect(await readStoredHistory(services)).toEqual({ '2027-06-15': { Safari: HUMID_RECORD } });
  });

  it('records the first fetch of a day even when the weather is unchanged', async () => {
    const { services, store } = await launchWithSafari();
    services.clock.setTime('2027-06-16T00:00:00');

    await store.dispatch(refreshWeather('user'));

    expect(await readStoredHistory(services)).toEqual({
      '2027-06-15': { Safari: DRY_RECORD },
      '2027-06-16': { Safari: DRY_RECORD },
    });
  });

  it('prunes a record of 91 days ago and keeps one of 90 days ago', async () => {
    const history = { '2027-03-16': { Safari: DRY_RECORD }, '2027-03-17': { Safari: DRY_RECORD } };

    const { services } = await launchWithSafari({ history });

    expect(await listHistoryDates(services.storage)).toEqual(['2027-03-17', '2027-06-15']);
  });

  it('reads neither history nor usage at launch', async () => {
    const services = await createSeededServices({
      combos: [SAFARI],
      history: { '2027-06-14': { Safari: DRY_RECORD }, '2027-06-15': { Safari: DRY_RECORD } },
      usage: { Safari: [{ date: '2027-06-14' }] },
    });
    const multiGet = jest.spyOn(services.storage, 'multiGet');

    await launchStore(services);

    const readKeys = multiGet.mock.calls.flat(2).sort();
    expect(readKeys).toEqual(['inkvane:combos', 'inkvane:settings', 'inkvane:weather']);
  });
});

describe('recording after a change', () => {
  it.each([
    ['records a new combo from weather fetched at 00:00 today', 448, { generatedId: DRY_RECORD }],
    ['records nothing from weather fetched at 23:59 yesterday', 449, undefined],
  ])('%s', async (_, weatherAgeMinutes, expected) => {
    const seed = { combos: [], isOffline: true, weatherAgeMinutes };
    const { services, store } = await launchWithSafari(seed);

    await store.dispatch(addCombos([ECO]));

    expect((await readStoredHistory(services))['2027-06-15']).toEqual(expected);
  });

  it.each([
    ['replaces the record after an edit on the same day', '2027-06-15T23:59', [56, 69, 35, 31, 35]],
    ['records nothing for an edit after midnight', '2027-06-16T00:00', DRY_RECORD],
  ])('%s', async (_, time, expected) => {
    const { services, store } = await launchWithSafari();
    services.clock.setTime(time);

    await store.dispatch(updateCombo('Safari', { paperGrade: 'heavy' }));

    expect(await readStoredHistory(services)).toEqual({ '2027-06-15': { Safari: expected } });
  });

  it('records the indoor estimate after switching to Indoors', async () => {
    const { services, store } = await launchWithSafari({ conditions: WINTER_CONDITIONS });

    await store.dispatch(updateSettings({ environment: 'indoors' }));

    expect(await readStoredHistory(services)).toEqual({
      '2027-06-15': { Safari: [54, 63, 40, 31, 44] },
    });
  });
});

describe('a combo that is put away', () => {
  const combos = [SAFARI, { ...ECO, putAwayOn: '2027-06-14' }];

  it('keeps its history and gets no new record', async () => {
    const history = { '2027-06-14': { Eco: HUMID_RECORD } };

    const { services } = await launchWithSafari({ combos, history });

    expect(await readStoredHistory(services)).toEqual({
      '2027-06-14': { Eco: HUMID_RECORD },
      '2027-06-15': { Safari: DRY_RECORD },
    });
  });

  it('keeps its record from earlier on the same day', async () => {
    const { services, store } = await launchWithSafari({ combos: [SAFARI, ECO] });
    await store.dispatch(putAwayCombo('Eco'));
    services.weatherSource.conditions = HUMID_CONDITIONS;

    await store.dispatch(refreshWeather('user'));

    expect(await readStoredHistory(services)).toEqual({
      '2027-06-15': { Safari: HUMID_RECORD, Eco: DRY_RECORD },
    });
  });

  it('is recorded once it is inked again', async () => {
    const { services, store } = await launchWithSafari({ combos });

    await store.dispatch(refillCombo('Eco'));

    expect((await readStoredHistory(services))['2027-06-15'].Eco).toEqual(DRY_RECORD);
  });
});

describe('deleting a combo', () => {
  const seed: Seed = {
    combos: [SAFARI, ECO],
    history: { '2027-04-01': { Safari: HUMID_RECORD, Eco: HUMID_RECORD } },
    usage: {
      Safari: [{ date: '2027-06-14', note: { outcome: 'smooth' } }],
      Eco: [{ date: '2027-06-14', note: { outcome: 'bled' } }],
    },
  };

  it('removes only its own records', async () => {
    const { services, store } = await launchWithSafari(seed);

    await store.dispatch(deleteCombo('Eco'));

    expect(await readStoredHistory(services)).toEqual({
      '2027-04-01': { Safari: HUMID_RECORD },
      '2027-06-15': { Safari: DRY_RECORD },
    });
  });

  it('removes only its own notes', async () => {
    const { services, store } = await launchWithSafari(seed);

    await store.dispatch(deleteCombo('Eco'));

    const keys = await services.storage.getAllKeys();
    expect(keys.filter((key) => key.includes(':usage:'))).toEqual(['inkvane:usage:Safari']);
  });
});

describe('statistics', () => {
  it('covers today and the 29 days before it', async () => {
    const history = {
      '2027-05-16': { Safari: DRY_RECORD },
      '2027-05-17': { Safari: HUMID_RECORD },
    };
    const { store } = await launchWithSafari({ history, settings: { isPro: true } });

    const statistics = await store.dispatch(loadStatistics());

    expect(statistics.value.best).toMatchObject({ dayCount: 2, meanFlow: 50 });
  });
});
