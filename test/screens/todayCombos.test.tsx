import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { buildCombo } from '../helpers/buildCombo';
import type { TestServices } from '../helpers/createTestServices';
import {
  fillField,
  getControl,
  getHeading,
  listCardLabels,
  pressControls,
  queryControl,
  relaunchApp,
  renderSeededApp,
  runInteraction,
} from '../helpers/renderApp';
import { failStorage } from './storageHelpers';

/** In ascending order of score, so that an unranked list differs from a ranked one. */
const COMBOS = [
  buildCombo({ pen: 'TWSBI Eco', wetness: 'wet' }),
  buildCombo({ pen: 'Kaweco Sport', paperGrade: 'thin' }),
  buildCombo({ pen: 'Lamy Safari' }),
  buildCombo({ pen: 'Pilot Prera', wetness: 'dry' }),
];
const PUT_AWAY_COMBO = buildCombo({ pen: 'Parker 51', wetness: 'dry', putAwayOn: '2027-06-14' });

function listCardTitles() {
  return listCardLabels().map((label) => label.split(' with ')[0]);
}

function buildCombos(count: number) {
  return Array.from({ length: count }, (_, index) => buildCombo({ pen: `Jinhao ${index}` }));
}

it('does not rank the cards of a free user', async () => {
  await renderSeededApp({ combos: COMBOS.slice(0, 3) });

  expect(listCardTitles()).toEqual(['TWSBI Eco', 'Kaweco Sport', 'Lamy Safari']);
  expect(screen.queryByText('Use today')).not.toBeOnTheScreen();
});

describe('after Pro lapses with 4 combos', () => {
  beforeEach(() =>
    renderSeededApp({ combos: COMBOS, settings: { isPro: true } }, ({ billing }) =>
      billing.setEntitlement(false),
    ),
  );

  it('shows every combo, unranked', () => {
    expect(listCardTitles()).toEqual(['TWSBI Eco', 'Kaweco Sport', 'Lamy Safari', 'Pilot Prera']);
  });

  it('opens Upgrade instead of the Add form', async () => {
    await pressControls('Add combo');

    expect(getHeading('Inkvane Pro')).toBeOnTheScreen();
  });

  it('saves an edit of the fourth combo', async () => {
    await pressControls(/^Pilot Prera with/, 'Edit');
    await fillField('Nickname (optional)', 'Journal');

    await pressControls('Save');

    expect(listCardTitles()).toContain('Journal');
  });
});

describe('"Wrote with it today" on a card', () => {
  const USE_CHECKBOX = 'Wrote with it today: Lamy Safari';
  let services: TestServices;

  beforeEach(async () => {
    services = await renderSeededApp({ combos: [buildCombo()] });
  });

  it('confirms one tap with a check mark and a haptic', async () => {
    await pressControls(USE_CHECKBOX);

    expect(getControl(USE_CHECKBOX)).toBeChecked();
    expect(services.device.playConfirmationHaptic).toHaveBeenCalledTimes(1);
  });

  it.each(['Undo', USE_CHECKBOX])('is reverted by a tap on "%s"', async (controlName) => {
    await pressControls(USE_CHECKBOX);

    await pressControls(controlName);

    expect(getControl(USE_CHECKBOX)).not.toBeChecked();
  });

  it('stays checked after a relaunch', async () => {
    await pressControls(USE_CHECKBOX);

    await relaunchApp(services);

    expect(getControl(USE_CHECKBOX)).toBeChecked();
  });

  it('stays unchecked and reports a failed write', async () => {
    failStorage(services, 'setItem');

    await pressControls(USE_CHECKBOX);

    expect(getControl(USE_CHECKBOX)).not.toBeChecked();
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });
});

describe('a combo that is put away', () => {
  it('is listed outside the ranking', async () => {
    await renderSeededApp({ combos: [PUT_AWAY_COMBO, buildCombo()], settings: { isPro: true } });

    expect(listCardTitles()).toEqual(['Use today: Lamy Safari']);
    expect(getControl('Parker 51, Diamine Oxblood')).toBeOnTheScreen();
  });

  it('counts toward the free limit', async () => {
    await renderSeededApp({ combos: [PUT_AWAY_COMBO, ...buildCombos(2)] });

    await pressControls('Add combo');

    expect(screen.getByText('You’ve filled your 3 free combos.')).toBeOnTheScreen();
  });

  it('has its own empty state when no pen is inked', async () => {
    await renderSeededApp({ combos: [PUT_AWAY_COMBO] });

    expect(getHeading('All your pens are put away')).toBeOnTheScreen();
    expect(queryControl('Add your first combo')).not.toBeOnTheScreen();
  });

  it('is inked again in one tap', async () => {
    await renderSeededApp({ combos: [PUT_AWAY_COMBO] });

    await pressControls('Ink again: Parker 51');

    expect(listCardTitles()).toEqual(['Parker 51']);
  });
});

it('offers no search for 8 combos', async () => {
  await renderSeededApp({ combos: buildCombos(8) });

  expect(queryControl('Search')).not.toBeOnTheScreen();
});

describe('searching 9 combos', () => {
  const SEARCH_FIELD = 'Pen, ink or paper';

  beforeEach(async () => {
    const lastCombo = buildCombo({
      pen: 'TWSBI Eco',
      ink: 'Émeraude de Chivor',
      nickname: 'Letters',
      paperBrandId: 'rhodia-80',
    });
    await renderSeededApp({ combos: [...buildCombos(8), lastCombo], settings: { isPro: true } });
    await pressControls('Search');
  });

  it.each(['eco twsbi', 'emeraude', 'LETTERS', 'rhodia'])(
    'finds a combo by "%s"',
    async (query) => {
      await fillField(SEARCH_FIELD, query);

      expect(listCardLabels()).toEqual([
        expect.stringContaining('Letters with Émeraude de Chivor'),
      ]);
    },
  );

  it('says when nothing matches', async () => {
    await fillField(SEARCH_FIELD, 'montblanc');

    expect(getHeading('No combo matches')).toBeOnTheScreen();
  });

  it('removes the filter on Cancel', async () => {
    await fillField(SEARCH_FIELD, 'montblanc');

    await pressControls('Cancel');

    expect(getControl(/Jinhao 0 with/)).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('closes the search on the hardware back button', async () => {
      await runInteraction(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(getHeading('Today')).toBeOnTheScreen();
    });
  }

  it('keeps the query after a visit to Detail', async () => {
    await fillField(SEARCH_FIELD, 'eco');

    await pressControls(/Letters with/, 'Back');

    expect(screen.getByLabelText(SEARCH_FIELD)).toHaveDisplayValue('eco');
  });
});

it('closes the search when a combo is added from its results', async () => {
  await renderSeededApp({ combos: buildCombos(9), settings: { isPro: true } });
  await pressControls('Search', /Jinhao 1 with/, 'Duplicate');

  await pressControls('Save');

  expect(screen.queryByLabelText('Pen, ink or paper')).not.toBeOnTheScreen();
});
