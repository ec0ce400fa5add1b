import { parseComboCsv } from '../../../src/utils/transfer/parseComboCsv';
import { readFixture } from '../../helpers/readFixture';
import { parseSingleRow } from './builders';

const COMPANION_HEADER = 'Pen;Ink;Date Inked;Date Cleaned;Comment\n';

describe('Companion export', () => {
  const sample = readFixture('import/companion_currently_inked.csv');

  it('gives the three inked pens of the sample', () => {
    expect(parseComboCsv(sample).drafts).toMatchObject([
      {
        rowNumber: 2,
        pen: 'Lamy Safari',
        nib: 'F',
        ink: 'Diamine Oxblood',
        inkedOn: '2026-12-20',
        lastUsedOn: '2027-01-05',
        problems: [],
      },
      { pen: 'TWSBI Eco', nib: 'Stub', ink: 'Jacques Herbin 1670 Émeraude de Chivor' },
      { pen: 'Kaweco Sport', problems: [{ kind: 'unknownNib', text: 'Brass' }] },
    ]);
  });

  it('skips a cleaned pen', () => {
    expect(parseComboCsv(sample).skippedRows).toEqual([
      { rowNumber: 5, label: 'Pilot Prera', reason: 'Already cleaned' },
    ]);
  });

  it('omits a last use that precedes the fill', () => {
    expect(parseComboCsv(sample).drafts[1]).not.toHaveProperty('lastUsedOn');
  });

  it('removes the archived suffixes in a five-column export', () => {
    const text = `${COMPANION_HEADER}Prera, M (archived);Kon-peki - swab (archived);2026-08-01;;`;
    expect(parseComboCsv(text).drafts).toMatchObject([{ pen: 'Prera', nib: 'M', ink: 'Kon-peki' }]);
  });
});

describe('spreadsheet sample', () => {
  const sample = readFixture('import/spreadsheet.csv');

  it('gives three drafts', () => {
    expect(parseComboCsv(sample).drafts).toMatchObject([
      { rowNumber: 4, pen: 'Sailor Pro Gear Slim', nib: 'EF', inkType: 'pigment' },
      { pen: 'Pelikan M200', nib: 'B', inkType: 'ironGall', wetness: 'dry', paperGrade: 'thin' },
      { rowNumber: 7, pen: 'Opus 88 Demo', problems: [{ kind: 'unknownNib', text: 'Zebra G' }] },
    ]);
  });

  it('skips the pen without ink', () => {
    expect(parseComboCsv(sample).skippedRows).toEqual([
      { rowNumber: 8, label: 'Parker 51', reason: 'No ink in this row' },
    ]);
  });
});

describe('layout', () => {
  it.each([
    ['semicolons', 'Pen;Ink;Nib\nSafari;Oxblood;B', 2],
    ['tabs', 'Pen\tInk\tNib\nSafari\tOxblood\tB', 2],
    ['pipes', 'Pen|Ink|Nib\nSafari|Oxblood|B', 2],
    ['a sep= line', '\uFEFFsep=;\r\nPen;Ink;Nib\r\nSafari;Oxblood;B', 2],
    ['mixed line endings', 'Pen,Ink,Nib\r\rSafari,Oxblood,B\r\n', 3],
    ['another column order', 'Nib,Price,Ink,Pen\nB,25,Oxblood,Safari', 2],
    ['header synonyms', 'FOUNTAIN PEN,current_ink,Nib-Width:\nSafari,Oxblood,B', 2],
    ['a title with commas', 'Pens, inks, and more\n\nPen;Ink;Nib\nSafari;Oxblood;B', 4],
    ['empty rows', `${',,\n'.repeat(100)}Pen,Ink,Nib\n , ,\nSafari,Oxblood,B`, 103],
    ['padded cells', 'Pen , Ink , Nib\n Safari\u00A0, Oxblood , B', 2],
    ['a line break in a cell', 'Pen,Ink,"Nib\nsize"\nSafari,Oxblood,B', 2],
    ['both Nib and Nib size', 'Pen,Ink,Nib,Nib size\nSafari,Oxblood,Steel,B', 2],
  ])('reads a file with %s', (_, text, rowNumber) => {
    expect(parseComboCsv(text)).toMatchObject({
      drafts: [{ rowNumber, pen: 'Safari', ink: 'Oxblood', nib: 'B' }],
      skippedRows: [],
    });
  });

  it.each([
    [{ Brand: 'Lamy', Pen: 'Safari' }, { pen: 'Lamy Safari' }],
    [{ Brand: 'LAMY', Pen: 'Lamy Safari' }, { pen: 'Lamy Safari' }],
    [{ Pen: 'Lamy Safari', Model: 'Safari' }, { pen: 'Lamy Safari' }],
    [{ 'Ink brand': 'Diamine' }, { ink: 'Diamine Oxblood' }],
  ])('joins the name in %j', (cells, expected) => {
    expect(parseSingleRow(cells)).toMatchObject(expected);
  });

  it.each([
    [',Oxblood,F', 'Oxblood', 'No pen in this row'],
    ['Safari,n/a,F', 'Safari', 'No ink in this row'],
    [',,F', 'Row 2', 'No pen or ink in this row'],
    ['Safari, Blue,Oxblood,F', 'Safari', 'More values than the file has columns'],
  ])('skips the row "%s"', (row, label, reason) => {
    expect(parseComboCsv(`Pen,Ink,Nib\n${row}`).skippedRows).toEqual([
      { rowNumber: 2, label, reason },
    ]);
  });
});

describe('values', () => {
  it('uses and marks defaults for an unknown ink', () => {
    expect(parseSingleRow()).toEqual({
      rowNumber: 2,
      pen: 'Safari',
      ink: 'Oxblood',
      guessedFields: ['nib', 'inkType', 'wetness', 'paperGrade', 'inkColor'],
      nib: 'F',
      inkType: 'dye',
      wetness: 'medium',
      paperGrade: 'standard',
      inkColor: '#2C4A94',
      problems: [{ kind: 'unknownNib', field: 'nib', text: '' }],
    });
  });

  it.each([
    [{ Ink: 'sailor kiwa-guro' }, { inkType: 'pigment' }],
    [{ Ink: 'Sailor Kiwaguro', 'Ink type': 'Dye-based' }, { inkType: 'dye' }],
    [{ 'Ink color': 'gray' }, { inkColor: '#6E737C' }],
    [{ 'Ink colour': '0e776c' }, { inkColor: '#0E776C' }],
    [{ Paper: 'rhodia 80 g/m²' }, { paperGrade: 'heavy', paperBrandId: 'rhodia-80' }],
    [{ Paper: 'Moleskine' }, { paperGrade: 'thin' }],
    [{ 'Cleaning interval': '１４' }, { cleaningIntervalDays: 14 }],
    [{ 'Cleaning interval': '14 days' }, { cleaningIntervalDays: 14 }],
  ])('reads %j as %j', (cells, expected) => {
    expect(parseSingleRow(cells)).toMatchObject(expected);
  });

  it('does not mark a stated value as guessed', () => {
    const draft = parseSingleRow({ Nib: 'F', Flow: 'Medium', Paper: 'Standard' });
    expect(draft.guessedFields).toEqual(['inkType', 'inkColor']);
  });

  it.each([
    ['Ink type', 'Scented', 'inkType'],
    ['Flow', '7', 'wetness'],
    ['Paper', 'Napkin', 'paperGrade'],
    ['Ink colour', 'Sunset', 'inkColor'],
    ['Cleaning interval', '366', 'cleaningIntervalDays'],
  ])('flags the unrecognized %s "%s"', (header, text, field) => {
    expect(parseSingleRow({ Nib: 'F', [header]: text }).problems).toEqual([
      { kind: 'unrecognizedValue', field, text },
    ]);
  });

  it.each([
    ['Pen', 'pen', 60],
    ['Ink', 'ink', 60],
    ['Nickname', 'nickname', 40],
  ])('flags an overlong %s and keeps it unchanged', (header, field, maxLength) => {
    const name = 'x'.repeat(maxLength + 1);
    expect(parseSingleRow({ Nib: 'F', [header]: name })).toMatchObject({
      [field]: name,
      problems: [{ kind: 'nameTooLong', field, maxLength }],
    });
  });

  it('accepts a name of 60 code points', () => {
    expect(parseSingleRow({ Nib: 'F', Pen: '🖋'.repeat(60) }).problems).toEqual([]);
  });
});

describe('invalid files and limits', () => {
  it.each([
    ['no content', ' \n,,\n', 'This file is empty'],
    ['no ink column', 'Pen;Nib\nSafari;F', 'This file has no “Ink” column.'],
    ['no pen column', 'Brand,Ink\nDiamine,Oxblood', 'This file has no “Pen” column.'],
    ['a backup’s content', readFixture('backup-v1.json'), 'This is an Inkvane backup'],
    ['no header', 'Safari,Oxblood', 'no “Pen” column and no “Ink” column'],
    ['a repeated header', 'Brand,Model,Brand,Ink\na,b,c,d', 'more than one “Brand” column'],
    ['an unterminated quote', 'Pen,Ink,Note\n\na,b,"c\nd,e,f', 'Row 3 has a quotation mark'],
    ['a quote that runs into a quoted cell', 'Pen,Ink\n"a,b\n"c",d', 'Row 2 has a quotation mark'],
    ['two stray quotes', 'Pen,Ink\n"a,b\nc,d\ne",f', 'Row 2 has a quotation mark'],
    ['501 combos', `Pen,Ink\n${'a,b\n'.repeat(501)}`, 'has 501 combos'],
    ['20,001 rows', `Pen,Ink\n${'a,\n'.repeat(20_001)}`, 'more than 20,000 rows'],
    ['a stray quote after the row limit', `Pen,Ink\n${'a,\n'.repeat(30_000)}"`, '20,000 rows'],
  ])('refuses a file with %s', (_, text, expectedMessage) => {
    expect(() => parseComboCsv(text)).toThrow(expectedMessage);
  });

  it('accepts 500 combos among 20,000 rows', () => {
    const cleanedRows = 'Prera, M;Kon-peki;2026-08-01;2026-09-12;""\n'.repeat(19_500);
    const inkedRows = 'Safari, F;Oxblood;2026-12-20;;""\n'.repeat(500);
    expect(parseComboCsv(COMPANION_HEADER + cleanedRows + inkedRows).drafts).toHaveLength(500);
  });
});
