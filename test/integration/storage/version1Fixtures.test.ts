import { selectLaunchState } from '../../../src/actions/launch/launchSlice';
import { shareCorruptCombos } from '../../../src/actions/launch/recoveryThunks';
import { selectSettings } from '../../../src/actions/settings/settingsSlice';
import { selectWeatherCache } from '../../../src/actions/weather/weatherSlice';
import backupFile from '../../fixtures/backup-v1.json';
import storedValues from '../../fixtures/stored-data-v1.json';
import { createTestServices } from '../../helpers/createTestServices';
import { type CollectionItem, readCollection } from './support/readCollection';
import { launchTestApp, restoreBackupText } from './support/testApp';

/** Both fixtures hold these preferences and this collection. */
const EXPECTED_PREFERENCES = {
  unit: 'F',
  environment: 'indoors',
  roomTempC: 22.5,
  hasAirConditioning: true,
  alertOn: true,
  alertTime: '06:45',
};

const EXPECTED_COLLECTION: CollectionItem[] = [
  {
    pen: 'TWSBI Eco',
    ink: 'Jacques Herbin 1670 Émeraude de Chivor',
    nickname: 'Letters',
    nib: 'Stub',
    inkType: 'shimmer',
    wetness: 'wet',
    paperGrade: 'heavy',
    paperBrandId: 'tomoe-river-68',
    inkColor: '#0E776C',
    inkedOn: '2026-12-28',
    lastUsedOn: '2027-01-07',
    cleaningIntervalDays: 10,
    createdAt: '2026-12-28T18:02:11.000Z',
    updatedAt: '2027-01-07T08:30:45.000Z',
    usage: [
      { date: '2026-12-29' },
      { date: '2027-01-03', note: { outcome: 'smooth' } },
      {
        date: '2027-01-07',
        note: { outcome: 'hardStart', conditions: { tempC: 22.5, rhPct: 24, dewPointC: 0.9 } },
      },
    ],
    history: { '2027-01-06': [50, 52, 49, 42, 55], '2027-01-07': [50, 55, 48, 42, 55] },
  },
  {
    pen: 'Pelikan M200',
    ink: 'Rohrer & Klingner Salix',
    nib: 'B',
    inkType: 'ironGall',
    wetness: 'dry',
    paperGrade: 'thin',
    inkColor: '#344C7C',
    inkedOn: '2026-12-01',
    putAwayOn: '2027-01-06',
    createdAt: '2026-12-01T07:41:09.000Z',
    updatedAt: '2027-01-06T20:12:30.000Z',
    usage: [],
    history: { '2027-01-06': [53, 62, 49, 18, 51] },
  },
];

/** Launches offline on the day after the fixtures' last records, so that none is replaced. */
function launchWithValues(values: Record<string, string>) {
  const services = createTestServices();
  for (const [key, value] of Object.entries(values)) services.storage.values.set(key, value);
  services.clock.setTime('2027-01-08T09:30:00');
  services.setOffline(true);
  return launchTestApp(services);
}

describe('stored-data-v1.json', () => {
  it('opens without a recovery notice', async () => {
    const { store } = await launchWithValues(storedValues);

    expect(selectLaunchState(store.getState())).toEqual({
      status: 'ready',
      hasCorruptCombos: false,
      hasCorruptSettings: false,
    });
  });

  it('opens with every combo, note and score record', async () => {
    const app = await launchWithValues(storedValues);

    expect(await readCollection(app)).toEqual(EXPECTED_COLLECTION);
  });

  it('opens with every setting', async () => {
    const { store } = await launchWithValues(storedValues);

    expect(selectSettings(store.getState())).toEqual({
      ...EXPECTED_PREFERENCES,
      locationMode: 'manual',
      manualCity: 'Leeds',
      manualCountry: 'United Kingdom',
      manualLat: 53.8,
      manualLon: -1.55,
      isPro: true,
      onboardingDone: true,
    });
  });

  it('opens with the cached weather', async () => {
    const { store } = await launchWithValues(storedValues);

    expect(selectWeatherCache(store.getState())).toEqual({
      snapshot: {
        tempC: 3.2,
        rhPct: 85,
        dewPointC: 0.9,
        source: 'Open-Meteo',
        utcOffsetSeconds: 0,
        lat: 53.8,
        lon: -1.55,
        cityName: 'Leeds',
        fetchedAt: '2027-01-07T08:30:00.000Z',
      },
      forecast: [
        { date: '2027-01-07', tempMinC: -1.4, tempMaxC: 5.6, rhMeanPct: 88, dewPointMeanC: 0.3 },
      ],
    });
  });

  it('shares its recovery copy', async () => {
    const { services, store } = await launchWithValues(storedValues);

    await store.dispatch(shareCorruptCombos());

    expect(services.fileTransfer.sharedFiles).toMatchObject([
      { text: '{"schemaVersion":1,"data":[{"pen":"Parker 5' },
    ]);
  });
});

describe('backup-v1.json', () => {
  it('restores every combo, note and score record', async () => {
    const app = await launchWithValues({});

    await restoreBackupText(app, JSON.stringify(backupFile));

    expect(await readCollection(await launchTestApp(app.services))).toEqual(EXPECTED_COLLECTION);
  });

  it('restores every preference', async () => {
    const app = await launchWithValues({});

    await restoreBackupText(app, JSON.stringify(backupFile));

    expect(selectSettings(app.store.getState())).toMatchObject(EXPECTED_PREFERENCES);
  });
});
