import * as fc from 'fast-check';

import { LEEDS } from '../../../../dev/samples/sampleWeather';
import { addCombos } from '../../../../src/actions/combos/comboThunks';
import { deleteAllData } from '../../../../src/actions/launch/deleteAllData';
import { chooseCity } from '../../../../src/actions/location/locationThunks';
import { updateSettings } from '../../../../src/actions/settings/settingsThunks';
import { ProRequiredError } from '../../../../src/utils/domain/proRules';
import { buildCombo } from '../../../helpers/buildCombo';
import { runWithWriteFault } from '../support/runWithWriteFault';
import { createBackupText, importCsvText, restoreBackupText } from '../support/testApp';
import { defineCommand, faultArbitrary } from './defineCommand';
import { appendPens, countFreeSlots, EMPTY_DATA, synchronizeEntitlement } from './model';
import { relaunchApp, runChange, verifyChange, verifyData } from './verification';

const addCommand = defineCommand(
  'add',
  { fault: faultArbitrary },
  async (model, app, { fault }) => {
    const pen = `Pen ${++model.addedPenCount}`;
    const run = () => app.store.dispatch(addCombos([buildCombo({ pen, inkedOn: model.today })]));
    if (countFreeSlots(model) > 0) {
      await verifyChange(model, app, fault, { run, expected: appendPens(model, [pen]) });
    } else {
      await expect(run()).rejects.toBeInstanceOf(ProRequiredError);
      await verifyData(model, app);
    }
  },
);

const importCommand = defineCommand(
  'import',
  {
    pens: fc.subarray(['Parker 51', 'Pilot Prera', 'TWSBI Eco'], { minLength: 1 }),
    fault: faultArbitrary,
  },
  (model, app, { pens, fault }) => {
    const text = ['Pen,Ink,Nib', ...pens.map((pen) => `${pen},Diamine Oxblood,F`)].join('\n');
    const newPens = pens.filter((pen) => !model.data.combos.some((combo) => combo.pen === pen));
    return verifyChange(model, app, fault, {
      run: () => importCsvText(app, text),
      expected: appendPens(model, newPens.slice(0, countFreeSlots(model))),
    });
  },
);

const backUpCommand = defineCommand('backUp', {}, async (model, app) => {
  model.backup = { text: await createBackupText(app), data: model.data };
});

const restoreCommand = defineCommand(
  'restore',
  { fault: faultArbitrary },
  async (model, app, { fault }) => {
    const { text, data } = model.backup!;
    const withOldPreferences = { ...data, preferences: model.data.preferences };
    let confirmedData = data;
    const status = await runChange(model, app, fault, async () => {
      const { hasRestoredPreferences } = await restoreBackupText(app, text);
      if (!hasRestoredPreferences) confirmedData = withOldPreferences;
    });
    const allowedStatesByStatus = {
      confirmed: [confirmedData],
      rejected: [model.data],
      interrupted: [model.data, withOldPreferences, data],
    };
    await verifyData(model, app, allowedStatesByStatus[status]);
  },
  (model) => model.backup !== undefined,
);

const changeSettingsCommand = defineCommand(
  'changeSettings',
  {
    unit: fc.constantFrom('C', 'F'),
    environment: fc.constantFrom('outside', 'indoors'),
    fault: faultArbitrary,
  },
  (model, app, { fault, ...preferences }) =>
    verifyChange(model, app, fault, {
      run: () => app.store.dispatch(updateSettings(preferences)),
      expected: { ...model.data, preferences },
    }),
);

/** Repeats a deletion that did not finish, then completes onboarding again. */
const deleteAllCommand = defineCommand(
  'deleteAll',
  { fault: faultArbitrary },
  async (model, app, { fault }) => {
    const run = () => app.store.dispatch(deleteAllData());
    const { status } = await runWithWriteFault(app.services.storage, fault, run);
    if (status === 'interrupted') await relaunchApp(model, app);
    if (status !== 'confirmed') {
      await verifyData(model, app, [model.data, { ...model.data, combos: [] }, EMPTY_DATA]);
      await run();
    }
    await verifyData(model, app, [EMPTY_DATA]);
    expect(await app.services.storage.getAllKeys()).toEqual([]);

    await app.store.dispatch(chooseCity(LEEDS));
    model.isPro = false;
    synchronizeEntitlement(model);
    await verifyData(model, app);
  },
);

/** The commands that act on the whole collection. Adding is repeated to outweigh deletion. */
export const COLLECTION_COMMANDS = [
  addCommand,
  addCommand,
  addCommand,
  importCommand,
  backUpCommand,
  restoreCommand,
  changeSettingsCommand,
  deleteAllCommand,
];
