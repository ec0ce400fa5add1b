import type { Combo } from '../../../src/utils/domain/combo';
import { buildImportPreview } from '../../../src/utils/transfer/buildImportPreview';
import { parseComboCsv } from '../../../src/utils/transfer/parseComboCsv';
import { buildCombo } from './builders';

const LINES = ['Safari,Oxblood,F,', 'Eco,Kon-peki,M,', 'Preppy,Yama-budo,EF,'];

function buildPreview(lines: string[], combos: Combo[] = [], availableSlotCount = Infinity) {
  const parsedCsv = parseComboCsv(['Pen,Ink,Nib,Date inked', ...lines].join('\n'));
  return buildImportPreview(parsedCsv, { combos, availableSlotCount, today: '2027-01-08' });
}

describe('buildImportPreview', () => {
  it.each([
    [Infinity, [true, true, true]],
    [2, [true, true, false]],
    [0, [false, false, false]],
  ])('with %d available slots, sets isSelected to %j', (availableSlotCount, expected) => {
    const { rows } = buildPreview(LINES, [], availableSlotCount);

    expect(rows.map((row) => row.isSelected)).toEqual(expected);
  });

  it('gives the reason for skipping a row that is already stored', () => {
    expect(buildPreview(LINES, [buildCombo()]).skippedRows).toEqual([
      { rowNumber: 2, label: 'Safari', reason: 'Already in your collection' },
    ]);
  });

  it('assigns no slot to a row that is already stored', () => {
    expect(buildPreview(LINES, [buildCombo()], 1).rows).toMatchObject([
      { draft: { pen: 'Eco' }, isSelected: true },
      { draft: { pen: 'Preppy' }, isSelected: false },
    ]);
  });

  it('deselects a row whose pen and ink are stored with another nib', () => {
    const [row] = buildPreview(LINES, [buildCombo({ nib: 'B' })]).rows;

    expect(row).toMatchObject({
      draft: { pen: 'Safari' },
      hasSimilarCombo: true,
      isSelected: false,
    });
  });

  it('lists rows with problems first, otherwise in file order', () => {
    const { rows } = buildPreview([...LINES, 'Sport,Oxblood,F,2027-01-09', 'Ahab,Oxblood,,']);

    expect(rows.map(({ draft }) => draft.rowNumber)).toEqual([5, 6, 2, 3, 4]);
  });

  it('lists duplicate and invalid rows together in file order', () => {
    const { skippedRows } = buildPreview([...LINES, ',Oxblood,F,'], [buildCombo()]);

    expect(skippedRows.map((row) => row.rowNumber)).toEqual([2, 5]);
  });
});

it('leaves an overlong row unselected when a stored combo may be its shortened copy', () => {
  const parsedCsv = parseComboCsv(`Pen,Ink\n${'x'.repeat(61)},Diamine Oxblood`);
  const collection = {
    combos: [buildCombo({ pen: 'x', ink: 'Diamine Oxblood' })],
    availableSlotCount: 2,
    today: '2027-06-15',
  };

  expect(buildImportPreview(parsedCsv, collection).rows).toMatchObject([{ isSelected: false }]);
});
