import * as fc from 'fast-check';

import { isCombo } from '../../../src/utils/domain/comboRules';
import { findDuplicateRowNumbers } from '../../../src/utils/transfer/findDuplicateRowNumbers';
import { formatBackup } from '../../../src/utils/transfer/formatBackup';
import { formatComboCsv } from '../../../src/utils/transfer/formatComboCsv';
import { parseBackup } from '../../../src/utils/transfer/parseBackup';
import { parseComboCsv } from '../../../src/utils/transfer/parseComboCsv';
import { resolveImportDraft } from '../../../src/utils/transfer/resolveImportDraft';
import { TransferError } from '../../../src/utils/transfer/TransferError';
import { readFixture } from '../../helpers/readFixture';
import {
  backupArbitrary,
  comboDraftArbitrary,
  createMutatedJsonArbitrary,
  createMutatedTextArbitrary,
} from './arbitraries';
import { buildCombo } from './builders';

const TODAY = '2027-01-08';
const ROUND_TRIP_OPTIONS = { seed: 20270108, numRuns: 200 };
const MALFORMED_INPUT_OPTIONS = { seed: 20270108, numRuns: 1500 };

function importCombos(text: string) {
  return parseComboCsv(text).drafts.flatMap(
    (draft) => resolveImportDraft(draft, TODAY).comboDraft ?? [],
  );
}

function suppressTransferError<T>(parseItems: () => T[]): T[] {
  try {
    return parseItems();
  } catch (error) {
    if (error instanceof TransferError) return [];
    throw error;
  }
}

describe('round trips', () => {
  it('imports an export as the same combos', () => {
    const property = fc.property(fc.array(comboDraftArbitrary), (combos) => {
      expect(importCombos(formatComboCsv(combos))).toEqual(combos);
    });
    fc.assert(property, ROUND_TRIP_OPTIONS);
  });

  it('marks every row of an export as a duplicate of the exported collection', () => {
    const property = fc.property(fc.array(comboDraftArbitrary), (combos) => {
      const { drafts } = parseComboCsv(formatComboCsv(combos));
      expect(findDuplicateRowNumbers(drafts, combos).size).toBe(combos.length);
    });
    fc.assert(property, ROUND_TRIP_OPTIONS);
  });

  it('parses a formatted backup as the same data', () => {
    const property = fc.property(backupArbitrary, (backup) => {
      expect(parseBackup(formatBackup(backup))).toEqual(backup);
    });
    fc.assert(property, ROUND_TRIP_OPTIONS);
  });
});

describe('malformed input', () => {
  it.each([
    ['random text', fc.string({ unit: 'binary' })],
    ['a mutated spreadsheet', createMutatedTextArbitrary(readFixture('import/spreadsheet.csv'))],
    [
      'a mutated Companion export',
      createMutatedTextArbitrary(readFixture('import/companion_currently_inked.csv')),
    ],
  ])('parseComboCsv gives valid combos or a TransferError for %s', (_, textArbitrary) => {
    const property = fc.property(textArbitrary, (text) =>
      suppressTransferError(() => importCombos(text).map(buildCombo)).every(isCombo),
    );
    fc.assert(property, MALFORMED_INPUT_OPTIONS);
  });

  it.each([
    ['random JSON', fc.json()],
    ['mutated text', createMutatedTextArbitrary(readFixture('backup-v1.json'))],
    ['a replaced value', createMutatedJsonArbitrary(readFixture('backup-v1.json'))],
  ])('parseBackup gives valid combos or a TransferError for %s', (_, textArbitrary) => {
    const property = fc.property(textArbitrary, (text) =>
      suppressTransferError(() => parseBackup(text).combos).every(isCombo),
    );
    fc.assert(property, MALFORMED_INPUT_OPTIONS);
  });
});
