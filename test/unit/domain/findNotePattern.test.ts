import { findNotePattern } from '../../../src/utils/domain/findNotePattern';
import type { UsageEntry, WritingOutcome } from '../../../src/utils/domain/usage';

function buildEntry(date: string, outcome: WritingOutcome, rhPct = 80): UsageEntry {
  return { date, note: { outcome, conditions: { tempC: 20, rhPct, dewPointC: 15 } } };
}

const TWO_NOTES = [buildEntry('2027-06-01', 'feathered'), buildEntry('2027-06-02', 'feathered')];

describe('findNotePattern', () => {
  it.each([70, 80, 90])('counts a third note at rhPct %i as similar to 80', (rhPct) => {
    const pattern = findNotePattern([...TWO_NOTES, buildEntry('2027-06-03', 'bled', rhPct)], 80);

    expect(pattern).toEqual({ outcome: 'feathered', outcomeCount: 2, noteCount: 3 });
  });

  it.each<[string, UsageEntry]>([
    ['a note in drier air', buildEntry('2027-06-03', 'feathered', 69)],
    ['a note in damper air', buildEntry('2027-06-03', 'feathered', 91)],
    ['a note without conditions', { date: '2027-06-03', note: { outcome: 'feathered' } }],
    ['a use without a note', { date: '2027-06-03' }],
  ])('finds no pattern in two similar notes and %s', (_, entry) => {
    expect(findNotePattern([...TWO_NOTES, entry], 80)).toBeUndefined();
  });

  it('resolves a tie to the most recent outcome', () => {
    const laterNotes = [buildEntry('2027-06-03', 'smooth'), buildEntry('2027-06-04', 'smooth')];

    expect(findNotePattern([...TWO_NOTES, ...laterNotes], 80)?.outcome).toBe('smooth');
  });
});
