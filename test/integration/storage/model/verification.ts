import { selectIsPro, selectSettings } from '../../../../src/actions/settings/settingsSlice';
import { flushPromises, launchStore } from '../../../helpers/launchStore';
import { readCollectionWithTodaysScores } from '../support/readCollection';
import { runWithWriteFault, type WriteFault } from '../support/runWithWriteFault';
import type { TestApp } from '../support/testApp';
import { type Model, omitVolatileRecords, synchronizeEntitlement, type UserData } from './model';

export interface Change {
  run: () => Promise<unknown>;
  expected: UserData;
  /** The state between the two writes of a change that is not atomic. */
  intermediate?: UserData;
}

async function readUserData(app: TestApp): Promise<UserData> {
  const { unit, environment } = selectSettings(app.store.getState());
  const collection = await readCollectionWithTodaysScores(app);
  const combos = collection.map(({ pen, nib, inkedOn, putAwayOn, lastUsedOn, usage, history }) => {
    const uses = Object.fromEntries(usage.map(({ date, note }) => [date, note?.outcome ?? null]));
    return { pen, nib, inkedOn, putAwayOn, lastUsedOn, uses, history };
  });
  return { combos, preferences: { unit, environment } };
}

/**
 * Asserts that the app holds one of `allowedStates`, and continues the model from that state. The
 * model computes no scores: it copies today's records, which must then survive on other dates.
 */
export async function verifyData(model: Model, app: TestApp, allowedStates = [model.data]) {
  await flushPromises();
  const actual = await readUserData(app);
  expect(allowedStates.map((data) => omitVolatileRecords(data, model.today))).toContainEqual(
    omitVolatileRecords(actual, model.today),
  );
  model.data = actual;
}

export function verifyIsPro(model: Model, app: TestApp) {
  expect(selectIsPro(app.store.getState())).toBe(model.isPro);
}

export async function relaunchApp(model: Model, app: TestApp) {
  app.store = await launchStore(app.services);
  synchronizeEntitlement(model);
}

/** Runs a change that only `fault` may prevent, and relaunches after an interruption. */
export async function runChange(
  model: Model,
  app: TestApp,
  fault: WriteFault | undefined,
  run: Change['run'],
) {
  const { status, faultedKey } = await runWithWriteFault(app.services.storage, fault, run);
  if (!faultedKey) expect(status).toBe('confirmed');
  else if (fault?.kind === 'interruption') await relaunchApp(model, app);
  return status;
}

/** A confirmed change is applied, a rejected one is not, and an interrupted one may be either. */
export async function verifyChange(
  model: Model,
  app: TestApp,
  fault: WriteFault | undefined,
  { run, expected, intermediate = model.data }: Change,
) {
  const status = await runChange(model, app, fault, run);
  const allowedStatesByStatus = {
    confirmed: [expected],
    rejected: [model.data, intermediate],
    interrupted: [model.data, intermediate, expected],
  };
  await verifyData(model, app, allowedStatesByStatus[status]);
}
