import type { Combo } from '../../src/utils/domain/combo';

/** Returns a combo inked on the day before `TEST_START_TIME`. Its ID defaults to its pen's name. */
export function buildCombo({ pen = 'Lamy Safari', ...overrides }: Partial<Combo> = {}): Combo {
  return {
    id: pen,
    pen,
    ink: 'Diamine Oxblood',
    nib: 'F',
    inkType: 'dye',
    wetness: 'medium',
    paperGrade: 'standard',
    inkColor: '#B3342A',
    inkedOn: '2027-06-14',
    createdAt: '2027-06-01T12:00:00.000Z',
    updatedAt: '2027-06-01T12:00:00.000Z',
    ...overrides,
  };
}
