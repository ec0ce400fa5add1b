import { addCombos, deleteCombo, updateCombo } from '../../../src/actions/combos/comboThunks';
import { deleteAllData } from '../../../src/actions/launch/deleteAllData';
import { logUse, saveNote } from '../../../src/actions/usage/usageThunks';
import { buildCombo } from '../../helpers/buildCombo';
import {
  buildCollection,
  type CollectionData,
  type CollectionItem,
  readCollection,
} from './support/readCollection';
import { runWithWriteFault, type WriteFault } from './support/runWithWriteFault';
import { createSampleServices, PRERA, SAFARI } from './support/sampleCollection';
import { importCsvText, launchTestApp, restoreBackupText, type TestApp } from './support/testApp';

interface Operation {
  name: string;
  run: (app: TestApp) => Promise<unknown>;
  expected: CollectionItem[];
  /** The state after the first write, for an operation that can still reject after it. */
  intermediate?: CollectionItem[];
}

const ORIGINAL = [SAFARI, PRERA];
const TODAY = '2027-06-15';
const NOW = '2027-06-15T14:28:00.000Z';

/** Shares an ID and a date with the stored collection, so that mixed records are detected. */
const BACKUP_DATA: CollectionData = {
  combos: [
    buildCombo({ id: 'safari', pen: 'Lamy 2000' }),
    buildCombo({ id: 'eco', pen: 'TWSBI Eco' }),
  ],
  usage: {
    safari: [{ date: '2027-06-10', note: { outcome: 'feathered' } }],
    eco: [{ date: '2027-06-11', note: { outcome: 'smeared' } }],
  },
  history: {
    '2027-06-12': { safari: [11, 12, 13, 14, 15] },
    '2027-06-13': { safari: [21, 22, 23, 24, 25], eco: [31, 32, 33, 34, 35] },
  },
};

const BACKUP_TEXT = JSON.stringify({
  format: 'inkvane-backup',
  schemaVersion: 1,
  createdAt: '2027-06-13T20:00:00.000Z',
  preferences: {
    unit: 'F',
    environment: 'indoors',
    roomTempC: 20,
    hasAirConditioning: false,
    alertOn: false,
    alertTime: '08:00',
  },
  ...BACKUP_DATA,
});

function buildUsageStates(entry: CollectionItem['usage'][number]) {
  const usage = [...SAFARI.usage, entry];
  return {
    intermediate: [{ ...SAFARI, usage }, PRERA],
    expected: [{ ...SAFARI, usage, lastUsedOn: TODAY, updatedAt: NOW }, PRERA],
  };
}

function matchAddedPen(pen: string) {
  return expect.objectContaining({ pen, createdAt: NOW, usage: [], history: {} });
}

const OPERATIONS: Operation[] = [
  {
    name: 'adding a combo',
    run: ({ store }) => store.dispatch(addCombos([buildCombo({ pen: 'Parker 51' })])),
    expected: [SAFARI, PRERA, matchAddedPen('Parker 51')],
  },
  {
    name: 'editing a combo',
    run: ({ store }) => store.dispatch(updateCombo('safari', { nib: 'B' })),
    expected: [{ ...SAFARI, nib: 'B', updatedAt: NOW }, PRERA],
  },
  {
    name: 'logging a use',
    run: ({ store }) => store.dispatch(logUse('safari')),
    ...buildUsageStates({ date: TODAY }),
  },
  {
    name: 'saving a note',
    run: ({ store }) => store.dispatch(saveNote('safari', 'hardStart')),
    ...buildUsageStates({
      date: TODAY,
      note: { outcome: 'hardStart', conditions: { tempC: 28, rhPct: 30, dewPointC: 8.8 } },
    }),
  },
  {
    name: 'deleting a combo',
    run: ({ store }) => store.dispatch(deleteCombo('safari')),
    expected: [PRERA],
  },
  {
    name: 'importing a CSV file',
    run: (app) => importCsvText(app, 'Pen,Ink\nParker 51,Quink Blue\nTWSBI Eco,Diamine Aurora'),
    expected: [SAFARI, PRERA, matchAddedPen('Parker 51'), matchAddedPen('TWSBI Eco')],
  },
  {
    name: 'restoring a backup',
    run: (app) => restoreBackupText(app, BACKUP_TEXT),
    expected: buildCollection(BACKUP_DATA),
  },
  {
    name: 'deleting all data',
    run: ({ store }) => store.dispatch(deleteAllData()),
    intermediate: [],
    expected: [],
  },
];

/** Runs `run` on a new app once for each of its writes, with the fault at that write. */
async function runWithEachWriteFaulted(run: Operation['run'], kind: WriteFault['kind']) {
  const results = [];
  for (let writeIndex = 0; ; writeIndex++) {
    const app = await launchTestApp(await createSampleServices());
    const result = await runWithWriteFault(app.services.storage, { kind, writeIndex }, () =>
      run(app),
    );
    if (!result.faultedKey) return results;
    results.push({ app, ...result });
  }
}

describe.each(OPERATIONS)('$name', ({ run, expected, intermediate = ORIGINAL }) => {
  const allowedStatesByStatus = {
    confirmed: [expected],
    rejected: [ORIGINAL, intermediate],
    interrupted: [ORIGINAL, intermediate, expected],
  };

  beforeEach(() => expect.hasAssertions());

  it('survives a relaunch', async () => {
    const app = await launchTestApp(await createSampleServices());

    await run(app);

    expect(await readCollection(await launchTestApp(app.services))).toEqual(expected);
  });

  it.each(['failure', 'interruption'] as const)(
    'relaunches with a whole collection after the %s of any write',
    async (kind) => {
      const results = await runWithEachWriteFaulted(run, kind);

      for (const { app, status } of results) {
        const collection = await readCollection(await launchTestApp(app.services));
        expect(allowedStatesByStatus[status]).toContainEqual(collection);
      }
    },
  );

  it('shows what a relaunch shows after the failure of any write', async () => {
    const results = await runWithEachWriteFaulted(run, 'failure');

    for (const { app } of results) {
      const shownCollection = await readCollection(app);
      expect(await readCollection(await launchTestApp(app.services))).toEqual(shownCollection);
    }
  });

  it('completes when it is repeated after a rejection', async () => {
    const results = await runWithEachWriteFaulted(run, 'failure');

    for (const { app } of results.filter(({ status }) => status === 'rejected')) {
      await run(app);
      expect(await readCollection(await launchTestApp(app.services))).toEqual(expected);
    }
  });
});
