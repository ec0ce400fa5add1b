import { screen } from '@testing-library/react-native';

import {
  DRY_CONDITIONS,
  HUMID_CONDITIONS,
  WINTER_CONDITIONS,
} from '../../dev/samples/sampleWeather';
import { buildCombo } from '../helpers/buildCombo';
import {
  doubleTapControl,
  getControl,
  getHeading,
  pressControls,
  queryControl,
} from '../helpers/renderApp';
import { openComboDetail } from './openComboDetail';
import { failStorage, readStoredCombos } from './storageHelpers';

describe('for a free user', () => {
  it('shows the score, the badge and the disclaimer', async () => {
    await openComboDetail();

    expect(screen.getByLabelText('Score 53 out of 100')).toBeOnTheScreen();
    expect(screen.getByText('Risky')).toBeOnTheScreen();
    expect(screen.getByText(/^Scores are estimates/)).toBeOnTheScreen();
  });

  it('shows a tip for each axis of 60 or more', async () => {
    await openComboDetail({ conditions: HUMID_CONDITIONS });

    expect(screen.getByText(/^Allow extra drying time/)).toBeOnTheScreen();
    expect(screen.getByText('Choose less absorbent paper')).toBeOnTheScreen();
    expect(screen.queryByText('Use heavier or coated paper')).not.toBeOnTheScreen();
  });

  it('shows a lock instead of the axes', async () => {
    await openComboDetail();

    expect(getControl(/^Why this score\?/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Feathering \d+/)).not.toBeOnTheScreen();
  });

  it('opens "About the scores" from the percentile', async () => {
    await openComboDetail();

    await pressControls(/^Better than \d+% of setups/);

    expect(getHeading('About the scores')).toBeOnTheScreen();
  });
});

describe('for a Pro user', () => {
  it.each([
    ['Feathering 64 out of 100. Humidity 90% raises feathering', HUMID_CONDITIONS],
    ['Feathering 40 out of 100. Humidity 30% lowers feathering', DRY_CONDITIONS],
    [
      'Drying time 60 out of 100. Air at 41°F lengthens drying time',
      { tempC: 5, rhPct: 50, dewPointC: -4.5 },
    ],
  ])('shows "%s"', async (expectedLabel, conditions) => {
    await openComboDetail({ conditions, settings: { isPro: true, unit: 'F' } });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('takes the causes from the indoor estimate', async () => {
    await openComboDetail({
      conditions: WINTER_CONDITIONS,
      settings: { isPro: true, environment: 'indoors' },
    });

    expect(screen.getByText('Humidity 30% speeds up drying out')).toBeOnTheScreen();
    expect(screen.getByText('Based on an estimate of the air indoors.')).toBeOnTheScreen();
  });

  it('shows neither a score nor axes without weather', async () => {
    await openComboDetail({ hasWeatherCache: false, isOffline: true, settings: { isPro: true } });

    expect(screen.getByText('Waiting for weather')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/out of 100/)).not.toBeOnTheScreen();
  });
});

it('closes once on a double tap on Back', async () => {
  await openComboDetail();

  await doubleTapControl('Back');

  expect(getHeading('Today')).toBeOnTheScreen();
});

describe('"Try another paper"', () => {
  const combos = [buildCombo(), buildCombo({ pen: 'Parker 51', paperBrandId: 'rhodia-80' })];

  it('scores the same pen and ink on each grade', async () => {
    await openComboDetail();

    expect(getControl('Thin paper, score 51')).not.toBeChecked();
    expect(getControl('Standard paper, score 53')).toBeChecked();
    expect(getControl('Heavy/coated paper, score 56')).not.toBeChecked();
  });

  it.each([undefined, 'rhodia-80'])(
    'switches from paperBrandId %s to a grade in one tap',
    async (paperBrandId) => {
      await openComboDetail({ combos: [buildCombo({ paperBrandId })], settings: { isPro: true } });

      await pressControls('Thin paper, score 51');

      expect(screen.getByLabelText('Score 51 out of 100')).toBeOnTheScreen();
    },
  );

  it('switches a Pro user to a brand from another combo', async () => {
    await openComboDetail({ combos, settings: { isPro: true } });

    await pressControls(/^Rhodia 80, score/);

    expect(screen.getByText('F · Dye · Medium · Rhodia 80')).toBeOnTheScreen();
  });

  it('offers a free user no brand from another combo', async () => {
    await openComboDetail({ combos });

    expect(queryControl(/^Rhodia 80/)).not.toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('keeps the combo on Cancel', async () => {
    const services = await openComboDetail();

    await pressControls('Delete combo', 'Cancel');

    expect(getHeading('Lamy Safari')).toBeOnTheScreen();
    expect(readStoredCombos(services)).toHaveLength(1);
  });

  it('returns to Today without an error on a double tap', async () => {
    await openComboDetail();
    await pressControls('Delete combo');

    await doubleTapControl('Delete');

    expect(getControl('Add your first combo')).toBeOnTheScreen();
    expect(screen.queryByText(/^Couldn’t/)).not.toBeOnTheScreen();
  });

  it('removes the combo’s notes and score records', async () => {
    const { storage } = await openComboDetail();
    await pressControls('Smooth');

    await pressControls('Delete combo', 'Delete');

    expect(JSON.stringify([...storage.values])).not.toContain('Lamy Safari');
  });

  it('withdraws the Undo of an earlier action on the combo', async () => {
    await openComboDetail();
    await pressControls('Cleaned and put away');

    await pressControls('Delete combo', 'Delete');

    expect(queryControl('Undo')).not.toBeOnTheScreen();
  });

  it('keeps the combo and reports a failed write', async () => {
    failStorage(await openComboDetail(), 'setItem');

    await pressControls('Delete combo', 'Delete');

    expect(screen.getByText(/^Couldn’t delete this combo/)).toBeOnTheScreen();
    expect(getHeading('Lamy Safari')).toBeOnTheScreen();
  });
});
