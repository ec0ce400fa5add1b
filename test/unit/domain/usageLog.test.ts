import type { UsageEntry } from '../../../src/utils/domain/usage';
import { addUse, removeUse, setNote } from '../../../src/utils/domain/usageLog';

const PLAIN_USE: UsageEntry = { date: '2027-06-10' };
const NOTED_USE: UsageEntry = { date: '2027-06-14', note: { outcome: 'bled' } };
const ENTRIES = [PLAIN_USE, NOTED_USE];

describe('addUse', () => {
  it('inserts a use in chronological order', () => {
    expect(addUse(ENTRIES, '2027-06-12')).toEqual([PLAIN_USE, { date: '2027-06-12' }, NOTED_USE]);
  });

  it('keeps the existing entry of the same date', () => {
    expect(addUse(ENTRIES, '2027-06-14')).toEqual([PLAIN_USE, NOTED_USE]);
  });
});

describe('removeUse', () => {
  it('removes only the entry of the given date', () => {
    expect(removeUse(ENTRIES, '2027-06-14')).toEqual([PLAIN_USE]);
  });
});

describe('setNote', () => {
  it('adds a use for a date that has none', () => {
    expect(setNote([PLAIN_USE], '2027-06-14', { outcome: 'bled' })).toEqual(ENTRIES);
  });

  it('replaces the note of the same date', () => {
    expect(setNote(ENTRIES, '2027-06-14', { outcome: 'smooth' })).toEqual([
      PLAIN_USE,
      { date: '2027-06-14', note: { outcome: 'smooth' } },
    ]);
  });

  it('keeps the use when its note is cleared', () => {
    expect(setNote(ENTRIES, '2027-06-14', undefined)).toEqual([PLAIN_USE, { date: '2027-06-14' }]);
  });
});
