import { screen } from '@testing-library/react-native';

import { DRY_CONDITIONS, HUMID_CONDITIONS } from '../../dev/samples/sampleWeather';
import type { Combo } from '../../src/utils/domain/combo';
import type { WritingOutcome } from '../../src/utils/domain/usage';
import { buildCombo } from '../helpers/buildCombo';
import {
  fillField,
  getControl,
  getHeading,
  pressControls,
  queryControl,
  renderSeededApp,
} from '../helpers/renderApp';
import { openComboDetail } from './openComboDetail';

describe('care actions on Detail', () => {
  beforeEach(() =>
    openComboDetail({ combos: [buildCombo({ inkedOn: '2027-06-05', lastUsedOn: '2027-06-10' })] }),
  );

  it('"Wrote with it today" updates the last use', async () => {
    await pressControls(/^Wrote with it today/);

    expect(getControl('Wrote with it today, Last used today')).toBeChecked();
  });

  it('"Cleaned and refilled" restarts the cleaning interval', async () => {
    await pressControls('Cleaned and refilled');

    expect(getControl('Inked on, Today')).toBeOnTheScreen();
    expect(getControl('Next clean, Every 28 days, In 28 days')).toBeOnTheScreen();
  });

  it('"Cleaned and put away" removes the score', async () => {
    await pressControls('Cleaned and put away');

    expect(screen.getByText('Put away today')).toBeOnTheScreen();
    expect(screen.getByLabelText('No score')).toBeOnTheScreen();
  });

  it('"Ink again" starts a new fill', async () => {
    await pressControls('Cleaned and put away');

    await pressControls('Ink again');

    expect(getControl('Inked on, Today')).toBeOnTheScreen();
    expect(screen.getByLabelText('Score 53 out of 100')).toBeOnTheScreen();
  });

  it.each([/^Wrote with it today/, 'Cleaned and refilled', 'Cleaned and put away'])(
    'Undo restores the dates after %s',
    async (controlName) => {
      await pressControls(controlName);

      await pressControls('Undo');

      expect(getControl('Inked on, 5 Jun')).toBeOnTheScreen();
      expect(screen.getByText('Last used 10 Jun')).toBeOnTheScreen();
    },
  );

  it('Undo restores the inked date after "Cleaned and refilled" was tapped twice', async () => {
    await pressControls('Cleaned and refilled', 'Cleaned and refilled');

    await pressControls('Undo');

    expect(getControl(/^Inked on,/)).toHaveAccessibleName('Inked on, 5 Jun');
  });

  it('a new inked date moves the next clean', async () => {
    await pressControls('Inked on, 5 Jun');

    await fillField('Inked on picker', '2027-06-01T12:00');

    expect(getControl('Inked on, 1 Jun')).toBeOnTheScreen();
    expect(screen.getByText('In 14 days')).toBeOnTheScreen();
  });
});

describe('"How did it write?"', () => {
  function buildHumidUsage(outcomes: WritingOutcome[]) {
    const entries = outcomes.map((outcome, index) => ({
      date: `2027-06-0${index + 1}`,
      note: { outcome, conditions: HUMID_CONDITIONS },
    }));
    return { 'Lamy Safari': entries };
  }

  const FOUR_NOTES = buildHumidUsage(['feathered', 'smooth', 'feathered', 'feathered']);

  it('lists a new note with the day’s conditions', async () => {
    await openComboDetail();

    await pressControls('Hard start');

    expect(getHeading('Recent notes')).toBeOnTheScreen();
    expect(screen.getByText('28°C · humidity 30%')).toBeOnTheScreen();
  });

  it('counts a note as today’s use', async () => {
    await openComboDetail();

    await pressControls('Smooth');

    expect(getControl(/^Wrote with it today/)).toBeChecked();
  });

  it('replaces today’s note with a second answer', async () => {
    await openComboDetail();
    await pressControls('Smooth');

    await pressControls('Bled');

    expect(getControl('Bled')).toBeChecked();
    expect(screen.getAllByText('28°C · humidity 30%')).toHaveLength(1);
  });

  it('removes today’s note when its answer is tapped again', async () => {
    await openComboDetail();
    await pressControls('Smeared');

    await pressControls('Smeared');

    expect(screen.queryByText('Recent notes')).not.toBeOnTheScreen();
  });

  it('restores today’s note when the removal of today’s use is undone', async () => {
    await openComboDetail();
    await pressControls('Feathered', /^Wrote with it today/);

    await pressControls('Undo');

    expect(getControl('Feathered')).toBeChecked();
  });

  it('stores no conditions from yesterday’s weather', async () => {
    await openComboDetail({ isOffline: true, weatherAgeMinutes: 24 * 60 });

    await pressControls('Smooth');

    expect(screen.getByText('No weather that day')).toBeOnTheScreen();
  });

  it('states the pattern of the notes in similar humidity', async () => {
    await openComboDetail({ conditions: HUMID_CONDITIONS, usage: FOUR_NOTES });

    expect(screen.getByText('In air this damp, it feathered 3 times out of 4.')).toBeOnTheScreen();
  });

  it.each([
    ['two notes', HUMID_CONDITIONS, buildHumidUsage(['feathered', 'feathered'])],
    ['notes in different humidity', DRY_CONDITIONS, FOUR_NOTES],
  ])('states no pattern for %s', async (_description, conditions, usage) => {
    await openComboDetail({ conditions, usage });

    expect(getHeading('Recent notes')).toBeOnTheScreen();
    expect(screen.queryByText(/^In air /)).not.toBeOnTheScreen();
  });

  it('keeps the notes of a combo that is put away', async () => {
    await openComboDetail({ usage: FOUR_NOTES });

    await pressControls('Cleaned and put away');

    expect(screen.getAllByText('22°C · humidity 90%')).toHaveLength(4);
  });
});

describe('"Needs attention"', () => {
  const IDLE_COMBO = buildCombo({ inkedOn: '2027-06-10' });
  const CLEANING_DUE_COMBO = buildCombo({
    pen: 'TWSBI Eco',
    inkType: 'shimmer',
    inkedOn: '2027-05-31',
    lastUsedOn: '2027-06-15',
  });

  async function openAttentionList(...combos: Combo[]) {
    await renderSeededApp({ combos });
    await pressControls(/^Needs attention/);
  }

  it.each([
    ['freshly inked', buildCombo()],
    ['put away', { ...IDLE_COMBO, putAwayOn: '2027-06-11' }],
    ['within its own cleaning interval', { ...CLEANING_DUE_COMBO, cleaningIntervalDays: 30 }],
  ])('is absent for a pen that is %s', async (_description, combo) => {
    await renderSeededApp({ combos: [combo] });

    expect(queryControl(/^Needs attention/)).not.toBeOnTheScreen();
  });

  it('is one row on Today for several pens', async () => {
    await renderSeededApp({ combos: [IDLE_COMBO, CLEANING_DUE_COMBO] });

    expect(getControl('Needs attention: 2 pens')).toBeOnTheScreen();
  });

  it('gives a reason for each pen, as a rule of thumb', async () => {
    await openAttentionList(IDLE_COMBO, CLEANING_DUE_COMBO);

    expect(screen.getByText('Unused for 5 days in dry air. Write a few lines.')).toBeOnTheScreen();
    expect(screen.getByText('Inked 15 days ago. Time for a clean.')).toBeOnTheScreen();
    expect(screen.getByText(/rules of thumb/)).toBeOnTheScreen();
  });

  it.each([
    ['Wrote with it today', IDLE_COMBO],
    ['Cleaned and refilled', CLEANING_DUE_COMBO],
    ['Cleaned and put away', CLEANING_DUE_COMBO],
  ])('removes a pen after "%s"', async (controlName, combo) => {
    await openAttentionList(combo);

    await pressControls(controlName);

    expect(getHeading('All looked after')).toBeOnTheScreen();
  });

  it('lists the pen again after Undo', async () => {
    await openAttentionList(IDLE_COMBO);
    await pressControls('Wrote with it today');

    await pressControls('Undo');

    expect(screen.getByText(/^Unused for 5 days/)).toBeOnTheScreen();
  });

  it('opens a pen’s Detail', async () => {
    await openAttentionList(CLEANING_DUE_COMBO);

    await pressControls('TWSBI Eco, Diamine Oxblood');

    expect(getControl(/^Next clean, .*Due now$/)).toBeOnTheScreen();
  });
});

it('says so when removing today’s use also removes its note', async () => {
  await renderSeededApp({ combos: [buildCombo()] });
  await pressControls(/Lamy Safari with/, 'Feathered');

  await pressControls(/^Wrote with it today/);

  expect(screen.getByText('Removed today’s note and use of Lamy Safari')).toBeOnTheScreen();
});
