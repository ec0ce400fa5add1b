import type { Combo } from '../../../src/utils/domain/combo';
import { correctImportDraft } from '../../../src/utils/transfer/correctImportDraft';
import { findDuplicateRowNumbers } from '../../../src/utils/transfer/findDuplicateRowNumbers';
import { parseComboCsv } from '../../../src/utils/transfer/parseComboCsv';
import { resolveImportDraft } from '../../../src/utils/transfer/resolveImportDraft';
import { buildCombo, parseSingleRow } from './builders';

type DuplicateCase = [title: string, cells: Record<string, string>, stored: Partial<Combo>];

const TODAY = '2027-01-08';

describe('findDuplicateRowNumbers', () => {
  it.each<DuplicateCase>([
    ['names in another spelling', { Pen: 'SAFARI', Ink: 'Ox-blood' }, {}],
    ['a corrected nib', { Nib: 'Zebra G' }, { nib: 'EF' }],
    ['a corrected paper', { Paper: 'Napkin' }, { paperGrade: 'thin' }],
    ['corrected ink attributes', {}, { inkType: 'shimmer', wetness: 'wet' }],
    ['a brand paper that was stored as its grade', { Paper: 'Rhodia 80' }, { paperGrade: 'heavy' }],
    ['a nickname added later', {}, { nickname: 'Work' }],
    ['a combo put away later', {}, { putAwayOn: '2027-01-02' }],
  ])('finds a duplicate despite %s', (_, cells, stored) => {
    const rowNumbers = findDuplicateRowNumbers([parseSingleRow(cells)], [buildCombo(stored)]);
    expect(rowNumbers).toEqual(new Set([2]));
  });

  it.each<DuplicateCase>([
    ['ink', { Ink: 'Kon-peki' }, {}],
    ['nib', { Nib: 'B' }, { nib: 'F' }],
    ['paper grade', { Paper: 'Thin' }, { paperGrade: 'heavy' }],
    ['brand paper', { Paper: 'Rhodia 80' }, { paperGrade: 'heavy', paperBrandId: 'graphilo' }],
    ['nickname', { Nickname: 'Home' }, { nickname: 'Work' }],
  ])('accepts a row that states another %s', (_, cells, stored) => {
    expect(findDuplicateRowNumbers([parseSingleRow(cells)], [buildCombo(stored)]).size).toBe(0);
  });

  it('accepts identical rows into an empty collection', () => {
    const { drafts } = parseComboCsv('Pen,Ink\nSafari,Oxblood\nSafari,Oxblood');
    expect(findDuplicateRowNumbers(drafts, []).size).toBe(0);
  });
});

describe('correctImportDraft', () => {
  it('clears the guessed mark and problem of the corrected field only', () => {
    expect(correctImportDraft(parseSingleRow({ Flow: '7' }), { nib: 'B' })).toMatchObject({
      nib: 'B',
      guessedFields: ['inkType', 'wetness', 'paperGrade', 'inkColor'],
      problems: [{ field: 'wetness' }],
    });
  });

  it('flags a corrected name that is still too long', () => {
    const draft = parseSingleRow({ Nib: 'F', Pen: 'x'.repeat(70) });
    expect(correctImportDraft(draft, { pen: 'x'.repeat(61) }).problems).toEqual([
      { kind: 'nameTooLong', field: 'pen', maxLength: 60 },
    ]);
  });

  it('removes the brand paper when only a grade is given', () => {
    const draft = parseSingleRow({ Paper: 'Rhodia 80' });
    expect(correctImportDraft(draft, { paperGrade: 'thin' }).paperBrandId).toBeUndefined();
  });
});

describe('resolveImportDraft', () => {
  it.each([
    [{}, '2027-01-08'],
    [{ 'Date inked': '2027-01-08' }, '2027-01-08'],
    [{ 'Date inked': 'last week' }, '2027-01-08'],
    [{ 'Last used': '2027-01-03' }, '2027-01-03'],
    [{ 'Put away on': '2026-12-01' }, '2026-12-01'],
  ])('given %j, sets inkedOn to %s', (cells, expected) => {
    expect(resolveImportDraft(parseSingleRow(cells), TODAY).comboDraft?.inkedOn).toBe(expected);
  });

  it.each([
    [{ 'Date inked': '2027-01-09' }, 'futureDate'],
    [{ 'Last used': '2027-01-09' }, 'futureDate'],
    [{ 'Put away on': '2027-01-09' }, 'futureDate'],
    [{ 'Date inked': '01/02/2026' }, 'ambiguousDate'],
    [{ Ink: 'x'.repeat(61) }, 'nameTooLong'],
  ])('given %j, reports %s instead of a combo', (cells, kind) => {
    expect(resolveImportDraft(parseSingleRow({ Nib: 'F', ...cells }), TODAY)).toEqual({
      problems: [expect.objectContaining({ kind })],
    });
  });
});
