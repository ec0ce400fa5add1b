import * as fc from 'fast-check';

import { selectCombos } from '../../../../src/actions/combos/combosSlice';
import {
  deleteCombo,
  putAwayCombo,
  refillCombo,
  updateCombo,
} from '../../../../src/actions/combos/comboThunks';
import type { AsyncAppThunk } from '../../../../src/actions/storeTypes';
import { logUse, saveNote } from '../../../../src/actions/usage/usageThunks';
import { defineCommand, faultArbitrary } from './defineCommand';
import { changeCombo, type Model, type ModelCombo } from './model';
import { type Change, verifyChange } from './verification';

type Prediction = Omit<Change, 'run'>;

function defineComboCommand(
  name: string,
  createThunk: (comboId: string) => AsyncAppThunk<unknown>,
  predictChange: (model: Model, combo: ModelCombo) => Prediction,
) {
  return defineCommand(
    name,
    { index: fc.nat(20), fault: faultArbitrary },
    (model, app, { index, fault }) => {
      const comboIndex = index % model.data.combos.length;
      const { id } = selectCombos(app.store.getState())[comboIndex]!;
      return verifyChange(model, app, fault, {
        run: () => app.store.dispatch(createThunk(id)),
        ...predictChange(model, model.data.combos[comboIndex]!),
      });
    },
    (model) => model.data.combos.length > 0,
  );
}

function predictUse({ data, today }: Model, combo: ModelCombo, outcome?: string): Prediction {
  const uses = { ...combo.uses, [today]: outcome ?? combo.uses[today] ?? null };
  const lastUsedOn = Object.keys(uses).sort().at(-1);
  return {
    intermediate: changeCombo(data, combo.pen, { uses }),
    expected: changeCombo(data, combo.pen, { uses, lastUsedOn }),
  };
}

/** The commands that act on one existing combo. */
export const COMBO_COMMANDS = [
  defineComboCommand(
    'edit',
    (comboId) => updateCombo(comboId, { nib: 'B' }),
    ({ data }, { pen }) => ({ expected: changeCombo(data, pen, { nib: 'B' }) }),
  ),
  defineComboCommand('putAway', putAwayCombo, ({ data, today }, { pen }) => ({
    expected: changeCombo(data, pen, { putAwayOn: today }),
  })),
  defineComboCommand('refill', refillCombo, ({ data, today }, { pen }) => ({
    expected: changeCombo(data, pen, { inkedOn: today, putAwayOn: undefined }),
  })),
  defineComboCommand('delete', deleteCombo, ({ data }, { pen }) => ({
    expected: { ...data, combos: data.combos.filter((combo) => combo.pen !== pen) },
  })),
  defineComboCommand('logUse', logUse, predictUse),
  ...(['smooth', 'bled'] as const).map((outcome) =>
    defineComboCommand(
      `saveNote:${outcome}`,
      (comboId) => saveNote(comboId, outcome),
      (model, combo) => predictUse(model, combo, outcome),
    ),
  ),
];
