import { screen } from '@testing-library/react-native';

import type { Seed } from '../../dev/seedServices';
import { buildCombo } from '../helpers/buildCombo';
import {
  getAlert,
  getControl,
  getHeading,
  pressControls,
  renderSeededApp,
} from '../helpers/renderApp';
import { failStorage } from './storageHelpers';

/** Has no weather, so that the launch adds no record for today. */
const HISTORY_SEED: Seed = {
  hasWeatherCache: false,
  isOffline: true,
  combos: [buildCombo(), buildCombo({ pen: 'TWSBI Eco', inkType: 'shimmer' })],
  history: {
    '2027-05-20': { 'Lamy Safari': [50, 70, 40, 30, 44], 'TWSBI Eco': [60, 30, 62, 40, 40] },
    '2027-06-01': { 'Lamy Safari': [50, 60, 40, 30, 44] },
    '2027-06-14': { 'Lamy Safari': [59, 65, 40, 30, 44], 'TWSBI Eco': [56, 30, 66, 40, 40] },
  },
  usage: { 'Lamy Safari': [{ date: '2027-06-10' }, { date: '2027-06-12' }] },
};

async function openStatistics(seed?: Seed) {
  await renderSeededApp({ ...seed, settings: { isPro: true } });
  await pressControls('Statistics');
}

it('leads to the Add form when there are no combos', async () => {
  await openStatistics();

  await pressControls('Add a combo');

  expect(getHeading('New combo')).toBeOnTheScreen();
});

it('shows today’s record on the day of an upgrade', async () => {
  await renderSeededApp({ combos: [buildCombo()] });
  await pressControls('Statistics, Needs Pro', /^Buy Pro/);

  await pressControls('Statistics');

  expect(screen.getByText('Scored on 1 of 30 days')).toBeOnTheScreen();
  expect(getControl('Lamy Safari: Nib drying out 69')).toBeOnTheScreen();
});

it('shows empty states before the first score and the first use', async () => {
  await openStatistics({ ...HISTORY_SEED, history: {}, usage: {} });

  expect(screen.getByText('No scores yet')).toBeOnTheScreen();
  expect(screen.getByText('No uses logged yet')).toBeOnTheScreen();
});

describe('with gaps in 30 days of history', () => {
  beforeEach(() => openStatistics(HISTORY_SEED));

  it('averages the best combo over the days that it has records for', () => {
    expect(screen.getByText('58')).toBeOnTheScreen();
    expect(screen.getByText('Scored on 2 of 30 days')).toBeOnTheScreen();
  });

  it('gives the chart a text alternative', () => {
    expect(screen.getByLabelText(/^Daily scores ranged from 56 to 60\./)).toBeOnTheScreen();
  });

  it('shows the worst axis of each combo', () => {
    expect(getControl('Lamy Safari: Nib drying out 65, Over 3 days')).toBeOnTheScreen();
    expect(getControl('TWSBI Eco: Feathering 64')).toBeOnTheScreen();
  });

  it('says how many days the averages cover', () => {
    expect(screen.getByText('Averaged over 2 days, unless noted.')).toBeOnTheScreen();
  });

  it('shows the most and the least used combo', () => {
    expect(getControl('Lamy Safari: Most used 2 days')).toBeOnTheScreen();
    expect(getControl('TWSBI Eco: Least used 0 days')).toBeOnTheScreen();
  });

  it('counts the combos by ink type and nib size', () => {
    expect(screen.getByLabelText('Dye: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Shimmer: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('F: 2')).toBeOnTheScreen();
  });

  it('includes a use that was logged on Detail', async () => {
    await pressControls(/^TWSBI Eco: Least used/, /^Wrote with it today/);

    await pressControls('Back');

    expect(getControl('TWSBI Eco: Least used 1 day')).toBeOnTheScreen();
  });

  it('drops a combo that was deleted on Detail', async () => {
    await pressControls(/^TWSBI Eco: Least used/);

    await pressControls('Delete combo', 'Delete');

    expect(screen.getByText('1 combo · last 30 days')).toBeOnTheScreen();
    expect(screen.queryByText('TWSBI Eco')).not.toBeOnTheScreen();
  });
});

describe('when the history cannot be read', () => {
  let readFailure: jest.SpyInstance;

  beforeEach(async () => {
    const services = await renderSeededApp({ ...HISTORY_SEED, settings: { isPro: true } });
    readFailure = failStorage(services, 'multiGet');
    await pressControls('Statistics');
  });

  it('reports the failure', () => {
    expect(getAlert('Couldn’t read your history.')).toBeOnTheScreen();
  });

  it('shows the figures when Retry succeeds', async () => {
    readFailure.mockRestore();

    await pressControls('Retry');

    expect(screen.getByText('Best on average')).toBeOnTheScreen();
  });
});
