import { deleteCombo, putAwayCombo } from '../../../src/actions/combos/comboThunks';
import { resumeApp } from '../../../src/actions/launch/launchThunks';
import { flushPromises, launchStore } from '../../helpers/launchStore';
import { readCollection, readCollectionWithTodaysScores } from './support/readCollection';
import { runWithWriteFault } from './support/runWithWriteFault';
import { createSampleServices, PRERA, SAFARI } from './support/sampleCollection';
import { createBackupText, launchTestApp, type TestApp } from './support/testApp';

let app: TestApp;

async function resumeAtTime(time: string) {
  await flushPromises();
  app.services.clock.setTime(time);
  await app.store.dispatch(resumeApp());
  await flushPromises();
}

beforeEach(async () => {
  app = await launchTestApp(await createSampleServices());
});

it('removes the notes and score records of a deleted combo', async () => {
  await app.store.dispatch(deleteCombo('safari'));

  expect(JSON.stringify([...app.services.storage.values])).not.toContain('safari');
});

it('omits from a backup the records that an interrupted deletion left', async () => {
  await runWithWriteFault(app.services.storage, { kind: 'interruption', writeIndex: 1 }, () =>
    app.store.dispatch(deleteCombo('safari')),
  );

  const text = await createBackupText(await launchTestApp(app.services));

  expect(text).not.toContain('safari');
});

it('keeps the notes of combos that failed to load', async () => {
  app.services.storage.values.set('inkvane:combos', 'corrupt');

  await launchStore(app.services);

  expect(app.services.storage.values.get('inkvane:usage:safari')).toContain('smooth');
});

it('prunes score records after 90 days', async () => {
  await resumeAtTime('2027-09-12T08:00:00');

  const [safari] = await readCollection(app);
  expect(Object.keys(safari!.history)).toEqual(['2027-06-14', '2027-06-15']);
});

it('keeps later records when the clock is set back', async () => {
  await resumeAtTime('2026-01-01T08:00:00');

  expect(await readCollection(app)).toMatchObject([SAFARI, PRERA]);
});

it('keeps today’s record of a combo that is put away', async () => {
  await app.store.dispatch(putAwayCombo('safari'));
  await flushPromises();

  const [safari] = await readCollectionWithTodaysScores(app);
  expect(safari!.history).toHaveProperty('2027-06-15');
});

it('keeps the record of a put-away combo when the date moves back by one day', async () => {
  await app.store.dispatch(putAwayCombo('safari'));

  await resumeAtTime('2027-06-14T23:00:00');

  const [safari] = await readCollectionWithTodaysScores(app);
  expect(safari!.history).toHaveProperty('2027-06-14', [56, 57, 58, 59, 60]);
});
