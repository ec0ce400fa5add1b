import { selectCombos } from '../../../src/actions/combos/combosSlice';
import { addCombos } from '../../../src/actions/combos/comboThunks';
import { selectSettings } from '../../../src/actions/settings/settingsSlice';
import { ProRequiredError } from '../../../src/utils/domain/proRules';
import type { Preferences } from '../../../src/utils/domain/settings';
import { buildCombo } from '../../helpers/buildCombo';
import { createSeededServices, type TestServices } from '../../helpers/createTestServices';
import { readCollection } from './support/readCollection';
import { createSampleServices, PRERA, SAFARI } from './support/sampleCollection';
import { createBackupText, launchTestApp, restoreBackupText } from './support/testApp';

const PREFERENCES: Preferences = {
  unit: 'F',
  environment: 'indoors',
  roomTempC: 24,
  hasAirConditioning: true,
  alertOn: true,
  alertTime: '06:15',
};
const TOKYO = { manualCity: 'Tokyo', manualCountry: 'Japan', manualLat: 35.69, manualLon: 139.69 };
const FIVE_PENS = ['Pen 1', 'Pen 2', 'Pen 3', 'Pen 4', 'Pen 5'];

/** Restores a backup of `source` for a free user in Tokyo, and returns that app relaunched. */
async function transferBackup(source: TestServices) {
  const text = await createBackupText(await launchTestApp(source));
  const target = await createSeededServices({
    combos: [buildCombo({ pen: 'Replaced pen' })],
    settings: TOKYO,
  });
  await restoreBackupText(await launchTestApp(target), text);
  // Offline, so that the billing service cannot correct a wrongly restored isPro.
  target.setOffline(true);
  return launchTestApp(target);
}

it('restores the same combos, history and notes', async () => {
  const app = await transferBackup(await createSampleServices());

  expect(await readCollection(app)).toEqual([SAFARI, PRERA]);
});

it('restores the same preferences', async () => {
  const { store } = await transferBackup(await createSampleServices({ settings: PREFERENCES }));

  expect(selectSettings(store.getState())).toMatchObject(PREFERENCES);
});

it('keeps the location and isPro of the restoring phone', async () => {
  const { store } = await transferBackup(await createSampleServices());

  expect(selectSettings(store.getState())).toMatchObject({ ...TOKYO, isPro: false });
});

it('schedules no alert for a free user who restores alertOn', async () => {
  const { services } = await transferBackup(await createSampleServices());

  expect(services.alertScheduler.alerts).toEqual([]);
});

it.each(['53.8', '-1.55', 'Leeds', 'isPro'])('omits %s from the file', async (privateText) => {
  const text = await createBackupText(await launchTestApp(await createSampleServices()));

  expect(text).not.toContain(privateText);
});

it('changes no key when the file is truncated', async () => {
  const app = await launchTestApp(await createSampleServices());
  const text = await createBackupText(app);
  const originalValues = new Map(app.services.storage.values);

  await expect(restoreBackupText(app, text.slice(0, -20))).rejects.toThrow('damaged');

  expect(app.services.storage.values).toEqual(originalValues);
});

describe('above the free limit', () => {
  const combos = FIVE_PENS.map((pen) => buildCombo({ pen, paperBrandId: 'tomoe-river-68' }));

  it('restores every combo with its brand paper', async () => {
    const { store } = await transferBackup(await createSampleServices({ combos }));

    expect(selectCombos(store.getState())).toMatchObject(
      FIVE_PENS.map((pen) => ({ pen, paperBrandId: 'tomoe-river-68' })),
    );
  });

  it('refuses a further combo', async () => {
    const { store } = await transferBackup(await createSampleServices({ combos }));

    await expect(store.dispatch(addCombos([buildCombo()]))).rejects.toThrow(ProRequiredError);
  });
});
