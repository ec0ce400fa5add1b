import * as fc from 'fast-check';

import { createSeededServices } from '../../../helpers/createTestServices';
import { launchTestApp } from '../support/testApp';
import { COLLECTION_COMMANDS } from './collectionCommands';
import { COMBO_COMMANDS } from './comboCommands';
import { ENVIRONMENT_COMMANDS } from './environmentCommands';
import { createModel } from './model';
import { relaunchApp, verifyData } from './verification';

const SEED = 20270615;
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 100);
const TIMEOUT_MS = 60_000 + RUN_COUNT * 500;

const sequenceArbitrary = fc.commands(
  [...COLLECTION_COMMANDS, ...COMBO_COMMANDS, ...ENVIRONMENT_COMMANDS],
  { maxCommands: 50, size: 'max' },
);

it(
  'matches the model after each command and after a final relaunch',
  async () => {
    const property = fc.asyncProperty(sequenceArbitrary, async (commands) => {
      const model = createModel();
      const app = await launchTestApp(await createSeededServices());

      await fc.asyncModelRun(() => ({ model, real: app }), commands);

      await relaunchApp(model, app);
      await verifyData(model, app);
    });

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  },
  TIMEOUT_MS,
);
