import { fireEvent, screen } from '@testing-library/react-native';

import type { Seed } from '../../dev/seedServices';
import { buildCombo } from '../helpers/buildCombo';
import {
  fillField,
  getControl,
  getOption,
  pressControls,
  pressOption,
  queryControl,
  renderSeededApp,
  runInteraction,
  selectOption,
} from '../helpers/renderApp';
import { openComboDetail } from './openComboDetail';

const SHIMMER_SUGGESTION = 'Suggestion: Jacques Herbin 1670 Émeraude de Chivor';

async function openNewForm(seed?: Seed) {
  await renderSeededApp(seed);
  await pressControls(/^Add (your first )?combo$/);
}

describe('suggestions', () => {
  it.each([
    ['Pen', 'safari lamy', 'Lamy Safari'],
    ['Ink', 'konpeki', 'Pilot Iroshizuku Kon-peki'],
    ['Ink', 'emeraude', 'Jacques Herbin 1670 Émeraude de Chivor'],
  ])('complete %s "%s" to %s', async (label, query, name) => {
    await openNewForm();
    await fillField(label, query);

    await pressControls(`Suggestion: ${name}`);

    expect(screen.getByLabelText(label)).toHaveDisplayValue(name);
    expect(queryControl(/^Suggestion:/)).not.toBeOnTheScreen();
  });

  it('list the user’s own names first', async () => {
    await openNewForm({ combos: [buildCombo({ pen: 'Grandad’s Lamy' })] });

    await fillField('Pen', 'lamy');

    const [firstSuggestion] = screen.getAllByRole('button', { name: /^Suggestion:/ });
    expect(firstSuggestion).toHaveAccessibleName('Suggestion: Grandad’s Lamy');
  });

  it('fill in the type, wetness and colour of an ink', async () => {
    const combo = buildCombo({ ink: 'Home brew', inkType: 'ironGall', wetness: 'dry' });
    await openNewForm({ combos: [combo] });
    await fillField('Ink', 'home');

    await pressControls('Suggestion: Home brew');

    expect(getControl('Ink type, Iron gall')).toBeOnTheScreen();
    expect(getControl('Wetness, Dry')).toBeOnTheScreen();
    expect(getControl('Red')).toBeChecked();
  });

  it.each([
    ['Wetness', 'Dry'],
    ['Ink type', 'Pigment'],
    ['Ink type', 'Dye'],
  ])('do not overwrite the user’s choice of %s %s', async (label, option) => {
    await openNewForm();
    await selectOption(label, option);
    await fillField('Ink', 'emeraude');

    await pressControls(SHIMMER_SUGGESTION);

    expect(getControl(`${label}, ${option}`)).toBeOnTheScreen();
  });

  it('fill in only the other fields after the user has chosen a colour', async () => {
    await openNewForm();
    await pressControls('Orange');
    await fillField('Ink', 'emeraude');

    await pressControls(SHIMMER_SUGGESTION);

    expect(getControl('Orange')).toBeChecked();
    expect(getControl('Ink type, Shimmer')).toBeOnTheScreen();
  });

  describe('in an edit', () => {
    beforeEach(async () => {
      await renderSeededApp({
        combos: [buildCombo({ wetness: 'dry' }), buildCombo({ pen: 'Parker 51', wetness: 'wet' })],
      });
      await pressControls(/^Lamy Safari with/, 'Edit');
    });

    it('fill in the attributes of a different ink', async () => {
      await fillField('Ink', 'emeraude');

      await pressControls(SHIMMER_SUGGESTION);

      expect(getControl('Ink type, Shimmer')).toBeOnTheScreen();
    });

    it('do not overwrite the stored wetness when the ink stays the same', async () => {
      await fillField('Ink', 'Diamine Oxbloo');

      await pressControls('Suggestion: Diamine Oxblood');

      expect(getControl(/^Wetness,/)).toHaveAccessibleName('Wetness, Dry');
    });
  });
});

describe('brand papers with Pro', () => {
  async function searchBrands(query: string) {
    await pressControls(/^Paper,/);
    const searchField = screen.getByPlaceholderText('Search brands');
    await runInteraction(() => fireEvent.changeText(searchField, query));
  }

  beforeEach(() => openNewForm({ settings: { isPro: true } }));

  it('are filtered by the search', async () => {
    await searchBrands('68 tomoe');

    expect(screen.getByRole('menuitem')).toHaveTextContent('Tomoe River 68');
  });

  it('fall back to the generic grades when the search matches nothing', async () => {
    await searchBrands('papyrus scroll');

    expect(screen.getAllByRole('menuitem')).toHaveLength(3);
  });

  it('are described as estimates', async () => {
    await searchBrands('rhodia');

    await pressOption('Rhodia 80');

    expect(screen.getByText('The properties of brand papers are estimates.')).toBeOnTheScreen();
  });

  it('are named on the saved card', async () => {
    await fillField('Pen', 'Parker 51');
    await fillField('Ink', 'Quink');
    await searchBrands('rhodia');
    await pressOption('Rhodia 80');

    await pressControls('Save');

    expect(screen.getByText('F · Dye · Rhodia 80')).toBeOnTheScreen();
  });
});

describe('the paper field without Pro', () => {
  it('describes the generic grades by behaviour', async () => {
    await openNewForm();

    await pressControls(/^Paper,/);

    expect(getOption('Thin paper')).toHaveTextContent(/copy paper/);
    expect(getOption('Heavy/coated paper')).toHaveTextContent(/Tomoe River/);
  });

  it('opens Upgrade from the locked brands', async () => {
    await openNewForm();

    await selectOption('Paper', 'Your paper, by brand');

    expect(screen.getByText('Brand papers are part of Pro.')).toBeOnTheScreen();
  });

  it.each(['Buy Pro for £4.99', 'Close'])(
    'keeps a half-filled form after "%s" on Upgrade',
    async (controlName) => {
      await openNewForm();
      await fillField('Pen', 'Parker 51');
      await selectOption('Paper', 'Thin paper');
      await selectOption('Paper', 'Your paper, by brand');

      await pressControls(controlName);

      expect(screen.getByLabelText('Pen')).toHaveDisplayValue('Parker 51');
      expect(getControl('Paper, Thin paper')).toBeOnTheScreen();
    },
  );

  it('keeps the brand of an existing combo through an edit', async () => {
    await openComboDetail({ combos: [buildCombo({ paperBrandId: 'rhodia-80' })] });
    await pressControls('Edit');
    await selectOption('Nib', 'M');

    await pressControls('Save');

    expect(screen.getByText('M · Dye · Rhodia 80')).toBeOnTheScreen();
  });

  it.each([
    ['Duplicate', 'rhodia-80'],
    ['Edit', 'unknown-brand'],
  ])('falls back to the grade on %s with paperBrandId %s', async (controlName, paperBrandId) => {
    await openComboDetail({ combos: [buildCombo({ paperGrade: 'heavy', paperBrandId })] });

    await pressControls(controlName);

    expect(getControl('Paper, Heavy/coated paper')).toBeOnTheScreen();
  });
});

it('keeps the saved wetness when a suggestion only completes the ink’s name', async () => {
  await renderSeededApp({ combos: [buildCombo({ ink: 'kon peki', wetness: 'dry' })] });
  await pressControls(/Lamy Safari with/, 'Edit');
  await fillField('Ink', 'konpeki');

  await pressControls('Suggestion: Pilot Iroshizuku Kon-peki');

  expect(getControl('Wetness, Dry')).toBeOnTheScreen();
});
