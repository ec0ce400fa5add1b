import { parseComboCsv } from '../../../src/utils/transfer/parseComboCsv';
import { parseSingleRow } from './builders';

/** Returns the `inkedOn` of a row with 01/02/2026, given the date cells of the other rows. */
function parseAmbiguousDate(otherRows: string[]) {
  const rows = ['01/02/2026', ...otherRows].map((dates) => `Safari,Oxblood,${dates}`);
  const text = ['Pen,Ink,Date inked,Date cleaned', ...rows].join('\n');
  return parseComboCsv(text).drafts[0]?.inkedOn;
}

describe('date spelling', () => {
  it.each([
    '2026-09-20',
    '2026/9/20',
    '20260920',
    '2026-09-20T23:30:00-08:00',
    '2026年9月20日',
    '２０２６／９／２０',
    '20.09.2026',
    '20-9-26',
    '09/20/2026',
    '9/20/26 12:00 AM',
    '20-Sep-26',
    '20 SEPT 2026',
    '20th of September 2026',
    'Sunday, September 20, 2026',
    '46285',
  ])('reads "%s" as 2026-09-20', (text) => {
    expect(parseSingleRow({ 'Date inked': text }).inkedOn).toBe('2026-09-20');
  });

  it.each([
    ['03/03/2026', '2026-03-03'],
    ['2026/01/02', '2026-01-02'],
    ['Jan 02, 2027', '2027-01-02'],
    ['20/09/09', '2009-09-20'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(parseSingleRow({ 'Date inked': text }).inkedOn).toBe(expected);
  });

  it.each(['last week', '2026-02-30', '31/31/2026', '2026', 'Dec 2026', '20 Dec', '1899-12-30'])(
    'flags "%s" as unreadable',
    (text) => {
      expect(parseSingleRow({ Nib: 'F', 'Last used': text }).problems).toEqual([
        { kind: 'unreadableDate', field: 'lastUsedOn', text },
      ]);
    },
  );
});

describe('day and month order', () => {
  it('gives both readings of an ambiguous date', () => {
    expect(parseSingleRow({ Nib: 'F', 'Date inked': '01/02/2026' }).problems).toEqual([
      {
        kind: 'ambiguousDate',
        field: 'inkedOn',
        text: '01/02/2026',
        readings: { dayFirst: '2026-02-01', monthFirst: '2026-01-02' },
      },
    ]);
  });

  it.each([
    ['a day-first value', ['20/12/2026'], '2026-02-01'],
    ['a month-first value', ['12/20/2026'], '2026-01-02'],
    ['a value in another column', [',20/12/2026'], '2026-02-01'],
    ['a value that another column contradicts', ['12/20/2026,20/12/2026'], '2026-01-02'],
    ['conflicting values', ['20/12/2026', '12/20/2026'], undefined],
    ['an ISO value with a time', ['2026-12-20 10:30'], undefined],
  ])('given %s (%j), reads 01/02/2026 as %s', (_, otherRows, expected) => {
    expect(parseAmbiguousDate(otherRows)).toBe(expected);
  });
});
